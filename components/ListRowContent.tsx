import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET } from './theme/tokens';

export interface ListRowContentProps {
  title: string;
  description?: string;
  /** Beside the title, or under it when the line is too narrow. */
  value?: string;
  icon?: IconSource;
  trailing?: ReactNode;
  /** Under the description. */
  children?: ReactNode;
}

/** The layout shared by ListRow, SwitchRow and OptionRow. */
export function ListRowContent({
  title,
  description,
  value,
  icon,
  trailing,
  children,
}: ListRowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon source={icon} color="primary" />}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="label">{title}</Text>
          {value !== undefined && <Text color="textMuted">{value}</Text>}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
