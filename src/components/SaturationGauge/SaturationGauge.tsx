import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { DerivedParameter } from '../../services/chemistry/parameters';
import { getStatus, type TargetRange } from '../../services/chemistry/targets/targetRange';
import { getBarPosition } from '../RangeBar/rangeBarScale';
import { StatusMarker } from '../StatusMarker';
import { Dial } from './Dial';

const ZONES = ['low', 'ok', 'high'] as const;

interface GaugeIndex {
  parameter: DerivedParameter;
  range: TargetRange;
  /** Undefined when the index cannot be computed. The caller shows the reason. */
  value?: number;
}

function IndexDial({ parameter, range, value }: GaugeIndex): ReactNode {
  const { t, formatBound, formatRange, formatReading } = useFormat();
  const name = t(`parameters.name.${parameter}`);
  const reading =
    value !== undefined && Number.isFinite(value)
      ? {
          text: formatReading(parameter, value),
          position: getBarPosition(value, range),
          status: getStatus(parameter, value, range),
        }
      : undefined;
  const zone = reading ? t(`graphs.gauge.zone.${reading.status}`) : t('graphs.gauge.noValue');
  const summary = reading
    ? t('parameters.summary', {
        name,
        value: reading.text,
        status: zone.toLowerCase(),
        range: formatRange(parameter, range),
      })
    : `${name}, ${zone.toLowerCase()}`;

  return (
    <View accessible role="img" aria-label={summary} style={styles.index}>
      <Dial
        minLabel={formatBound(parameter, range.min)}
        maxLabel={formatBound(parameter, range.max)}
        marker={reading}
      >
        <Text variant="title">{reading?.text ?? '–'}</Text>
      </Dial>
      <Text variant="label" color={reading?.status ?? 'textMuted'} align="center">
        {zone}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {name}
      </Text>
    </View>
  );
}

/** Whether the water is corrosive, balanced or scaling: one dial for each index. */
export function SaturationGauge({ indices }: { indices: readonly GaugeIndex[] }): ReactNode {
  const { t } = useFormat();
  return (
    <Stack gap="md">
      <Row align="flex-start">
        {indices.map((index) => (
          <IndexDial key={index.parameter} {...index} />
        ))}
      </Row>
      <Row aria-hidden wrap gap="md" justify="center">
        {ZONES.map((zone) => (
          <Row key={zone} gap="xs">
            <StatusMarker status={zone} size={12} />
            <Text variant="caption" color="textMuted">
              {t(`graphs.gauge.zone.${zone}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ index: { flex: 1, alignItems: 'center' } });
