import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hero } from '../../../components/Hero';
import { Icon } from '../../../components/Icon';
import { OptionSheet } from '../../../components/OptionSheet';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/ThemeProvider';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { type Parameter, PARAMETERS } from '../../services/chemistry/parameters';
import { resolveTargets } from '../../services/chemistry/targets/resolveTargets';
import type { Pool } from '../../services/logbook/records/pool';
import type { Series } from '../../services/logbook/series/series';
import { formatStatistics, STATISTIC_NAMES } from '../../services/i18n/statisticsText';

interface GraphHeaderProps {
  pool: Pool;
  parameter: Parameter;
  series: Series | undefined;
  onChangeParameter: (parameter: Parameter) => void;
}

/** Every parameter, with those enabled for `pool` first. */
function listParameters(pool: Pool): Parameter[] {
  const targets = resolveTargets(pool, undefined);
  return [
    ...PARAMETERS.filter((parameter) => targets[parameter].enabled),
    ...PARAMETERS.filter((parameter) => !targets[parameter].enabled),
  ];
}

/** The parameter picker, and the statistics of the period. */
export function GraphHeader(props: GraphHeaderProps): ReactNode {
  const { pool, parameter, series, onChangeParameter } = props;
  const format = useFormat();
  const { t } = format;
  const { border } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = t(`parameters.name.${parameter}`);
  const unit = format.formatParameterUnit(parameter);
  const statistics = series && formatStatistics(series, format);

  return (
    <Hero>
      <View style={styles.content}>
        <Touchable
          aria-label={`${t('graphs.chooseParameter')}, ${name}`}
          onPress={() => setIsPickerOpen(true)}
          style={[styles.picker, border.onHeroMuted]}
        >
          <Row wrap align="baseline" style={styles.pickerText}>
            <Text variant="title" color="onHero">
              {name}
            </Text>
            {unit !== '' && <Text color="onHeroMuted">{unit}</Text>}
          </Row>
          <Icon source={ChevronDown} color="onHero" />
        </Touchable>
        <Row wrap gap="xs" align="flex-start">
          {STATISTIC_NAMES.map((statistic) => (
            <View key={statistic} accessible style={styles.statistic}>
              <Text variant="caption" color="onHeroMuted">
                {t(`graphs.statistic.${statistic}`)}
              </Text>
              <Text variant="title" color="onHero">
                {statistics?.[statistic] ?? '–'}
              </Text>
            </View>
          ))}
        </Row>
      </View>
      {isPickerOpen && (
        <OptionSheet
          title={t('graphs.chooseParameter')}
          closeLabel={t('common.close')}
          options={listParameters(pool).map((value) => ({
            value,
            label: t(`parameters.name.${value}`),
          }))}
          value={parameter}
          onChange={onChangeParameter}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  picker: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    borderWidth: BORDER_WIDTH,
  },
  pickerText: { flex: 1, rowGap: 0 },
  statistic: { flexGrow: 1, minWidth: '22%', alignItems: 'center' },
});
