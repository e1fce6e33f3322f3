import type { ReactNode } from 'react';

import { FieldRow } from '../../../components/FieldRow';
import { Segmented } from '../../../components/Segmented';
import { useFormat } from '../../hooks/useFormat';
import {
  CHLORINE_LEVELS,
  getChlorineTargets,
} from '../../services/logbook/calculator/calculatorTargets';
import type { DoseChoices, DoseState } from './doseState';
import { ReadingField, ReadingQueryNotice } from './ReadingField';
import type { WaterInputs } from './useWaterInputs';
import { WaterField, WaterFields, WaterQueryNotice } from './WaterFields';

interface TargetFieldsProps {
  water: WaterInputs;
  choices: DoseChoices;
  dose: DoseState;
  onChange: (choices: DoseChoices) => void;
}

/** The current value and the target, with the chlorine levels and any reading that is missing. */
export function TargetFields({ water, choices, dose, onChange }: TargetFieldsProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { parameter, direction } = choices;
  const currentProps = { water, parameter, label: t('calculator.now') };
  const targetProps = {
    parameter,
    label: t('calculator.target'),
    onChangeText: (targetText: string) => onChange({ ...choices, targetText }),
  };

  function renderChlorineLevels(): ReactNode {
    const levelTargets = getChlorineTargets(water.pool, water.readings.cya);
    return (
      <Segmented
        isCompact
        label={t('calculator.chlorineLevels')}
        options={CHLORINE_LEVELS.map((level) => ({
          value: level,
          label: `${t(`calculator.level.${level}`)}\n${format.formatBound('fc', levelTargets[level])}`,
        }))}
        value={CHLORINE_LEVELS.find((level) => levelTargets[level] === dose.target)}
        onChange={(chlorineLevel) => onChange({ ...choices, chlorineLevel, targetText: undefined })}
      />
    );
  }

  return (
    <>
      <FieldRow>
        <WaterField {...currentProps} />
        <ReadingField
          {...targetProps}
          text={dose.targetText}
          hint={format.formatRange(parameter, water.targets[parameter])}
        />
      </FieldRow>
      <WaterQueryNotice {...currentProps} />
      <ReadingQueryNotice
        {...targetProps}
        text={choices.targetText ?? ''}
        readings={water.readings}
      />
      {parameter === 'fc' && direction === 'up' && renderChlorineLevels()}
      <WaterFields water={water} parameters={dose.requestedInputs} />
    </>
  );
}
