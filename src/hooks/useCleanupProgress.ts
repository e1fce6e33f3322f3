import { useMemo } from 'react';

import {
  type CleanupProgress,
  getCleanupProgress,
} from '../services/logbook/cleanup/cleanupProgress';
import type { Pool } from '../services/logbook/records/pool';
import { useFormat } from './useFormat';
import { useWaterInput } from './useWaterInput';

export function useCleanupProgress(pool: Pool): CleanupProgress | undefined {
  const input = useWaterInput(pool);
  const doseSystem = useFormat().units.dose;
  return useMemo(() => getCleanupProgress(input, doseSystem), [input, doseSystem]);
}
