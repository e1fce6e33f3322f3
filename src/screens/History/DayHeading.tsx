import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/ThemeProvider';
import { SPACING } from '../../../components/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { Timestamp } from '../../services/logbook/time';

export const DayHeading = memo(function DayHeading({ day }: { day: Timestamp }): ReactNode {
  const { formatDay, formatWeekday } = useFormat();
  const { bottomDivider } = useTheme();
  const now = useNow();
  return (
    <Row accessible role="heading" wrap align="baseline" style={[styles.heading, bottomDivider]}>
      <Text variant="label">{formatDay(day, now)}</Text>
      <Text variant="caption" color="textMuted">
        {formatWeekday(day)}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: {
    rowGap: 0,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
