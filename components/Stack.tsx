import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING, type SpacingToken } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: SpacingToken;
  padding?: SpacingToken;
}

export function Stack({ gap, padding, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[{ gap: gap && SPACING[gap], padding: padding && SPACING[padding] }, style]}
      {...props}
    />
  );
}
