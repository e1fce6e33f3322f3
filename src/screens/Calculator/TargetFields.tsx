import { type ReactNode, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FieldRow } from '../../../components/FieldRow';
import { Segmented } from '../../../components/Segmented';
import { useFormat } from '../../hooks/useFormat';
import {
  CHLORINE_LEVELS,
  getChlorineTargets,
} from '../../services/logbook/calculator/calculatorTargets';
import type { DoseModeProps } from './doseState';
import { ReadingField, UnlikelyReadingNotice } from './ReadingField';
import { WaterField, WaterFields, WaterFieldNotice } from './WaterFields';

/** The current value and the target, with the chlorine levels and any reading that is missing. */
export function TargetFields({ water, choices, dose, onChange }: DoseModeProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { parameter, direction } = choices;
  const [isEditing, setIsEditing] = useState(false);
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  // The levels are hidden while typing, so that the result stays above the keyboard.
  const showsLevels = parameter === 'fc' && direction === 'up' && !(isEditing && isKeyboardOpen);
  const currentProps = { water, parameter, label: t('calculator.now') };
  const targetProps = {
    parameter,
    label: t('calculator.target'),
    onChangeText: (targetText: string) => onChange({ ...choices, targetText }),
  };

  function renderChlorineLevels(): ReactNode {
    const levelTargets = getChlorineTargets(water.pool, water);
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
        <WaterField {...currentProps} onFocusChange={setIsEditing} />
        <ReadingField
          {...targetProps}
          text={dose.targetText}
          onFocusChange={setIsEditing}
          hint={format.formatRange(parameter, water.targets[parameter])}
        />
      </FieldRow>
      <WaterFieldNotice {...currentProps} />
      <UnlikelyReadingNotice
        {...targetProps}
        text={choices.targetText ?? ''}
        readings={water.readings}
      />
      {showsLevels && renderChlorineLevels()}
      <WaterFields water={water} parameters={dose.requestedInputs} />
    </>
  );
}
