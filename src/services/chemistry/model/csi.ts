import {
  computeCarbonateRatios,
  computeFreeCalcium,
  solveBicarbonateFromCarbon,
} from './carbonate';
import { REQUIRED_INDEX_INPUTS, type SaturationIndex } from './saturationIndex';
import { createSolution } from './solution';
import { isAssumed, type Water } from './water';

/** The calcite saturation index, unrounded. `water.assumptions` lists what it assumes. */
export function computeCsi(water: Water): SaturationIndex {
  const { readings, totals, constants } = water;
  const parameters = REQUIRED_INDEX_INPUTS.filter((parameter) => isAssumed(water, parameter));
  if (parameters.length > 0) return { kind: 'missingInput', parameters };
  if (totals.calcium <= 0) return { kind: 'noCalcium' };
  if (totals.carbon <= 0 || totals.alkalinity <= 0) return { kind: 'noCarbonateAlkalinity' };

  const solution = createSolution(totals, constants);
  const ratios = computeCarbonateRatios(solution, 10 ** -readings.ph);
  const bicarbonate = solveBicarbonateFromCarbon(ratios, totals.carbon);
  const calciumActivity = solution.gammaCalcium * computeFreeCalcium(ratios, bicarbonate);
  const carbonateActivity = ratios.carbonateActivity * bicarbonate;
  const saturationRatio = (calciumActivity * carbonateActivity) / constants.calciteSolubility;
  return { kind: 'value', value: Math.log10(saturationRatio) };
}
