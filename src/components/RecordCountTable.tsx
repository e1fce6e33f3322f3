import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { useFormat } from '../hooks/useFormat';
import {
  ENTRY_COLLECTIONS,
  type EntryCollection,
  type RecordSet,
} from '../services/logbook/records/recordSet';

interface Column {
  title: string;
  records: RecordSet;
}

function PoolsCell({ title, records }: Column): ReactNode {
  return (
    <View accessible style={styles.cell}>
      <Text variant="captionBold" color="textMuted">
        {title}
      </Text>
      {records.pools.map((pool) => (
        <Text key={pool.id} variant="label">
          {pool.name}
        </Text>
      ))}
    </View>
  );
}

function CountCell({
  title,
  records,
  collection,
}: Column & { collection: EntryCollection }): ReactNode {
  const { t, formatNumber } = useFormat();
  const count = records[collection].length;
  const noun = t(`backup.recordNoun.${collection}`, { count });
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}, ${formatNumber(count)} ${noun}`}
      style={styles.cell}
    >
      <Text variant="title">{formatNumber(count)}</Text>
      <Text variant="caption" color="textMuted">
        {noun}
      </Text>
    </View>
  );
}

/** The pools and entry counts of one or more logbooks, side by side. */
export function RecordCountTable({ columns }: { columns: readonly Column[] }): ReactNode {
  return (
    <Section>
      <Row gap="lg" align="flex-start" style={styles.row}>
        {columns.map((column) => (
          <PoolsCell key={column.title} {...column} />
        ))}
      </Row>
      {ENTRY_COLLECTIONS.map((collection) => (
        <Row key={collection} gap="lg" align="flex-start" style={styles.row}>
          {columns.map((column) => (
            <CountCell key={column.title} collection={collection} {...column} />
          ))}
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  cell: { flex: 1 },
});
