import { type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

import { Touchable } from './Touchable';

interface KeyboardAccessoryProps {
  previousLabel: string;
  nextLabel: string;
  doneLabel: string;
}

type ToolbarButtonProps = Pick<
  ComponentProps<typeof Touchable>,
  'disabled' | 'onPress' | 'style' | 'children'
> & { label: string };

/** Replaces the library's button, whose accessibility label and hint are always English. */
function ToolbarButton({
  label,
  disabled,
  onPress,
  style,
  children,
}: ToolbarButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

/** Previous, Next and Done above the system keyboard: the iOS number pads have no return key. */
export function KeyboardAccessory({
  previousLabel,
  nextLabel,
  doneLabel,
}: KeyboardAccessoryProps): ReactNode {
  // A field that suppresses the system keyboard can report it as visible with no height.
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible && state.height > 0);
  if (!isKeyboardOpen) return null;
  return (
    <KeyboardToolbar>
      <KeyboardToolbar.Prev
        button={(props) => <ToolbarButton {...props} label={previousLabel} />}
      />
      <KeyboardToolbar.Next button={(props) => <ToolbarButton {...props} label={nextLabel} />} />
      <KeyboardToolbar.Done
        text={doneLabel}
        button={(props) => <ToolbarButton {...props} label={doneLabel} />}
      />
    </KeyboardToolbar>
  );
}
