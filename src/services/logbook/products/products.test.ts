import { buildAddition, buildPool, NOW } from '../../../../test/builders';
import { calculateChange } from '../../../../test/chemistry';
import { isApproximate } from '../../chemistry/products/product';
import { customChemicalSchema } from '../records/customChemical';
import { additionSchema, createEntry } from '../records/entries';
import { createAddition, resolveAdditionProduct } from './additions';
import { createProductCatalog } from './productCatalog';
import { getDefaultProduct, listProductsFor } from './productSelection';
import { updateProductSettings } from './updateProductSettings';

const RAISE_FC = { parameter: 'fc', direction: 'up' };
const RAISE_TA = { parameter: 'ta', direction: 'up' };
const LOWER_PH = { parameter: 'ph', direction: 'down' };

const WEAK_ACID = {
  id: 'weak-acid',
  name: 'Low-fume acid',
  kind: 'builtInCopy',
  builtInId: 'hydrochloric-acid',
  strengthPct: 14.5,
  isDeleted: false,
};
const TA_INCREASER = {
  id: 'ta-increaser',
  name: 'TAC plus',
  kind: 'labelRate',
  ...RAISE_TA,
  labelRate: { amount: 100, unit: 'g', change: 6, volumeLitres: 10_000 },
  strengthPct: 80,
  isDeleted: false,
};
const PH_REDUCER = {
  ...TA_INCREASER,
  ...LOWER_PH,
  id: 'ph-reducer',
  labelRate: { amount: 100, unit: 'ml', change: 0.1, volumeLitres: 10_000 },
};

const METRIC_OPTIONS = { pool: buildPool({ volumeLitres: 20_000 }), doseSystem: 'metric' };

function buildCatalog(poolOverrides = {}, chemicals = [WEAK_ACID, TA_INCREASER, PH_REDUCER]) {
  return createProductCatalog(
    buildPool(poolOverrides),
    chemicals.map((chemical) => customChemicalSchema.parse(chemical)),
  );
}

function buildCatalogProduct(id, settings = {}) {
  return buildCatalog({ products: { [id]: settings } }).productsById.get(id);
}

describe('getDefaultProduct', () => {
  it.each([
    ['hydrochloric-acid', LOWER_PH, {}, {}],
    ['sodium-bisulfate', LOWER_PH, { unitSystemAtCreation: 'metric' }, {}],
    ['sodium-bisulfate', LOWER_PH, { kind: 'spa' }, {}],
    ['sodium-hypochlorite', RAISE_FC, {}, { cya: 0 }],
    ['dichlor', RAISE_FC, { kind: 'spa' }, { cya: 10 }],
    ['sodium-hypochlorite', RAISE_FC, { kind: 'spa' }, { cya: 20 }],
    ['weak-acid', LOWER_PH, { products: { 'weak-acid': { preferred: true } } }, {}],
    ['sodium-bisulfate', LOWER_PH, { products: { 'hydrochloric-acid': { hidden: true } } }, {}],
    ['sodium-bicarbonate', RAISE_TA, { products: { 'sodium-carbonate': { preferred: true } } }, {}],
    ['sodium-hypochlorite', RAISE_FC, { products: { trichlor: { preferred: true } } }, {}],
  ])('picks %s for %j in pool %j with readings %j', (id, adjustment, pool, readings) => {
    expect(getDefaultProduct(buildCatalog(pool), adjustment, readings).id).toBe(id);
  });
});

it('offers a spa neither trichlor nor a copy of it', () => {
  const catalog = buildCatalog({ kind: 'spa' }, [{ ...WEAK_ACID, builtInId: 'trichlor' }]);
  expect(listProductsFor(catalog, RAISE_FC).map((product) => product.builtInId)).not.toContain(
    'trichlor',
  );
});

it('clears the preference only for alternatives of a newly preferred product', () => {
  const preferred = { preferred: true };
  const catalog = buildCatalog({
    products: { 'borax-decahydrate': preferred, 'sodium-bicarbonate': preferred },
  });

  const pool = updateProductSettings(
    catalog,
    catalog.productsById.get('sodium-carbonate'),
    preferred,
  );

  expect(pool.products).toEqual({
    'borax-decahydrate': { preferred: false },
    'sodium-bicarbonate': preferred,
    'sodium-carbonate': preferred,
  });
});

it('doses phosphate remover at the confirmed label rate', () => {
  const labelRate = { amount: 100, unit: 'ml', change: 0.5, volumeLitres: 10_000 };
  const remover = buildCatalogProduct('phosphate-remover', { labelRate });
  expect(calculateChange(remover, ['phosphate', 1, 0], METRIC_OPTIONS).whole).toMatchObject({
    amount: 400,
    unit: 'ml',
  });
});

describe('a custom chemical', () => {
  it('that copies a built-in is dosed at its own strength and density', () => {
    expect(calculateChange(buildCatalogProduct('weak-acid'), ['ta', 100, 90]).whole).toMatchObject({
      amount: 60,
      unit: 'floz',
    });
  });

  it.each([
    ['ta-increaser', ['ta', 68, 80], 400, 'g'],
    ['ph-reducer', ['ph', 7.8, 7.5], 600, 'ml'],
  ])('%s is dosed at its label rate', (id, change, amount, unit) => {
    expect(calculateChange(buildCatalogProduct(id), change, METRIC_OPTIONS).whole).toMatchObject({
      amount,
      unit,
    });
  });

  it('has the single-dose cap of its parameter', () => {
    const { part } = calculateChange(
      buildCatalogProduct('ta-increaser'),
      ['ta', 40, 100],
      METRIC_OPTIONS,
    );
    expect(part).toMatchObject({ amount: 1, unit: 'kg' });
  });

  it('is approximate only with a pH label rate', () => {
    const products = [...buildCatalog().productsById.values()];
    expect(products.filter(isApproximate).map((product) => product.id)).toEqual(['ph-reducer']);
  });

  it('is invalid with an adjustment that no chemical makes', () => {
    expect(
      customChemicalSchema.safeParse({ ...TA_INCREASER, parameter: 'temperature' }).success,
    ).toBe(false);
  });

  describe('once deleted', () => {
    const catalog = buildCatalog({}, [{ ...WEAK_ACID, isDeleted: true }]);

    it('is not offered', () => {
      expect(listProductsFor(catalog, LOWER_PH).map((product) => product.id)).not.toContain(
        'weak-acid',
      );
    });

    it('still resolves its additions, at the logged strength', () => {
      const addition = buildAddition({ chemicalId: 'weak-acid', strengthPct: 10 });
      expect(resolveAdditionProduct(catalog, addition)).toMatchObject({
        builtInId: 'hydrochloric-acid',
        strengthPct: 10,
      });
    });
  });
});

describe('createAddition', () => {
  const entry = createEntry('pool-1', NOW);
  const dose = { amount: 32, unit: 'floz', mgPerL: 3.1 };

  it("builds a valid record with the pool's strength", () => {
    const product = buildCatalogProduct('sodium-hypochlorite', { strengthPct: 12.5 });
    expect(additionSchema.strict().parse(createAddition(entry, product, dose, 'Bleach'))).toEqual({
      ...entry,
      chemicalId: 'sodium-hypochlorite',
      name: 'Bleach',
      strengthPct: 12.5,
      amount: 32,
      unit: 'floz',
    });
  });

  it('includes the cost of a priced product', () => {
    const product = buildCatalogProduct('sodium-hypochlorite', {
      pack: { size: { amount: 1, unit: 'gal' }, price: 6 },
    });
    expect(createAddition(entry, product, dose, 'Bleach').cost).toBe(1.5);
  });
});
