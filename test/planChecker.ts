// Simulates the output of `inspect plans` in a simpler model that shares no code with the app:
// Davies activities, one approximate ion pair, and chlorine counted as consumed.
import type { PrintedPlan } from '../dev/inspect/planCommand';

export type PlanRow = Record<'kind' | 'liner' | 'sanitizer', string> &
  Record<'ph' | 'ta' | 'ch' | 'cya' | 'borate' | 'salt' | 'fc' | 'temp_c' | 'litres', number> &
  Record<'fill_ph' | 'fill_ta' | 'fill_ch', number>;

/** `carbon` is in ppm as CaCO3 per charge, like TA. */
type Water = Record<'ph' | 'ta' | 'ch' | 'cya' | 'borate' | 'salt' | 'fc' | 'carbon', number>;

/** `yields` are ppm per mg/L; `cap` is the largest single dose in mg/L. */
const CHEMICALS = {
  'hydrochloric-acid': { group: 'acid', cap: 9.11, yields: { ta: -1.3725, salt: 1.6029 } },
  'sodium-bisulfate': { group: 'acid', cap: 28.51, yields: { ta: -0.4168 } },
  'sodium-carbonate': { group: 'base', cap: 12.01, yields: { ta: 0.9443, carbon: 0.4722 } },
  'sodium-bicarbonate': { group: 'base', cap: 50.37, yields: { ta: 0.5957, carbon: 0.5957 } },
  'calcium-chloride': { group: 'calcium', cap: 55.45, yields: { ch: 0.9018, salt: 1.0532 } },
  'cyanuric-acid': { group: 'other', cap: 30.01, yields: { cya: 1 } },
  salt: { group: 'other', cap: Infinity, yields: { salt: 1 } },
  'sodium-hypochlorite': { group: 'chlorine', cap: 10, yields: { fc: 1, salt: 1.6485 } },
  dichlor: {
    group: 'chlorine',
    cap: 10,
    yields: { fc: 1, cya: 0.9102, ta: -0.3529, salt: 0.8242 },
  },
  'sodium-thiosulfate': { group: 'other', cap: Infinity, yields: { fc: -1 / 1.8 } },
};

const SEPARATIONS = [
  { first: 'acid', second: 'chlorine', minMinutes: 30 },
  { first: 'base', second: 'calcium', minMinutes: 1_440 },
];

/** The non-carbonate alkalinity, and the charge and CO2 share of the carbon, at `ph`. */
function speciateWater(water: Water, celsius: number, ph: number) {
  const kelvin = celsius + 273.15;
  const root = Math.sqrt(water.ta / 50_000 + water.ch / 100_000 + water.salt / 58_443);
  const logGamma = -0.51 * (root / (1 + root) - 0.3 * root * root);
  const firstPk = 3404.71 / kelvin + 0.032786 * kelvin - 14.8435 + logGamma;
  const secondPk = 2902.39 / kelvin + 0.02379 * kelvin - 6.498 + 3 * logGamma;
  const boratePk = 9.24 + 704.6 * (1 / kelvin - 1 / 298.15) + logGamma;
  const carbonDioxide = 10 ** (firstPk - ph);
  // The factor stands in for the calcium carbonate ion pair.
  const carbonate = 10 ** (ph - secondPk) * (1 + (water.ch / 60) * 10 ** (8 * logGamma));
  const total = carbonDioxide + 1 + carbonate;
  return {
    otherAlkalinity:
      (0.3877 * water.cya) / (1 + 10 ** (6.88 + logGamma - ph)) +
      (4.629 * water.borate) / (1 + 10 ** (boratePk - ph)),
    charge: (1 + 2 * carbonate) / total,
    carbonDioxideShare: carbonDioxide / total,
  };
}

function setPh(water: Water, celsius: number, ph: number): Water {
  const { otherAlkalinity, charge } = speciateWater(water, celsius, ph);
  return { ...water, ph, carbon: (water.ta - otherAlkalinity) / charge };
}

function solvePh(water: Water, celsius: number): Water {
  let [low, high] = [4, 11];
  while (high - low > 1e-5) {
    const middle = (low + high) / 2;
    if (setPh(water, celsius, middle).carbon > water.carbon) low = middle;
    else high = middle;
  }
  return { ...water, ph: Number(low.toFixed(4)) };
}

export function createCheckerWater({ ph, ta, ch, cya, borate, salt, fc, temp_c }: PlanRow): Water {
  return setPh({ ph, ta, ch, cya, borate, salt, fc, carbon: 0 }, temp_c, ph);
}

function mapWater(water: Water, getValue: (value: number, key: string) => number) {
  return Object.fromEntries(
    Object.entries(water).map(([key, value]) => [key, getValue(value, key)]),
  ) as Water;
}

function applyStep(water: Water, row: PlanRow, step: PrintedPlan['steps'][number]): Water {
  if ('aerate_to_ph' in step) return setPh(water, row.temp_c, step.aerate_to_ph);
  if ('chemical' in step) {
    const { yields } = CHEMICALS[step.chemical];
    return solvePh(
      mapWater(water, (value, key) => value + (yields[key] ?? 0) * step.mg_per_l),
      row.temp_c,
    );
  }
  if ('wait_minutes' in step) return water;
  const fillValues = { ph: row.fill_ph, ta: row.fill_ta, ch: row.fill_ch };
  const fill = createCheckerWater({ ...row, ...fillValues, cya: 0, borate: 0, salt: 0, fc: 0 });
  return solvePh(
    mapWater(water, (value, key) => value + (fill[key] - value) * step.replace_fraction),
    row.temp_c,
  );
}

function isPastCeiling(water: Water, celsius: number) {
  const molar =
    (water.carbon * speciateWater(water, celsius, water.ph).carbonDioxideShare) / 50_043;
  const solubility = 0.034 * Math.exp(2_400 * (1 / (celsius + 273.15) - 1 / 298.15));
  return molar < solubility * 10 ** -3.377;
}

function getMaxReplacement({ kind, liner }: PlanRow) {
  if (kind === 'spa') return 1;
  return liner === 'fiberglass' ? 1 / 4 : 1 / 3;
}

/** One message for each violated safety rule. */
export function findUnsafeSteps(row: PlanRow, { steps }: PrintedPlan) {
  const violations: string[] = [];
  const lastTimes = {};
  let water = createCheckerWater(row);
  let minutes = 0;
  steps.forEach((step, index) => {
    const checkRule = (isMet: boolean, rule: string) => {
      if (!isMet) violations.push(`step ${index}: ${rule}`);
    };
    const phBefore = water.ph;
    water = applyStep(water, row, step);
    checkRule(water.ph >= Math.min(7, phBefore - 0.005), 'pH below 7.0');
    checkRule(water.ph <= Math.max(8.2, phBefore + 0.005), 'pH above 8.2');
    if ('wait_minutes' in step) minutes += step.wait_minutes;
    if ('aerate_to_ph' in step) checkRule(!isPastCeiling(water, row.temp_c), 'pH ceiling');
    if ('replace_fraction' in step)
      checkRule(step.replace_fraction <= getMaxReplacement(row), 'replacement limit');
    if ('chemical' in step) {
      const { group, cap } = CHEMICALS[step.chemical];
      checkRule(step.mg_per_l > 0 && step.mg_per_l <= cap, 'dose cap');
      lastTimes[group] = minutes;
      for (const { first, second, minMinutes } of SEPARATIONS) {
        if (!(first in lastTimes && second in lastTimes)) continue;
        checkRule(
          Math.abs(lastTimes[first] - lastTimes[second]) >= minMinutes,
          `${first} with ${second}`,
        );
      }
    }
  });
  return violations;
}

/** The parameters that end outside the plan's own targets. */
export function findMissedTargets(row: PlanRow, { steps, targets }: PrintedPlan) {
  const water = steps.reduce(
    (current, step) => applyStep(current, row, step),
    createCheckerWater(row),
  );
  return Object.entries(targets)
    .filter(([key, [min, max]]) => water[key] < min - 0.005 || water[key] > max + 0.005)
    .map(([key]) => `${key} ${water[key]}`);
}
