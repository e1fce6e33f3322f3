import { useCallback } from 'react';

import type { EntryCollection, RecordTypes } from '../services/logbook/records/recordSet';
import { useActions } from './useActions';
import { useFormat } from './useFormat';
import { useUndoToast } from './useUndoToast';

type DeleteEntry = <Key extends EntryCollection>(
  collection: Key,
  entry: RecordTypes[Key],
) => Promise<void>;

/** Returns a function that deletes an entry and offers Undo. Like an action, it can reject. */
export function useDeleteEntry(): DeleteEntry {
  const { t } = useFormat();
  const actions = useActions();
  const showUndoToast = useUndoToast();
  return useCallback(
    async (collection: EntryCollection, entry) => {
      await actions.deleteRecords({ [collection]: [entry.id] });
      showUndoToast(t(`testEditor.entry.deleted.${collection}`), () =>
        actions.saveRecords({ [collection]: [entry] }),
      );
    },
    [actions, showUndoToast, t],
  );
}
