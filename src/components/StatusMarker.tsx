import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../components/theme/ThemeProvider';
import type { Status } from '../services/chemistry/targets/targetRange';

/** Down triangle, diamond and up triangle, so that status never depends on colour alone. */
const MARKER_PATHS: Record<Status, string> = {
  low: 'M1.5 3h19L11 20z',
  ok: 'M11 1l10 10-10 10L1 11z',
  high: 'M1.5 19h19L11 2z',
};

interface StatusMarkerProps {
  status: Status;
  size: number;
  /** Marks an estimate. */
  isHollow?: boolean;
}

export function StatusMarker({ status, size, isHollow }: StatusMarkerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 22 22">
      <Path
        d={MARKER_PATHS[status]}
        fill={isHollow ? colors.surface : colors[status]}
        stroke={isHollow ? colors[status] : colors.surface}
        strokeWidth={isHollow ? 2 : 1}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
