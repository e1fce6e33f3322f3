import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { useCrossFieldForm } from '../../components/form/useCrossFieldForm';
import { FormSegmentedField } from '../../components/form/FormSegmentedField';
import { FormTextField } from '../../components/form/FormTextField';
import { FormScreen } from '../../components/FormScreen';
import { useActions } from '../../hooks/useActions';
import { useFormat } from '../../hooks/useFormat';
import { useFormExit } from '../../hooks/useFormExit';
import { usePool, usePools } from '../../hooks/usePools';
import { useStoreState } from '../../hooks/useStoreState';
import { useUndoToast } from '../../hooks/useUndoToast';
import { clearOutdatedStrengths } from '../../services/logbook/products/updateCustomChemical';
import type { CustomChemical } from '../../services/logbook/records/customChemical';
import { MAX_NAME_LENGTH } from '../../services/logbook/records/fields';
import type { StackScreenProps } from '../navigation/routes';
import {
  createCustomChemicalSchema,
  type CustomChemicalValues,
  getCustomChemicalValues,
} from './customChemicalForm';
import { DefinitionFields } from './DefinitionFields';

const KINDS = ['builtInCopy', 'labelRate'] as const;

export function CustomChemicalEditorScreen({
  navigation,
  route,
}: StackScreenProps<'CustomChemicalEditor'>): ReactNode {
  const { poolId, chemicalId } = route.params;
  const format = useFormat();
  const { t } = format;
  const actions = useActions();
  const showUndoToast = useUndoToast();
  const pools = usePools();
  const pool = usePool(poolId);
  const original = useStoreState((state) => state.chemicals.find(({ id }) => id === chemicalId));

  const form = useCrossFieldForm<CustomChemicalValues, CustomChemical>({
    defaultValues: getCustomChemicalValues(original, format),
    mode: 'onTouched',
    createSchema: (values) => createCustomChemicalSchema(values, original, format),
  });
  const { control, formState } = form;
  const { isSaving, saveAndExit } = useFormExit(formState.isDirty);
  const kind = useWatch({ control, name: 'kind' });

  const saveChemical = form.handleSubmit((chemical) =>
    saveAndExit(() =>
      actions.saveRecords({
        chemicals: [chemical],
        pools: original ? clearOutdatedStrengths(pools, original, chemical) : [],
      }),
    ),
  );

  function deleteChemical(chemical: CustomChemical): Promise<void> {
    return saveAndExit(
      () => actions.saveRecords({ chemicals: [{ ...chemical, isDeleted: true }] }),
      () => {
        showUndoToast(t('chemicals.deleted'), () => actions.saveRecords({ chemicals: [chemical] }));
        // Also closes the chemical's ProductEditor, which opened this screen.
        navigation.pop(2);
      },
    );
  }

  return (
    <FormScreen
      title={t(original ? 'chemicals.editTitle' : 'chemicals.newTitle')}
      pool={pool}
      onClose={navigation.goBack}
      isSaving={isSaving}
      onSave={saveChemical}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('chemicals.name')}
        hint={pools.length > 1 ? t('chemicals.sharedHint') : undefined}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormSegmentedField
        control={control}
        name="kind"
        label={t('chemicals.kindLabel')}
        hint={t(`chemicals.kindHint.${kind}`)}
        options={KINDS.map((value) => ({ value, label: t(`chemicals.kind.${value}`) }))}
      />
      <FormProvider {...form}>
        <DefinitionFields original={original} />
      </FormProvider>
      {original && (
        <Button
          variant="danger"
          label={t('chemicals.delete')}
          onPress={() => deleteChemical(original)}
        />
      )}
    </FormScreen>
  );
}
