import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { Row } from '../../../components/Row';
import { SwipeRow } from '../../../components/SwipeRow';
import { Text } from '../../../components/Text';
import { TestReadingGrid } from '../../components/TestReadingGrid';
import { useFormat } from '../../hooks/useFormat';
import type { Formatter } from '../../services/i18n/formatter';
import { formatMaintenanceEvent } from '../../services/i18n/maintenanceText';
import { formatNotePreview } from '../../services/i18n/noteText';
import { formatAdditionName, formatStrength } from '../../services/i18n/productText';
import { formatTestReadingSummary } from '../../services/i18n/testReadingText';
import type { LogEntry } from '../../services/logbook/history/historyItems';
import type { Addition } from '../../services/logbook/records/entries';
import type { Pool } from '../../services/logbook/records/pool';
import type { TestReading } from '../../services/logbook/testReadings';

interface EntryRowProps {
  entry: LogEntry;
  pool: Pool;
  /** Empty unless `entry` is a test. */
  readings: readonly TestReading[];
  onEdit: (entry: LogEntry) => void;
  onDelete: (entry: LogEntry) => void;
}

interface RowContent {
  body: ReactNode;
  /** `body` in words, for screen readers. */
  summary: string;
  /** Shown after the time. */
  status?: ReactNode;
}

function getTestContent(readings: readonly TestReading[], format: Formatter): RowContent {
  const count = readings.filter(({ status }) => status !== 'ok').length;
  return {
    body: <TestReadingGrid readings={readings} />,
    summary: readings.map((reading) => formatTestReadingSummary(reading, format)).join('. '),
    status: (
      <Text variant="captionBold" color={count === 0 ? 'ok' : 'text'}>
        {count === 0 ? format.t('parameters.status.ok') : format.t('history.outOfRange', { count })}
      </Text>
    ),
  };
}

function getAdditionContent(addition: Addition, pool: Pool, format: Formatter): RowContent {
  const { chemicalId, strengthPct } = addition;
  const name = formatAdditionName(addition, format);
  const scale = pool.products[chemicalId]?.strengthScale;
  const label =
    strengthPct === 100 ? name : `${name} ${formatStrength(strengthPct, scale, format)}`;
  const amount = format.formatAmount(addition);
  return {
    body: (
      <Row wrap gap="md" align="baseline" style={styles.wrappingLine}>
        <Text variant="title">{amount}</Text>
        <Text>{label}</Text>
      </Row>
    ),
    summary: `${label}, ${amount}`,
  };
}

function getRowContent({ entry, pool, readings }: EntryRowProps, format: Formatter): RowContent {
  if ('values' in entry) return getTestContent(readings, format);
  if ('chemicalId' in entry) return getAdditionContent(entry, pool, format);
  const summary = formatMaintenanceEvent(entry, format);
  return { body: <Text variant="label">{summary}</Text>, summary };
}

/** Readings are compared by value, because every change to the log derives them again. */
function arePropsEqual(
  { readings, ...props }: EntryRowProps,
  { readings: nextReadings, ...nextProps }: EntryRowProps,
): boolean {
  return (
    shallow(props, nextProps) &&
    readings.length === nextReadings.length &&
    readings.every((reading, index) => shallow(reading, nextReadings[index]))
  );
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactNode {
  const { entry, onEdit, onDelete } = props;
  const format = useFormat();
  const { body, summary, status } = getRowContent(props, format);
  const time = format.formatTime(entry);
  const note = formatNotePreview(entry.note);
  return (
    <SwipeRow
      itemId={entry.id}
      label={[time, summary, note].filter(Boolean).join('. ')}
      deleteLabel={format.t('common.delete')}
      revealLabel={format.t('history.deleteRecord', { time })}
      onPress={() => onEdit(entry)}
      onDelete={() => onDelete(entry)}
    >
      <Row wrap gap="md" style={styles.wrappingLine}>
        <Text variant="captionBold" color="textMuted">
          {time}
        </Text>
        {status}
      </Row>
      {body}
      {note !== '' && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </SwipeRow>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  wrappingLine: { rowGap: 0 },
});
