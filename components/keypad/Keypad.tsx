import { Children, type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_TARGET, SPACING } from '../theme/tokens';

const COLUMN_COUNT = 3;
const ROW_COUNT = 4;
const KEY_HEIGHT = 52;
const KEY_GAP = 6;

interface KeypadProps {
  /** Above the main keys. */
  tabs: ReactNode;
  /** Beside the tabs. */
  modifierKey: ReactNode;
  /** The side column's keys. `bottomKey` has double height. */
  topKey: ReactNode;
  middleKey: ReactNode;
  bottomKey: ReactNode;
  /** A KeyGrid. */
  children: ReactNode;
}

/** Replaces the system keyboard for inputs that set `showSoftInputOnFocus` to false. */
export function Keypad({
  tabs,
  modifierKey,
  topKey,
  middleKey,
  bottomKey,
  children,
}: KeypadProps): ReactNode {
  const { background, topDivider } = useTheme();

  useEffect(() => {
    // Android keeps an open keyboard when focus moves to an input that does not request one.
    if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
  }, []);

  return (
    <View testID="keypad" style={[styles.keypad, background.sunken, topDivider]}>
      <View style={styles.mainColumn}>
        <View style={styles.toolbarCell}>{tabs}</View>
        {children}
      </View>
      <View style={styles.sideColumn}>
        <View style={styles.toolbarCell}>{modifierKey}</View>
        <View style={styles.keyCell}>{topKey}</View>
        <View style={styles.keyCell}>{middleKey}</View>
        {bottomKey}
      </View>
    </View>
  );
}

/** Up to twelve keys in rows of three. Fewer rows grow taller, so the keypad keeps its height. */
export function KeyGrid({ children }: { children: ReactNode }): ReactNode {
  const keys = Children.toArray(children);
  return (
    <View style={styles.grid}>
      {Array.from({ length: Math.ceil(keys.length / COLUMN_COUNT) }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.gridRow}>
          {keys.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexDirection: 'row',
    gap: KEY_GAP,
    paddingHorizontal: KEY_GAP,
    paddingBottom: SPACING.sm,
  },
  mainColumn: { flex: 3, gap: KEY_GAP },
  sideColumn: { flex: 1, minWidth: 98, gap: KEY_GAP },
  toolbarCell: { height: MIN_TOUCH_TARGET, marginBottom: -KEY_GAP },
  keyCell: { height: KEY_HEIGHT },
  grid: { height: ROW_COUNT * KEY_HEIGHT + (ROW_COUNT - 1) * KEY_GAP, gap: KEY_GAP },
  gridRow: { flex: 1, flexDirection: 'row', gap: KEY_GAP },
});
