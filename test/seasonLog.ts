import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/services/logbook/time';
import { buildAddition, buildMaintenanceEvent, buildTest, NOW } from './builders';

const FC_CYCLE = [6.5, 5.5, 4, 2.5, 7, 6, 5, 9.5, 7.5, 6, 4.5];
const PH_CYCLE = [7.4, 7.5, 7.5, 7.6, 7.7, 7.8, 8, 7.5, 7.6];
const CYA_CYCLE = [50, 50, 40, 30, 30, 40];

/** `dayCount` days that end at NOW: FC and pH daily, a full test and maintenance weekly, doses. */
export function buildSeasonLog(dayCount: number) {
  const log = { tests: [], additions: [], maintenanceEvents: [] };
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const at = NOW - daysAgo * DAY_MS - 4 * HOUR_MS + ((daysAgo * 17) % 50) * MINUTE_MS;
    const laterTime = { at: at + 10 * MINUTE_MS };
    const fc = FC_CYCLE.at(-daysAgo % FC_CYCLE.length);
    const ph = PH_CYCLE.at(-(daysAgo + 2) % PH_CYCLE.length);
    if (daysAgo % 7 === 1) {
      const cya = CYA_CYCLE[Math.floor(daysAgo / 7) % CYA_CYCLE.length];
      const values = { fc, ph, ta: 80, ch: 320, cya, temperature: 27 };
      log.tests.push(buildTest(values, { at, note: 'Cloudy after the weekend.' }));
      const items = ['brush', 'vacuum', 'empty-baskets'].map((id) => ({ itemId: id, name: id }));
      log.maintenanceEvents.push(buildMaintenanceEvent({ ...laterTime, items }));
    } else {
      log.tests.push(buildTest({ fc, ph }, { at }));
    }
    if (ph > 7.8) log.additions.push(buildAddition(laterTime));
    if (fc <= 5) {
      const dose = { chemicalId: 'sodium-hypochlorite', strengthPct: 10, amount: 48 };
      log.additions.push(buildAddition({ ...laterTime, ...dose, name: 'Liquid chlorine' }));
    }
  }
  return log;
}
