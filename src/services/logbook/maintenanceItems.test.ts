import { buildMaintenanceEvent, buildPool, NOW } from '../../../test/builders';
import { BUILT_IN_MAINTENANCE_ITEMS } from './builtInMaintenanceItems';
import { listLastRoutineItems, listMaintenanceItems } from './maintenanceItems';
import { DAY_MS, HOUR_MS } from './time';

function listIds(poolOverrides, customItems = []) {
  return listMaintenanceItems(buildPool(poolOverrides), customItems).map(({ itemId }) => itemId);
}

function buildEvent(at, ...itemIds) {
  return buildMaintenanceEvent({ at, items: itemIds.map((itemId) => ({ itemId, name: itemId })) });
}

function listLastIds(...events) {
  const items = listMaintenanceItems(buildPool(), []);
  return listLastRoutineItems(items, events).map(({ itemId }) => itemId);
}

test('the stored ids of built-in items are permanent', () => {
  const releasedIds = `skim empty-baskets brush vacuum clean-waterline top-up-water backwash
    rinse-filter clean-filter clean-cover inspect-salt-cell aerate replace-water purge-pipes
    check-drain-covers test-breaker replace-reagents replace-filter replace-sand replace-salt-cell
    replace-mineral-cartridge open-pool winterize`.split(/\s+/);
  expect(Object.keys(BUILT_IN_MAINTENANCE_ITEMS)).toEqual(expect.arrayContaining(releasedIds));
});

test.each([
  ['inspect-salt-cell', { sanitizer: 'salt' }, { sanitizer: 'chlorine' }],
  ['purge-pipes', { kind: 'spa' }, { kind: 'pool' }],
  ['backwash', { kind: 'pool' }, { kind: 'spa' }],
])('%s is listed for %j but not for %j', (itemId, included, excluded) => {
  expect(listIds(included)).toContain(itemId);
  expect(listIds(excluded)).not.toContain(itemId);
});

test('a deleted custom item is not listed', () => {
  const customItems = [
    { id: 'kept', name: 'Oil the gate', isDeleted: false },
    { id: 'deleted', name: 'Sweep the deck', isDeleted: true },
  ];
  expect(listIds({}, customItems).at(-1)).toBe('kept');
});

describe('the last routine', () => {
  test('joins the entries of its day only', () => {
    expect(
      listLastIds(
        buildEvent(NOW - 20 * HOUR_MS, 'vacuum'),
        buildEvent(NOW - HOUR_MS, 'skim'),
        buildEvent(NOW, 'brush'),
      ),
    ).toEqual(['skim', 'brush']);
  });

  test('never includes replacing water', () => {
    expect(listLastIds(buildEvent(NOW, 'brush', 'replace-water'))).toEqual(['brush']);
  });

  test('is not hidden by later treatments or deleted items', () => {
    expect(
      listLastIds(buildEvent(NOW - DAY_MS, 'brush'), buildEvent(NOW, 'aerate', 'deleted')),
    ).toEqual(['brush']);
  });
});
