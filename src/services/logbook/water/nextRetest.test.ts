import { buildAddition, buildTest, NOW } from '../../../../test/builders';
import { assessScenario, BALANCED_VALUES, STABILIZER_DOSE } from '../../../../test/waterScenario';
import { DAY_MS } from '../time';
import { findNextRetest } from './nextRetest';

const DOSED_SCENARIO = {
  tests: [buildTest({ ...BALANCED_VALUES, ph: 8, ta: 160, cya: 20 })],
  additions: [buildAddition(), buildAddition(STABILIZER_DOSE)],
};

it('groups the parameters of the dose with the earliest retest time', () => {
  expect(findNextRetest(assessScenario(DOSED_SCENARIO)).parameters).toEqual(['ph', 'ta']);
});

it('groups every retest that is due', () => {
  const assessment = assessScenario({ ...DOSED_SCENARIO, now: NOW + 7 * DAY_MS });
  expect(findNextRetest(assessment).parameters).toEqual(['ph', 'ta', 'cya']);
});

it('omits CYA in a bromine pool', () => {
  const assessment = assessScenario({
    pool: { sanitizer: 'bromine' },
    additions: [buildAddition(STABILIZER_DOSE)],
  });
  expect(findNextRetest(assessment)).toBeUndefined();
});
