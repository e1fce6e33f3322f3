import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { GAP_STYLES, PADDING_STYLES } from './theme/spacingStyles';
import type { SpacingToken } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: SpacingToken;
  padding?: SpacingToken;
}

export function Stack({ gap, padding, style, ...props }: StackProps): ReactNode {
  return (
    <View style={[gap && GAP_STYLES[gap], padding && PADDING_STYLES[padding], style]} {...props} />
  );
}
