import { StyleSheet, type TextStyle } from 'react-native';

/** A style sheet with one style for each token, so that rendering allocates no style object. */
export function createTokenStyles<Token extends string, Value, Style extends TextStyle>(
  tokens: Record<Token, Value>,
  createStyle: (value: Value) => Style,
): Record<Token, Style> {
  const entries = Object.entries<Value>(tokens).map(([token, value]) => [
    token,
    createStyle(value),
  ]);
  return StyleSheet.create(Object.fromEntries(entries));
}
