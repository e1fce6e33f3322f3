import { type Parameter, PARAMETERS } from '../chemistry/parameters';
import { formatTestReadingWithUnit } from '../i18n/testReadingText';
import { formatEstimateWithUnit, formatSwimWarning } from '../i18n/waterText';
import { expandToWholeDays } from '../logbook/series/periods';
import type { ReadingCache } from '../logbook/series/readingCache';
import { createTimestamp, getDayIndex, type Timestamp } from '../logbook/time';
import { assessWater } from '../logbook/water/assessWater';
import type { MeasuredValue, ParameterState } from '../logbook/water/parameterStates';
import { formatDateAndTime } from './dateText';
import type { Report, ReportInput, ReportReading, ReportWarning } from './report';

interface ReadingContext extends ReportInput {
  cache: ReadingCache;
  latestTest: Timestamp;
}

function formatHistory(
  parameter: Parameter,
  measured: MeasuredValue,
  { format, cache, latestTest }: ReadingContext,
): string | undefined {
  if (getDayIndex(measured) !== getDayIndex(latestTest)) {
    return format.t('report.readings.measuredOn', { date: format.formatDate(measured) });
  }
  const [firstOfDay] = cache.listReadings(parameter, expandToWholeDays(measured.at, measured.at));
  if (!firstOfDay || firstOfDay.at >= measured.at) return undefined;
  return format.t('report.readings.earlier', {
    value: formatTestReadingWithUnit(firstOfDay, format),
    time: format.formatTime(firstOfDay.test),
  });
}

function createReading(state: ParameterState, context: ReadingContext): ReportReading | undefined {
  const { parameter, target, measured, expected } = state;
  const { format, latestTest } = context;
  if (!measured || measured.isStale) return undefined;
  const isInLatestTest = measured.at === latestTest.at && parameter in measured.test.values;
  if (!target.enabled && !isInLatestTest) return undefined;
  return {
    parameter,
    name: format.t(`parameters.name.${parameter}`),
    value: measured.value,
    expected: expected && {
      ...expected,
      valueText: formatEstimateWithUnit(parameter, expected.value, format),
    },
    target,
    status: measured.status,
    valueText: formatTestReadingWithUnit({ parameter, ...measured }, format),
    history: formatHistory(parameter, measured, context),
  };
}

/** The readings that were current at `time`, against the targets of that time. */
export function createReadingSection(
  input: ReportInput,
  cache: ReadingCache,
  time: number,
): Report['readings'] {
  const { pool, kind, span, format } = input;
  const cleanup = pool.cleanup && pool.cleanup.startedAt <= time ? pool.cleanup : null;
  const { latestTest, states } = assessWater({ ...input, pool: { ...pool, cleanup }, now: time });
  const isVisitTest = kind === 'visit' && latestTest && latestTest.at >= span.startTime;
  const title = format.t(isVisitTest ? 'report.readings.title' : 'report.readings.latestTitle');
  if (!latestTest) return { title, items: [] };
  const context = { ...input, cache, latestTest };
  return {
    title,
    caption: formatDateAndTime(latestTest, format),
    items: PARAMETERS.flatMap((parameter) => createReading(states[parameter], context) ?? []),
  };
}

/** The dashboard's current warning, unless the report ends before the latest test. */
export function createWarning(input: ReportInput): ReportWarning | undefined {
  const { span, format, now } = input;
  const { swimWarnings, latestTest } = assessWater(input);
  const level = swimWarnings[0]?.level;
  if (!level || (latestTest && latestTest.at > span.endTime)) return undefined;
  const time = formatDateAndTime(createTimestamp(now), format);
  return {
    level,
    title: `${format.t(`dashboard.swim.level.${level}`)} (${time})`,
    text: swimWarnings.map((warning) => formatSwimWarning(warning, format, now)).join(' '),
  };
}
