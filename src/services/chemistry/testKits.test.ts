import { buildPool } from '../../../test/builders';
import { isInRange, type MeasuredParameter } from './parameters';
import { LINERS, POOL_KINDS, SANITIZERS } from './poolTraits';
import { listPresetIds } from './targets/presets';
import { resolveTargets } from './targets/resolveTargets';
import { getPpmPerDrop, SAMPLE_SIZES_ML, STRIP_VALUES, TITRATIONS } from './testKits';

const ALL_TRAITS = POOL_KINDS.flatMap((kind) =>
  SANITIZERS.flatMap((sanitizer) =>
    LINERS.flatMap((liner) =>
      listPresetIds({ kind, sanitizer }).map((presetId) => ({ kind, sanitizer, liner, presetId })),
    ),
  ),
);

/** The default range of each of `parameters` in every kind of pool, at each CYA pad. */
function listDefaultRanges(method, parameters: string[]) {
  return ALL_TRAITS.flatMap((traits) => {
    const pool = buildPool({ ...traits, testEntry: { method } });
    return STRIP_VALUES.cya.flatMap((cya) => {
      const targets = resolveTargets(pool, cya);
      return (parameters as MeasuredParameter[]).map((parameter) => {
        const { min, max } = targets[parameter];
        return { ...traits, cya, parameter, min, max };
      });
    });
  });
}

test('every default range contains a strip pad', () => {
  const unreachableRanges = listDefaultRanges('strip', Object.keys(STRIP_VALUES)).filter(
    (range) => !STRIP_VALUES[range.parameter].some((value) => isInRange(value, range)),
  );
  expect(unreachableRanges).toEqual([]);
});

test.each(SAMPLE_SIZES_ML)('every default range contains a drop count at %d mL', (sampleSizeMl) => {
  const unreachableRanges = listDefaultRanges('drops', Object.keys(TITRATIONS)).filter(
    ({ parameter, min, max }) => {
      const ppmPerDrop = getPpmPerDrop(parameter, sampleSizeMl);
      return Math.ceil(min / ppmPerDrop) * ppmPerDrop > max;
    },
  );
  expect(unreachableRanges).toEqual([]);
});
