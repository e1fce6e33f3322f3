import type { ReactNode } from 'react';

import { Stack } from './Stack';
import { Text } from './Text';

export function ArticleParagraph({ title, body }: { title: string; body: string }): ReactNode {
  return (
    <Stack gap="sm" padding="lg">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text>{body}</Text>
    </Stack>
  );
}
