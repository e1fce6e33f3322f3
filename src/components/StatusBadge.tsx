import { memo, type ReactNode } from 'react';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../hooks/useFormat';
import type { Status } from '../services/chemistry/targets/targetRange';
import { StatusMarker } from './StatusMarker';

export const StatusBadge = memo(function StatusBadge({ status }: { status: Status }): ReactNode {
  const { t } = useFormat();
  return (
    <Row gap="xs">
      <StatusMarker status={status} size={15} />
      <Text variant="captionBold" color={status}>
        {t(`parameters.status.${status}`)}
      </Text>
    </Row>
  );
});
