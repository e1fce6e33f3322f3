import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import type { OptionGroupProps } from './Segmented';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { MIN_TOUCH_TARGET, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

const INDICATOR_HEIGHT = 4;

/** Edge-to-edge tabs that switch the content of one screen. */
export function TabStrip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  const { background, border } = useTheme();
  return (
    <View>
      <View role="tablist" aria-label={label} style={[styles.strip, background.surface]}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && border.primary]}
            >
              <Text variant="label" color={isSelected ? 'primary' : 'textMuted'} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.lg },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingTop: INDICATOR_HEIGHT,
    borderBottomWidth: INDICATOR_HEIGHT,
    borderColor: 'transparent',
  },
});
