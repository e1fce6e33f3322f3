import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../components/theme/tokens';
import { RangeBar } from '../../components/RangeBar/RangeBar';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { formatTestReadingWithUnit } from '../../services/i18n/testReadingText';
import { formatBoundWithUnit } from '../../services/i18n/waterText';
import type { ParameterState } from '../../services/logbook/water/parameterStates';

interface ShockLevelRowProps {
  fc: ParameterState;
  onPress: () => void;
}

export function ShockLevelRow({
  fc: { target, measured, expected },
  onPress,
}: ShockLevelRowProps): ReactNode {
  const format = useFormat();
  const { t, formatTimePhrase } = format;
  const now = useNow();
  return (
    <ListRow
      title={t('cleanup.level.title', { fc: formatBoundWithUnit('fc', target.ideal, format) })}
      description={
        measured &&
        t('cleanup.level.lastTest', {
          fc: formatTestReadingWithUnit({ ...measured, parameter: 'fc' }, format),
          time: formatTimePhrase(measured, now),
        })
      }
      onPress={onPress}
    >
      <View style={styles.bar}>
        <RangeBar
          parameter="fc"
          range={target}
          value={measured?.value}
          offScale={measured?.offScale}
          expectedValue={expected?.value}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: SPACING.sm } });
