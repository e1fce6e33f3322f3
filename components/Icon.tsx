import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the surrounding control carries the label. */
export const Icon = memo(function Icon({
  source: Source,
  color = 'text',
  size = 24,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Source aria-hidden color={colors[color]} size={size} strokeWidth={2.25} style={styles.icon} />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
