import type { Actions } from '../services/storage/actions';
import { useServices } from './useServices';

/** Actions reject on failure: run them through useWrite or useFormExit. */
export function useActions(): Actions {
  return useServices().actions;
}
