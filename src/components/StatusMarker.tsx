import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../components/theme/ThemeProvider';
import type { Status } from '../services/chemistry/targets/targetRange';
import { MARKER_PATHS } from './statusMarkerPaths';

interface StatusMarkerProps {
  status: Status;
  size: number;
  /** Marks an estimate. */
  isHollow?: boolean;
}

export const StatusMarker = memo(function StatusMarker({
  status,
  size,
  isHollow,
}: StatusMarkerProps): ReactNode {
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
});
