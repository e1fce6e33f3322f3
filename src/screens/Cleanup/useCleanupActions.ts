import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useWrite } from '../../hooks/useWrite';
import type { CleanupParameter } from '../../services/logbook/cleanup/cleanupStep';
import type { CleanupState } from '../../services/logbook/records/cleanupState';
import type { Pool } from '../../services/logbook/records/pool';

interface CleanupActions {
  startCleanup: () => void;
  setWaterClear: (isWaterClear: boolean) => void;
  skipParameter: (parameter: 'ph' | 'cya') => void;
  selectProduct: (parameter: CleanupParameter, productId: string) => void;
  startMustardDay: () => void;
  /** Resolves to true once the clean-up has ended. */
  endCleanup: () => Promise<boolean>;
}

export function useCleanupActions(pool: Pool): CleanupActions {
  const { t } = useTranslation();
  const { actions, clock } = useServices();
  const runWrite = useWrite();
  const showUndoToast = useUndoToast();

  function saveCleanup(cleanup: CleanupState | null): Promise<void> {
    return actions.updatePool(pool.id, () => ({ cleanup }));
  }

  function updateCleanup(update: Partial<CleanupState>): void {
    void runWrite(() =>
      actions.updatePool(pool.id, ({ cleanup }) => ({
        cleanup: cleanup && { ...cleanup, ...update },
      })),
    );
  }

  return {
    startCleanup: () => runWrite(() => saveCleanup({ startedAt: clock.getTime(), level: 'slam' })),
    setWaterClear: (isWaterClear) => updateCleanup({ isWaterClear }),
    skipParameter: (parameter) =>
      updateCleanup({ skippedParameters: [...(pool.cleanup?.skippedParameters ?? []), parameter] }),
    selectProduct: (parameter, productId) =>
      updateCleanup({ productIds: { ...pool.cleanup?.productIds, [parameter]: productId } }),
    startMustardDay: () => updateCleanup({ level: 'mustard', mustardStartedAt: clock.getTime() }),
    async endCleanup() {
      const isEnded = await runWrite(() => saveCleanup(null));
      if (isEnded) showUndoToast(t('cleanup.ended'), () => saveCleanup(pool.cleanup));
      return isEnded;
    },
  };
}
