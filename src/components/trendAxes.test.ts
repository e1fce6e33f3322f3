import fc from 'fast-check';

import { buildFormatter, buildLog, buildPool, buildTest } from '../../test/builders';
import { MEASURED_PARAMETERS, PARAMETER_DEFINITIONS } from '../services/chemistry/parameters';
import { ALL_TIME, expandToWholeDays } from '../services/logbook/series/periods';
import { getReadingCache } from '../services/logbook/series/readingCache';
import { createSeries } from '../services/logbook/series/series';
import { createTimeAxis, createValueAxis } from './trendAxes';

const US_FORMAT = buildFormatter();
const EUROPEAN_FORMAT = buildFormatter({
  unitSystem: 'metric',
  unitOverrides: { salt: 'gPerL', alkalinity: 'frenchDegree', hardness: 'germanDegree' },
});

function buildValueAxis(parameter, values, [min, max], format) {
  const pool = {
    ...buildPool(),
    targetOverrides: { [parameter]: { range: { min, ideal: min, max } } },
  };
  const log = buildLog({ tests: values.map((value) => buildTest({ [parameter]: value })) });
  return createValueAxis(createSeries(getReadingCache(pool, log), parameter, ALL_TIME), format);
}

function listLabels({ ticks }) {
  return ticks.map(({ label }) => label);
}

test('a salt axis in g/L keeps its decimals', () => {
  const axis = buildValueAxis('salt', [4_500, 3_200], [3_000, 5_000], EUROPEAN_FORMAT);
  expect(listLabels(axis)).toEqual(['2.5', '3.0', '3.5', '4.0', '4.5', '5.0', '5.5']);
});

test('a tick that is round in °F is positioned at its stored °C', () => {
  const { ticks } = buildValueAxis('temperature', [8, 30], [20, 30], US_FORMAT);
  expect(ticks.find(({ label }) => label === '50').value).toBeCloseTo(10);
});

describe('any value axis', () => {
  const fraction = fc.oneof(fc.constantFrom(0, 0.5), fc.double({ min: 0, max: 1, noNaN: true }));
  const axisCase = fc
    .record({
      parameter: fc.constantFrom(...MEASURED_PARAMETERS),
      fractions: fc.array(fraction, { minLength: 2, maxLength: 3 }),
      format: fc.constantFrom(US_FORMAT, EUROPEAN_FORMAT),
    })
    .map(({ parameter, fractions, format }) => {
      const { min, max } = PARAMETER_DEFINITIONS[parameter].possibleRange;
      const values = fractions.map((value) => min + value * (max - min));
      return { values, axis: buildValueAxis(parameter, values, [values[0], values[0]], format) };
    });

  test('contains its readings', () => {
    fc.assert(
      fc.property(axisCase, ({ axis, values }) => {
        expect(axis.min).toBeLessThan(Math.min(...values) + 1e-6);
        expect(axis.max).toBeGreaterThan(Math.max(...values) - 1e-6);
      }),
    );
  });

  test('has distinct labels', () => {
    fc.assert(
      fc.property(axisCase, ({ axis }) => {
        expect(new Set(listLabels(axis)).size).toBe(Math.max(axis.ticks.length, 2));
      }),
    );
  });
});

test.each([
  ['2026-07-15', ['Jul 15']],
  ['2026-07-08', ['Jul 9', 'Jul 11', 'Jul 13', 'Jul 15']],
  ['2025-07-15', ['Oct 2025', 'Jan 2026', 'Apr 2026', 'Jul 2026']],
  ['2016-07-15', ['2017', '2020', '2023', '2026']],
])('a time axis from %s to 2026-07-15 has calendar ticks', (startDate, expectedLabels) => {
  const span = expandToWholeDays(Date.parse(`${startDate}T12:00`), Date.parse('2026-07-15T12:00'));
  expect(listLabels(createTimeAxis(span, US_FORMAT))).toEqual(expectedLabels);
});
