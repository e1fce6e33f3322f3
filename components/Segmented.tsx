import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Row } from './Row';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { BORDER_WIDTH, MIN_TOUCH_TARGET, RADIUS, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown in option lists only. */
  description?: string;
}

export interface OptionGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface SegmentedProps<Value> extends OptionGroupProps<Value> {
  /** Smaller labels, to fit more options on one line. */
  isCompact?: boolean;
  /** Two options a line. */
  isGrid?: boolean;
}

/** A few mutually exclusive options, all visible. They wrap instead of truncating. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact,
  isGrid,
}: SegmentedProps<Value>): ReactNode {
  const { background, border } = useTheme();
  const selectedColors = [background.primary, border.primary];
  const unselectedColors = [background.surface, border.outline];
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCompact && styles.compact,
              isGrid && styles.gridCell,
              isSelected ? selectedColors : unselectedColors,
            ]}
          >
            <Text
              variant={isCompact ? 'captionBold' : 'label'}
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function SegmentedField<Value extends string | number>({
  hint,
  error,
  ...props
}: FieldProps & SegmentedProps<Value>): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Segmented {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    borderWidth: BORDER_WIDTH,
  },
  gridCell: { minWidth: '48%' },
  compact: { paddingHorizontal: SPACING.xs },
});
