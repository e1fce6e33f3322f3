import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import type { ColorToken } from '../theme/palettes';

const MAX_HEADLINE_LENGTH = 3;

interface KeyLabelProps {
  color: ColorToken;
  isNumeral?: boolean;
  children: string;
}

/** Ignores the system text size, as the system keyboard does: larger keys would cover the form. */
export function KeyLabel({ color, isNumeral, children }: KeyLabelProps): ReactNode {
  return (
    <Text
      variant="headline"
      color={color}
      align="center"
      allowFontScaling={false}
      style={[
        children.length > MAX_HEADLINE_LENGTH && styles.longNumeral,
        !isNumeral && styles.word,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  longNumeral: { fontSize: 26 },
  word: { fontSize: 18, lineHeight: 22 },
});
