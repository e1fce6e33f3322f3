import { convertAmount, convertAmountToDose } from '../products/concentration';
import type { Container, Product } from '../products/product';
import type { BuiltInProductId } from '../products/productIds';
import type { Amount } from '../units';
import { UNIT_PAIRS } from './amountUnits';
import { type AmountOptions, exceedsLimit, roundAmount } from './roundDose';

interface CountUnit {
  kind: Container['kind'] | 'teaspoon' | 'tablespoon' | 'cup';
  size: Amount;
}

/** `count` is a multiple of ¼; `amount` has two significant figures. */
export type SecondMeasure = (CountUnit & { count: number }) | (Amount & { kind: 'amount' });

const COUNT_STEP = 0.25;
const MAX_COUNT_ERROR = 0.2;

/** The pair's other unit is informative while the large unit's value is in this range. */
const LARGE_UNIT_RANGE = { min: 0.1, max: 10 };

const BROMINE_TABLET: Container = { kind: 'tablet', size: { amount: 20, unit: 'g' } };

const USUAL_CONTAINERS: Partial<Record<BuiltInProductId, { us: Container; other: Container }>> = {
  salt: {
    us: { kind: 'bag', size: { amount: 40, unit: 'lb' } },
    other: { kind: 'bag', size: { amount: 25, unit: 'kg' } },
  },
  trichlor: {
    us: { kind: 'tablet', size: { amount: 8, unit: 'oz' } },
    other: { kind: 'tablet', size: { amount: 200, unit: 'g' } },
  },
  'bromine-bcdmh': { us: BROMINE_TABLET, other: BROMINE_TABLET },
};

const KITCHEN_UNITS = [
  { kind: 'teaspoon', millilitres: 4.93, maxCount: 3 },
  { kind: 'tablespoon', millilitres: 14.8, maxCount: 12 },
  { kind: 'cup', millilitres: 236.6, maxCount: 8 },
] as const;

/** The user's container for the product, else the bag or tablet that it is usually sold as. */
export function getContainer(
  product: Product,
  doseSystem: AmountOptions['doseSystem'],
): Container | undefined {
  const usual = product.builtInId ? USUAL_CONTAINERS[product.builtInId] : undefined;
  return product.container ?? usual?.[doseSystem === 'us' ? 'us' : 'other'];
}

function measureByCount(
  product: Product,
  amount: Amount,
  unit: CountUnit,
  options: AmountOptions,
): SecondMeasure | null {
  const exactCount = convertAmount(product, amount, unit.size.unit) / unit.size.amount;
  let count = Math.round(exactCount / COUNT_STEP) * COUNT_STEP;
  if (count > exactCount && product.maxDoseMgPerL !== undefined) {
    const maxCount =
      product.maxDoseMgPerL / convertAmountToDose(product, unit.size, options.pool.volumeLitres);
    if (exceedsLimit(count, maxCount) && !exceedsLimit(exactCount, maxCount)) count -= COUNT_STEP;
  }
  return Math.abs(count / exactCount - 1) <= MAX_COUNT_ERROR ? { ...unit, count } : null;
}

function measureByContainer(
  product: Product,
  amount: Amount,
  options: AmountOptions,
): SecondMeasure | null {
  const container = getContainer(product, options.doseSystem);
  return container ? measureByCount(product, amount, container, options) : null;
}

function measureByKitchenUnit(
  product: Product,
  amount: Amount,
  options: AmountOptions,
): SecondMeasure | null {
  if (product.form === 'solid' && product.bulkDensity === undefined) return null;
  const volume = convertAmount(product, amount, 'ml');
  const unit = KITCHEN_UNITS.find(({ millilitres, maxCount }) => volume < millilitres * maxCount);
  if (!unit || (unit.kind === 'cup' && options.doseSystem !== 'us')) return null;
  const size: Amount = { amount: unit.millilitres, unit: 'ml' };
  return measureByCount(product, amount, { kind: unit.kind, size }, options);
}

function measureByOtherUnit(
  product: Product,
  amount: Amount,
  options: AmountOptions,
): SecondMeasure | null {
  // "1.9 L" beside "1,900 mL" adds nothing, and can be read as two amounts to pour.
  if (options.doseSystem === 'metric') return null;
  const { small, large } = UNIT_PAIRS[options.doseSystem][product.form];
  const largeAmount = convertAmount(product, amount, large);
  if (amount.unit !== large && largeAmount >= LARGE_UNIT_RANGE.min) {
    return { kind: 'amount', amount: roundAmount(largeAmount), unit: large };
  }
  if (amount.unit !== small && largeAmount < LARGE_UNIT_RANGE.max) {
    return {
      kind: 'amount',
      amount: roundAmount(convertAmount(product, amount, small)),
      unit: small,
    };
  }
  return null;
}

/** Another way to measure `amount`, or null when none is both practical and accurate. */
export function getSecondMeasure(
  product: Product,
  amount: Amount,
  options: AmountOptions,
): SecondMeasure | null {
  const prefersKitchenUnits =
    options.pool.kind === 'spa' || (options.doseSystem === 'us' && product.form === 'solid');
  const [measureFirst, measureSecond] = prefersKitchenUnits
    ? [measureByKitchenUnit, measureByOtherUnit]
    : [measureByOtherUnit, measureByKitchenUnit];
  return (
    measureByContainer(product, amount, options) ??
    measureFirst(product, amount, options) ??
    measureSecond(product, amount, options)
  );
}
