import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  /** Required for text inputs outside a Sheet. Keyboard tracking slows the opening of a screen. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

function ScreenBody({ layout = 'padded', avoidsKeyboard, children }: ScreenProps): ReactNode {
  if (layout === 'fixed') return <View style={styles.fill}>{children}</View>;
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    style: styles.fill,
  } as const;
  if (!avoidsKeyboard) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={styles[layout]}>
        {children}
      </ScrollView>
    );
  }
  return (
    <KeyboardAwareScrollView {...scrollProps} bottomOffset={KEYBOARD_BOTTOM_OFFSET}>
      <View style={styles[layout]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** Owns the safe area, scrolling, keyboard avoidance and the toast position. */
export function Screen({ header, footer, keypad, ...bodyProps }: ScreenProps): ReactNode {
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
      <ScreenBody {...bodyProps} />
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
