import { buildAddition, buildPool, buildTest, buildUserData } from '../builders';
import { NEGLECTED_VALUES } from '../planScenario';
import { CHLORINE_DOSE } from '../waterScenario';
import { describeScreen } from './support/describeScreen';
import { openPlan } from './support/plan';

describeScreen('plan', {
  data: buildUserData({ tests: [buildTest(NEGLECTED_VALUES, { offScale: { ph: 'above' } })] }),
  open: openPlan,
});

describeScreen('plan-waiting', {
  data: buildUserData({
    pools: [buildPool({ fillWater: { ch: 600 } })],
    tests: [buildTest({ fc: 2, ph: 7.4, ta: 160, ch: 700, cya: 100, temperature: 27 })],
    additions: [buildAddition(CHLORINE_DOSE)],
  }),
  open: openPlan,
});
