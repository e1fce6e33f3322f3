import type { DoseCalculation } from '../../chemistry/dosing/calculation';
import type { Direction, MeasuredParameter } from '../../chemistry/parameters';
import type { DoseSystem } from '../../chemistry/unitPreferences';
import type { CatalogProduct, ProductCatalog } from '../products/productCatalog';
import type { CleanupState } from '../records/cleanupState';
import type { WaterAssessment } from '../water/assessWater';
import type { WaterHistory } from '../water/waterHistory';

export type CleanupParameter = 'fc' | 'ph' | 'cya';

export interface CleanupAdjustment {
  parameter: CleanupParameter;
  direction: Direction;
}

export interface CleanupDoseStep extends CleanupAdjustment {
  kind: 'dose';
  product: CatalogProduct;
  dose: DoseCalculation;
}

/** The one thing to do next. */
export type CleanupStep =
  | {
      kind: 'preparationTest' | 'roundTest' | 'dilutedTest' | 'morningTest';
      parameters: MeasuredParameter[];
    }
  | { kind: 'replaceWater'; replacedPct: number }
  | CleanupDoseStep
  /** The calculator refuses the adjustment, and its screen explains why. */
  | ({ kind: 'noDose' } & CleanupAdjustment)
  | { kind: 'waitForRetest'; parameter: CleanupParameter; until: number }
  /** The previous product is still mixing. */
  | ({ kind: 'waitBetweenDoses'; until: number } & CleanupAdjustment)
  | { kind: 'holdLevel' }
  | { kind: 'waitOvernight' }
  | { kind: 'finish' };

export interface CleanupContext {
  cleanup: CleanupState;
  history: WaterHistory;
  assessment: WaterAssessment;
  catalog: ProductCatalog;
  doseSystem: DoseSystem;
}

/** Setting pH and raising CYA are optional. Testing and replacing water are not. */
export function getSkippableParameter(step: CleanupStep): 'ph' | 'cya' | undefined {
  if ('parameter' in step && step.parameter === 'ph') return 'ph';
  return 'direction' in step && step.parameter === 'cya' && step.direction === 'up'
    ? 'cya'
    : undefined;
}
