import { calculateAdjustment } from '../../src/services/chemistry/dosing/calculator';
import { solveDose } from '../../src/services/chemistry/dosing/solveDose';
import { computeActiveChlorine } from '../../src/services/chemistry/model/activeChlorine';
import { computePhCeiling } from '../../src/services/chemistry/model/aeration';
import { computeCsi } from '../../src/services/chemistry/model/csi';
import { getIndexValue } from '../../src/services/chemistry/model/saturationIndex';
import {
  createWater,
  getKnownReadings,
  isAssumed,
  type Water,
} from '../../src/services/chemistry/model/water';
import {
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  PARAMETER_DEFINITIONS,
} from '../../src/services/chemistry/parameters';
import { MAX_VOLUME_LITRES } from '../../src/services/chemistry/poolTraits';
import { applyDose, applyFreshDose } from '../../src/services/chemistry/products/applyProduct';
import { BUILT_IN_PRODUCTS } from '../../src/services/chemistry/products/builtInProducts';
import { convertDoseToAmount } from '../../src/services/chemistry/products/concentration';
import type { Product } from '../../src/services/chemistry/products/product';
import { BUILT_IN_PRODUCT_IDS } from '../../src/services/chemistry/products/productIds';
import { STRENGTH_RANGE } from '../../src/services/logbook/records/fields';
import { mapRows, readNumber, readOption, readReadings, type Row } from './table';

const DOSE_RANGE = { min: 0, max: 1_000_000 };
const VOLUME_RANGE = { min: 0.001, max: MAX_VOLUME_LITRES };

function readProduct(row: Row): Product {
  return BUILT_IN_PRODUCTS[readOption(row, 'chemical', BUILT_IN_PRODUCT_IDS)];
}

function getCsiValue(water: Water): number | null {
  return getIndexValue(computeCsi(water)) ?? null;
}

function hasReadings(water: Water, ...parameters: MeasuredParameter[]): boolean {
  return parameters.every((parameter) => !isAssumed(water, parameter));
}

export function inspectPhDoses(file: Uint8Array): object[] {
  return mapRows(file, (row) => {
    const water = createWater(readReadings(row));
    const product = readProduct(row);
    const targetPh = readNumber(row, 'target_ph', PARAMETER_DEFINITIONS.ph.possibleRange);
    const mgPerL = hasReadings(water, 'ph', 'ta')
      ? solveDose(water, product, 'ph', targetPh)
      : null;
    return {
      out_mg_per_l: mgPerL,
      out_ta: mgPerL === null ? null : applyDose(water, product, mgPerL).readings.ta,
    };
  });
}

export function inspectEffects(file: Uint8Array): object[] {
  return mapRows(file, (row) => {
    const mgPerL = readNumber(row, 'mg_per_l', DOSE_RANGE);
    const water = applyFreshDose(createWater(readReadings(row)), readProduct(row), mgPerL);
    const readings = getKnownReadings(water);
    return {
      out_ph: readings.ph ?? null,
      out_ta: readings.ta ?? null,
      out_ch: readings.ch ?? null,
      out_cya: readings.cya ?? null,
      out_borate: readings.borate ?? null,
      out_fc: readings.fc ?? null,
      out_csi: getCsiValue(water),
    };
  });
}

export function inspectIndices(file: Uint8Array): object[] {
  return mapRows(file, (row) => {
    const water = createWater(readReadings(row));
    return {
      out_csi: getCsiValue(water),
      out_hocl: hasReadings(water, 'ph', 'fc') ? computeActiveChlorine(water) : null,
      out_ph_ceiling: hasReadings(water, 'ta') ? computePhCeiling(water) : null,
    };
  });
}

function calculateExactAmount(row: Row): number | null {
  const readings = readReadings(row);
  const volumeLitres = readNumber(row, 'litres', VOLUME_RANGE);
  const product = {
    ...readProduct(row),
    strengthPct: readNumber(row, 'strength_pct', STRENGTH_RANGE),
  };
  const parameter = readOption(row, 'parameter', MEASURED_PARAMETERS);
  const target = readNumber(row, 'target', PARAMETER_DEFINITIONS[parameter].possibleRange);
  const calculation = calculateAdjustment({
    pool: { kind: 'pool', liner: 'plaster', sanitizer: 'chlorine', volumeLitres, fillWater: {} },
    doseSystem: 'metric',
    readings,
    product,
    parameter,
    direction: target > (readings[parameter] ?? target) ? 'up' : 'down',
    target,
  });
  if (calculation.kind === 'atTarget') return 0;
  if (calculation.kind !== 'dose' && calculation.kind !== 'blockedByPh') return null;
  return convertDoseToAmount(product, calculation.exactMgPerL, volumeLitres).amount;
}

export function inspectDoses(file: Uint8Array): object[] {
  return mapRows(file, (row) => ({ out_amount: calculateExactAmount(row) }));
}
