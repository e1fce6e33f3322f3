import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/tokens';
import { StatusBadge } from '../../components/StatusBadge';
import { TestReadingGrid } from '../../components/TestReadingGrid';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { formatNotePreview } from '../../services/i18n/noteText';
import { formatTestReading, formatTestReadingSummary } from '../../services/i18n/testReadingText';
import type { TestReading } from '../../services/logbook/testReadings';

interface SelectedTestProps {
  reading: TestReading;
  previousReading: TestReading | undefined;
  nextReading: TestReading | undefined;
  /** The same test's readings of other parameters. */
  otherReadings: readonly TestReading[];
  onSelect: (reading: TestReading) => void;
  onEdit: () => void;
}

/** The test behind the selected point, between the buttons that step through the points. */
export function SelectedTest(props: SelectedTestProps): ReactNode {
  const { reading, previousReading, nextReading, otherReadings, onSelect, onEdit } = props;
  const { parameter, status, target, test } = reading;
  const format = useFormat();
  const { t } = format;
  const now = useNow();
  const note = formatNotePreview(test.note);

  function selectReading(adjacentReading: TestReading | undefined): void {
    if (!adjacentReading) return;
    onSelect(adjacentReading);
    const time = format.formatDayAndTime(adjacentReading.test, now);
    // A screen reader's focus stays on the button, so the new value has to be announced.
    AccessibilityInfo.announceForAccessibility(
      `${time}. ${formatTestReadingSummary(adjacentReading, format)}`,
    );
  }

  return (
    <Section>
      <Row gap="xs" style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          label={t('graphs.previousTest')}
          isDisabled={!previousReading}
          onPress={() => selectReading(previousReading)}
        />
        <View accessible testID="selected-reading" style={styles.reading}>
          <Text variant="captionBold" align="center">
            {format.formatDayAndTime(test, now)}
          </Text>
          <Row wrap justify="center" style={styles.value}>
            <Text variant="headline">{formatTestReading(reading, format)}</Text>
            <StatusBadge status={status} />
          </Row>
          <Text variant="caption" color="textMuted" align="center">
            {t('graphs.target', { range: format.formatRange(parameter, target) })}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('graphs.nextTest')}
          isDisabled={!nextReading}
          onPress={() => selectReading(nextReading)}
        />
      </Row>
      <Stack gap="md" padding="lg">
        <Button icon={Pencil} label={t('graphs.editTest')} onPress={onEdit} />
        {otherReadings.length > 0 && <TestReadingGrid readings={otherReadings} />}
        {note !== '' && <Text color="textMuted">{note}</Text>}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: SPACING.sm },
  reading: { flex: 1 },
  value: { rowGap: 0 },
});
