import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { RADIUS, SPACING } from './theme/tokens';

export interface SheetProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** Buttons pinned above the close button. */
  actions?: ReactNode;
  /** Laid out edge to edge, so that rows fill the width. */
  children?: ReactNode;
}

/** A bottom sheet, open while it is mounted. iOS presents one modal at a time: never nest two. */
export function Sheet({ title, closeLabel, onClose, actions, children }: SheetProps): ReactNode {
  const { background, tintBorder } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
        <View
          style={[styles.sheet, tintBorder, background.surface, { paddingBottom: insets.bottom }]}
        >
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.content}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <Stack gap="sm" padding="lg">
            {actions}
            <Button label={closeLabel} onPress={onClose} />
          </Stack>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Margins and gaps for a sheet's text and fields. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  dismissArea: { flexGrow: 1, minHeight: SPACING.xxl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  content: { flexGrow: 0 },
  title: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs, gap: SPACING.md },
});
