import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/toast/ToastProvider';
import { useCrossFieldForm } from '../../components/form/useCrossFieldForm';
import { FormScreen } from '../../components/FormScreen';
import { useFormat } from '../../hooks/useFormat';
import { useFormExit } from '../../hooks/useFormExit';
import { usePools } from '../../hooks/usePools';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { checkVolume } from '../../services/chemistry/plausibility/checkVolume';
import { createPool } from '../../services/logbook/createPool';
import type { Pool } from '../../services/logbook/records/pool';
import type { StackScreenProps } from '../navigation/routes';
import { PoolFields } from './PoolFields';
import {
  createPoolFormSchema,
  getInitialValues,
  type PoolDetails,
  type PoolFormValues,
} from './poolForm';
import { UnlikelyVolumeSheet } from './UnlikelyVolumeSheet';

export function PoolEditorScreen({ navigation, route }: StackScreenProps<'PoolEditor'>): ReactNode {
  const { poolId, calculatedVolume } = route.params;
  const format = useFormat();
  const { t } = format;
  const { actions, clock } = useServices();
  const { unitSystem } = useSettings().settings;
  const { hideToast } = useToast();
  const requestConfirmation = useConfirm();
  const existingPools = usePools();
  const [pool] = useState(() => existingPools.find(({ id }) => id === poolId));
  const [unconfirmedDetails, setUnconfirmedDetails] = useState<PoolDetails | null>(null);

  const form = useCrossFieldForm<PoolFormValues, PoolDetails>({
    defaultValues: getInitialValues(pool, format),
    mode: 'onTouched',
    createSchema: (values) => createPoolFormSchema(values, format),
  });
  const { setValue, formState } = form;
  const { isDirty, dirtyFields } = formState;
  const { isSaving, saveAndExit } = useFormExit(isDirty);

  useEffect(() => {
    if (!calculatedVolume) return;
    setValue('volume', format.formatVolumeInput(calculatedVolume.litres), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }, [calculatedVolume, format, setValue]);

  /** The navigator replaces its own screens when the pool count moves to or from zero. */
  function exitToDashboard(poolCountAfterSave: number): void {
    if (existingPools.length > 0 && poolCountAfterSave > 0)
      navigation.popTo('Home', { screen: 'Dashboard' });
  }

  function savePool(details: PoolDetails): Promise<void> {
    setUnconfirmedDetails(null);
    const writePool = (): Promise<void> =>
      pool
        ? actions.updatePool(pool.id, () => details)
        : actions.addPool(createPool(details, { existingPools, unitSystem, now: clock.getTime() }));
    return saveAndExit(writePool, () => exitToDashboard(existingPools.length + (pool ? 0 : 1)));
  }

  function submitDetails(formDetails: PoolDetails): void {
    // The field shows a rounded conversion, which must not replace the stored volume.
    const volumeLitres = pool && !dirtyFields.volume ? pool.volumeLitres : formDetails.volumeLitres;
    const details = { ...formDetails, volumeLitres };
    const isAlreadyConfirmed = volumeLitres === pool?.volumeLitres && details.kind === pool.kind;
    if (!isAlreadyConfirmed && checkVolume(volumeLitres, details.kind, format.units.volume)) {
      setUnconfirmedDetails(details);
    } else {
      void savePool(details);
    }
  }

  async function deletePool({ id, name }: Pool): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('pools.delete.title', { name }),
      message: t('pools.delete.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A pending undo could refer to this pool.
    hideToast();
    await saveAndExit(
      () => actions.deletePool(id),
      () => exitToDashboard(existingPools.length - 1),
    );
  }

  return (
    <FormScreen
      title={pool ? t(`pools.editTitle.${pool.kind}`) : t('pools.newTitle')}
      pool={pool}
      onClose={navigation.goBack}
      isSaving={isSaving}
      onSave={form.handleSubmit(submitDetails)}
    >
      <PoolFields
        form={form}
        isNewPool={!pool}
        onCalculateVolume={() => navigation.navigate('VolumeCalculator', { poolId })}
      />
      {pool && (
        <Button
          variant="danger"
          label={t(`pools.delete.button.${pool.kind}`)}
          onPress={() => deletePool(pool)}
        />
      )}
      {unconfirmedDetails && (
        <UnlikelyVolumeSheet
          details={unconfirmedDetails}
          onConfirm={savePool}
          onClose={() => setUnconfirmedDetails(null)}
        />
      )}
    </FormScreen>
  );
}
