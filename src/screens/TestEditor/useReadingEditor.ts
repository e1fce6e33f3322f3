import { useEffect, useState } from 'react';

import { useActions } from '../../hooks/useActions';
import { useWrite } from '../../hooks/useWrite';
import type { Pool } from '../../services/logbook/records/pool';
import { createReadingEditor, type ReadingEditor } from './readingEditor';
import type { TestForm } from './testForm';
import type { FormSetup } from './useFormSetup';

/** A new test uses and updates the pool's entry settings. A stored test opens as numbers. */
export function useReadingEditor(
  form: TestForm,
  { test, parameters, initialParameter, draftStatus }: FormSetup,
  { id: poolId, testEntry }: Pool,
): ReadingEditor {
  const actions = useActions();
  const runWrite = useWrite();
  const [editor] = useState(() =>
    createReadingEditor(form, {
      parameters,
      // A form that opens with values has no active row, so an accidental key cannot replace one.
      activeParameter: test || draftStatus === 'restored' ? null : initialParameter,
      settings: test ? { ...testEntry, method: 'number' } : testEntry,
    }),
  );

  useEffect(() => {
    if (test) return undefined;
    return editor.store.subscribe(({ settings }, previous) => {
      if (settings === previous.settings) return;
      void runWrite(() => actions.updatePool(poolId, () => ({ testEntry: settings })));
    });
  }, [actions, editor, poolId, runWrite, test]);

  return editor;
}
