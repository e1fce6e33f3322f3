import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { DeferredMount } from '../../../components/Deferred';
import { Hero } from '../../../components/Hero';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { StatusBadge } from '../../components/StatusBadge';
import { FormatContext, useFormat } from '../../hooks/useFormat';
import type {
  Report,
  ReportLine,
  ReportReading,
  ReportSection,
} from '../../services/report/report';
import { formatReadingDetails, renderReportText } from './output/reportText';
import { createTrendLine } from './output/trendLine';
import type { ReportOptions } from './reportOptions';

interface ReportPreviewProps {
  report: Report;
  options: ReportOptions;
}

function ReadingRow({ reading }: { reading: ReportReading }): ReactNode {
  const format = useFormat();
  const { t, formatRange } = format;
  const details = formatReadingDetails(reading, format);
  const { parameter, name, valueText, status, target } = reading;
  return (
    <ListRow title={name} value={valueText}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" color="textMuted">
          {t('graphs.target', { range: formatRange(parameter, target) })}
        </Text>
        <StatusBadge status={status} />
      </Row>
      {details !== '' && <Text variant="caption">{details}</Text>}
    </ListRow>
  );
}

function LineSection({ title, caption, items }: ReportSection<ReportLine>): ReactNode {
  return (
    <Section title={title} footnote={caption}>
      {items.map((line, index) => (
        <ListRow key={index} {...line} />
      ))}
    </Section>
  );
}

function PagePreview({ report, options: { businessName } }: ReportPreviewProps): ReactNode {
  const { format, warning, readings, trends, notes } = report;
  return (
    <Card style={styles.page}>
      <Hero>
        <Stack gap="xs" padding="lg">
          {businessName !== '' && (
            <Text variant="label" color="onHeroMuted">
              {businessName}
            </Text>
          )}
          <Text role="heading" variant="title" color="onHero">
            {report.poolName}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {`${report.poolDescription}\n${report.dateText}`}
          </Text>
        </Stack>
      </Hero>
      {warning && (
        <Stack padding="lg" style={styles.warning}>
          <Notice
            tone={warning.level === 'doNotSwim' ? 'danger' : 'warning'}
            title={warning.title}
            message={warning.text}
          />
        </Stack>
      )}
      <Section title={readings.title} footnote={readings.caption} initialRowCount={2}>
        {readings.items.map((reading) => (
          <ReadingRow key={reading.parameter} reading={reading} />
        ))}
      </Section>
      <DeferredMount>
        <LineSection {...report.additions} />
        <LineSection {...report.maintenance} />
        <LineSection
          {...trends}
          items={trends.items.map((item) => createTrendLine(item, format))}
        />
        <LineSection
          {...notes}
          items={notes.items.map(({ title, text }) => ({ title, description: text }))}
        />
        <Stack padding="lg">
          <Text variant="caption" color="textMuted">
            {report.footer}
          </Text>
        </Stack>
      </DeferredMount>
    </Card>
  );
}

/** The exact text, or the PDF's content laid out for a phone, in the customer's language. */
export const ReportPreview = memo(function ReportPreview({
  report,
  options,
}: ReportPreviewProps): ReactNode {
  if (options.output === 'text') {
    return (
      <Card>
        <Text selectable>{renderReportText(report, options.businessName)}</Text>
      </Card>
    );
  }
  return (
    <FormatContext value={report.format}>
      <PagePreview report={report} options={options} />
    </FormatContext>
  );
});

const styles = StyleSheet.create({
  page: { padding: 0, gap: 0, overflow: 'hidden' },
  warning: { paddingBottom: 0 },
});
