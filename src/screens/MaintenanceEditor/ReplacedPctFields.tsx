import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Segmented } from '../../../components/Segmented';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { FormNumberField } from '../../components/form/FormNumberField';
import { useFormat } from '../../hooks/useFormat';
import { getValidNumber } from '../../services/i18n/parseNumber';
import { type MaintenanceForm, REPLACED_PCT_RULE } from './maintenanceForm';

const PRESET_PERCENTAGES = [10, 25, 33];

export function ReplacedPctFields({ form }: { form: MaintenanceForm }): ReactNode {
  const { t, formatPercent, formatNumberInput } = useFormat();
  const { control, setValue } = form;
  const replacedPctText = useWatch({ control, name: 'replacedPct' });
  return (
    <Stack gap="sm" padding="lg" style={{ paddingTop: 0 }}>
      <FormNumberField
        control={control}
        name="replacedPct"
        label={t('maintenance.replacement.share')}
        unit="%"
        rule={REPLACED_PCT_RULE}
      />
      <Segmented
        isCompact
        label={t('maintenance.replacement.commonShares')}
        options={[
          ...PRESET_PERCENTAGES.map((value) => ({ value, label: formatPercent(value) })),
          { value: REPLACED_PCT_RULE.max, label: t('maintenance.replacement.fullDrain') },
        ]}
        value={getValidNumber(replacedPctText, REPLACED_PCT_RULE)}
        onChange={(value) =>
          setValue('replacedPct', formatNumberInput(value), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <Text variant="caption" color="textMuted">
        {t('maintenance.replacement.hint')}
      </Text>
    </Stack>
  );
}
