import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { LIST_ROW_STYLE, ListRowContent, type ListRowContentProps } from './ListRowContent';
import { useTheme } from './theme/ThemeProvider';
import { BORDER_WIDTH } from './theme/tokens';
import { Touchable } from './Touchable';

const INDICATOR_SIZE = 28;

interface OptionRowProps extends Omit<ListRowContentProps, 'trailing'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({ role, isChecked, onPress, ...content }: OptionRowProps): ReactNode {
  const { background, border } = useTheme();
  const indicatorColors = isChecked ? [background.primary, border.primary] : border.outline;
  const indicator = (
    <View style={[styles.indicator, styles[role], indicatorColors]}>
      {isChecked && <Icon source={Check} color="onPrimary" size={20} />}
    </View>
  );
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={LIST_ROW_STYLE}
    >
      <ListRowContent {...content} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderWidth: BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: { borderRadius: 6 },
  radio: { borderRadius: INDICATOR_SIZE / 2 },
});
