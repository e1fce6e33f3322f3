import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function FieldError({ children }: { children: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Text role="alert" variant="captionBold" color="danger">
      {children}
    </Text>
  );
}

/** A form control's label above it, and its hint or error under it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && <FieldError>{error}</FieldError>}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
