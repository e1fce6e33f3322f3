import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { FieldRow } from '../../../components/FieldRow';
import type { Option } from '../../../components/Segmented';
import { FormNumberField } from '../../components/form/FormNumberField';
import { FormSegmentedField } from '../../components/form/FormSegmentedField';
import { SelectField } from '../../components/SelectField';
import { useFormat } from '../../hooks/useFormat';
import type { Formatter } from '../../services/i18n/formatter';
import { formatEstimateWithUnit } from '../../services/i18n/waterText';
import { CELL_MODELS } from '../../services/logbook/saltCell/cellModels';
import {
  DAILY_LOSS_RULE,
  getDefaultOutputUnit,
  getOutputUnitSize,
  getRatedOutputRule,
  OTHER_MODEL_ID,
  OUTPUT_PCT_RULE,
  OUTPUT_UNITS,
  PUMP_HOURS_RULE,
  type SaltCellFormValues,
  type SaltCellInput,
} from './saltCellForm';

interface SaltCellFieldsProps {
  control: Control<SaltCellFormValues, unknown, SaltCellInput>;
  learnedLoss: number | undefined;
}

function listModelOptions(format: Formatter): Option<string>[] {
  const { t, formatNumber } = format;
  const unit = getDefaultOutputUnit(format);
  const models = CELL_MODELS.map(({ id, name, ratedGramsPerHour }) => ({
    value: id,
    label: name,
    description: `${formatNumber(ratedGramsPerHour / getOutputUnitSize(unit))} ${t(`saltCell.unit.${unit}`)}`,
  }));
  return [{ value: OTHER_MODEL_ID, label: t('saltCell.otherModel') }, ...models];
}

export function SaltCellFields({ control, learnedLoss }: SaltCellFieldsProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { field, fieldState } = useController({ control, name: 'modelId' });
  const outputUnit = useWatch({ control, name: 'outputUnit' });
  return (
    <>
      <SelectField<string>
        label={t('saltCell.model')}
        placeholder={t('saltCell.chooseModel')}
        options={listModelOptions(format)}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {field.value === OTHER_MODEL_ID && (
        <FieldRow>
          <FormNumberField
            control={control}
            name="ratedOutput"
            label={t('saltCell.ratedOutput')}
            rule={getRatedOutputRule(outputUnit)}
          />
          <FormSegmentedField
            control={control}
            name="outputUnit"
            label={t('saltCell.unitLabel')}
            options={OUTPUT_UNITS.map((value) => ({ value, label: t(`saltCell.unit.${value}`) }))}
          />
        </FieldRow>
      )}
      <FieldRow>
        <FormNumberField
          control={control}
          name="pumpHours"
          label={t('saltCell.pumpHours')}
          unit={t('saltCell.unit.hoursPerDay')}
          rule={PUMP_HOURS_RULE}
        />
        <FormNumberField
          control={control}
          name="outputPct"
          label={t('saltCell.outputPct')}
          unit="%"
          rule={OUTPUT_PCT_RULE}
        />
      </FieldRow>
      <FormNumberField
        control={control}
        name="dailyLoss"
        label={t('saltCell.dailyLoss')}
        unit={format.formatParameterUnit('fc')}
        hint={
          learnedLoss === undefined
            ? t('saltCell.typicalLoss')
            : t('saltCell.learnedLoss', { loss: formatEstimateWithUnit('fc', learnedLoss, format) })
        }
        rule={DAILY_LOSS_RULE}
      />
    </>
  );
}
