import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

/** Replaces a footer's button. Cancel is off-centre, so that a double tap does not hit it. */
export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Stack gap="xs" style={{ flex: 1 }}>
        <Text variant="captionBold">{label}</Text>
        <ProgressBar label={label} fraction={fraction} />
      </Stack>
      <Button isCompact label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}
