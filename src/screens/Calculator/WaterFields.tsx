import { memo, type ReactNode } from 'react';

import { FieldRow } from '../../../components/FieldRow';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import type { Formatter } from '../../services/i18n/formatter';
import type { ParameterState } from '../../services/logbook/water/parameterStates';
import { ReadingField, UnlikelyReadingNotice } from './ReadingField';
import type { WaterInputs } from './useWaterInputs';

interface WaterFieldProps {
  water: WaterInputs;
  parameter: MeasuredParameter;
  label: string;
  onFocusChange?: (isFocused: boolean) => void;
}

function formatValueSource(
  { measured, expected }: ParameterState,
  format: Formatter,
  now: number,
): string {
  if (!measured) return format.t('calculator.source.untested');
  return expected
    ? format.t('calculator.source.expected')
    : format.t('calculator.source.tested', { age: format.formatAge(measured, now) });
}

function formatPrefill(
  parameter: MeasuredParameter,
  value: number | undefined,
  format: Formatter,
): string {
  if (value === undefined) return '';
  // pH keeps its decimal: "8.0".
  return parameter === 'ph'
    ? format.formatReading(parameter, value)
    : format.formatReadingInput(parameter, value);
}

interface PrefilledFieldProps
  extends Omit<WaterFieldProps, 'water'>, Pick<WaterInputs, 'changeText'> {
  state: ParameterState;
  value: number | undefined;
  typedText: string | undefined;
}

/** Takes only its own part of the water, so that typing in another field does not render it. */
const PrefilledField = memo(function PrefilledField(props: PrefilledFieldProps): ReactNode {
  const { parameter, state, value, typedText, changeText, ...fieldProps } = props;
  const format = useFormat();
  const now = useNow();
  return (
    <ReadingField
      {...fieldProps}
      parameter={parameter}
      text={typedText ?? formatPrefill(parameter, value, format)}
      onChangeText={(text) => changeText(parameter, text)}
      hint={
        typedText === undefined
          ? formatValueSource(state, format, now)
          : format.t('calculator.source.typed')
      }
    />
  );
});

/** A reading that is prefilled from the log, with its age, until the user edits it. */
export function WaterField({ water, parameter, ...fieldProps }: WaterFieldProps): ReactNode {
  return (
    <PrefilledField
      {...fieldProps}
      parameter={parameter}
      state={water.assessment.states[parameter]}
      value={water.readings[parameter]}
      typedText={water.typedTexts[parameter]}
      changeText={water.changeText}
    />
  );
}

export function WaterFieldNotice({ water, parameter, label }: WaterFieldProps): ReactNode {
  return (
    <UnlikelyReadingNotice
      parameter={parameter}
      label={label}
      readings={water.readings}
      text={water.typedTexts[parameter] ?? ''}
      onChangeText={(text) => water.changeText(parameter, text)}
    />
  );
}

export function WaterFields({
  water,
  parameters,
}: {
  water: WaterInputs;
  parameters: readonly MeasuredParameter[];
}): ReactNode {
  const { t } = useFormat();
  if (parameters.length === 0) return null;
  const fields = parameters.map((parameter) => ({
    water,
    parameter,
    label: t(`parameters.name.${parameter}`),
  }));
  return (
    <>
      <FieldRow>
        {fields.map((field) => (
          <WaterField key={field.parameter} {...field} />
        ))}
      </FieldRow>
      {fields.map((field) => (
        <WaterFieldNotice key={field.parameter} {...field} />
      ))}
    </>
  );
}
