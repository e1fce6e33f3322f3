import type { DoseCalculation } from '../../chemistry/dosing/calculation';
import type { Direction, MeasuredParameter } from '../../chemistry/parameters';
import type { DoseSystem } from '../../chemistry/unitPreferences';
import type { CatalogProduct, ProductCatalog } from '../products/productCatalog';
import type { CleanupState } from '../records/cleanupState';
import type { WaterAssessment } from '../water/assessWater';
import type { WaterHistory } from '../water/waterHistory';

export type CleanupParameter = 'fc' | 'ph' | 'cya';

/** The one thing to do next. */
export type CleanupStep =
  | {
      kind: 'preparationTest' | 'roundTest' | 'dilutedTest' | 'morningTest';
      parameters: MeasuredParameter[];
    }
  | { kind: 'replaceWater'; replacedPct: number }
  | {
      kind: 'dose';
      parameter: CleanupParameter;
      direction: Direction;
      product: CatalogProduct;
      dose: DoseCalculation;
    }
  /** The calculator refuses the adjustment, and its screen explains why. */
  | { kind: 'noDose'; parameter: CleanupParameter; direction: Direction }
  | { kind: 'waitForRetest'; parameter: CleanupParameter; until: number }
  /** Keeps acid and chlorine apart. */
  | { kind: 'waitBetweenDoses'; until: number }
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
