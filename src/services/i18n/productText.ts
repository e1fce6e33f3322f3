import { getAmountDecimals } from '../chemistry/amounts/roundDose';
import { getSecondMeasure, type SecondMeasure } from '../chemistry/amounts/secondMeasure';
import type { ReadingChange } from '../chemistry/dosing/waterChanges';
import type { PoolKind, PoolTraits } from '../chemistry/poolTraits';
import type { AdditionMethod, Adjustment, Container, Product } from '../chemistry/products/product';
import { isBuiltInProductId } from '../chemistry/products/productIds';
import { convertToLabelStrength, type StrengthScale } from '../chemistry/products/strengthScales';
import type { Amount } from '../chemistry/units';
import type { Addition } from '../logbook/records/entries';
import type { ProductSettings } from '../logbook/records/productSettings';
import type { Formatter } from './formatter';
import { NO_BREAK_SPACE } from './numberFormat';

type NamedProduct = Pick<Product, 'builtInId' | 'customName'>;
type LabelledProduct = NamedProduct & { strengthPct: number; settings?: ProductSettings };
type CountMeasure = Exclude<SecondMeasure, { kind: 'amount' }>;

const QUARTER_SYMBOLS = ['', '¼', '½', '¾'];

/** Their text mentions a return or the deep end, which a spa does not have. */
const POOL_ONLY_METHODS: readonly AdditionMethod[] = [
  'pourAcid',
  'pourCaustic',
  'pourAtReturn',
  'broadcast',
  'broadcastAndBrush',
];

export function formatProductName(
  { builtInId, customName }: NamedProduct,
  { t }: Formatter,
): string {
  return customName ?? (builtInId ? t(`products.name.${builtInId}`) : '');
}

export function formatProductDescription(
  { builtInId, customName }: NamedProduct,
  { t }: Formatter,
): string {
  if (builtInId === null) return t('products.byLabelRate');
  return customName === null
    ? t(`products.description.${builtInId}`)
    : t('products.sameAs', { name: t(`products.name.${builtInId}`) });
}

/** A stored strength in the scale of the product's label: "31.45%", "150 g/L". */
export function formatStrength(
  strengthPct: number,
  scale: StrengthScale | undefined,
  format: Formatter,
): string {
  const labelValue = convertToLabelStrength(strengthPct, scale ?? 'tradePct');
  if (scale === 'gPerL') {
    return format.formatNumber(labelValue) + NO_BREAK_SPACE + format.formatUnit('gPerL');
  }
  const percent = format.formatPercent(labelValue);
  return scale === 'activeChlorinePct'
    ? format.t('products.activeChlorinePct', { percent })
    : percent;
}

/** "Muriatic acid 31.45%". A strength of 100% is omitted. */
export function formatProductLabel(product: LabelledProduct, format: Formatter): string {
  const name = formatProductName(product, format);
  if (product.strengthPct === 100) return name;
  return `${name} ${formatStrength(product.strengthPct, product.settings?.strengthScale, format)}`;
}

/** A built-in's translated name, or the name that was stored with a custom chemical's addition. */
export function formatAdditionName(
  { chemicalId, name }: Pick<Addition, 'chemicalId' | 'name'>,
  { t }: Formatter,
): string {
  return isBuiltInProductId(chemicalId) ? t(`products.name.${chemicalId}`) : name;
}

/** Like `formatProductLabel`, with the name and strength that were logged. */
export function formatAdditionLabel(
  addition: Pick<Addition, 'chemicalId' | 'name' | 'strengthPct'>,
  settings: ProductSettings | undefined,
  format: Formatter,
): string {
  const customName = formatAdditionName(addition, format);
  const { strengthPct } = addition;
  return formatProductLabel({ builtInId: null, customName, strengthPct, settings }, format);
}

/** A rounded dose with its significant zeros: "0.30 gal". Logged amounts use `formatAmount`. */
export function formatDoseAmount(amount: Amount, format: Formatter): string {
  return format.formatAmount(amount, getAmountDecimals(amount.amount));
}

function formatCount({ kind, count }: CountMeasure, { t, formatNumber }: Formatter): string {
  const wholePart = count < 1 ? '' : formatNumber(Math.floor(count));
  const quantity = wholePart + QUARTER_SYMBOLS[(count % 1) * QUARTER_SYMBOLS.length];
  // A fraction below 1 takes the singular: "½ jug".
  return t(`doses.count.${kind}`, { count: Math.max(count, 1), quantity });
}

/** "0.30 gal", "1½ jugs" or "2 teaspoons". Undefined when no other measure is practical. */
export function formatSecondMeasure(
  product: Product,
  amount: Amount,
  pool: Pick<PoolTraits, 'kind' | 'volumeLitres'>,
  format: Formatter,
): string | undefined {
  const secondMeasure = getSecondMeasure(product, amount, { pool, doseSystem: format.units.dose });
  if (!secondMeasure) return undefined;
  if (secondMeasure.kind === 'amount') return formatDoseAmount(secondMeasure, format);

  const measure = formatCount(secondMeasure, format);
  const { kind, size } = secondMeasure;
  const isSizeAssumed = !product.container && (kind === 'bag' || kind === 'tablet');
  return isSizeAssumed
    ? format.t('doses.countWithSize', { measure, size: format.formatAmount(size) })
    : measure;
}

/** "8 oz per tablet". */
export function formatContainer({ kind, size }: Container, format: Formatter): string {
  return format.t(`doses.containerSize.${kind}`, { size: format.formatAmount(size) });
}

/** How to add the product. */
export function formatAdditionMethod(
  { method, form }: Product,
  poolKind: PoolKind,
  { t }: Formatter,
): string {
  return poolKind === 'spa' && POOL_ONLY_METHODS.includes(method)
    ? t(`doses.spaMethod.${form}`)
    : t(`doses.method.${method}`);
}

export function formatSafetyLine({ method, hazardClass }: Product, { t }: Formatter): string {
  const isCaustic = method === 'pourCaustic' || method === 'dissolveInColdWater';
  return t(`doses.safety.${isCaustic ? 'caustic' : hazardClass}`);
}

/** "Lower pH". */
export function formatAdjustment({ parameter, direction }: Adjustment, { t }: Formatter): string {
  return t(`doses.adjustment.${direction}`, { name: t(`parameters.inSentence.${parameter}`) });
}

/** "pH from 8.0 to about 7.5", or "Salt up by about 5 ppm" for an unmeasured parameter. */
export function formatReadingChange(change: ReadingChange, format: Formatter): string {
  const { t, appendUnit, formatEstimate } = format;
  const { parameter } = change;
  const name = t(`parameters.name.${parameter}`);
  if (change.kind === 'measured') {
    return t('doses.change.measured', {
      name,
      before: formatEstimate(parameter, change.before),
      after: appendUnit(parameter, formatEstimate(parameter, change.after)),
    });
  }
  const difference = appendUnit(parameter, formatEstimate(parameter, Math.abs(change.difference)));
  return t(change.difference > 0 ? 'doses.change.up' : 'doses.change.down', { name, difference });
}
