import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { AdditionFields } from '../../components/dose/AdditionFields';
import {
  type AdditionDose,
  type AdditionValues,
  createAdditionDoseSchema,
  findFormProduct,
  getAdditionValues,
} from '../../components/dose/additionForm';
import { useCrossFieldForm } from '../../components/form/useCrossFieldForm';
import { EntryFields } from '../../components/form/EntryFields';
import { FormScreen } from '../../components/FormScreen';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useFormat } from '../../hooks/useFormat';
import { useFormExit } from '../../hooks/useFormExit';
import { useNow } from '../../hooks/useNow';
import { usePool, usePoolLog, usePools } from '../../hooks/usePools';
import { useProductCatalog } from '../../hooks/useProductCatalog';
import { useSaveEntry } from '../../hooks/useSaveEntry';
import { useServices } from '../../hooks/useServices';
import { formatProductName } from '../../services/i18n/productText';
import {
  applyEntryDetails,
  type EntryDetails,
  entryDetailsSchema,
  getEntryDetails,
} from '../../services/logbook/entryDetails';
import { createAddition, rescaleCost } from '../../services/logbook/products/additions';
import type { Addition } from '../../services/logbook/records/entries';
import type { StackScreenProps } from '../navigation/routes';
import { LargeAmountNotice } from './LargeAmountNotice';
import { RecentAdditions } from './RecentAdditions';

type FormValues = { addition: AdditionValues; details: EntryDetails };
type FormOutput = { addition: AdditionDose; details: EntryDetails };

export function AdditionEditorScreen({
  navigation,
  route,
}: StackScreenProps<'AdditionEditor'>): ReactNode {
  const { poolId, additionId, prefill } = route.params;
  const format = useFormat();
  const { t } = format;
  const { clock } = useServices();
  const now = useNow();
  const pools = usePools();
  const pool = usePool(poolId);
  const catalog = useProductCatalog(pool);
  const { additions } = usePoolLog(poolId);
  const deleteEntry = useDeleteEntry();
  const saveEntry = useSaveEntry();
  const [original] = useState(() =>
    additionId === undefined ? undefined : additions.findLast(({ id }) => id === additionId),
  );
  const initialDose = original ?? prefill ?? {};

  const form = useCrossFieldForm<FormValues, FormOutput>({
    defaultValues: {
      addition: getAdditionValues(catalog, initialDose, format),
      details: getEntryDetails(poolId, original),
    },
    mode: 'onTouched',
    createSchema: (values) => {
      const formProduct = findFormProduct(catalog, values.addition.chemicalId, initialDose);
      return z.object({
        addition: createAdditionDoseSchema(values.addition, formProduct, format),
        details: entryDetailsSchema,
      });
    },
  });
  const { control, formState } = form;
  const { isSaving, saveAndExit } = useFormExit(formState.isDirty);
  const values = useWatch({ control, name: 'addition' });
  const product = findFormProduct(catalog, values.chemicalId, initialDose);

  function createRecord({ addition, details }: FormOutput): Addition {
    const entry = applyEntryDetails(details, original, clock.getTime());
    if (original?.chemicalId === addition.chemicalId) {
      // An unknown chemical has no strength field.
      const { strengthPct } = product ? addition : original;
      return {
        ...original,
        ...entry,
        ...addition,
        strengthPct,
        cost: rescaleCost(original, product, addition),
      };
    }
    if (!product) throw new RangeError(`Unknown chemicalId ${addition.chemicalId}`);
    return createAddition(
      entry,
      { ...product, strengthPct: addition.strengthPct },
      addition,
      formatProductName(product, format),
    );
  }

  /** The calculator still holds the typed values, and would show the same dose again. */
  function exitAfterSave(): void {
    if (navigation.getState().routes.at(-2)?.name === 'Calculator')
      navigation.popTo('Home', { screen: 'Dashboard' });
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={t(original ? 'additions.editTitle' : 'additions.newTitle')}
      pool={pool}
      onClose={navigation.goBack}
      isSaving={isSaving}
      onSave={form.handleSubmit((output) =>
        saveAndExit(() => saveEntry('additions', createRecord(output), original), exitAfterSave),
      )}
    >
      {values.chemicalId === '' && (
        <RecentAdditions
          catalog={catalog}
          onSelect={(addition) =>
            form.setValue('addition', getAdditionValues(catalog, addition, format), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
      <FormProvider {...form}>
        <AdditionFields catalog={catalog} product={product} unknownName={original?.name} />
      </FormProvider>
      {formState.dirtyFields.addition?.amount && product && (
        <LargeAmountNotice pool={pool} product={product} values={values} />
      )}
      <EntryFields control={control} now={now} pools={original && pools} />
      {original && (
        <Button
          variant="danger"
          label={t('additions.delete')}
          onPress={() => saveAndExit(() => deleteEntry('additions', original))}
        />
      )}
    </FormScreen>
  );
}
