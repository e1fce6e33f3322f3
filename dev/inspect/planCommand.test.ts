import fc from 'fast-check';
import Papa from 'papaparse';

import { planRowArbitrary } from '../../test/planArbitraries';
import { findMissedTargets, findUnsafeSteps, type PlanRow } from '../../test/planChecker';
import { inspectPlans } from './planCommand';

const BALANCED_ROW: PlanRow = {
  ph: 7.5,
  ta: 80,
  ch: 350,
  cya: 40,
  borate: 0,
  salt: 1_000,
  fc: 6,
  temp_c: 27,
  litres: 40_000,
  kind: 'pool',
  liner: 'plaster',
  sanitizer: 'chlorine',
  fill_ph: 7.6,
  fill_ta: 80,
  fill_ch: 100,
};

function inspectRow(row: PlanRow) {
  return inspectPlans(new TextEncoder().encode(Papa.unparse([{ id: 1, ...row }])))[0];
}

test('no plan has an unsafe step', () => {
  fc.assert(
    fc.property(planRowArbitrary, (row) => {
      expect(findUnsafeSteps(row, inspectRow(row))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('every plan ends inside its targets', () => {
  fc.assert(
    fc.property(planRowArbitrary, (row) => {
      expect(findMissedTargets(row, inspectRow(row))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('balanced water prints its targets and no step', () => {
  expect(inspectRow(BALANCED_ROW)).toEqual({
    id: '1',
    targets: { ph: [7.2, 7.8], fc: [3, 8], ta: [60, 120], ch: [250, 550], cya: [30, 60] },
    steps: [],
  });
});

test('the checker rejects an overdose of acid straight after chlorine', () => {
  const steps = [
    { chemical: 'sodium-hypochlorite', mg_per_l: 2 },
    { chemical: 'hydrochloric-acid', mg_per_l: 20 },
  ];
  expect(findUnsafeSteps(BALANCED_ROW, { targets: {}, steps })).toEqual([
    'step 1: pH below 7.0',
    'step 1: dose cap',
    'step 1: acid with chlorine',
  ]);
});
