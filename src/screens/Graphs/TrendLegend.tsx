import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/ThemeProvider';
import { SPACING } from '../../../components/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import type { Parameter } from '../../services/chemistry/parameters';
import type { AdditionMark } from '../../services/logbook/series/additionMarks';

export const ADDITION_MARK_STYLES = [
  { kind: 'related', size: 12, color: 'primary' },
  { kind: 'other', size: 5, color: 'outline' },
] as const;

interface TrendLegendProps {
  parameter: Parameter;
  marks: readonly AdditionMark[];
}

function LegendItem(props: { swatchStyle: StyleProp<ViewStyle>; label: string }): ReactNode {
  return (
    <Row gap="xs">
      <View style={props.swatchStyle} />
      <Text variant="caption" color="textMuted">
        {props.label}
      </Text>
    </Row>
  );
}

export function TrendLegend({ parameter, marks }: TrendLegendProps): ReactNode {
  const { t } = useFormat();
  const { background, border } = useTheme();
  const name = t(`parameters.abbreviation.${parameter}`);
  const markStyles = ADDITION_MARK_STYLES.filter(({ kind }) =>
    marks.some((mark) => mark.kind === kind),
  );
  return (
    <Row wrap justify="center" style={styles.legend}>
      <LegendItem
        swatchStyle={[styles.band, background.okTint, border.ok]}
        label={t('graphs.legend.target')}
      />
      {markStyles.map(({ kind, size, color }) => (
        <LegendItem
          key={kind}
          swatchStyle={[styles.mark, background[color], { height: size }]}
          label={t(`graphs.legend.${kind}`, { name })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, rowGap: 0, padding: SPACING.sm },
  band: { width: 16, height: 12, borderTopWidth: 1, borderBottomWidth: 1 },
  mark: { width: 3 },
});
