import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { CurrentToastContext, type Toast, useToast } from './ToastProvider';

const FADE_IN = FadeIn.duration(150);

function ToastBar({ toast: { message, isError, action } }: { toast: Toast }): ReactNode {
  const { background } = useTheme();
  const { hideToast } = useToast();
  return (
    <Animated.View
      role="status"
      entering={FADE_IN}
      style={[styles.bar, isError ? background.danger : background.text]}
    >
      <Text color="surface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" color="surface" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

function FocusedToastBar({ toast }: { toast: Toast }): ReactNode {
  return useIsFocused() && <ToastBar toast={toast} />;
}

/** Draws the toast in the focused screen's layout, so that it never covers a control. */
export function ToastOutlet(): ReactNode {
  const toast = useContext(CurrentToastContext);
  const isInNavigator = useContext(NavigationContext) !== undefined;
  if (!toast) return null;
  return isInNavigator ? <FocusedToastBar toast={toast} /> : <ToastBar toast={toast} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    flexBasis: 200,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' },
});
