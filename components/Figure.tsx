import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface FigureProps {
  value: string;
  /** Beside the value, or under it when the line is too narrow. */
  detail?: string;
}

/** A value in the `display` text style. */
export function Figure({ value, detail }: FigureProps): ReactNode {
  return (
    <View style={styles.figure}>
      <Text variant="display">{value}</Text>
      {detail !== undefined && (
        <Text variant="title" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
});
