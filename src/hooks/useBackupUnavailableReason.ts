import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { UnavailableReason } from '../services/platform/backup';
import { useServices } from './useServices';

/** Polling also detects a network or account change while the app is in the foreground. */
const POLL_INTERVAL_MS = 3_000;

/** Null when the backup store is available, and when the check is pending or has failed. */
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
