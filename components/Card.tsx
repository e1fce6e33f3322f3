import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from './theme/ThemeProvider';
import { RADIUS, SPACING } from './theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { background, tintBorder } = useTheme();
  return <View style={[styles.card, tintBorder, background.surface, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.md },
});
