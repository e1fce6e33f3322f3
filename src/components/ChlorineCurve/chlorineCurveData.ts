import { type Axis, createLinearAxis } from '../../../components/chart/axis';
import type { BandPoint } from '../../../components/chart/ChartSeries';
import type { ChartPoint } from '../../../components/chart/geometry';
import type { PoolTraits } from '../../services/chemistry/poolTraits';
import { getChlorineRange, getShockFc } from '../../services/chemistry/targets/chlorineLevels';

const SEGMENT_COUNT = 20;
const FC_TICKS = [0, 2, 5, 10, 20, 40, 60, 100, 200, 400];
/** The smallest gap between FC ticks, as a fraction of the axis. */
const MIN_TICK_GAP = 0.1;

interface ChlorineCurveData {
  xAxis: Axis;
  yAxis: Axis;
  band: BandPoint[];
  /** `target` is the upper edge of the band. */
  lines: Record<'minimum' | 'target' | 'slam' | 'mustard', ChartPoint[]>;
}

/** A square-root scale: on a linear one the shock levels flatten the everyday range to a line. */
export function scaleFc(fc: number): number {
  return Math.sqrt(fc);
}

function createFcAxis(maxFc: number): Axis {
  const max = scaleFc(maxFc);
  const ticks = [];
  let previousValue = -Infinity;
  for (const fc of FC_TICKS) {
    const value = scaleFc(fc);
    if (value > max || value - previousValue < max * MIN_TICK_GAP) continue;
    ticks.push({ value, label: String(fc) });
    previousValue = value;
  }
  return { min: 0, max, ticks };
}

/** The FC levels for `pool`, on axes that reach at least `maxCya` and `maxFc`. */
export function createChlorineCurveData(
  pool: Pick<PoolTraits, 'kind' | 'sanitizer'>,
  maxCya: number,
  maxFc: number,
): ChlorineCurveData {
  const xAxis = createLinearAxis({ min: 0, max: maxCya }, 0, String);
  const band = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const x = (xAxis.max * index) / SEGMENT_COUNT;
    const { min, max } = getChlorineRange(x, pool);
    return { x, min: scaleFc(min), max: scaleFc(max) };
  });
  const highestFc = Math.max(maxFc, getShockFc('mustard', xAxis.max));
  return {
    xAxis,
    yAxis: createFcAxis(Math.ceil(highestFc / 10) * 10),
    band,
    lines: {
      minimum: band.map(({ x, min }) => ({ x, y: min })),
      target: band.map(({ x, max }) => ({ x, y: max })),
      slam: band.map(({ x }) => ({ x, y: scaleFc(getShockFc('slam', x)) })),
      mustard: band.map(({ x }) => ({ x, y: scaleFc(getShockFc('mustard', x)) })),
    },
  };
}
