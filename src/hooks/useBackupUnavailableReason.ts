import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { UnavailableReason } from '../services/platform/backup';
import { useServices } from './useServices';

/** Polling also notices a network or an account that returns while the app stays in front. */
const POLL_INTERVAL_MS = 3_000;

/** Why the backup store cannot be used now, or null if it can or the check has no answer. */
export function useBackupUnavailableReason(): UnavailableReason | null {
  const { backup } = useServices();
  const [reason, setReason] = useState<UnavailableReason | null>(null);

  useFocusEffect(
    useCallback(() => {
      function refreshReason(): void {
        backup.getUnavailableReason().then(setReason, () => setReason(null));
      }
      refreshReason();
      const interval = setInterval(refreshReason, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [backup]),
  );

  return reason;
}
