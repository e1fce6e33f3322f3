import { buildAddition, buildTest, NOW } from '../../../../test/builders';
import { assessScenario, BALANCED_VALUES, CHLORINE_DOSE } from '../../../../test/waterScenario';
import { DAY_MS, HOUR_MS } from '../time';

/** Each warning as "level kind parameter basis". */
function listWarnings(scenario) {
  return assessScenario(scenario).swimWarnings.map(({ level, kind, parameter, basis }) =>
    [level, kind, parameter, basis].filter(Boolean).join(' '),
  );
}

describe('fresh readings', () => {
  it.each([
    [BALANCED_VALUES, {}, []],
    [{ fc: 1, ph: 8, cya: 40, temperature: 40 }, {}, []],
    [{ fc: 0.5, cya: 40 }, {}, ['doNotSwim low fc measured']],
    [{ tc: 0.5 }, {}, ['doNotSwim low tc measured']],
    [{ fc: 2 }, { kind: 'spa' }, ['doNotSwim low fc measured']],
    [{ fc: 10.5 }, {}, ['doNotSwim high fc measured']],
    [{ fc: 6, cya: 10 }, {}, ['caution high fc measured']],
    [{ fc: 2, cya: 100 }, {}, ['doNotSwim lowChlorineForCya']],
    [{ fc: 9, cya: 160 }, {}, ['caution high cya measured']],
    [{ bromine: 4, fc: 0, cya: 200 }, { sanitizer: 'bromine' }, []],
    [{ bromine: 1.5 }, { sanitizer: 'bromine' }, ['doNotSwim low bromine measured']],
    [{ bromine: 9 }, { sanitizer: 'bromine' }, ['doNotSwim high bromine measured']],
    [{ ph: 6.7 }, {}, ['doNotSwim low ph measured']],
    [{ ph: 8.2, cc: 3.5 }, {}, ['doNotSwim high cc measured', 'caution high ph measured']],
    [{ cc: 1.5 }, {}, ['caution high cc measured']],
    [{ temperature: 41 }, {}, ['doNotSwim high temperature measured']],
    [{ turbidity: 6 }, {}, ['doNotSwim high turbidity measured']],
    [{ copper: 1.2 }, {}, ['doNotSwim high copper measured']],
    [{ fc: 6 }, { cleanup: { startedAt: NOW, level: 'slam' } }, ['doNotSwim cleanup']],
  ])('%j in pool %j raises %j', (values, pool, expected) => {
    expect(listWarnings({ pool, tests: [buildTest(values)] })).toEqual(expected);
  });

  it('reads an off-scale pH of 8.2 as over 8.2', () => {
    const tests = [buildTest({ ph: 8.2 }, { offScale: { ph: 'above' } })];
    expect(listWarnings({ tests })).toEqual(['doNotSwim high ph measured']);
  });
});

describe('stale readings', () => {
  it.each([
    [{ fc: 0 }, ['caution low fc stale']],
    [{ ph: 8.4 }, ['caution high ph stale']],
    [{ fc: 20, temperature: 41 }, []],
  ])('%j from a month ago raises %j', (values, expected) => {
    expect(listWarnings({ tests: [buildTest(values)], now: NOW + 30 * DAY_MS })).toEqual(expected);
  });
});

describe('after a dose', () => {
  const now = NOW + 2 * HOUR_MS;
  const shock = buildAddition({ ...CHLORINE_DOSE, amount: 192 });

  it('warns for an hour while acid mixes', () => {
    expect(assessScenario({ additions: [buildAddition()] }).swimWarnings).toEqual([
      { level: 'doNotSwim', kind: 'doseMixing', until: NOW + HOUR_MS },
    ]);
  });

  it('keeps a warning until a test clears it', () => {
    const scenario = {
      tests: [buildTest({ fc: 0 })],
      additions: [buildAddition(CHLORINE_DOSE)],
      now,
    };
    expect(listWarnings(scenario)).toEqual(['doNotSwim low fc measured']);
  });

  it('warns of a shock without any test', () => {
    expect(listWarnings({ additions: [shock], now })).toEqual(['doNotSwim high fc expected']);
  });

  it('warns of an acid overdose', () => {
    const scenario = {
      tests: [buildTest(BALANCED_VALUES)],
      additions: [buildAddition({ amount: 128 })],
      now,
    };
    expect(listWarnings(scenario)).toEqual(['doNotSwim low ph expected']);
  });

  it('does not add a routine dose to chlorine measured days ago', () => {
    const tests = [buildTest({ fc: 7 }, { at: NOW - 4 * DAY_MS })];
    expect(listWarnings({ tests, additions: [buildAddition(CHLORINE_DOSE)], now })).toEqual([]);
  });
});

it('warns of a low total chlorine that was measured after FC', () => {
  const tests = [buildTest(BALANCED_VALUES, { at: NOW - 3 * DAY_MS }), buildTest({ tc: 0 })];
  expect(listWarnings({ tests })).toEqual(['doNotSwim low tc measured']);
});
