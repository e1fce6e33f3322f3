import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  type AdditionDose,
  type AdditionValues,
  createAdditionDoseSchema,
  findFormProduct,
  getBlankAdditionValues,
} from '../../components/dose/additionForm';
import { useCrossFieldForm } from '../../components/form/useCrossFieldForm';
import { useFormat } from '../../hooks/useFormat';
import {
  simulateAddition,
  type Simulation,
} from '../../services/chemistry/dosing/simulateAddition';
import type {
  CatalogProduct,
  ProductCatalog,
} from '../../services/logbook/products/productCatalog';
import type { WaterInputs } from './useWaterInputs';

type WhatIfForm = UseFormReturn<{ addition: AdditionValues }, unknown, { addition: AdditionDose }>;

export interface WhatIf {
  form: WhatIfForm;
  product: CatalogProduct | undefined;
  /** Undefined until every input is valid. */
  result?: { addition: AdditionDose; simulation: Simulation };
}

/** Simulates the addition in its form, whose product defaults to `initialProduct`. */
export function useWhatIf(
  catalog: ProductCatalog,
  water: WaterInputs,
  initialProduct: CatalogProduct | undefined,
): WhatIf {
  const format = useFormat();
  const createSchema = (values: AdditionValues): z.ZodType<AdditionDose, AdditionValues> =>
    createAdditionDoseSchema(values, findFormProduct(catalog, values.chemicalId), format);

  const form: WhatIfForm = useCrossFieldForm({
    defaultValues: { addition: getBlankAdditionValues(initialProduct, format) },
    mode: 'onTouched',
    createSchema: ({ addition }: { addition: AdditionValues }) =>
      z.object({ addition: createSchema(addition) }),
  });
  const values = useWatch({ control: form.control, name: 'addition' });
  const product = findFormProduct(catalog, values.chemicalId);

  // The dose mode can store a new strength for this product while the form is mounted.
  const { setValue } = form;
  const storedStrengthText = getBlankAdditionValues(product, format).strength;
  useEffect(() => {
    setValue('addition.strength', storedStrengthText);
  }, [setValue, storedStrengthText]);

  if (!product || values.amount.text === '' || water.hasInvalidInput) return { form, product };

  const addition = createSchema(values).safeParse(values).data;
  if (!addition) return { form, product };
  const { pool, readings, saltTarget } = water;
  const simulation = simulateAddition({
    pool,
    readings,
    saltTarget,
    product: { ...product, strengthPct: addition.strengthPct },
    amount: addition,
  });
  return { form, product, result: { addition, simulation } };
}
