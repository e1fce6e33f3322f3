import { DAY_MS } from '../../src/services/logbook/time';
import { buildMaintenanceEvent, buildPool, buildTest, buildUserData, NOW } from '../builders';
import { getButton, getControl, getField, getText, openFromMore } from './support/app';
import { describeScreen } from './support/describeScreen';
import { openNewTest, pressKeys } from './support/testEditor';

const tests = [
  buildTest({ ta: 80, ch: 300, cya: 40 }, { at: NOW - 20 * DAY_MS }),
  buildTest({ fc: 4.5, ph: 7.7 }, { at: NOW - 2 * DAY_MS }),
];
const maintenanceItems = [{ id: 'gate', name: 'Oil the gate', isDeleted: false }];

describeScreen('test-editor', {
  data: buildUserData({ tests }),
  async open(page, t) {
    await openNewTest(page, t);
    await pressKeys(page, '2', t('testEditor.keys.next'), '8');
    await getText(page, new RegExp(`^${t('parameters.status.high')}$`)).waitFor();
  },
});

describeScreen('test-editor-strip', {
  data: buildUserData({
    pools: [buildPool({ sanitizer: 'salt', testEntry: { method: 'strip' } })],
  }),
  async open(page, t) {
    await openNewTest(page, t);
    await pressKeys(page, '3');
    await getField(page, t('parameters.name.salt')).fill('3,200');
    await getField(page, t('parameters.name.ph')).fill('75');
    await pressKeys(page, t('testEditor.keys.next'), '80');
    await page.getByRole('alert').waitFor();
  },
});

describeScreen('maintenance-editor', {
  data: buildUserData({
    maintenanceItems,
    maintenanceEvents: [
      buildMaintenanceEvent({
        at: NOW - 7 * DAY_MS,
        items: ['skim', 'empty-baskets', 'brush', 'vacuum'].map((itemId) => ({
          itemId,
          name: itemId,
        })),
      }),
    ],
  }),
  async open(page, t) {
    await getButton(page, t('dashboard.action.maintenance')).click();
    await getButton(page, t('maintenance.repeat')).click();
    await getControl(page, 'checkbox', t('maintenance.item.replace-water')).click();
    await getControl(page, 'radio', t('maintenance.replacement.fullDrain')).click();
  },
});

describeScreen('maintenance-items', {
  data: buildUserData({ maintenanceItems }),
  open: (page, t) => openFromMore(page, t('more.link.MaintenanceItems')),
});
