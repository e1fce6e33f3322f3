import { useCallback, useRef, useState } from 'react';

import { useToast } from '../../components/toast/ToastProvider';
import { useFormat } from './useFormat';

/** Resolves to true if the write was stored. Never rejects. */
type RunWrite = (write: () => Promise<unknown>) => Promise<boolean>;

/** Returns a function that runs a write and shows an error toast if it fails. */
export function useWrite(): RunWrite {
  const { t } = useFormat();
  const { showToast } = useToast();
  return useCallback(
    async (write) => {
      try {
        await write();
        return true;
      } catch {
        showToast({ message: t('common.saveFailed'), isError: true });
        return false;
      }
    },
    [showToast, t],
  );
}

/** Like useWrite, but a call made while a write is pending is ignored and resolves to false. */
export function useExclusiveWrite(): { runWrite: RunWrite; isWriting: boolean } {
  const runReportedWrite = useWrite();
  // A ref, because a second tap can arrive before the state update renders.
  const isWritingRef = useRef(false);
  const [isWriting, setIsWriting] = useState(false);

  const runWrite = useCallback<RunWrite>(
    async (write) => {
      if (isWritingRef.current) return false;
      isWritingRef.current = true;
      setIsWriting(true);
      const isStored = await runReportedWrite(write);
      isWritingRef.current = false;
      setIsWriting(false);
      return isStored;
    },
    [runReportedWrite],
  );

  return { runWrite, isWriting };
}
