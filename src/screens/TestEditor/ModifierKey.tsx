import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { KeypadCheckbox } from '../../../components/keypad/KeypadCheckbox';
import { useFormat } from '../../hooks/useFormat';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { getOffScaleSide } from '../../services/chemistry/testKits';
import { getReadingRule } from '../../services/i18n/numberRules';
import { parseReading } from './readingInput';
import type { TestForm } from './testForm';
import type { ReadingCommands } from './useReadingEditor';

interface ModifierKeyProps {
  control: TestForm['control'];
  commands: ReadingCommands;
  parameter: MeasuredParameter;
}

/** The sign of a reading that can be negative; otherwise "or more" or "or less" after a value. */
export function ModifierKey({ control, commands, parameter }: ModifierKeyProps): ReactNode {
  const format = useFormat();
  const input = useWatch({ control, name: `readings.${parameter}` });

  if (getReadingRule(parameter, format.units).min < 0) {
    return (
      <KeypadCheckbox
        label={format.t('testEditor.keys.negative')}
        isChecked={/^[-−]/.test(input.text)}
        onPress={() => commands.negateText(parameter)}
      />
    );
  }

  const { value } = parseReading(parameter, input, format);
  if (value === undefined || value === 0) return null;
  const side = input.offScale ?? getOffScaleSide(parameter, value);
  return (
    <KeypadCheckbox
      label={format.t(`testEditor.offScale.${side}`)}
      accessibilityHint={format.t('testEditor.offScale.hint')}
      isChecked={input.offScale !== null}
      onPress={() => commands.updateInput(parameter, { offScale: input.offScale ? null : side })}
    />
  );
}
