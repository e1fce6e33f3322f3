import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme/ThemeProvider';
import { SPACING } from './theme/tokens';
import { ToastOutlet } from './toast/ToastOutlet';

/** Keeps a focused field and its error message above the keyboard toolbar. */
export const KEYBOARD_BOTTOM_OFFSET = 112;

export interface ScreenProps {
  header?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** Pinned edge to edge under the toast, so that its keys never move. */
  keypad?: ReactNode;
  /**
   * `padded` scrolls with margins and gaps; `flush` scrolls edge to edge, for Sections;
   * `fixed` does not scroll, for content that has its own list.
   */
  layout?: 'padded' | 'flush' | 'fixed';
  children: ReactNode;
}

/** Owns the safe area, scrolling, keyboard avoidance and the toast position. */
export function Screen({
  header,
  footer,
  keypad,
  layout = 'padded',
  children,
}: ScreenProps): ReactNode {
  const { background, topDivider } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const footerColor = footer ? 'surface' : 'bg';
  return (
    <View
      style={[styles.fill, background.bg, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[background.hero, { height: insets.top }]} />
      {header}
      {layout === 'fixed' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_BOTTOM_OFFSET}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          style={styles.fill}
        >
          <View style={styles[layout]}>{children}</View>
        </KeyboardAwareScrollView>
      )}
      <ToastOutlet />
      {footer ? (
        <View style={[styles.footer, background.surface, topDivider]}>{footer}</View>
      ) : null}
      {keypad}
      {!isAboveTabBar && (
        <View
          testID="bottom-inset"
          style={[background[keypad ? 'sunken' : footerColor], { height: insets.bottom }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { padding: SPACING.lg, paddingBottom: SPACING.xl, gap: SPACING.lg },
  flush: { paddingBottom: SPACING.xl },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
