import { TILE_OPACITIES } from '../../../../components/theme/tokens';
import type { Formatter } from '../../../services/i18n/formatter';
import type { PaperSize } from '../../../services/logbook/records/reportSettings';
import type { Series } from '../../../services/logbook/series/series';
import type {
  Report,
  ReportLine,
  ReportNote,
  ReportReading,
  ReportSection,
} from '../../../services/report/report';
import { renderMarker, renderRangeBar, renderTrendChart } from './graphics';
import { createHtml, type Html } from './html';
import { renderPageStyle } from './pageStyle';
import { createTrendLine } from './trendLine';

const TILE_COUNT = 48;
const STATUS_MARKER_SIZE = 10;
const CHARTS_PER_ROW = 2;

function renderHeader(report: Report, businessName: string): Html {
  const tiles = Array.from(
    { length: TILE_COUNT },
    (_, index) =>
      createHtml`<i style="opacity: ${TILE_OPACITIES[index % TILE_OPACITIES.length]}"></i>`,
  );
  return createHtml`<header>
<div class="spread">
  <div>
    ${businessName && createHtml`<p class="business">${businessName}</p>`}
    <h1>${report.poolName}</h1><p>${report.poolDescription}</p>
  </div>
  <div class="date"><h2>${report.format.t('report.title')}</h2><p>${report.dateText}</p></div>
</div>
<div class="tiles">${tiles}</div>
</header>`;
}

function renderSection<Item>(
  { title, caption, items }: ReportSection<Item>,
  renderItems: (items: Item[]) => Html | Html[],
): Html | undefined {
  if (items.length === 0) return undefined;
  return createHtml`<section>
<div class="heading spread"><h2>${title}</h2><p class="caption">${caption}</p></div>
${renderItems(items)}
</section>`;
}

function renderEstimate({ expected }: ReportReading): Html | undefined {
  if (!expected) return undefined;
  const marker = renderMarker({
    status: expected.status,
    size: STATUS_MARKER_SIZE,
    isHollow: true,
  });
  return createHtml`${marker}${expected.valueText}`;
}

function renderReadings(readings: ReportReading[], { t, formatRange }: Formatter): Html {
  const hasEstimates = readings.some(({ expected }) => expected);
  const rows = readings.map((reading) => {
    const { parameter, name, history, valueText, status, target } = reading;
    const marker = renderMarker({ status, size: STATUS_MARKER_SIZE });
    return createHtml`<tr>
<td><h3>${name}</h3><p class="caption">${history}</p></td>
<td class="value">${valueText}</td>
<td class="status ${status}">${marker}${t(`parameters.status.${status}`)}</td>
<td>${formatRange(parameter, target)}</td>
<td>${renderRangeBar(reading)}</td>
${hasEstimates && createHtml`<td class="estimate">${renderEstimate(reading)}</td>`}
</tr>`;
  });
  return createHtml`<table>
<thead><tr>
<th></th>
<th colspan="2">${t('report.readings.result')}</th>
<th colspan="2">${t('graphs.legend.target')}</th>
${hasEstimates && createHtml`<th class="estimate">${t('report.readings.expectedLabel')}</th>`}
</tr></thead>
<tbody>${rows}</tbody>
</table>`;
}

function renderLines(lines: ReportLine[]): Html[] {
  return lines.map(
    ({ title, description, value }) => createHtml`<div class="line spread">
<div><h3>${title}</h3><p class="caption">${description}</p></div><p class="value">${value}</p>
</div>`,
  );
}

/** Explicit rows, because print engines do not reliably break a wrapped flex container. */
function renderTrends(trends: Series[], format: Formatter): Html[] {
  const figures = trends.map((series) => {
    const { title, value, description } = createTrendLine(series, format);
    return createHtml`<figure>
<div class="spread"><h3>${title}</h3><p>${value}</p></div><p class="caption">${description}</p>
${renderTrendChart(series, format)}
</figure>`;
  });
  const rows: Html[] = [];
  for (let index = 0; index < figures.length; index += CHARTS_PER_ROW) {
    rows.push(
      createHtml`<div class="charts">${figures.slice(index, index + CHARTS_PER_ROW)}</div>`,
    );
  }
  return rows;
}

function renderNotes(notes: ReportNote[]): Html[] {
  return notes.map(
    ({ title, text }) =>
      createHtml`<div class="note"><p class="caption">${title}</p><p class="text">${text}</p></div>`,
  );
}

/** A static page that loads nothing, for the platform to print as a PDF. */
export function renderReportHtml(
  report: Report,
  businessName: string,
  paperSize: PaperSize,
): string {
  const { format, warning } = report;
  return createHtml`<!DOCTYPE html>
<html lang="${format.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${format.t('report.title')} · ${report.poolName}</title>
${renderPageStyle(paperSize)}
</head>
<body>
${renderHeader(report, businessName)}
${warning && createHtml`<div class="warning ${warning.level}"><h3>${warning.title}</h3><p>${warning.text}</p></div>`}
${renderSection(report.readings, (readings) => renderReadings(readings, format))}
<div class="columns">
${renderSection(report.additions, renderLines)}
${renderSection(report.maintenance, renderLines)}
</div>
${renderSection(report.trends, (trends) => renderTrends(trends, format))}
${renderSection(report.notes, renderNotes)}
<footer class="caption">${report.footer}</footer>
</body>
</html>`.markup;
}
