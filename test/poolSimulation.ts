import { createRandom } from '../dev/random';
import type { Addition, WaterTest } from '../src/services/logbook/records/entries';
import { HOUR_MS, MINUTE_MS } from '../src/services/logbook/time';
import { buildAddition, buildPool, buildTest } from './builders';

// An hourly model of a pool and its owner. It shares no code or equation with the forecast.

export type Chlorination = 'liquid' | 'tablets' | 'saltCell';

const START_TIME = Date.UTC(2026, 5, 1);
const DAY_COUNT = 45;
const VOLUME_LITRES = 50_000;

/** `noLossFc` holds, for each test, the previous reading plus the chlorine logged since. */
export function simulatePool(seed: number, chlorination: Chlorination) {
  const getFraction = createRandom(seed);
  const getRandom = (min = 0, max = 1) => min + (max - min) * getFraction();
  const sunLossAtFc5 = getRandom(0.8, 3);
  const organicDemand = getRandom(0.2, 0.9);
  // Weak chlorine, a worn cell and a misjudged volume.
  const trueYield = getRandom(0.8, 1.1);
  const testProbability = getRandom(0.35, 0.95);
  const usualTestHour = Math.floor(getRandom(7, 21));
  const targetFc = getRandom(6, 9);
  const usualLoss = 0.7 * sunLossAtFc5 + organicDemand;
  // 25 g/h for 10 hours makes 5 ppm a day at 100%.
  const outputPct =
    chlorination === 'saltCell' ? Math.round(20 * usualLoss * getRandom(0.8, 1.2)) : 0;
  const cellFcPerHour = outputPct / 200;

  const tests: WaterTest[] = [];
  const additions: Addition[] = [];
  const noLossFc: number[] = [];
  const state = {
    fc: targetFc,
    loggedFc: 0,
    undissolvedFc: 0,
    tabletFcPerHour: 0,
    sun: 0.7,
    warmth: 1,
  };

  function addLiquid(at: number, fc: number) {
    state.fc += fc * trueYield * getRandom(0.9, 1.1);
    const isForgotten = getRandom() < 0.03;
    if (isForgotten) return;
    state.loggedFc += fc;
    additions.push(
      buildAddition({
        at,
        updatedAt: at,
        chemicalId: 'sodium-hypochlorite',
        strengthPct: 10,
        amount: fc / 2,
        unit: 'L',
      }),
    );
  }

  function addTablets(at: number, fc: number) {
    state.undissolvedFc = fc;
    state.tabletFcPerHour = fc / (24 * getRandom(3, 7));
    state.loggedFc += fc;
    additions.push(
      buildAddition({
        at,
        updatedAt: at,
        chemicalId: 'trichlor',
        strengthPct: 90,
        amount: (fc * 50) / 0.9,
        unit: 'g',
      }),
    );
  }

  function testAndDose(at: number) {
    const reading = Math.max(
      Math.round(2 * state.fc * getRandom(0.92, 1.08) + getRandom(-0.5, 0.5)) / 2,
      0,
    );
    tests.push(buildTest({ fc: reading }, { at, updatedAt: at }));
    noLossFc.push(state.loggedFc);
    state.loggedFc = reading;
    const doseTime = at + 5 * MINUTE_MS;
    const tolerance = chlorination === 'liquid' ? 1 : 4;
    if (reading <= targetFc - tolerance && getRandom() < 0.9)
      addLiquid(doseTime, targetFc - reading);
    if (chlorination === 'tablets' && state.undissolvedFc === 0)
      addTablets(doseTime, 6 * usualLoss);
  }

  function advanceHour(hour: number, batherDemand: number) {
    const sunShare = Math.max(Math.sin((Math.PI * (hour - 5.5)) / 14), 0) / 8.9;
    const sunLoss = sunLossAtFc5 * state.sun * sunShare * (state.fc / 5) ** 0.9;
    const organicLoss = ((organicDemand * state.warmth) / 24) * (state.fc / (state.fc + 0.5));
    const cellFc = hour >= 8 && hour < 18 ? cellFcPerHour : 0;
    const tabletFc = Math.min(state.tabletFcPerHour, state.undissolvedFc);
    state.undissolvedFc -= tabletFc;
    state.loggedFc += cellFc;
    state.fc = Math.max(
      state.fc + (cellFc + tabletFc) * trueYield - sunLoss - organicLoss - batherDemand,
      0,
    );
  }

  for (let day = 0; day < DAY_COUNT; day += 1) {
    state.sun = 0.5 * state.sun + 0.5 * getRandom(0.15, 1.25);
    state.warmth = 0.85 * state.warmth + 0.15 * getRandom(0, 2);
    const partyDemand = getRandom() < 0.08 ? getRandom(1, 3) : 0;
    const testHour = getRandom() < 0.7 ? usualTestHour : Math.floor(getRandom(7, 21));
    const isTestDay = getRandom() < testProbability;
    for (let hour = 0; hour < 24; hour += 1) {
      if (isTestDay && hour === testHour) testAndDose(START_TIME + (24 * day + hour) * HOUR_MS);
      advanceHour(hour, hour === 16 ? partyDemand : 0);
    }
  }

  const saltCell = {
    modelId: null,
    ratedGramsPerHour: 25,
    pumpHours: 10,
    outputPct,
    earlierOutputs: [],
  };
  const pool = buildPool({
    volumeLitres: VOLUME_LITRES,
    ...(chlorination === 'saltCell' && { sanitizer: 'salt', saltCell }),
  });
  return { pool, tests, additions, noLossFc };
}
