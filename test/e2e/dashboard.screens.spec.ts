import { DAY_MS, HOUR_MS } from '../../src/services/logbook/time';
import { buildAddition, buildPool, buildTest, buildUserData, NOW } from '../builders';
import { BALANCED_VALUES } from '../waterScenario';
import { getButton, getField, getListRow, getText, openFromMore } from './support/app';
import { describeScreen } from './support/describeScreen';
import { openPoolSwitcher } from './support/poolSwitcher';

const FULL_TEST = buildTest(BALANCED_VALUES, { at: NOW - 6 * DAY_MS });

const CUSTOM_TARGETS = buildUserData({
  pools: [
    buildPool({
      targetOverrides: { ph: { range: { min: 7.1, ideal: 7.5, max: 7.8 } } },
      fillWater: { ch: 220 },
    }),
  ],
  tests: [FULL_TEST],
});

describeScreen('dashboard-empty', {
  data: buildUserData(),
  open: (page, t) => getText(page, t('parameters.name.tc')).waitFor(),
});

describeScreen('dashboard', {
  data: buildUserData({
    tests: [FULL_TEST, buildTest({ fc: 0, ph: 8 }, { at: NOW - 2 * HOUR_MS })],
    additions: [buildAddition({ at: NOW - HOUR_MS, amount: 12 })],
  }),
  open: (page, t) => getText(page, t('dashboard.insight.title')).waitFor(),
});

describeScreen('pool-switcher', {
  data: buildUserData({
    pools: [
      buildPool(),
      buildPool({
        id: 'spa',
        name: 'Hot tub',
        kind: 'spa',
        sanitizer: 'bromine',
        volumeLitres: 1_200,
        sortOrder: 1,
      }),
      buildPool({ id: 'villa', name: 'Villa des Oliviers, lower terrace pool', sortOrder: 2 }),
      buildPool({ id: 'school', name: 'School', volumeLitres: 250_000, sortOrder: 3 }),
      buildPool({ id: 'new', name: 'Martinez', sortOrder: 4 }),
    ],
    tests: [
      buildTest({ fc: 2, ph: 8 }),
      buildTest({ bromine: 1, ph: 7.5 }, { poolId: 'spa', at: NOW - DAY_MS }),
      buildTest(BALANCED_VALUES, { poolId: 'villa', at: NOW - 3 * DAY_MS }),
      buildTest(BALANCED_VALUES, { poolId: 'school', at: NOW - 9 * DAY_MS }),
    ],
  }),
  async open(page, t) {
    await openPoolSwitcher(page, t);
    await getListRow(page, 'Hot tub').waitFor();
  },
});

describeScreen('targets', {
  data: CUSTOM_TARGETS,
  open: (page, t) => openFromMore(page, t('more.link.Targets')),
});

describeScreen('target-editor', {
  data: CUSTOM_TARGETS,
  async open(page, t) {
    await openFromMore(page, t('more.link.Targets'));
    await getListRow(page, t('parameters.name.fc')).click();
    await getField(page, t('targets.bound.ideal')).fill('12');
    await getButton(page, t('common.save')).click();
    await page.getByRole('alert').waitFor();
  },
});

describeScreen('fill-water', {
  data: CUSTOM_TARGETS,
  async open(page, t) {
    await openFromMore(page, t('more.link.Targets'));
    await getListRow(page, t('targets.fillWater.title')).click();
  },
});
