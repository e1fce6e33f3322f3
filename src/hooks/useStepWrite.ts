import { useExclusiveWrite } from './useWrite';

const DOUBLE_TAP_MS = 600;

/**
 * Like useExclusiveWrite, but stays busy for DOUBLE_TAP_MS after the write. The next step appears
 * under the same finger, and a double tap must not act on it too.
 */
export function useStepWrite(): ReturnType<typeof useExclusiveWrite> {
  const { runWrite, isWriting } = useExclusiveWrite();
  return {
    isWriting,
    runWrite: (write) =>
      runWrite(async () => {
        await write();
        await new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
      }),
  };
}
