import type { Dispatch, SetStateAction } from 'react';

import type { Calculation } from '../../services/chemistry/dosing/calculation';
import { calculateAdjustment, needsPhInputs } from '../../services/chemistry/dosing/calculator';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import type { Adjustment, Product } from '../../services/chemistry/products/product';
import { getSanitizerParameter } from '../../services/chemistry/targets/presets';
import type { AmountUnit } from '../../services/chemistry/units';
import type { Formatter } from '../../services/i18n/formatter';
import {
  createStrengthSchema,
  formatStrengthInput,
  getStrengthBasis,
} from '../../services/i18n/strengthInput';
import {
  type ChlorineLevel,
  getChlorineTargets,
  getDefaultTarget,
} from '../../services/logbook/calculator/calculatorTargets';
import { findBlockingRetest } from '../../services/logbook/calculator/doseCautions';
import type {
  CatalogProduct,
  ProductCatalog,
} from '../../services/logbook/products/productCatalog';
import {
  getDefaultProduct,
  listProductsFor,
} from '../../services/logbook/products/productSelection';
import type { PendingRetest } from '../../services/logbook/water/pendingRetests';
import { parseReadingText } from './readingInput';
import type { WaterInputs } from './useWaterInputs';

/** What the user chose in the dose mode. An absent value follows the pool's defaults. */
export interface DoseChoices extends Adjustment {
  targetText?: string;
  chlorineLevel?: ChlorineLevel;
  productId?: string;
  strengthText?: string;
  unit?: AmountUnit;
}

export type DoseResult =
  Calculation | { kind: 'invalidInput' } | { kind: 'missingTarget' } | { kind: 'awaitingRetest' };

export interface DoseState extends Adjustment {
  target: number | undefined;
  targetText: string;
  /** At the pool's strength. Undefined for a water replacement. */
  catalogProduct: CatalogProduct | undefined;
  strengthText: string;
  /** At the typed strength. Undefined while that is invalid. */
  product: CatalogProduct | undefined;
  /** Other inputs whose logged value is missing or unusable. They are shown under the target. */
  requestedInputs: MeasuredParameter[];
  pendingRetest: PendingRetest | undefined;
  result: DoseResult;
}

export interface DoseModeProps {
  catalog: ProductCatalog;
  water: WaterInputs;
  choices: DoseChoices;
  dose: DoseState;
  onChange: Dispatch<SetStateAction<DoseChoices>>;
}

function resolveTarget(
  choices: DoseChoices,
  water: WaterInputs,
  format: Formatter,
): Pick<DoseState, 'target' | 'targetText'> {
  const { parameter, targetText, chlorineLevel } = choices;
  if (targetText !== undefined)
    return { targetText, target: parseReadingText(parameter, targetText, format.units) };
  const target = chlorineLevel
    ? getChlorineTargets(water.pool, water)[chlorineLevel]
    : getDefaultTarget(choices, water.targets);
  return { target, targetText: format.formatReadingInput(parameter, target) };
}

function resolveProduct(
  choices: DoseChoices,
  water: WaterInputs,
  catalog: ProductCatalog,
  format: Formatter,
): Pick<DoseState, 'catalogProduct' | 'strengthText' | 'product'> {
  const products = listProductsFor(catalog, choices);
  const catalogProduct =
    products.find(({ id }) => id === choices.productId) ??
    getDefaultProduct(catalog, choices, water.readings) ??
    products[0];
  if (!catalogProduct) return { catalogProduct, strengthText: '', product: undefined };
  const basis = getStrengthBasis(catalogProduct);
  const strengthText = choices.strengthText ?? formatStrengthInput(basis, format);
  const strengthPct = createStrengthSchema(basis, format).safeParse(strengthText).data;
  return {
    catalogProduct,
    strengthText,
    product: strengthPct === undefined ? undefined : { ...catalogProduct, strengthPct },
  };
}

/** Depends on the log alone, so that a field does not move while the user types in it. */
function listRequestedInputs(
  choices: DoseChoices,
  product: Product | undefined,
  { pool, assessment }: WaterInputs,
): MeasuredParameter[] {
  const usesPh = product !== undefined && needsPhInputs(choices, product);
  const inputs: MeasuredParameter[] = usesPh ? ['ph', 'ta'] : [];
  if (choices.chlorineLevel) inputs.push('cya');
  const requestedInputs = inputs.filter((parameter) => {
    const { measured } = assessment.states[parameter];
    return parameter !== choices.parameter && (!measured || measured.isStale);
  });
  if (usesPh && assessment.isPhUnreliable)
    requestedInputs.push(getSanitizerParameter(pool.sanitizer));
  return requestedInputs;
}

/** The double-dose guard holds until the user enters a current value or a target of their own. */
function isEdited(
  { parameter, targetText, chlorineLevel }: DoseChoices,
  water: WaterInputs,
): boolean {
  return parameter in water.typedTexts || targetText !== undefined || chlorineLevel !== undefined;
}

export function resolveDoseState(
  choices: DoseChoices,
  water: WaterInputs,
  catalog: ProductCatalog,
  format: Formatter,
): DoseState {
  const { parameter, direction, unit } = choices;
  const { pool, readings, saltTarget, isPhUnreliable, assessment } = water;
  const { target, targetText } = resolveTarget(choices, water, format);
  const { catalogProduct, strengthText, product } = resolveProduct(choices, water, catalog, format);
  const pendingRetest = findBlockingRetest(assessment.states, choices, catalogProduct);

  function computeResult(): DoseResult {
    if (pendingRetest && !isEdited(choices, water)) return { kind: 'awaitingRetest' };
    if (water.hasInvalidInput || (catalogProduct && !product)) return { kind: 'invalidInput' };
    if (target === undefined) return { kind: 'missingTarget' };
    const isFirstDose =
      parameter === 'salt' || parameter === 'cya' ? assessment.isFirstDose[parameter] : true;
    return calculateAdjustment({
      parameter,
      direction,
      pool: { ...pool, fillWater: assessment.fillWater },
      readings,
      target,
      product,
      saltTarget,
      isPhUnreliable,
      isFirstDose,
      unit,
      doseSystem: format.units.dose,
      acid: getDefaultProduct(catalog, { parameter: 'ph', direction: 'down' }, readings),
    });
  }

  return {
    parameter,
    direction,
    target,
    targetText,
    catalogProduct,
    strengthText,
    product,
    requestedInputs: listRequestedInputs(choices, catalogProduct, water),
    pendingRetest,
    result: computeResult(),
  };
}
