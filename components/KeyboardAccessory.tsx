import type { ReactNode } from 'react';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

/** Previous, Next and Done above the system keyboard: the iOS number pads have no return key. */
export function KeyboardAccessory({ doneLabel }: { doneLabel: string }): ReactNode {
  // A field that suppresses the system keyboard can report it as visible with no height.
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible && state.height > 0);
  if (!isKeyboardOpen) return null;
  return (
    <KeyboardToolbar>
      <KeyboardToolbar.Prev />
      <KeyboardToolbar.Next />
      <KeyboardToolbar.Done text={doneLabel} />
    </KeyboardToolbar>
  );
}
