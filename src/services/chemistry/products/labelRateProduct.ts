import { BROMINE_PER_CHLORINE, createLinearEffect, type Effect } from '../model/effect';
import { addTotals, ZERO_TOTALS } from '../model/totals';
import type { Direction, MeasuredParameter } from '../parameters';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../units';
import { BUILT_IN_PRODUCTS } from './builtInProducts';
import { computeLabelYield, getLabelForm, type LabelRate } from './labelRate';
import type { Adjustment, ProductDefinition } from './product';
import type { BuiltInProductId } from './productIds';

type Template = Pick<
  ProductDefinition,
  'effect' | 'maxDoseMgPerL' | 'partialDose' | 'retestMinutes' | 'swimWaitMinutes' | 'hazardClass'
>;

const MAX_PH_CHANGE = 0.4;
const MAX_SANITIZER_CHANGE = 10;

/** A built-in's handling with no side effects, for adjustments that many substances can make. */
function createLinearTemplate(
  id: BuiltInProductId,
  yields: Effect['yields'],
  maxChange: number,
): Template {
  return { ...BUILT_IN_PRODUCTS[id], effect: createLinearEffect(yields), maxDoseMgPerL: maxChange };
}

function createGenericTemplate(yields: Effect['yields']): Template {
  return {
    effect: createLinearEffect(yields),
    retestMinutes: MINUTES_PER_DAY,
    swimWaitMinutes: MINUTES_PER_HOUR,
    hazardClass: 'neutral',
  };
}

/** A label gives only a rate. Side effects, caps and waits come from the adjustment's template. */
const TEMPLATES: Partial<Record<MeasuredParameter, Partial<Record<Direction, Template>>>> = {
  fc: {
    up: createLinearTemplate(
      'dichlor',
      { fc: 1, tc: 1, bromine: BROMINE_PER_CHLORINE },
      MAX_SANITIZER_CHANGE,
    ),
    down: BUILT_IN_PRODUCTS['sodium-thiosulfate'],
  },
  bromine: {
    up: createLinearTemplate('bromine-blend', { bromine: 1 }, MAX_SANITIZER_CHANGE),
    down: BUILT_IN_PRODUCTS['sodium-thiosulfate'],
  },
  ph: {
    up: createLinearTemplate('sodium-carbonate', { ph: 1 }, MAX_PH_CHANGE),
    down: createLinearTemplate('hydrochloric-acid', { ph: -1 }, MAX_PH_CHANGE),
  },
  ta: { up: BUILT_IN_PRODUCTS['sodium-bicarbonate'], down: BUILT_IN_PRODUCTS['sulfuric-acid'] },
  ch: { up: BUILT_IN_PRODUCTS['calcium-chloride'] },
  cya: { up: BUILT_IN_PRODUCTS['cyanuric-acid'] },
  salt: { up: BUILT_IN_PRODUCTS.salt },
  borate: { up: BUILT_IN_PRODUCTS['boric-acid'] },
  phosphate: { down: BUILT_IN_PRODUCTS['phosphate-remover'] },
  copper: { up: createGenericTemplate({ copper: 1 }), down: createGenericTemplate({ copper: -1 }) },
};

/** The adjustments that a label-rate custom chemical can make. */
export const LABEL_RATE_ADJUSTMENTS = Object.entries(TEMPLATES).flatMap(([parameter, templates]) =>
  Object.keys(templates).map((direction) => ({ parameter, direction }) as Adjustment),
);

function scaleEffect({ totals, yields }: Effect, factor: number): Effect {
  const scaledYields = Object.entries(yields).map(([parameter, value]) => [
    parameter,
    value * factor,
  ]);
  return {
    totals: addTotals(ZERO_TOTALS, totals, factor),
    yields: Object.fromEntries(scaledYields),
  };
}

/** `adjustment` must be one of `LABEL_RATE_ADJUSTMENTS`. */
export function createLabelRateDefinition(
  { parameter, direction }: Adjustment,
  rate: LabelRate,
  strengthPct: number,
): ProductDefinition {
  const template = TEMPLATES[parameter]?.[direction];
  const templateYield = template?.effect.yields[parameter];
  if (!template || !templateYield) {
    throw new Error(
      `Unsupported label-rate adjustment: parameter=${parameter}, direction=${direction}`,
    );
  }
  const factor = computeLabelYield(rate, strengthPct) / Math.abs(templateYield);
  return {
    form: getLabelForm(rate),
    strengthPct,
    effect: scaleEffect(template.effect, factor),
    adjustments: [{ parameter, direction }],
    maxDoseMgPerL: template.maxDoseMgPerL && template.maxDoseMgPerL / factor,
    partialDose: template.partialDose,
    retestMinutes: template.retestMinutes,
    swimWaitMinutes: template.swimWaitMinutes,
    hazardClass: template.hazardClass,
    method: 'followLabel',
  };
}
