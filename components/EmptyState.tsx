import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { RADIUS, SPACING } from './theme/tokens';
import { TileStrip } from './TileStrip';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { background, tintBorder } = useTheme();
  return (
    <Stack gap="md" padding="xl">
      <View style={[styles.illustration, tintBorder, background.hero]}>
        <View style={styles.icon}>
          <Icon source={icon} color="onHero" size={36} />
        </View>
        <TileStrip tileCount={6} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: 92,
    alignSelf: 'center',
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.md,
  },
  icon: { alignItems: 'center', padding: SPACING.lg },
});
