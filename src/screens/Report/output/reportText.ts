import type { Formatter } from '../../../services/i18n/formatter';
import type {
  Report,
  ReportLine,
  ReportReading,
  ReportSection,
} from '../../../services/report/report';
import { createTrendLine } from './trendLine';

function formatLine({ title, value, description }: ReportLine, { t }: Formatter): string {
  const text = value ? title + t('report.labelSeparator') + value : title;
  return description ? `${text} (${description})` : text;
}

/** The reading's history and estimate as sentences. Empty when it has neither. */
export function formatReadingDetails(
  { history, expected }: ReportReading,
  { t }: Formatter,
): string {
  const estimate = expected && t('report.readings.expected', { value: expected.valueText });
  return [history, estimate].filter(Boolean).join(' ');
}

function formatReading(reading: ReportReading, format: Formatter): string {
  const { t, formatRange } = format;
  const details = formatReadingDetails(reading, format);
  const summary = t('parameters.summary', {
    name: reading.name,
    value: reading.valueText,
    status: t(`parameters.status.${reading.status}`).toLowerCase(),
    range: formatRange(reading.parameter, reading.target),
  });
  return details ? `${summary}. ${details}` : summary;
}

function listSectionLines<Item>(
  { title, caption, items }: ReportSection<Item>,
  formatItem: (item: Item) => string,
): string[] {
  if (items.length === 0) return [];
  const heading = caption ? `${title} · ${caption}` : title;
  return [heading, ...items.map((item) => `- ${formatItem(item)}`)];
}

/** For a message or a forum. It has no columns, because their fonts are proportional. */
export function renderReportText(report: Report, businessName: string): string {
  const { format, warning } = report;
  const paragraphs = [
    [
      businessName,
      `${format.t('report.title')} · ${report.dateText}`,
      `${report.poolName} · ${report.poolDescription}`,
    ],
    warning ? [warning.title, warning.text] : [],
    listSectionLines(report.readings, (reading) => formatReading(reading, format)),
    listSectionLines(report.additions, (line) => formatLine(line, format)),
    listSectionLines(report.maintenance, (line) => formatLine(line, format)),
    listSectionLines(report.trends, (series) =>
      formatLine(createTrendLine(series, format), format),
    ),
    listSectionLines(report.notes, ({ title, text }) => formatLine({ title, value: text }, format)),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n').trim())
    .join('\n\n');
}
