import { type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { Input, type InputHandle, type InputProps } from '../../../components/Input';
import { MAX_NUMBER_LENGTH } from '../../../components/NumberField';
import { MAX_FONT_SCALES } from '../../../components/theme/typography';

const FIELD_WIDTH = 116;
const MAX_HEADLINE_DIGIT_COUNT = 3;

interface ReadingFieldProps extends InputProps {
  value: string;
  isActive: boolean;
  onActivate: () => void;
}

/** A real input behind the keypad, for screen readers and hardware keyboards. */
export function ReadingField({ isActive, onActivate, ...props }: ReadingFieldProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<InputHandle>(null);
  // A requested focus event arrives asynchronously, possibly after Next has left this row.
  const isFocusRequestedRef = useRef(false);

  useEffect(() => {
    if (!isActive || inputRef.current?.isFocused()) return;
    isFocusRequestedRef.current = true;
    inputRef.current?.focus();
  }, [isActive]);

  const digitCount = props.value.replace(/[.,]/g, '').length;
  return (
    <Input
      {...props}
      ref={inputRef}
      testID="reading-field"
      isCentered
      variant={digitCount > MAX_HEADLINE_DIGIT_COUNT ? 'title' : 'headline'}
      // `inputMode` would override showSoftInputOnFocus.
      keyboardType="decimal-pad"
      showSoftInputOnFocus={false}
      autoCorrect={false}
      selectTextOnFocus
      maxLength={MAX_NUMBER_LENGTH}
      submitBehavior="submit"
      onPress={onActivate}
      onFocus={() => {
        if (!isFocusRequestedRef.current) onActivate();
        isFocusRequestedRef.current = false;
      }}
      style={{ width: FIELD_WIDTH * Math.min(fontScale, MAX_FONT_SCALES.title) }}
    />
  );
}
