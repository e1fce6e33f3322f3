import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from './theme/ThemeProvider';

/** Decorative: the text beside it says what is loading. */
export function Spinner(): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors.primary} />;
}
