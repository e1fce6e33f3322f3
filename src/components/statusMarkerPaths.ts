import type { Status } from '../services/chemistry/targets/targetRange';

/** Down triangle, diamond and up triangle, so that status never depends on colour alone. */
export const MARKER_PATHS: Record<Status, string> = {
  low: 'M1.5 3h19L11 20z',
  ok: 'M11 1l10 10-10 10L1 11z',
  high: 'M1.5 19h19L11 2z',
};
