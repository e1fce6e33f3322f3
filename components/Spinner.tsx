import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from './theme/ThemeProvider';

/** Without `label` it is hidden from screen readers, so adjacent text must say what is loading. */
export function Spinner({ label }: { label?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={label === undefined}
      color={colors.primary}
    />
  );
}
