import type { Parameter } from '../../chemistry/parameters';

/** 'action' corrects the water, 'retest' asks for a test, and 'information' asks for nothing. */
export const GUIDANCE_CATEGORIES = {
  raise: 'action',
  lower: 'action',
  replaceWater: 'action',
  /** Replacing water cannot bring the value into range. */
  fillWaterTooHigh: 'action',
  /** High sanitizer in an outdoor pool. */
  waitForSun: 'action',
  /** High sanitizer indoors or in a spa. */
  waitForDecay: 'action',
  /** High combined chlorine. */
  shock: 'action',
  /** High combined chlorine with CYA over 100. */
  replaceWaterBeforeShock: 'action',
  coolWater: 'action',
  /** High turbidity. */
  filterWater: 'action',
  /** Copper out of range in ionized water. */
  adjustIonizer: 'action',
  /** An index is out of range although pH, TA and CH are each in range. */
  rebalance: 'action',

  /** Sanitizer or pH was never measured. */
  testMissing: 'retest',
  retestStale: 'retest',
  /** The parameter's `pendingRetest` holds the times. */
  retestAfterDose: 'retest',
  /** The reading is out of range, but a side effect should have corrected it. */
  retestAfterSideEffect: 'retest',
  /** The true value lies past the end of the kit's scale, and may be in range. */
  retestOffScale: 'retest',
  /** Total chlorine is below free chlorine. */
  checkTest: 'retest',

  /** Sanitizer was too high for the pH test. */
  phUnreliable: 'information',
  /** High chlorine is intended during a clean-up. */
  cleanupRunning: 'information',
  /** Total chlorine is corrected through free and combined chlorine. */
  followsChlorine: 'information',
  /** The index will move when pH, TA or CH is corrected or retested. */
  followsBalance: 'information',
  /** LSI ignores salt and borate, so CSI decides. */
  followsCsi: 'information',
  /** A low index harms only plaster and grout. */
  harmlessLowIndex: 'information',
  /** ORP, a low temperature, or a low value of something that is never added. */
  noTreatment: 'information',
} as const;

export type GuidanceKind = keyof typeof GUIDANCE_CATEGORIES;

export interface Guidance {
  parameter: Parameter;
  kind: GuidanceKind;
  category: (typeof GUIDANCE_CATEGORIES)[GuidanceKind];
}
