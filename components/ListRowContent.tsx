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

/** The content of ListRow, SwitchRow and OptionRow. Its parent needs LIST_ROW_STYLE. */
export function ListRowContent({
  title,
  description,
  value,
  icon,
  trailing,
  children,
}: ListRowContentProps): ReactNode {
  const titleText = <Text variant="label">{title}</Text>;
  return (
    <>
      {icon && <Icon source={icon} color="primary" />}
      <View style={styles.body}>
        {value === undefined ? (
          titleText
        ) : (
          <View style={styles.titleLine}>
            {titleText}
            <Text color="textMuted">{value}</Text>
          </View>
        )}
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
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

export const LIST_ROW_STYLE = styles.row;
