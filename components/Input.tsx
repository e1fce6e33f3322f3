import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from './theme/tokens';
import { MAX_FONT_SCALES, TEXT_STYLES } from './theme/typography';

export type InputHandle = TextInput;

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. TextField also shows it. */
  label: string;
  ref?: Ref<InputHandle>;
  variant?: 'body' | 'title' | 'headline';
  /** Shown after the value, and appended to the accessible name. */
  unit?: string;
  isCentered?: boolean;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A bordered text input without a visible label. */
export function Input({
  label,
  variant = 'body',
  unit,
  isCentered,
  isInvalid,
  leading,
  trailing,
  style,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const { colors, foreground, background, border, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'outline';
  const borderColor = isInvalid ? 'danger' : validBorderColor;
  return (
    <View
      style={[
        styles.box,
        background.surface,
        border[borderColor],
        isFocused && [styles.focused, { outlineColor: colors[borderColor] }],
        style,
      ]}
    >
      {leading}
      <TextInput
        aria-label={unit ? `${label}, ${unit}` : label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        // Android also selects all when a focused input moves, so the next key would erase the text.
        // In an empty input, the delayed selection could only catch the first typed digits.
        selectTextOnFocus={selectTextOnFocus && !isFocused && props.value !== ''}
        style={[
          styles.input,
          TEXT_STYLES[variant],
          Boolean(leading) && styles.afterLeading,
          Boolean(unit) && styles.beforeUnit,
          isCentered && styles.centered,
          props.multiline ? styles.multiline : styles.singleLine,
          foreground.text,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {unit ? (
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
          style={styles.unit}
        >
          {unit}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: BORDER_WIDTH,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterLeading: { paddingLeft: 0 },
  beforeUnit: { paddingRight: 0 },
  unit: { paddingRight: SPACING.sm },
  centered: { textAlign: 'center', paddingHorizontal: SPACING.xs },
  // With a line height, iOS draws a single-line input's text below its centre.
  singleLine: { lineHeight: undefined },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
