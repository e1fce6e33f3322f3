import type { EntryCollection, RecordTypes } from '../services/logbook/records/recordSet';
import { useActions } from './useActions';
import { useFormat } from './useFormat';
import { usePools } from './usePools';
import { useUndoToast } from './useUndoToast';

type SaveEntry = <Key extends EntryCollection>(
  collection: Key,
  entry: RecordTypes[Key],
  original: RecordTypes[Key] | undefined,
) => Promise<void>;

/** Returns a function that saves an entry, and offers Undo for a new or moved one. It can reject. */
export function useSaveEntry(): SaveEntry {
  const { t } = useFormat();
  const actions = useActions();
  const pools = usePools();
  const showUndoToast = useUndoToast();
  return async (collection: EntryCollection, entry, original) => {
    await actions.saveRecords({ [collection]: [entry] });
    const pool = pools.find(({ id }) => id === entry.poolId);
    if (!original) {
      showUndoToast(t(`testEditor.entry.logged.${collection}`), () =>
        actions.deleteRecords({ [collection]: [entry.id] }),
      );
    } else if (pool && pool.id !== original.poolId) {
      showUndoToast(t('testEditor.entry.moved', { name: pool.name }), () =>
        actions.saveRecords({ [collection]: [original] }),
      );
    }
  };
}
