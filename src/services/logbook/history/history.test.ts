import { buildAddition, buildMaintenanceEvent, buildTest } from '../../../../test/builders';
import { createEntrySearch } from './entrySearch';
import { listHistoryItems } from './historyItems';

const createFilter = createEntrySearch({
  getParameterName: (parameter) => (parameter === 'ch' ? 'Dureté calcique' : parameter),
  getAdditionName: ({ name }) => name,
  getItemName: ({ name }) => name,
});

function buildNotedTest(note, overrides = {}) {
  return buildTest({ ph: 7.5 }, { note, ...overrides });
}

function listLabels({ items }) {
  return items.flatMap(({ entry, hasDayHeading }) =>
    hasDayHeading ? ['day', entry.note] : entry.note,
  );
}

describe('listHistoryItems', () => {
  test('groups by the day at the recorded offset, newest first', () => {
    const tests = ['2026-07-14T08:00', '2026-07-14T21:00', '2026-07-15T08:00'].map((time) =>
      buildNotedTest(time, { at: Date.parse(`${time}-07:00`), utcOffsetMinutes: -420 }),
    );
    expect(listLabels(listHistoryItems(tests, 10, createFilter('')))).toEqual([
      'day',
      '2026-07-15T08:00',
      'day',
      '2026-07-14T21:00',
      '2026-07-14T08:00',
    ]);
  });

  test('reads no entry beyond the page', () => {
    const isMatch = jest.fn(() => true);
    const tests = ['a', 'b', 'c'].map((note) => buildNotedTest(note));
    expect(listHistoryItems(tests, 2, isMatch).hasMore).toBe(true);
    expect(isMatch).toHaveBeenCalledTimes(2);
  });

  test('counts only matches toward the page', () => {
    const tests = ['storm', 'b', 'c'].map((note) => buildNotedTest(note));
    expect(listLabels(listHistoryItems(tests, 1, createFilter('storm')))).toEqual(['day', 'storm']);
  });
});

describe('createEntrySearch', () => {
  test.each([
    ['a note in another case', 'STORM', buildNotedTest('After the storm')],
    ['an accented note', 'despues', buildNotedTest('DESPUÉS de la lluvia')],
    ['a note typed without accents', 'après', buildNotedTest('apres la pluie')],
    ['a typographic apostrophe', "l'eau", buildNotedTest('L’eau est trouble')],
    ['words in any order', ' storm  after ', buildNotedTest('After the storm')],
    ['pattern characters as text', '(50%', buildNotedTest('Drained (50%)')],
    ['the name of a reading', 'durete', buildTest({ ch: 300 })],
    ['a chemical with its note', 'acid deep', buildAddition({ note: 'Deep end' })],
    ['a maintenance task', 'brush', buildMaintenanceEvent()],
  ])('finds %s', (_, query, entry) => {
    expect(createFilter(query)(entry)).toBe(true);
  });

  test('requires every word', () => {
    expect(createFilter('storm party')(buildNotedTest('After the storm'))).toBe(false);
  });

  test('uses the name that each addition of a renamed chemical was stored with', () => {
    const additions = ['Old name', 'New name'].map((name) => buildAddition({ name }));
    expect(additions.map(createFilter('new'))).toEqual([false, true]);
  });
});
