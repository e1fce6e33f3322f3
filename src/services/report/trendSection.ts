import { type Parameter, PARAMETERS } from '../chemistry/parameters';
import { expandToWholeDays, getPeriodSpan, type TimeSpan } from '../logbook/series/periods';
import type { ReadingCache } from '../logbook/series/readingCache';
import { createSeries, type Series } from '../logbook/series/series';
import { getTargetsAt } from '../logbook/water/testSnapshots';
import { yieldToEventLoop } from '../scheduling/timeSlicing';
import { formatSpan } from './dateText';
import type { Report, ReportInput } from './report';

const MIN_READING_COUNT = 2;
const MAX_SYNCHRONOUS_BLOCK_COUNT = 2;

/** A visit shows the fast-moving values only, so that it fits one page. */
const VISIT_PARAMETERS: readonly Parameter[] = ['fc', 'bromine', 'ph'];

function getTrendSpan({ kind, span, log }: ReportInput): TimeSpan {
  if (kind === 'period') return span;
  const { startTime, endTime } = getPeriodSpan('month', span.startTime);
  const firstTestTime = Math.min(log.tests[0]?.at ?? endTime, endTime);
  return expandToWholeDays(Math.max(startTime, firstTestTime), endTime);
}

/** Years of readings take seconds on a slow phone, so a long span yields between blocks. */
export async function createTrendSection(
  input: ReportInput,
  cache: ReadingCache,
  signal?: AbortSignal,
): Promise<Report['trends']> {
  const { kind, pool, format, now } = input;
  const span = getTrendSpan(input);
  const targets = getTargetsAt(pool, undefined, now);
  const parameters = (kind === 'visit' ? VISIT_PARAMETERS : PARAMETERS).filter(
    (parameter) => targets[parameter].enabled,
  );
  const blockSpans = cache.listBlockSpans(span);
  const isLong = blockSpans.length > MAX_SYNCHRONOUS_BLOCK_COUNT;
  for (const blockSpan of blockSpans) {
    if (isLong) await yieldToEventLoop(signal);
    for (const parameter of parameters) cache.listReadings(parameter, blockSpan);
  }
  const items: Series[] = [];
  for (const parameter of parameters) {
    if (isLong) await yieldToEventLoop(signal);
    const series = createSeries(cache, parameter, span);
    if (series && series.readings.length >= MIN_READING_COUNT) items.push(series);
  }
  return { title: format.t('report.trends.title'), caption: formatSpan(span, format), items };
}
