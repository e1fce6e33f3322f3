import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useMemo, useState } from 'react';

import { Divider } from '../../../components/Divider';
import { EmptyState } from '../../../components/EmptyState';
import { Section } from '../../../components/Section';
import { Spinner } from '../../../components/Spinner';
import { Stack } from '../../../components/Stack';
import { TabStrip } from '../../../components/TabStrip';
import { Text } from '../../../components/Text';
import { PeriodPicker } from '../../components/PeriodPicker';
import { SelectField } from '../../components/SelectField';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePool, usePoolLog } from '../../hooks/usePools';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { createFormatter } from '../../services/i18n/formatter';
import { expandToWholeDays, type GraphPeriod } from '../../services/logbook/series/periods';
import { createTimestamp } from '../../services/logbook/time';
import { getTotalsSpan } from '../../services/logbook/usage';
import { listVisitTimes } from '../../services/logbook/visits';
import type { ReportKind } from '../../services/report/report';
import type { StackScreenProps } from '../navigation/routes';
import { OptionsRow } from './OptionsRow';
import { resolveCustomerSettings } from './reportOptions';
import { ReportPreview } from './ReportPreview';
import { SendButton } from './SendButton';
import { useReport } from './useReport';
import { useReportOptions } from './useReportOptions';

const REPORT_KINDS: readonly ReportKind[] = ['visit', 'period'];
const MAX_VISIT_COUNT = 20;

export function ReportScreen({ navigation, route }: StackScreenProps<'Report'>): ReactNode {
  const { t, formatDay } = useFormat();
  const { locale } = useServices();
  const { settings } = useSettings();
  const now = useNow();
  const pool = usePool(route.params.poolId);
  const { options, saveOptions } = useReportOptions(pool);
  const [kind, setKind] = useState<ReportKind>('visit');
  const [period, setPeriod] = useState<GraphPeriod>('month');
  const [selectedVisitTime, setSelectedVisitTime] = useState<number>();

  const visitTimes = listVisitTimes(usePoolLog(pool.id), now, MAX_VISIT_COUNT);
  const visitTime = selectedVisitTime ?? visitTimes[0] ?? now;
  const span =
    kind === 'visit' ? expandToWholeDays(visitTime, visitTime) : getTotalsSpan(period, now);
  const customerFormat = useMemo(
    () => createFormatter(resolveCustomerSettings(options, settings), locale),
    [options, settings, locale],
  );
  const report = useReport({ pool, kind, span, format: customerFormat });

  return (
    <StackScreen
      title={t('report.title')}
      pool={pool}
      layout="flush"
      footer={report !== null && <SendButton report={report} options={options} />}
      onBack={navigation.goBack}
    >
      {visitTimes.length > 0 && (
        <>
          <TabStrip
            label={t('report.title')}
            options={REPORT_KINDS.map((value) => ({ value, label: t(`report.kind.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <Stack padding="lg">
            {kind === 'visit' ? (
              <SelectField
                label={t('report.visitDay')}
                options={visitTimes.map((value) => ({
                  value,
                  label: formatDay(createTimestamp(value), now),
                }))}
                value={visitTime}
                onChange={setSelectedVisitTime}
              />
            ) : (
              <PeriodPicker value={period} onChange={setPeriod} />
            )}
          </Stack>
          <Divider />
        </>
      )}
      <Section>
        <OptionsRow options={options} customerFormat={customerFormat} onChange={saveOptions} />
      </Section>
      {report === null ? (
        <EmptyState
          icon={FileText}
          title={t('report.empty.title')}
          message={t(visitTimes.length > 0 ? 'report.empty.period' : 'report.empty.log')}
        />
      ) : (
        <Stack gap="md" padding="lg">
          {report ? <ReportPreview report={report} options={options} /> : <Spinner />}
          <Text variant="caption" color="textMuted" align="center">
            {t(report ? 'report.privacy' : 'report.preparing')}
          </Text>
        </Stack>
      )}
    </StackScreen>
  );
}
