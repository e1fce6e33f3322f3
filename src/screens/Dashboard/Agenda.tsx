import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { MIN_TOUCH_TARGET, SPACING } from '../../../components/theme/tokens';
import { CareRow } from '../../components/CareRow';
import { useFormat } from '../../hooks/useFormat';
import { formatParameterList, formatPendingRetest } from '../../services/i18n/waterText';
import type { CareItem } from '../../services/logbook/careItem';
import { findNextRetest } from '../../services/logbook/water/nextRetest';
import type { TabScreenProps } from '../navigation/routes';
import { openCareItem } from './openCareItem';
import type { DashboardSnapshot } from './snapshot';

const COLLAPSED_ROW_COUNT = 2;

/** Such an item is not urgent, so it is listed after the readings. */
export function isUnavailableForecast(item: CareItem): boolean {
  return item.kind === 'forecast' && item.forecast.kind !== 'forecast';
}

function isLowForecast(item: CareItem, now: number): boolean {
  return (
    item.kind === 'forecast' && item.forecast.kind === 'forecast' && item.forecast.minimumAt === now
  );
}

/** What is running, pending or due. It is collapsed, to keep the readings near the top. */
export function Agenda({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const { pool, assessment, careItems, now } = snapshot;
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation<TabScreenProps<'Dashboard'>['navigation']>();
  const [isExpanded, setIsExpanded] = useState(false);

  // The forecast would only repeat the verdict, as "probably low".
  const { measured, expected } = assessment.states.fc;
  const isChlorineKnownLow = measured?.status === 'low' && !expected;

  const rows = careItems
    .filter((item) => !isUnavailableForecast(item))
    .filter((item) => !(isChlorineKnownLow && isLowForecast(item, now)))
    .map((item) => (
      <CareRow
        key={item.kind}
        item={item}
        now={now}
        onPress={() => openCareItem(navigation, pool.id, item)}
      />
    ));
  // A clean-up schedules its own retests.
  const nextRetest = careItems[0]?.kind === 'cleanup' ? undefined : findNextRetest(assessment);
  if (nextRetest) {
    const { retest, parameters } = nextRetest;
    rows.unshift(
      <ListRow
        key="retest"
        icon={Timer}
        title={t('dashboard.pendingRetest', { names: formatParameterList(parameters, format) })}
        description={formatPendingRetest(retest, format, now)}
        onPress={() => navigation.navigate('TestEditor', { poolId: pool.id, parameters })}
      />,
    );
  }
  if (rows.length === 0) return null;

  // The button is almost as tall as a row, so it never replaces just one.
  const hiddenCount = rows.length - COLLAPSED_ROW_COUNT;
  const isCollapsed = !isExpanded && hiddenCount > 1;
  return (
    <View style={styles.agenda}>
      <Divider />
      <Section>
        {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
        {isCollapsed && (
          <Button
            isCompact
            variant="text"
            icon={ChevronDown}
            label={t('dashboard.agenda.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  agenda: { paddingBottom: SPACING.md },
  expandButton: { minHeight: MIN_TOUCH_TARGET },
});
