import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { TestForm } from './testForm';

interface DraftNoticeProps {
  control: TestForm['control'];
  onStartOver: () => void;
}

export function DraftNotice({ control, onStartOver }: DraftNoticeProps): ReactNode {
  const { t, formatTimePhrase } = useFormat();
  const now = useNow();
  const { timestamp } = useWatch({ control, name: 'details' });
  const message = timestamp
    ? t('testEditor.draft.dated', { time: formatTimePhrase(timestamp, now) })
    : t('testEditor.draft.recent');
  return (
    <Stack padding="lg">
      <Notice tone={timestamp ? 'warning' : 'info'} message={message}>
        <Button label={t('testEditor.draft.startOver')} onPress={onStartOver} />
      </Notice>
    </Stack>
  );
}
