import { LITRES_IN_10K_GALLONS, NOW } from '../../../../test/builders';
import { CELL_MODELS } from './cellModels';
import { applyCellSetup, getCellAdvice } from './cellOutput';

/** 0.4 ppm an hour in 50 m³. */
const CELL = {
  modelId: null,
  ratedGramsPerHour: 20,
  pumpHours: 10,
  outputPct: 50,
  earlierOutputs: [],
};

test.each([
  [2, { kind: 'setOutput', outputPct: 50, pumpHours: 10 }],
  [2.1, { kind: 'setOutput', outputPct: 55, pumpHours: 10 }],
  [4, { kind: 'setOutput', outputPct: 100, pumpHours: 10 }],
  [5, { kind: 'runLonger', outputPct: 100, pumpHours: 13 }],
  [11, { kind: 'undersized', outputPct: 100, pumpHours: 24, shortfall: expect.closeTo(1.4) }],
])('a loss of %d ppm a day gives %o', (dailyLoss, expected) => {
  expect(getCellAdvice(CELL, dailyLoss, 50_000)).toEqual(expected);
});

test('a 1.4 lb cell makes 8.4 ppm in 12 hours in 10,000 gal, so 4 ppm takes 50%', () => {
  const model = CELL_MODELS.find(({ id }) => id === 'pentair-ic40');
  expect(getCellAdvice({ ...model, pumpHours: 12 }, 4, LITRES_IN_10K_GALLONS).outputPct).toBe(50);
});

test('a changed setting records the earlier output', () => {
  expect(applyCellSetup(CELL, { ...CELL, outputPct: 80 }, NOW).earlierOutputs).toEqual([
    { until: NOW, fullOutputHours: 5 },
  ]);
});

test('a corrected rating records no earlier output', () => {
  expect(applyCellSetup(CELL, { ...CELL, ratedGramsPerHour: 30 }, NOW).earlierOutputs).toEqual([]);
});
