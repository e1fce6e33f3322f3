import { buildFormatter, buildMaintenanceEvent } from '../../../test/builders';
import { formatMaintenanceEvent } from '../../services/i18n/maintenanceText';
import {
  createMaintenanceFormSchema,
  getInitialValues,
  listChecklistItems,
} from './maintenanceForm';

const format = buildFormatter();
const REPLACEMENT = { itemId: 'replace-water', name: 'Replace water' };
const CUSTOM_ITEM = { itemId: 'custom-1', name: 'Oil the gate' };

function parseForm(edits, event?) {
  const values = { ...getInitialValues({ poolId: 'pool-1' }, [], event, format), ...edits };
  return createMaintenanceFormSchema(values, event, format).safeParse(values);
}

test.each(['12,5', '12.5'])('the percentage "%s" is 12.5%%', (replacedPct) => {
  expect(parseForm({ itemIds: ['replace-water'], replacedPct }).data.replacedPct).toBe(12.5);
});

test.each(['', '0', '101'])('the percentage "%s" is rejected', (replacedPct) => {
  const { error } = parseForm({ itemIds: ['replace-water'], replacedPct });
  expect(error.issues).toMatchObject([{ path: ['replacedPct'] }]);
});

test('an entry without a task is rejected', () => {
  expect(parseForm({}).error.issues).toMatchObject([{ message: 'Choose at least one task.' }]);
});

test('unchecking the replacement drops its percentage', () => {
  expect(parseForm({ itemIds: ['brush'], replacedPct: '100' }).data.replacedPct).toBeUndefined();
});

test.each([100 / 3, undefined])('an unedited percentage of %s is kept', (replacedPct) => {
  const event = buildMaintenanceEvent({ items: [REPLACEMENT], replacedPct });
  expect(parseForm({}, event).data.replacedPct).toBe(replacedPct);
});

test('a prefill sets the tasks and the percentage', () => {
  const prefill = { itemIds: ['replace-water'], replacedPct: 25 };
  expect(
    getInitialValues(
      { poolId: 'pool-1', prefill },
      [{ itemId: 'replace-water' }],
      undefined,
      format,
    ),
  ).toMatchObject({
    itemIds: ['replace-water'],
    replacedPct: '25',
  });
});

test('an event lists its deleted custom item first, under the stored name', () => {
  const event = buildMaintenanceEvent({ items: [CUSTOM_ITEM] });
  expect(listChecklistItems([{ itemId: 'brush' }], ['custom-1'], event)).toEqual([
    CUSTOM_ITEM,
    { itemId: 'brush' },
  ]);
});

test("an event's text translates built-in items only", () => {
  const event = buildMaintenanceEvent({ items: [REPLACEMENT, CUSTOM_ITEM], replacedPct: 12.5 });
  expect(formatMaintenanceEvent(event, buildFormatter({ language: 'fr' }))).toBe(
    'Renouveler l’eau (12,5\u00a0%), Oil the gate',
  );
});
