import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SaturationGauge } from '../../components/SaturationGauge/SaturationGauge';
import { useFormat } from '../../hooks/useFormat';
import type { DerivedParameter } from '../../services/chemistry/parameters';
import type { Formatter } from '../../services/i18n/formatter';
import { NO_BREAK_SPACE } from '../../services/i18n/numberFormat';
import { formatNoIndexReason } from '../../services/i18n/waterText';
import { formatAdvice } from './advice';
import type { DashboardSnapshot } from './snapshot';

interface SaturationIndicesProps {
  snapshot: DashboardSnapshot;
  parameters: DerivedParameter[];
}

function formatIndexNote(
  snapshot: DashboardSnapshot,
  parameter: DerivedParameter,
  format: Formatter,
): string | undefined {
  const index = snapshot.assessment.indices[parameter];
  if (index.kind !== 'value') return formatNoIndexReason(index, format);
  const { measured } = snapshot.assessment.states[parameter];
  return measured?.isStale
    ? format.t('dashboard.quality.staleInput', { age: format.formatAge(measured, snapshot.now) })
    : formatAdvice(snapshot, parameter, format);
}

function listExpectedValues(
  { snapshot, parameters }: SaturationIndicesProps,
  format: Formatter,
): string[] {
  return parameters.flatMap((parameter) => {
    const { expected } = snapshot.assessment.states[parameter];
    const name = format.t(`parameters.abbreviation.${parameter}`);
    return expected
      ? `${name}${NO_BREAK_SPACE}${format.formatEstimate(parameter, expected.value)}`
      : [];
  });
}

/** A note that the indices share is given once. Otherwise each note names its index. */
function listIndexNotes(
  { snapshot, parameters }: SaturationIndicesProps,
  format: Formatter,
): string[] {
  const { t } = format;
  const notes = parameters.map((parameter) => formatIndexNote(snapshot, parameter, format));
  if (new Set(notes).size === 1) return notes[0] ? [notes[0]] : [];
  return parameters.flatMap((parameter, index) => {
    const note = notes[index];
    return note
      ? t('dashboard.quality.indexNote', { name: t(`parameters.abbreviation.${parameter}`), note })
      : [];
  });
}

export function SaturationIndices(props: SaturationIndicesProps): ReactNode {
  const { pool, assessment } = props.snapshot;
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const expectedValues = listExpectedValues(props, format);
  const indices = props.parameters.map((parameter) => ({
    parameter,
    range: assessment.targets[parameter],
    value: assessment.states[parameter].measured?.value,
  }));
  return (
    <Stack gap="sm" padding="lg" style={styles.content}>
      <SaturationGauge indices={indices} />
      {expectedValues.length > 0 && (
        <Text variant="caption">
          {t('dashboard.quality.expectedIndices', { values: format.formatList(expectedValues) })}
        </Text>
      )}
      {listIndexNotes(props, format).map((note) => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
      <ButtonRow>
        {props.parameters.map((topic) => (
          <Button
            key={topic}
            isCompact
            variant="text"
            icon={Info}
            label={t('dashboard.reading.about', { name: t(`parameters.inSentence.${topic}`) })}
            onPress={() => navigation.navigate('GuideArticle', { poolId: pool.id, topic })}
          />
        ))}
      </ButtonRow>
    </Stack>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 0 } });
