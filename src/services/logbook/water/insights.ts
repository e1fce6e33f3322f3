import { computeActiveChlorine } from '../../chemistry/model/activeChlorine';
import { computePhCeiling } from '../../chemistry/model/aeration';
import { MEASURED_PARAMETERS, type Readings } from '../../chemistry/parameters';
import { hasCementSurface, isAdvisedParameter } from '../../chemistry/targets/presets';
import type { Targets } from '../../chemistry/targets/resolveTargets';
import { getStatus } from '../../chemistry/targets/targetRange';
import type { Pool } from '../records/pool';
import type { WaterAssessment } from './assessWater';
import { computeIndex, createPoolWater } from './indices';

interface CsiPoint {
  temperature: number;
  csi: number;
}

export interface CsiSpan {
  coldest: CsiPoint;
  warmest: CsiPoint;
  /** A low index is a risk only to plaster and grout. */
  risks: ('corrosive' | 'scaling')[];
}

/** Each is undefined unless its inputs are measured, fresh and reliable. */
interface WaterInsights {
  /** In ppm. `idealValue` is for the same water with FC at its ideal. */
  activeChlorine?: { value: number; idealValue: number };
  phCeiling?: { value: number; isAboveRange: boolean };
  /** Over the temperature target, widened to include the measured temperature. */
  csiSpan?: CsiSpan;
}

function getActiveChlorine(
  values: Readings,
  pool: Pool,
  targets: Targets,
): WaterInsights['activeChlorine'] {
  const idealValues = { ...values, fc: targets.fc.ideal };
  return {
    value: computeActiveChlorine(createPoolWater(values, pool, targets)),
    idealValue: computeActiveChlorine(createPoolWater(idealValues, pool, targets)),
  };
}

function getPhCeiling(values: Readings, pool: Pool, targets: Targets): WaterInsights['phCeiling'] {
  const value = computePhCeiling(createPoolWater(values, pool, targets));
  return { value, isAboveRange: value > targets.ph.max };
}

function getCsiSpan(values: Readings, pool: Pool, targets: Targets): CsiSpan | undefined {
  const { min, max, ideal } = targets.temperature;
  const measuredTemperature = values.temperature ?? ideal;
  const [coldest, warmest] = [
    Math.min(min, measuredTemperature),
    Math.max(max, measuredTemperature),
  ].map((temperature) => {
    const index = computeIndex('csi', { ...values, temperature }, pool, targets);
    return index.kind === 'value' ? { temperature, csi: index.value } : undefined;
  });
  if (!coldest || !warmest) return undefined;

  const risks: CsiSpan['risks'] = [];
  if (hasCementSurface(pool) && getStatus('csi', coldest.csi, targets.csi) === 'low') {
    risks.push('corrosive');
  }
  if (getStatus('csi', warmest.csi, targets.csi) === 'high') risks.push('scaling');
  return { coldest, warmest, risks };
}

/** What the model derives from the measured values beyond LSI and CSI. */
export function getWaterInsights(
  pool: Pool,
  { states, targets, isPhUnreliable }: WaterAssessment,
): WaterInsights {
  const values: Readings = {};
  for (const parameter of MEASURED_PARAMETERS) {
    const { measured } = states[parameter];
    if (measured) values[parameter] = measured.value;
  }
  const isFresh = (parameter: keyof Readings): boolean =>
    states[parameter].measured?.isStale === false;
  if (!isFresh('ph') || isPhUnreliable) return {};

  const hasChlorine = isAdvisedParameter('fc', pool.sanitizer) && isFresh('fc') && isFresh('cya');
  return {
    activeChlorine: hasChlorine ? getActiveChlorine(values, pool, targets) : undefined,
    phCeiling: isFresh('ta') ? getPhCeiling(values, pool, targets) : undefined,
    csiSpan: isFresh('ta') && isFresh('ch') ? getCsiSpan(values, pool, targets) : undefined,
  };
}
