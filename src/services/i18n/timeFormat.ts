import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../chemistry/units';
import type { DateFormat, Language } from '../logbook/records/settings';
import { countDaysAgo, getLocalTimeMs, type Timestamp } from '../logbook/time';
import { NO_BREAK_SPACE } from './numberFormat';

const DATE_LOCALES = { en: enUS, es, fr };

const DATE_PATTERNS: Record<DateFormat, { full: string; short: string }> = {
  mdy: { full: 'M/d/yyyy', short: 'MMM d' },
  dmy: { full: 'dd/MM/yyyy', short: 'd MMM' },
  ymd: { full: 'yyyy-MM-dd', short: 'MM-dd' },
};

const DAYS_PER_MONTH = 30.4;
const DAYS_PER_YEAR = 365;

/** Timestamps are shown at their recorded UTC offset. */
export interface TimeFormat {
  is24Hour: boolean;
  formatDate: (timestamp: Timestamp, dateFormat?: DateFormat) => string;
  /** Day and month, for chart axes. */
  formatShortDate: (timestamp: Timestamp) => string;
  formatMonth: (timestamp: Timestamp) => string;
  formatWeekday: (timestamp: Timestamp) => string;
  formatTime: (timestamp: Timestamp) => string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  formatDay: (timestamp: Timestamp, now: number) => string;
  /** As a label: "Today, 8:12". */
  formatDayAndTime: (timestamp: Timestamp, now: number) => string;
  /** Inside a sentence: "today at 8:12", "on 7/15/2026 at 8:12". */
  formatTimePhrase: (timestamp: Timestamp, now: number) => string;
  /** In calendar days: "today", "2 days ago", "3 months ago". */
  formatAge: (timestamp: Timestamp, now: number) => string;
  /** "30 minutes", "4 hours", "7 days". */
  formatDuration: (minutes: number) => string;
}

const RELATIVE_DAYS: Record<number, 'tomorrow' | 'today' | 'yesterday'> = {
  [-1]: 'tomorrow',
  0: 'today',
  1: 'yesterday',
};

export function createTimeFormat(
  t: TFunction,
  language: Language,
  dateFormat: DateFormat,
): TimeFormat {
  const is24Hour = language !== 'en' || dateFormat !== 'mdy';

  function formatPattern(timestamp: Timestamp, pattern: string): string {
    return format(new UTCDateMini(getLocalTimeMs(timestamp)), pattern, {
      locale: DATE_LOCALES[language],
    });
  }

  function formatDate(timestamp: Timestamp, selectedFormat = dateFormat): string {
    return formatPattern(timestamp, DATE_PATTERNS[selectedFormat].full);
  }

  function formatTime(timestamp: Timestamp): string {
    return formatPattern(timestamp, is24Hour ? 'HH:mm' : `h:mm${NO_BREAK_SPACE}a`);
  }

  function formatDay(timestamp: Timestamp, now: number): string {
    const relativeDay = RELATIVE_DAYS[countDaysAgo(timestamp, now)];
    return relativeDay ? t(`time.day.${relativeDay}`) : formatDate(timestamp);
  }

  function formatTimePhrase(timestamp: Timestamp, now: number): string {
    const relativeDay = RELATIVE_DAYS[countDaysAgo(timestamp, now)];
    // The Spanish article agrees with the hour: "a la 01:00", "a las 02:00".
    const hour = new Date(getLocalTimeMs(timestamp)).getUTCHours();
    const atTime = t('time.at', { count: hour, time: formatTime(timestamp) });
    return relativeDay
      ? t(`time.phrase.${relativeDay}`, { atTime })
      : t('time.phrase.date', { date: formatDate(timestamp), atTime });
  }

  function formatAge(timestamp: Timestamp, now: number): string {
    const dayCount = countDaysAgo(timestamp, now);
    if (dayCount <= 0) return t('time.age.today');
    if (dayCount === 1) return t('time.age.yesterday');
    if (dayCount < 3 * DAYS_PER_MONTH) return t('time.age.days', { count: dayCount });
    if (dayCount < 2 * DAYS_PER_YEAR)
      return t('time.age.months', { count: Math.floor(dayCount / DAYS_PER_MONTH) });
    return t('time.age.years', { count: Math.floor(dayCount / DAYS_PER_YEAR) });
  }

  function formatDuration(minutes: number): string {
    if (minutes >= 2 * MINUTES_PER_DAY)
      return t('time.days', { count: Math.round(minutes / MINUTES_PER_DAY) });
    if (minutes >= 2 * MINUTES_PER_HOUR || minutes === MINUTES_PER_HOUR) {
      return t('time.hours', { count: Math.round(minutes / MINUTES_PER_HOUR) });
    }
    return t('time.minutes', { count: Math.ceil(minutes) });
  }

  return {
    is24Hour,
    formatDate,
    formatShortDate: (timestamp) => formatPattern(timestamp, DATE_PATTERNS[dateFormat].short),
    formatMonth: (timestamp) => formatPattern(timestamp, 'MMM yyyy'),
    formatWeekday: (timestamp) => formatPattern(timestamp, 'EEEE'),
    formatTime,
    formatDay,
    formatDayAndTime: (timestamp, now) => `${formatDay(timestamp, now)}, ${formatTime(timestamp)}`,
    formatTimePhrase,
    formatAge,
    formatDuration,
  };
}
