import { useExclusiveWrite } from './useWrite';

const DOUBLE_TAP_MS = 600;

/**
 * Like useExclusiveWrite, but stays busy for DOUBLE_TAP_MS after the write. The next step's
 * button renders at the same position, and a double tap must not trigger it.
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
