import fc from 'fast-check';

import { buildLog, buildMaintenanceEvent, buildTest, NOW } from '../../../../test/builders';
import { DAY_MS, HOUR_MS } from '../time';
import { getReadingsAsOf, getReadingValues, isStale } from './timeline';

function getValues(entries, time = NOW) {
  return getReadingValues(getReadingsAsOf(buildLog(entries), time));
}

describe('getReadingsAsOf', () => {
  it('keeps the date of an old value when a later test omits it', () => {
    const fullTest = buildTest({ ph: 7.4, cya: 40 }, { at: NOW - 19 * DAY_MS });
    const readings = getReadingsAsOf(buildLog({ tests: [fullTest, buildTest({ ph: 7.8 })] }), NOW);
    expect(readings.cya).toMatchObject({ value: 40, at: fullTest.at, test: { id: fullTest.id } });
    expect(readings.ph).toMatchObject({ value: 7.8, at: NOW });
  });

  it('ignores later tests', () => {
    const tests = [buildTest({ ph: 7.4 }), buildTest({ ph: 8, ta: 90 }, { at: NOW + 1 })];
    expect(getValues({ tests })).toEqual({ ph: 7.4 });
  });

  it('keeps the off-scale mark', () => {
    const tests = [buildTest({ ph: 8.2 }, { offScale: { ph: 'above' } })];
    expect(getReadingsAsOf(buildLog({ tests }), NOW).ph.offScale).toBe('above');
  });

  it.each([
    [{ fc: 3.1, tc: 3.4 }, { cc: 0.3 }],
    [{ fc: 0.1, cc: 0.2 }, { tc: 0.3 }],
    [{ fc: 5, tc: 4 }, {}],
    [{ fc: 5, cc: 0.5, tc: 6 }, {}],
  ])('derives from %j the values %j', (values, derivedValues) => {
    expect(getValues({ tests: [buildTest(values)] })).toEqual({ ...values, ...derivedValues });
  });

  it('derives no combined chlorine across two tests', () => {
    const tests = [buildTest({ tc: 6 }, { at: NOW - HOUR_MS }), buildTest({ fc: 2 })];
    expect(getValues({ tests }).cc).toBeUndefined();
  });

  describe('with a water replacement', () => {
    const tests = [buildTest({ cya: 150 }, { at: NOW - 2 * DAY_MS }), buildTest({ ph: 7.6 })];
    const buildReplacement = (replacedPct) =>
      buildMaintenanceEvent({ replacedPct, at: NOW - DAY_MS });

    it('invalidates the values before a full drain', () => {
      expect(getValues({ tests, maintenanceEvents: [buildReplacement(100)] })).toEqual({ ph: 7.6 });
    });

    it('keeps the values before a partial replacement', () => {
      expect(getValues({ tests, maintenanceEvents: [buildReplacement(99)] }).cya).toBe(150);
    });

    it('ignores a drain after the requested time', () => {
      const entries = { tests, maintenanceEvents: [buildReplacement(100)] };
      expect(getValues(entries, NOW - 2 * DAY_MS)).toEqual({ cya: 150 });
    });
  });

  it('does not reread old tests after a save', () => {
    const tests = Array.from({ length: 500 }, (_, index) => buildTest({ ph: 7.5 }, { at: index }));
    const readValues = jest.fn(() => ({ cya: 40 }));
    tests[100].values = { ch: 300 };
    Object.defineProperty(tests[99], 'values', { get: readValues });
    getValues({ tests });
    readValues.mockClear();

    expect(getValues({ tests: [...tests, buildTest({ cya: 50 })] })).toEqual({
      ph: 7.5,
      ch: 300,
      cya: 50,
    });
    expect(readValues).not.toHaveBeenCalled();
  });

  it('matches a plain scan after any sequence of edits and deletions', () => {
    const edit = fc.record({
      index: fc.nat(120),
      values: fc.option(fc.dictionary(fc.constantFrom('ta', 'ch', 'cya'), fc.nat(300))),
      time: fc.nat(160),
    });
    fc.assert(
      fc.property(fc.array(edit, { minLength: 5 }), (edits) => {
        let tests = Array.from({ length: 150 }, (_, index) =>
          buildTest({ fc: index }, { at: index }),
        );
        for (const { index, values, time } of edits) {
          tests = values
            ? tests.with(index, { ...tests[index], values })
            : tests.toSpliced(index, 1);
          const earlierValues = tests.filter(({ at }) => at <= time).map((test) => test.values);
          expect(getValues({ tests }, time)).toEqual(Object.assign({}, ...earlierValues));
        }
      }),
    );
  });
});

describe('isStale', () => {
  it.each([
    ['fc', 7],
    ['ph', 7],
    ['ta', 14],
    ['cya', 60],
  ])('keeps %s fresh for exactly %d days', (parameter, dayCount) => {
    expect(isStale(parameter, NOW - dayCount * DAY_MS, NOW)).toBe(false);
    expect(isStale(parameter, NOW - dayCount * DAY_MS - 1, NOW)).toBe(true);
  });
});
