import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { KeypadCheckbox } from '../../../components/keypad/KeypadCheckbox';
import { hasMinusSign, toggleSign } from '../../../components/NumberField';
import { useFormat } from '../../hooks/useFormat';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { getOffScaleSide } from '../../services/chemistry/testKits';
import { getReadingRule } from '../../services/i18n/numberRules';
import type { ReadingEditor } from './readingEditor';
import { parseReading } from './readingInput';

interface ModifierKeyProps {
  editor: ReadingEditor;
  parameter: MeasuredParameter;
}

/** The sign of a reading that can be negative; otherwise "or more" or "or less" after a value. */
export function ModifierKey({ editor, parameter }: ModifierKeyProps): ReactNode {
  const format = useFormat();
  const input = useWatch({ control: editor.control, name: `readings.${parameter}` });

  if (getReadingRule(parameter, format.units).min < 0) {
    return (
      <KeypadCheckbox
        label={format.t('testEditor.keys.negative')}
        isChecked={hasMinusSign(input.text)}
        onPress={() => editor.editText(() => toggleSign(input.text))}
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
      onPress={() => editor.updateInput(parameter, { offScale: input.offScale ? null : side })}
    />
  );
}
