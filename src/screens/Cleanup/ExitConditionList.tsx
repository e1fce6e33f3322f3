import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import {
  type ExitConditions,
  MAX_COMBINED_CHLORINE,
} from '../../services/logbook/cleanup/exitConditions';
import { MAX_OVERNIGHT_LOSS } from '../../services/logbook/cleanup/overnightTest';

interface ExitConditionListProps {
  conditions: ExitConditions;
  onChangeWaterClear: (isClear: boolean) => void;
}

export function ExitConditionList({
  conditions,
  onChangeWaterClear,
}: ExitConditionListProps): ReactNode {
  const { t, formatReadingWithUnit } = useFormat();

  function renderMeasuredCondition(
    name: 'combinedChlorine' | 'overnightLoss',
    limit: number,
  ): ReactNode {
    const { isMet, value } = conditions[name];
    return (
      <ListRow
        title={t(`cleanup.condition.${name}.title`, { limit: formatReadingWithUnit('fc', limit) })}
        description={isMet ? undefined : t(`cleanup.condition.${name}.hint`)}
        trailing={
          <Icon
            source={isMet ? CircleCheck : CircleDashed}
            color={isMet ? 'ok' : 'outline'}
            size={28}
          />
        }
      >
        {value !== undefined && (
          <Text variant="captionBold" color={isMet ? 'ok' : 'high'}>
            {t(isMet ? 'cleanup.condition.passed' : 'cleanup.condition.failed', {
              value: formatReadingWithUnit('fc', value),
            })}
          </Text>
        )}
      </ListRow>
    );
  }

  return (
    <Section title={t('cleanup.condition.title')}>
      <OptionRow
        role="checkbox"
        title={t('cleanup.condition.clearWater.title')}
        description={t('cleanup.condition.clearWater.hint')}
        isChecked={conditions.clearWater.isMet}
        onPress={() => onChangeWaterClear(!conditions.clearWater.isMet)}
      />
      {renderMeasuredCondition('combinedChlorine', MAX_COMBINED_CHLORINE)}
      {renderMeasuredCondition('overnightLoss', MAX_OVERNIGHT_LOSS)}
    </Section>
  );
}
