import { reminderSettingsSchema } from '../../src/services/logbook/records/reminderSettings';
import { DAY_MS, HOUR_MS } from '../../src/services/logbook/time';
import { buildAddition, buildPool, buildTest, buildUserData, NOW } from '../builders';
import { CHLORINE_DOSE } from '../waterScenario';
import { getField, openFromMore } from './support/app';
import { describeScreen } from './support/describeScreen';

const startedAt = NOW - 2 * DAY_MS;

describeScreen('cleanup-intro', {
  data: buildUserData(),
  open: (page, t) => openFromMore(page, t('more.link.Cleanup')),
});

describeScreen('cleanup-round', {
  data: buildUserData({
    pools: [buildPool({ cleanup: { startedAt, level: 'slam' } })],
    tests: [
      buildTest({ fc: 0, ph: 7.3, ta: 80, cya: 40 }, { at: startedAt }),
      buildTest({ fc: 16 }, { at: NOW - 15 * HOUR_MS }),
      buildTest({ fc: 11, cc: 0.5 }, { at: NOW - 1.5 * HOUR_MS }),
    ],
    additions: [buildAddition({ ...CHLORINE_DOSE, at: startedAt })],
  }),
  open: (page, t) => openFromMore(page, t('more.link.Cleanup')),
});

describeScreen('salt-cell', {
  data: buildUserData({
    pools: [
      buildPool({
        sanitizer: 'salt',
        saltCell: {
          modelId: null,
          ratedGramsPerHour: 12,
          pumpHours: 8,
          outputPct: 60,
          earlierOutputs: [],
        },
      }),
    ],
  }),
  async open(page, t) {
    await openFromMore(page, t('more.link.SaltCell'));
    await getField(page, t('saltCell.dailyLoss')).fill('3');
  },
});

describeScreen('reminders', {
  data: buildUserData({
    pools: [
      buildPool({
        name: 'Hot tub',
        kind: 'spa',
        volumeLitres: 1_200,
        createdAt: startedAt,
        reminders: reminderSettingsSchema.parse({
          notifications: { testing: true },
          testWeekdays: [3, 6],
          maintenance: { 'rinse-filter': { intervalDays: 14, startedAt } },
        }),
      }),
    ],
  }),
  open: (page, t) => openFromMore(page, t('more.link.Reminders')),
});
