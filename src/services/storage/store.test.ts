import Decimal from 'decimal.js';

import { buildAddition, buildPool, buildTest, buildUserData, NOW } from '../../../test/builders';
import { createTestPlatform, readStoredData } from '../../../test/testPlatform';
import { createServices } from '../createServices';
import { DAY_MS } from '../logbook/time';

async function openServices(records = {}) {
  const platform = await createTestPlatform(buildUserData(records));
  const { store, actions } = await createServices(platform);
  const readRecords = async () => (await readStoredData(platform)).records;
  const getTests = (poolId = 'pool-1') => store.getState().logs[poolId]?.tests ?? [];
  return { platform, store, actions, readRecords, getTests };
}

/** Oldest first, three at each time, so that pages end inside a group of equal times. */
function buildLongHistory() {
  return Array.from({ length: 1_200 }, (_, index) =>
    buildTest({ ph: 7.5 }, { at: NOW - (399 - Math.floor(index / 3)) * DAY_MS }),
  );
}

describe('writing', () => {
  test('a saved test is read back after a restart, with untested parameters absent', async () => {
    const { actions, readRecords } = await openServices();
    const waterTest = buildTest({ ph: 7.5, fc: 0 });
    await actions.saveRecords({ tests: [waterTest] });
    expect((await readRecords()).tests).toEqual([waterTest]);
  });

  test('an edit of the time re-sorts the log', async () => {
    const [first, second] = [buildTest({ ph: 7 }), buildTest({ ph: 8 })];
    const { actions, getTests } = await openServices({ tests: [first, second] });
    await actions.saveRecords({ tests: [{ ...second, at: NOW - DAY_MS }] });
    expect(getTests().map(({ id }) => id)).toEqual([second.id, first.id]);
  });

  test('an edit of poolId moves the record between logs', async () => {
    const waterTest = buildTest({ ph: 7 });
    const { actions, getTests } = await openServices({
      pools: [buildPool(), buildPool({ id: 'pool-2' })],
      tests: [waterTest],
    });
    await actions.saveRecords({ tests: [{ ...waterTest, poolId: 'pool-2' }] });
    expect([getTests('pool-1').length, getTests('pool-2').length]).toEqual([0, 1]);
  });

  test('a deleted record can be saved again under its id', async () => {
    const addition = buildAddition();
    const { actions, readRecords } = await openServices({ additions: [addition] });
    await actions.deleteRecords({ additions: [addition.id] });
    await actions.saveRecords({ additions: [addition] });
    expect((await readRecords()).additions).toEqual([addition]);
  });

  test('replacing the data keeps equal entries, and edits, removes and adds the others', async () => {
    const [equal, original, removed, added] = [7, 7.2, 7.4, 7.6].map((ph) => buildTest({ ph }));
    const { actions, getTests, readRecords } = await openServices({
      tests: [equal, original, removed],
    });
    const tests = [equal, { ...original, values: { ph: 8 } }, added];
    await actions.replaceUserData(buildUserData({ tests }));
    expect([getTests(), (await readRecords()).tests]).toEqual([tests, tests]);
  });

  test('concurrent updates of one pool both apply', async () => {
    const { actions, readRecords } = await openServices();
    await Promise.all([
      actions.updatePool('pool-1', () => ({ name: 'Front' })),
      actions.updatePool('pool-1', () => ({ notes: 'Heated' })),
    ]);
    expect((await readRecords()).pools).toMatchObject([{ name: 'Front', notes: 'Heated' }]);
  });

  test('a failed write leaves the state unchanged', async () => {
    const waterTest = buildTest({ ph: 7 });
    const { platform, actions, getTests } = await openServices({ tests: [waterTest] });
    platform.database.writeError = new Error('SQLITE_FULL');
    await expect(actions.deleteRecords({ tests: [waterTest.id] })).rejects.toThrow('SQLITE_FULL');
    expect(getTests()).toEqual([waterTest]);
  });

  test('a write succeeds when it is retried after a failure', async () => {
    const { platform, actions, readRecords } = await openServices();
    const tests = [buildTest({ ph: 7 })];
    platform.database.writeError = new Error('SQLITE_FULL');
    await expect(actions.saveRecords({ tests })).rejects.toThrow();
    platform.database.writeError = null;
    await actions.saveRecords({ tests });
    expect((await readRecords()).tests).toEqual(tests);
  });
});

describe('validation', () => {
  test.each([NaN, Infinity, null, '7.5', new Decimal(7.5), 15])('rejects pH %p', async (ph) => {
    const { actions } = await openServices();
    await expect(actions.saveRecords({ tests: [buildTest({ ph })] })).rejects.toThrow('ph');
  });

  test('rejects a test with no readings', async () => {
    const { actions } = await openServices();
    await expect(actions.saveRecords({ tests: [buildTest({})] })).rejects.toThrow(
      'at least one reading',
    );
  });

  test('rejects an entry of an unknown pool', async () => {
    const { actions } = await openServices();
    await expect(
      actions.saveRecords({ additions: [buildAddition({ poolId: 'other' })] }),
    ).rejects.toThrow('unknown poolId other');
  });

  test('stores none of a long write whose last record repeats an id', async () => {
    const { actions, readRecords } = await openServices();
    const tests = buildLongHistory();
    await expect(actions.saveRecords({ tests: [...tests, tests[0]] })).rejects.toMatchObject({
      message: expect.stringContaining('UNIQUE constraint'),
    });
    expect((await readRecords()).tests).toEqual([]);
  });

  test('rejects a sixth pool', async () => {
    const pools = [1, 2, 3, 4, 5].map((index) => buildPool({ id: `pool-${index}` }));
    const { actions } = await openServices({ pools });
    await expect(actions.addPool(buildPool({ id: 'pool-6' }))).rejects.toThrow('MAX_POOL_COUNT');
  });
});

describe('loading', () => {
  test('opening loads only the 60 days before the newest test', async () => {
    const { store, getTests } = await openServices({ tests: buildLongHistory() });
    expect(getTests()).toHaveLength(61 * 3);
    await store.waitForHistory();
  });

  test('the background load delivers every entry once, oldest first', async () => {
    const tests = buildLongHistory();
    const { store, getTests } = await openServices({ tests });
    await store.waitForHistory();
    expect(getTests()).toEqual(tests);
  });

  test('a back-dated test saved during the background load is not duplicated', async () => {
    const { store, actions, getTests } = await openServices({ tests: buildLongHistory() });
    await actions.saveRecords({ tests: [buildTest({ ph: 8 }, { at: NOW - 300 * DAY_MS })] });
    await store.waitForHistory();
    expect(getTests()).toHaveLength(1_201);
  });

  test('a pool deleted during the background load leaves none of its rows', async () => {
    const { actions, readRecords } = await openServices({ tests: buildLongHistory() });
    await actions.deletePool('pool-1');
    await actions.addPool(buildPool());
    expect((await readRecords()).tests).toEqual([]);
  });
});
