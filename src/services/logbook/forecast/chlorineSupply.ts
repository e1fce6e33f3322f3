import type { Pool } from '../records/pool';
import { computeFullOutputHours, convertGramsToFc } from '../saltCell/cellOutput';
import { DAY_MS } from '../time';
import type { WaterHistory } from '../water/waterHistory';

/** An instant change: FC becomes `FC * keptFraction + addedFc`. */
interface Dose {
  at: number;
  addedFc: number;
  keptFraction: number;
}

/** A steady input from a salt cell or from tablets. */
interface Feed {
  startTime: number;
  endTime: number;
  fcPerDay: number;
}

/** Everything in the log that changes FC, other than its loss. `doses` are oldest first. */
export interface ChlorineSupply {
  doses: Dose[];
  feeds: Feed[];
}

/** Tablets take 3 to 7 days. */
const TABLET_DISSOLVING_DAYS = 5;

function listCellFeeds({ sanitizer, saltCell, volumeLitres }: Pool): Feed[] {
  if (sanitizer !== 'salt' || !saltCell) return [];
  const outputs = [
    ...saltCell.earlierOutputs,
    { until: Infinity, fullOutputHours: computeFullOutputHours(saltCell) },
  ];
  return outputs.map(({ until, fullOutputHours }, index) => ({
    startTime: outputs[index - 1]?.until ?? -Infinity,
    endTime: until,
    fcPerDay: convertGramsToFc(fullOutputHours * saltCell.ratedGramsPerHour, volumeLitres),
  }));
}

export function getChlorineSupply({ pool, treatments }: WaterHistory): ChlorineSupply {
  const doses: Dose[] = [];
  const feeds = listCellFeeds(pool);
  for (const treatment of treatments) {
    const at = treatment.orderTime;
    if (treatment.kind === 'replacement') {
      doses.push({ at, addedFc: 0, keptFraction: 1 - treatment.fraction });
      continue;
    }
    const addedFc = (treatment.product.effect.yields.fc ?? 0) * treatment.mgPerL;
    if (addedFc === 0) continue;
    if (treatment.product.method === 'feeder') {
      const endTime = at + TABLET_DISSOLVING_DAYS * DAY_MS;
      feeds.push({ startTime: at, endTime, fcPerDay: addedFc / TABLET_DISSOLVING_DAYS });
    } else {
      doses.push({ at, addedFc, keptFraction: 1 });
    }
  }
  return { doses, feeds };
}
