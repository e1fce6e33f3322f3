import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { DeferredMount } from '../../../components/Deferred';
import { FieldRow } from '../../../components/FieldRow';
import { SegmentedField } from '../../../components/Segmented';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { FormNumberField } from '../../components/form/FormNumberField';
import { FormSegmentedField } from '../../components/form/FormSegmentedField';
import { FormTextField } from '../../components/form/FormTextField';
import { useFormat } from '../../hooks/useFormat';
import {
  LINERS,
  POOL_KINDS,
  type PoolKind,
  type Sanitizer,
  SANITIZERS,
} from '../../services/chemistry/poolTraits';
import { listPresetIds } from '../../services/chemistry/targets/presets';
import { getVolumeRule } from '../../services/i18n/numberRules';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../services/logbook/records/fields';
import {
  getCellSaltRule,
  getSaltFieldValues,
  type PoolDetails,
  type PoolFormValues,
} from './poolForm';

interface PoolFieldsProps {
  form: UseFormReturn<PoolFormValues, unknown, PoolDetails>;
  isNewPool: boolean;
  onCalculateVolume: () => void;
}

export function PoolFields({ form, isNewPool, onCalculateVolume }: PoolFieldsProps): ReactNode {
  const format = useFormat();
  const { t, units } = format;
  const { control, getFieldState, getValues, setValue } = form;
  const [kind, sanitizer, presetId] = useWatch({
    control,
    name: ['kind', 'sanitizer', 'presetId'],
  });
  const saltFieldProps = {
    control,
    rule: getCellSaltRule(format),
    unit: format.formatParameterUnit('salt'),
  };

  function resetInapplicablePreset(): void {
    if (!listPresetIds(getValues()).includes(presetId)) setValue('presetId', 'standard');
  }

  function changeKind(nextKind: PoolKind): void {
    setValue('kind', nextKind, { shouldDirty: true });
    resetInapplicablePreset();
    if (!isNewPool) return;
    setValue('liner', nextKind === 'spa' ? 'other' : 'plaster');
    if (!getFieldState('salt').isTouched)
      setValue('salt', getSaltFieldValues(nextKind, null, format));
  }

  function changeSanitizer(nextSanitizer: Sanitizer): void {
    setValue('sanitizer', nextSanitizer, { shouldDirty: true });
    resetInapplicablePreset();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('pools.name')}
        placeholder={t('pools.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <SegmentedField
        label={t('pools.kindLabel')}
        options={POOL_KINDS.map((value) => ({ value, label: t(`pools.kind.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <Stack gap="sm">
        <FormNumberField
          control={control}
          name="volume"
          label={t('pools.volume')}
          hint={t('pools.volumeHint')}
          unit={units.volume === 'gal' ? t('settings.usGallon') : format.formatUnit(units.volume)}
          rule={getVolumeRule(kind, units.volume)}
        />
        <Button icon={Ruler} label={t('pools.calculateVolume')} onPress={onCalculateVolume} />
      </Stack>
      <FormSegmentedField
        control={control}
        name="liner"
        isGrid
        label={t('pools.linerLabel')}
        options={LINERS.map((value) => ({
          value,
          label:
            kind === 'spa' && value === 'other' ? t('pools.spaShell') : t(`pools.liner.${value}`),
        }))}
      />
      <SegmentedField
        isGrid
        label={t('pools.sanitizerLabel')}
        options={SANITIZERS.map((value) => ({ value, label: t(`pools.sanitizer.${value}`) }))}
        value={sanitizer}
        onChange={changeSanitizer}
      />
      <DeferredMount>
        {sanitizer === 'salt' && (
          <Stack gap="xs">
            <FieldRow>
              <FormNumberField {...saltFieldProps} name="salt.min" label={t('pools.saltMin')} />
              <FormNumberField {...saltFieldProps} name="salt.max" label={t('pools.saltMax')} />
            </FieldRow>
            <Text variant="caption" color="textMuted">
              {t('pools.saltHint')}
            </Text>
          </Stack>
        )}
        <FormSegmentedField
          control={control}
          name="presetId"
          isGrid
          label={t('pools.presetLabel')}
          hint={t(`pools.presetDescription.${presetId}`)}
          options={listPresetIds({ kind, sanitizer }).map((value) => ({
            value,
            label: t(`pools.preset.${value}`),
          }))}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('pools.notes')}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </DeferredMount>
    </>
  );
}
