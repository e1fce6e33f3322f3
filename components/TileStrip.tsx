import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Divider } from './Divider';
import { useTheme } from './theme/ThemeProvider';
import { TILE_OPACITIES } from './theme/tokens';

const TILE_SIZE = 14;
const TILE_GAP = 1.5;
const TILE_PITCH = TILE_SIZE + TILE_GAP;

/** All tiles of one opacity. A view for each tile would slow the opening of every screen. */
function createTilePath(tileCount: number, opacity: number): string {
  return Array.from({ length: tileCount }, (_, index) => index)
    .filter((index) => TILE_OPACITIES[index % TILE_OPACITIES.length] === opacity)
    .map((index) => `M${index * TILE_PITCH} 0h${TILE_SIZE}v${TILE_SIZE}h${-TILE_SIZE}z`)
    .join('');
}

/** One decorative row of tiles that fills its parent's width. High contrast draws a line. */
export const TileStrip = memo(function TileStrip({
  tileCount = 24,
}: {
  tileCount?: number;
}): ReactNode {
  const { colors, isHighContrast } = useTheme();
  if (isHighContrast) return <Divider />;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={TILE_SIZE}
      viewBox={`0 0 ${tileCount * TILE_PITCH - TILE_GAP} ${TILE_SIZE}`}
      preserveAspectRatio="none"
    >
      {[...new Set(TILE_OPACITIES)].map((opacity) => (
        <Path
          key={opacity}
          d={createTilePath(tileCount, opacity)}
          fill={colors.onHeroMuted}
          fillOpacity={opacity}
        />
      ))}
    </Svg>
  );
});
