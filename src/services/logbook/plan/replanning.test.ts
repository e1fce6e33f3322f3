import fc from 'fast-check';

import { buildAddition, buildMaintenanceEvent, buildTest, NOW } from '../../../../test/builders';
import { planRowArbitrary } from '../../../../test/planArbitraries';
import { NEGLECTED_VALUES, type PlanScenario, planScenario } from '../../../../test/planScenario';
import { BALANCED_VALUES } from '../../../../test/waterScenario';
import { PRESET_IDS, SANITIZERS } from '../../chemistry/poolTraits';
import { MINUTE_MS } from '../time';
import type { ScheduledStep } from './steps';

const scenarioArbitrary = fc
  .tuple(planRowArbitrary, fc.constantFrom(...SANITIZERS), fc.constantFrom(...PRESET_IDS))
  .map(([row, sanitizer, presetId]): PlanScenario => {
    const { ph, ta, ch, cya, borate, salt, kind, liner } = row;
    const sanitizerValue = sanitizer === 'bromine' ? { bromine: row.fc } : { fc: row.fc };
    return {
      pool: { kind, liner, sanitizer, presetId, volumeLitres: row.litres },
      tests: [
        buildTest({ ph, ta, ch, cya, borate, salt, temperature: row.temp_c, ...sanitizerValue }),
      ],
      additions: [],
      maintenanceEvents: [],
      now: NOW,
    };
  });

function logStep(scenario: PlanScenario, step: ScheduledStep): PlanScenario {
  const now = scenario.now + step.waitMinutes * MINUTE_MS;
  const times = { at: now, updatedAt: now };
  if (step.kind === 'dose') {
    const { id: chemicalId, strengthPct } = step.product;
    const { amount, unit } = step.dose;
    const addition = buildAddition({ ...times, chemicalId, strengthPct, amount, unit });
    return { ...scenario, now, additions: [...scenario.additions, addition] };
  }
  const event = buildMaintenanceEvent(
    step.kind === 'replacement'
      ? { ...times, replacedPct: step.replacedPct }
      : { ...times, items: [{ itemId: 'aerate', name: 'Aerate' }] },
  );
  return { ...scenario, now, maintenanceEvents: [...scenario.maintenanceEvents, event] };
}

test("following today's steps never offers one of them twice", () => {
  fc.assert(
    fc.property(scenarioArbitrary, (initialScenario) => {
      const loggedPurposes: string[] = [];
      let scenario = initialScenario;
      let [step] = planScenario(scenario).todaySteps;
      while (step && step.kind !== 'decay') {
        const purpose = step.kind === 'dose' ? step.parameter : step.kind;
        expect(loggedPurposes).not.toContain(purpose);
        loggedPurposes.push(purpose);
        scenario = logStep(scenario, step);
        [step] = planScenario(scenario).todaySteps;
      }
    }),
    { numRuns: 200 },
  );
});

test('logging a step leaves the other amounts and waits unchanged', () => {
  const scenario = { tests: [buildTest(NEGLECTED_VALUES)], additions: [], now: NOW };
  const [firstStep, ...otherSteps] = planScenario(scenario).todaySteps;
  const summarizeStep = (step: ScheduledStep) => [
    step.waitMinutes,
    step.kind === 'dose' && step.dose.amount,
  ];
  const { todaySteps } = planScenario(logStep(scenario, firstStep));
  expect(todaySteps.map(summarizeStep)).toEqual(otherSteps.map(summarizeStep));
});

test('low sanitizer is dosed today, after at most one step that raises a low pH', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { values } = scenario.tests[0];
      const parameter = 'fc' in values ? 'fc' : 'bromine';
      const { todaySteps } = planScenario({
        ...scenario,
        tests: [buildTest({ ...values, [parameter]: 0 })],
      });
      const [first, second] = todaySteps;
      const isPhFirst = values.ph < 7.3 && first.waterAfter.readings.ph > values.ph;
      expect(isPhFirst ? second : first).toMatchObject({
        kind: 'dose',
        parameter,
        direction: 'up',
      });
    }),
    { numRuns: 200 },
  );
});

test('after a replacement, chlorine clears the minimum of 7.5 that the dashboard shows', () => {
  const { todaySteps } = planScenario({
    pool: { sanitizer: 'salt' },
    tests: [buildTest({ fc: 9, cya: 100 })],
    maintenanceEvents: [buildMaintenanceEvent({ replacedPct: 25 })],
  });
  expect(todaySteps[0].waterAfter.readings.fc).toBeCloseTo(8.5, 1);
});

test('borax for 5 ppm of borate leads to its acid 30 minutes later', () => {
  const { todaySteps } = planScenario({
    tests: [buildTest(BALANCED_VALUES)],
    additions: [
      buildAddition({ chemicalId: 'borax-decahydrate', strengthPct: 100, amount: 58, unit: 'oz' }),
    ],
  });
  expect(todaySteps).toMatchObject([{ product: { id: 'hydrochloric-acid' }, waitMinutes: 30 }]);
});

test('a spa that was refilled with hard water is not drained again', () => {
  const plan = planScenario({
    pool: { kind: 'spa' },
    tests: [buildTest({ fc: 4, ph: 7.5, ch: 320 })],
    maintenanceEvents: [buildMaintenanceEvent({ at: NOW - 60 * MINUTE_MS, replacedPct: 100 })],
  });
  expect(plan).toMatchObject({ todaySteps: [], notes: [{ kind: 'fillWaterTooHigh' }] });
});

test('FC "5 or beyond" under a minimum of 6 gets no dose', () => {
  const tests = [buildTest({ fc: 5, cya: 80 }, { offScale: { fc: 'above' } })];
  expect(planScenario({ pool: { sanitizer: 'salt' }, tests }).todaySteps).toEqual([]);
});
