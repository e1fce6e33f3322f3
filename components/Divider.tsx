import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme/ThemeProvider';

export const Divider = memo(function Divider(): ReactNode {
  const { bottomDivider } = useTheme();
  return <View style={bottomDivider} />;
});
