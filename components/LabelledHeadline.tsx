import type { ReactNode } from 'react';

import { Stack } from './Stack';
import { Text } from './Text';

/** A screen's leading value under its caption, read as one by screen readers. */
export function LabelledHeadline({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack accessible gap="xs">
      <Text variant="captionBold" color="textMuted">
        {label}
      </Text>
      <Text variant="headline">{value}</Text>
    </Stack>
  );
}
