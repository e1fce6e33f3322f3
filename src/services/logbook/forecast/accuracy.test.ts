import { buildLog } from '../../../../test/builders';
import { type Chlorination, simulatePool } from '../../../../test/poolSimulation';
import { createWaterHistory } from '../water/waterHistory';
import { getChlorineForecast } from './chlorineForecast';

/** Tune the forecast on other seeds than these. */
const SEEDS = Array.from({ length: 30 }, (_, index) => 5_001 + index);

/** Forecasts each test from the entries before it. */
function listErrors(seed: number, chlorination: Chlorination) {
  const { pool, tests, additions, noLossFc } = simulatePool(seed, chlorination);
  return tests.flatMap(({ at: now, values }, index) => {
    const log = buildLog({
      tests: tests.slice(0, index),
      additions: additions.filter(({ at }) => at < now),
    });
    const forecast = getChlorineForecast(
      createWaterHistory({ pool, log, customChemicals: [], now }),
    );
    if (forecast?.kind !== 'forecast') return [];
    return {
      forecast: Math.abs(forecast.currentFc - values.fc),
      noLoss: Math.abs(noLossFc[index] - values.fc),
    };
  });
}

test.each(['liquid', 'tablets', 'saltCell'] as const)(
  'on %s, the error at the next test is at most half that of assuming no loss',
  (chlorination) => {
    const errors = SEEDS.flatMap((seed) => listErrors(seed, chlorination));
    const getMeanError = (method) =>
      errors.reduce((sum, error) => sum + error[method], 0) / errors.length;

    expect(errors.length).toBeGreaterThan(500);
    expect(getMeanError('forecast')).toBeLessThanOrEqual(getMeanError('noLoss') / 2);
  },
);
