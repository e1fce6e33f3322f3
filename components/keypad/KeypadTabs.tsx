import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OptionGroupProps } from '../Segmented';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { KeyLabel } from './KeyLabel';

/** Selects a set of keys. It has no boxes, so that it is not mistaken for a row of keys. */
export function KeypadTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  const { background } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <KeyLabel color={isSelected ? 'primary' : 'textMuted'}>{option.label}</KeyLabel>
            <View
              style={[
                styles.underline,
                isSelected ? [styles.thickUnderline, background.primary] : background.outline,
              ]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center', paddingBottom: 4 },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 7, height: 1 },
  thickUnderline: { height: 4 },
});
