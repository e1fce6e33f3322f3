import { i18n } from '../../../src/services/i18n/translations';
import { createLabelPattern } from './labels';
import type { Snapshot, StoredRecord } from './pageAgent';

const NAMESPACES = Object.keys(i18n.getResourceBundle('en', 'translation'));

const FORBIDDEN_TEXTS = {
  'unformatted value': /NaN|\bundefined\b|\bnull\b|Infinity|∞|\de[+-]\d|Invalid Date|\[object |{{/,
  'raw translation key': new RegExp(`\\b(${NAMESPACES.join('|')})\\.[a-zA-Z]`),
  'error message': createLabelPattern(
    'common.screenError.title',
    'common.saveFailed',
    'backup.restore.failed',
    'exporting.result.failed',
  ),
};

const BULK_REMOVAL_LABEL = createLabelPattern(
  'backup.restore.replace',
  'backup.restore.done',
  'importing.undo',
  'importing.done',
);
const DELETE_LABEL = createLabelPattern('common.delete');

export function findScreenFaults({ text, controls, routeName, isDialogOpen }: Snapshot) {
  const faults = Object.entries(FORBIDDEN_TEXTS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([name, pattern]) => `${name}: ${text.split('\n').find((line) => pattern.test(line))}`);
  // Only a blank page and the start-up failure screen are outside the navigator.
  if (!routeName && !isDialogOpen && controls[0]?.kind !== 'file') {
    faults.push(`no route is rendered: ${text.slice(0, 300)}`);
  }
  return faults;
}

/** 'fewerEntries' is intended: after most entries are deleted, a backup needs confirmation. */
export function findBackupFaults({ records }: Snapshot) {
  return records
    .filter(({ backupFailure }) => backupFailure && backupFailure !== 'fewerEntries')
    .map(({ backupFailure }) => `backup failed: ${backupFailure}`);
}

function subtractRecords(records: StoredRecord[], otherRecords: StoredRecord[]) {
  const otherIds = new Set(otherRecords.map(({ id }) => id));
  return records.filter(({ id }) => !otherIds.has(id));
}

export function diffRecords(before: Snapshot, after: Snapshot) {
  return {
    added: subtractRecords(after.records, before.records),
    removed: subtractRecords(before.records, after.records),
  };
}

/** Delete and Undo may remove one record, or one pool with its entries. A restore may remove any. */
export function findLostRecords(removed: StoredRecord[], recentControls: Snapshot['controls']) {
  if (recentControls.some(({ label }) => BULK_REMOVAL_LABEL.test(label))) return [];
  const allowedCount = recentControls.filter(
    ({ kind, label }) => kind === 'toast' || DELETE_LABEL.test(label),
  ).length;
  const directlyRemoved = removed.filter(({ poolId }) => !removed.some(({ id }) => id === poolId));
  if (directlyRemoved.length <= allowedCount) return [];
  return directlyRemoved.map(({ table, id }) => `lost record: ${table} ${id}`);
}

export function findOrphanedRecords({ records }: Snapshot) {
  const poolIds = records.filter(({ table }) => table === 'pools').map(({ id }) => id);
  return records
    .filter(({ poolId }) => poolId && !poolIds.includes(poolId))
    .map(({ table, id }) => `record without a pool: ${table} ${id}`);
}
