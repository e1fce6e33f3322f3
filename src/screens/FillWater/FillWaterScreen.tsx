import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FieldRow } from '../../../components/FieldRow';
import { Text } from '../../../components/Text';
import { FormNumberField } from '../../components/form/FormNumberField';
import { FormScreen } from '../../components/FormScreen';
import { useActions } from '../../hooks/useActions';
import { useFormat } from '../../hooks/useFormat';
import { useFormExit } from '../../hooks/useFormExit';
import { useNow } from '../../hooks/useNow';
import { usePool, usePoolLog } from '../../hooks/usePools';
import { useProductCatalog } from '../../hooks/useProductCatalog';
import type { MeasuredParameter, Readings } from '../../services/chemistry/parameters';
import { resolveFillWater } from '../../services/chemistry/targets/fillWater';
import type { Formatter } from '../../services/i18n/formatter';
import { getReadingRule } from '../../services/i18n/numberRules';
import { getMeasuredFillWater } from '../../services/logbook/water/measuredFillWater';
import type { StackScreenProps } from '../navigation/routes';
import {
  createFillWaterSchema,
  FILL_WATER_PARAMETERS,
  type FillWaterFormValues,
  getInitialValues,
} from './fillWaterForm';
import { useConfirmFillWater } from './useConfirmFillWater';

function formatAssumedValue(
  parameter: MeasuredParameter,
  measuredValues: Readings,
  format: Formatter,
): string {
  if (parameter === 'tds') return format.t('targets.fillWater.estimated');
  const value = format.formatBound(parameter, resolveFillWater(measuredValues)[parameter] ?? 0);
  return format.t('targets.fillWater.assumed', { value });
}

export function FillWaterScreen({ navigation, route }: StackScreenProps<'FillWater'>): ReactNode {
  const format = useFormat();
  const { t } = format;
  const pool = usePool(route.params.poolId);
  const measuredValues = getMeasuredFillWater(
    useProductCatalog(pool),
    usePoolLog(pool.id),
    useNow(),
  );
  const { updatePool } = useActions();
  const { control, handleSubmit, formState } = useForm<FillWaterFormValues, unknown, Readings>({
    defaultValues: getInitialValues(pool.fillWater, format),
    mode: 'onTouched',
    resolver: zodResolver(createFillWaterSchema(pool.fillWater, format)),
  });
  const { isSaving, saveAndExit } = useFormExit(formState.isDirty);
  const confirmFillWater = useConfirmFillWater(pool.fillWater);
  const saveFillWater = handleSubmit(async (fillWater) => {
    if (!(await confirmFillWater(fillWater))) return;
    await saveAndExit(() => updatePool(pool.id, () => ({ fillWater })));
  });

  return (
    <FormScreen
      title={t('targets.fillWater.title')}
      pool={pool}
      onClose={navigation.goBack}
      isSaving={isSaving}
      onSave={saveFillWater}
    >
      <Text color="textMuted">{t('targets.fillWater.introduction')}</Text>
      <FieldRow>
        {FILL_WATER_PARAMETERS.map((parameter) => (
          <FormNumberField
            key={parameter}
            control={control}
            name={parameter}
            rule={getReadingRule(parameter, format.units)}
            label={t(`parameters.name.${parameter}`)}
            unit={format.formatParameterUnit(parameter)}
            hint={formatAssumedValue(parameter, measuredValues, format)}
          />
        ))}
      </FieldRow>
    </FormScreen>
  );
}
