import type { MeasuredParameter } from './parameters';

export const SAMPLE_SIZES_ML = [10, 25] as const;
export type SampleSizeMl = (typeof SAMPLE_SIZES_ML)[number];

const CHLORINE_PADS = [0, 0.5, 1, 2, 3, 5, 10, 20];

/** The values on strip charts, in storage units. Each list merges those of the common brands. */
export const STRIP_VALUES: Partial<Record<MeasuredParameter, readonly number[]>> = {
  fc: CHLORINE_PADS,
  tc: CHLORINE_PADS,
  bromine: [0, 1, 2, 4, 5, 6, 10, 20],
  ph: [6.2, 6.4, 6.8, 7.2, 7.5, 7.6, 7.8, 8, 8.2, 8.4, 9],
  ta: [0, 40, 80, 120, 180, 240, 300, 360],
  ch: [0, 50, 100, 250, 400, 500, 800, 1_000],
  cya: [0, 30, 40, 50, 100, 150, 240, 300],
  borate: [0, 15, 30, 50, 80],
  phosphate: [0, 0.1, 0.2, 0.25, 0.3, 0.5, 1, 2.5],
};

export type KitResolutions = Record<'ph' | 'ta' | 'ch', number>;

/** The step of the phenol red comparator in a drop kit. */
const COMPARATOR_PH_RESOLUTION = 0.2;

/** The gap between two pads of a single brand: pH 7.2 and 7.8, TA 80 and 120, CH 250 and 500. */
const STRIP_RESOLUTIONS: KitResolutions = { ph: 0.6, ta: 40, ch: 250 };

interface Titration {
  /** Free and combined chlorine are titrated in the same sample. */
  sample: 'sanitizer' | 'ta' | 'ch' | 'salt';
  /** Divided by the sample size in mL, this gives ppm per drop. */
  microgramsPerDrop: number;
}

export const TITRATIONS: Partial<Record<MeasuredParameter, Titration>> = {
  fc: { sample: 'sanitizer', microgramsPerDrop: 5 },
  cc: { sample: 'sanitizer', microgramsPerDrop: 5 },
  bromine: { sample: 'sanitizer', microgramsPerDrop: 12.5 },
  ta: { sample: 'ta', microgramsPerDrop: 250 },
  ch: { sample: 'ch', microgramsPerDrop: 250 },
  salt: { sample: 'salt', microgramsPerDrop: 2_000 },
};

export function getPpmPerDrop(parameter: MeasuredParameter, sampleSizeMl: SampleSizeMl): number {
  const titration = TITRATIONS[parameter];
  if (!titration) throw new RangeError(`Parameter ${parameter} has no titration`);
  return titration.microgramsPerDrop / sampleSizeMl;
}

interface KitSettings {
  method: string;
  sampleSizesMl: Record<'ta' | 'ch', SampleSizeMl>;
}

/** The gap between two values that the kit can show. 0 for typed numbers, whose kit is unknown. */
export function getKitResolutions({ method, sampleSizesMl }: KitSettings): KitResolutions {
  if (method === 'strip') return STRIP_RESOLUTIONS;
  if (method !== 'drops') return { ph: 0, ta: 0, ch: 0 };
  return {
    ph: COMPARATOR_PH_RESOLUTION,
    ta: getPpmPerDrop('ta', sampleSizesMl.ta),
    ch: getPpmPerDrop('ch', sampleSizesMl.ch),
  };
}

export const OFF_SCALE_SIDES = ['below', 'above'] as const;

export type OffScaleSide = (typeof OFF_SCALE_SIDES)[number];

/** The highest value at which a kit's scale starts, in storage units. */
const MAX_SCALE_STARTS: Record<MeasuredParameter, number> = {
  fc: 1,
  bromine: 2,
  ph: 7.4,
  ta: 80,
  ch: 100,
  cya: 40,
  salt: 2_000,
  temperature: 20,
  cc: 0.5,
  tc: 1,
  borate: 30,
  phosphate: 0.125,
  copper: 0.2,
  tds: 500,
  orp: 500,
  nitrate: 10,
  turbidity: 5,
};

/** The side on which the true value lies when `value` is the end of a kit's scale. */
export function getOffScaleSide(parameter: MeasuredParameter, value: number): OffScaleSide {
  return value <= MAX_SCALE_STARTS[parameter] ? 'below' : 'above';
}
