import type { Formatter } from './formatter';
import type { Series } from '../logbook/series/series';

export const STATISTIC_NAMES = ['lowest', 'mean', 'highest', 'inRange'] as const;

export function formatStatistics(
  { parameter, statistics }: Series,
  format: Formatter,
): Record<(typeof STATISTIC_NAMES)[number], string> {
  return {
    lowest: format.formatReading(parameter, statistics.lowest),
    mean: format.formatEstimate(parameter, statistics.mean),
    highest: format.formatReading(parameter, statistics.highest),
    inRange: format.formatPercent(statistics.inRangePct),
  };
}
