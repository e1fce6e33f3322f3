import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import type { FieldProps } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { NumberField } from '../../../components/NumberField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import type { MeasuredParameter, Readings } from '../../services/chemistry/parameters';
import { checkReading } from '../../services/chemistry/plausibility/checkReading';
import { convertToStoredValue } from '../../services/chemistry/unitPreferences';
import { getReadingRule } from '../../services/i18n/numberRules';
import { formatInterpretation, formatNumberError } from '../../services/i18n/numberSchema';
import { validateNumber } from '../../services/i18n/parseNumber';
import { formatReadingIssue } from '../../services/i18n/readingIssueText';

/** Long enough that the "1" of "120" shows no warning. */
const DEBOUNCE_DELAY_MS = 700;

interface ReadingInputProps {
  parameter: MeasuredParameter;
  text: string;
  onChangeText: (text: string) => void;
}

interface ReadingFieldProps extends ReadingInputProps, Omit<FieldProps, 'error'> {
  onFocusChange?: (isFocused: boolean) => void;
}

/** A reading or a target, validated on every keystroke. It may be blank. */
export function ReadingField({
  parameter,
  text,
  onChangeText,
  label,
  hint,
  onFocusChange,
}: ReadingFieldProps): ReactNode {
  const format = useFormat();
  const rule = getReadingRule(parameter, format.units);
  const result = validateNumber(text, rule);
  return (
    <NumberField
      label={label}
      unit={format.formatParameterUnit(parameter)}
      value={text}
      onChangeText={onChangeText}
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
      hint={formatInterpretation(text, rule, format) ?? hint}
      signToggleLabel={rule.min < 0 ? format.t('common.toggleSign', { label }) : undefined}
      error={
        result.kind === 'number' || result.kind === 'blank'
          ? undefined
          : formatNumberError(result, rule, format)
      }
    />
  );
}

/** Warns about an unlikely `text` after DEBOUNCE_DELAY_MS, and offers the likely one. */
export function UnlikelyReadingNotice({
  parameter,
  text,
  onChangeText,
  label,
  readings,
}: ReadingInputProps & { label: string; readings: Readings }): ReactNode {
  const format = useFormat();
  const debouncedText = useDebouncedValue(text, DEBOUNCE_DELAY_MS);

  const { units } = format;
  const result = validateNumber(text, getReadingRule(parameter, units));
  if (text !== debouncedText || !('value' in result)) return null;
  const issue = checkReading(parameter, convertToStoredValue(parameter, result.value, units), {
    units,
    testValues: {},
    previousValues: readings,
  });
  const likelyValue = issue?.likelyValue;
  // The field's own error already covers an impossible value that has no correction.
  if (!issue || (issue.severity === 'impossible' && likelyValue === undefined)) return null;
  return (
    <Notice tone="warning" title={label} message={formatReadingIssue(parameter, issue, format)}>
      {likelyValue !== undefined && (
        <Button
          label={format.t('common.useValue', {
            value: format.formatReadingWithUnit(parameter, likelyValue),
          })}
          onPress={() => onChangeText(format.formatReadingInput(parameter, likelyValue))}
        />
      )}
    </Notice>
  );
}
