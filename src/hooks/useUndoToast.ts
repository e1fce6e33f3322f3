import { useCallback } from 'react';

import { useToast } from '../../components/toast/ToastProvider';
import { useFormat } from './useFormat';
import { useWrite } from './useWrite';

/** Returns a function that shows `message` with an Undo button that runs `undoWrite`. */
export function useUndoToast(): (message: string, undoWrite: () => Promise<unknown>) => void {
  const { t } = useFormat();
  const { showToast } = useToast();
  const runWrite = useWrite();
  return useCallback(
    (message, undoWrite) =>
      showToast({
        message,
        action: { label: t('common.undo'), onPress: () => void runWrite(undoWrite) },
      }),
    [runWrite, showToast, t],
  );
}
