import type { Formatter } from '../../../services/i18n/formatter';
import { formatStatistics } from '../../../services/i18n/statisticsText';
import type { Series } from '../../../services/logbook/series/series';
import type { ReportLine } from '../../../services/report/report';

/** A series in words. It captions a chart, and replaces it in plain text. */
export function createTrendLine(series: Series, format: Formatter): ReportLine {
  const { t } = format;
  const statistics = formatStatistics(series, format);
  const name = t(`parameters.name.${series.parameter}`);
  const unit = format.formatParameterUnit(series.parameter);
  const testCount = format.formatNumber(series.readings.length);
  return {
    title: unit ? `${name}, ${unit}` : name,
    value: t('report.trends.inRange', statistics),
    description: t('report.trends.statistics', { ...statistics, testCount }),
  };
}
