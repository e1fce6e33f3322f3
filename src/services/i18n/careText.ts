import type { CareItem } from '../logbook/careItem';
import type { CleanupStep } from '../logbook/cleanup/cleanupStep';
import type { ChlorineForecast } from '../logbook/forecast/chlorineForecast';
import type { Task } from '../logbook/schedule/dueTasks';
import { countDaysBetween, createTimestamp } from '../logbook/time';
import type { Formatter } from './formatter';
import { formatMaintenanceEvent } from './maintenanceText';
import { formatAdjustment } from './productText';
import { formatEstimateWithUnit, formatParameterList } from './waterText';

interface CareText {
  title: string;
  description: string;
}

const MAX_NAMED_ITEMS = 3;

/** "Due today", "Due in 3 days", "2 days overdue". */
export function formatDueDay(daysUntilDue: number, { t }: Formatter): string {
  if (daysUntilDue === 0) return t('reminders.due.today');
  return daysUntilDue > 0
    ? t('reminders.due.inDays', { count: daysUntilDue })
    : t('reminders.due.overdue', { count: -daysUntilDue });
}

function formatTaskName(task: Task, format: Formatter): string {
  const { t } = format;
  if (task.kind === 'monthlyTest') {
    return t('reminders.task.monthlyTest', { names: formatParameterList(task.parameters, format) });
  }
  if (task.kind !== 'maintenance') return t(`reminders.task.${task.kind}`);
  const names = formatMaintenanceEvent({ items: task.items.slice(0, MAX_NAMED_ITEMS) }, format);
  const moreCount = task.items.length - MAX_NAMED_ITEMS;
  return moreCount > 0 ? t('reminders.task.more', { names, moreCount }) : names;
}

/** "Due: Test the water · Brush, Vacuum", or undefined when nothing is due. */
export function formatDueSummary(tasks: readonly Task[], format: Formatter): string | undefined {
  const names = tasks
    .filter(({ daysUntilDue }) => daysUntilDue <= 0)
    .map((task) => formatTaskName(task, format));
  if (names.length === 0) return undefined;
  return format.t('reminders.due.summary', { names: names.join(' · ') });
}

export function formatCleanupStep(step: CleanupStep, format: Formatter, now: number): string {
  const { t } = format;
  switch (step.kind) {
    case 'preparationTest':
    case 'roundTest':
      return t('cleanup.step.test', { names: formatParameterList(step.parameters, format) });
    case 'replaceWater':
      return t('cleanup.step.replaceWater', { percent: format.formatPercent(step.replacedPct) });
    case 'dose':
    case 'noDose':
      return formatAdjustment(step, format);
    case 'waitForRetest':
    case 'waitBetweenDoses':
      return t('cleanup.step.wait', {
        time: format.formatTimePhrase(createTimestamp(step.until), now),
      });
    default:
      return t(`cleanup.step.${step.kind}`);
  }
}

function formatMinimumTime(minimumAt: number | null, format: Formatter, now: number): string {
  const { t } = format;
  if (minimumAt === null) return t('forecast.minimum.notSoon');
  if (minimumAt <= now) return t('forecast.minimum.now');
  const dayCount = countDaysBetween(now, minimumAt);
  if (dayCount === 0) return t('forecast.minimum.today');
  if (dayCount === 1) return t('forecast.minimum.tomorrow');
  return t('forecast.minimum.weekday', {
    weekday: format.formatWeekday(createTimestamp(minimumAt)),
  });
}

function formatForecast(forecast: ChlorineForecast, format: Formatter, now: number): CareText {
  const { t } = format;
  switch (forecast.kind) {
    case 'needsSaltCell':
      return { title: t('forecast.unavailable'), description: t('forecast.needsSaltCell') };
    case 'tooFewTests':
      return {
        title: t('forecast.unavailable'),
        description: t('forecast.tooFewTests', { count: forecast.missingTestCount }),
      };
    case 'forecast':
      return {
        title: formatMinimumTime(forecast.minimumAt, format, now),
        description: t('forecast.summary', {
          fc: formatEstimateWithUnit('fc', forecast.currentFc, format),
          loss: formatEstimateWithUnit('fc', forecast.dailyLoss, format),
        }),
      };
  }
}

export function formatCareItem(item: CareItem, format: Formatter, now: number): CareText {
  if (item.kind === 'forecast') return formatForecast(item.forecast, format, now);
  if (item.kind === 'cleanup') {
    return {
      title: format.t('cleanup.summary', { day: item.progress.dayNumber }),
      description: formatCleanupStep(item.progress.step, format, now),
    };
  }
  return {
    title: formatTaskName(item, format),
    description: formatDueDay(item.daysUntilDue, format),
  };
}
