import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useRestoreCount(): number {
  return useStore(useServices().backup.restoreCount);
}
