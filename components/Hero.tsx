import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme/ThemeProvider';
import { TileStrip } from './TileStrip';

/** The header surface with its tile strip. Text on it uses `onHero` or `onHeroMuted`. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  const { background } = useTheme();
  return (
    <View style={background.hero}>
      {children}
      <TileStrip />
    </View>
  );
}
