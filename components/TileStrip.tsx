import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme/ThemeProvider';
import { TILE_OPACITIES } from './theme/tokens';

const TILE_SIZE = 14;
const GROUT_WIDTH = 1.5;

/** One decorative row of tiles that fills its parent's width. High contrast draws a line. */
export const TileStrip = memo(function TileStrip({
  tileCount = 24,
}: {
  tileCount?: number;
}): ReactNode {
  const { colors, divider, isHighContrast } = useTheme();
  if (isHighContrast)
    return <View style={{ height: divider.width, backgroundColor: divider.color }} />;
  return (
    <View style={[styles.strip, { backgroundColor: colors.hero }]}>
      {Array.from({ length: tileCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.tile,
            {
              backgroundColor: colors.onHeroMuted,
              opacity: TILE_OPACITIES[index % TILE_OPACITIES.length],
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: GROUT_WIDTH, height: TILE_SIZE },
  tile: { flex: 1 },
});
