import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { StatusMarker } from '../../components/StatusMarker';
import { useDueTasks } from '../../hooks/useDueTasks';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useWaterAssessment } from '../../hooks/useWaterAssessment';
import type { Status } from '../../services/chemistry/targets/targetRange';
import { formatDueSummary } from '../../services/i18n/careText';
import { formatTestAge, formatVerdict } from '../../services/i18n/waterText';
import type { Pool } from '../../services/logbook/records/pool';
import type { Verdict } from '../../services/logbook/water/verdict';

const ICON_SIZE = 18;

function getVerdictStatus(verdict: Verdict): Status | undefined {
  if (verdict.kind === 'outOfRange') return verdict.problems[0]?.status;
  return verdict.kind === 'inRange' ? 'ok' : undefined;
}

export const PoolStatus = memo(function PoolStatus({ pool }: { pool: Pool }): ReactNode {
  const format = useFormat();
  const now = useNow();
  const { verdict, latestTest, swimWarnings } = useWaterAssessment(pool);
  const dueSummary = formatDueSummary(useDueTasks(pool), format);
  const status = getVerdictStatus(verdict);
  return (
    <>
      <Row>
        <View>
          {status ? (
            <StatusMarker status={status} size={ICON_SIZE} />
          ) : (
            <Icon source={Timer} color="primary" size={ICON_SIZE} />
          )}
        </View>
        <Text variant="label">{formatVerdict(verdict, format)}</Text>
      </Row>
      {swimWarnings[0]?.level === 'doNotSwim' && (
        <Row>
          <Icon source={OctagonAlert} color="danger" size={ICON_SIZE} />
          <Text variant="captionBold" color="danger">
            {format.t('dashboard.swim.level.doNotSwim')}
          </Text>
        </Row>
      )}
      {latestTest && (
        <Text variant="caption" color="textMuted">
          {formatTestAge(latestTest, format, now)}
        </Text>
      )}
      {dueSummary !== undefined && <Text variant="caption">{dueSummary}</Text>}
    </>
  );
});
