import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useCrossFieldForm } from '../../components/form/useCrossFieldForm';
import { FormScreen } from '../../components/FormScreen';
import { useActions } from '../../hooks/useActions';
import { useFormat } from '../../hooks/useFormat';
import { useFormExit } from '../../hooks/useFormExit';
import { usePool } from '../../hooks/usePools';
import { useProductCatalog } from '../../hooks/useProductCatalog';
import { formatProductDescription, formatProductName } from '../../services/i18n/productText';
import { canBePreferred } from '../../services/logbook/products/productSelection';
import { updateProductSettings } from '../../services/logbook/products/updateProductSettings';
import type { ProductSettings } from '../../services/logbook/records/productSettings';
import type { StackScreenProps } from '../navigation/routes';
import { PackagingFields } from './PackagingFields';
import {
  createProductFormSchema,
  getProductFormValues,
  type ProductFormValues,
} from './productForm';
import { StrengthFields } from './StrengthFields';

export function ProductEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ProductEditor'>): ReactNode {
  const { poolId, chemicalId } = route.params;
  const format = useFormat();
  const { t } = format;
  const actions = useActions();
  const pool = usePool(poolId);
  const catalog = useProductCatalog(pool);
  const product = catalog.productsById.get(chemicalId);
  if (!product) throw new RangeError(`Unknown chemicalId ${chemicalId}`);

  const form = useCrossFieldForm<ProductFormValues, ProductSettings>({
    // A custom chemical's definition can be edited while this form is open.
    values: getProductFormValues(product, format),
    resetOptions: { keepDirtyValues: true },
    mode: 'onTouched',
    createSchema: (values) => createProductFormSchema(values, product, format),
  });
  const { control, setValue, formState } = form;
  const { isSaving, saveAndExit } = useFormExit(formState.isDirty);
  const [isPreferred, isHidden] = useWatch({ control, name: ['preferred', 'hidden'] });

  const saveSettings = form.handleSubmit((settings) => {
    const { products } = updateProductSettings(catalog, product, settings);
    return saveAndExit(() => actions.updatePool(poolId, () => ({ products })));
  });

  return (
    <FormScreen
      title={formatProductName(product, format)}
      pool={pool}
      onClose={navigation.goBack}
      layout="flush"
      saveLabel={t(product.isRateUnconfirmed ? 'chemicals.confirmAndSave' : 'common.save')}
      isSaving={isSaving}
      onSave={saveSettings}
    >
      <FormProvider {...form}>
        <Stack gap="lg" padding="lg">
          <Text color="textMuted">{formatProductDescription(product, format)}</Text>
          <StrengthFields product={product} />
        </Stack>
        <Divider />
        <Section>
          {product.customName !== null && (
            <ListRow
              icon={Pencil}
              title={t('chemicals.editDefinition')}
              onPress={() => navigation.navigate('CustomChemicalEditor', { poolId, chemicalId })}
            />
          )}
          {canBePreferred(product) && (
            <SwitchRow
              title={t('chemicals.preferred')}
              description={t('chemicals.preferredHint')}
              isOn={isPreferred && !isHidden}
              isDisabled={isHidden}
              onChange={(isOn) => setValue('preferred', isOn, { shouldDirty: true })}
            />
          )}
          <SwitchRow
            title={t('chemicals.hide')}
            description={t('chemicals.hideHint')}
            isOn={isHidden}
            onChange={(isOn) => setValue('hidden', isOn, { shouldDirty: true })}
          />
        </Section>
        <Stack gap="lg" padding="lg">
          <PackagingFields product={product} />
        </Stack>
      </FormProvider>
    </FormScreen>
  );
}
