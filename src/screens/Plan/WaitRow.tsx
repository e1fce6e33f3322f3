import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';

interface WaitRowProps {
  minutes: number;
  /** The wait is running, and `minutes` is the time left. */
  isCurrent: boolean;
}

export function WaitRow({ minutes, isCurrent }: WaitRowProps): ReactNode {
  const { t, formatDuration } = useFormat();
  const duration = formatDuration(minutes);
  if (!isCurrent) {
    return (
      <ListRow
        icon={Hourglass}
        title={t('plan.wait.planned', { duration })}
        description={t('plan.wait.pump')}
      />
    );
  }
  return (
    <Card role="timer">
      <Text variant="captionBold" color="textMuted">
        {t('plan.wait.timeLeft')}
      </Text>
      <Figure value={duration} />
      <Text color="textMuted">{t('plan.wait.reason')}</Text>
    </Card>
  );
}
