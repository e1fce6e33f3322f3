import type { SaturationIndex } from '../chemistry/model/saturationIndex';
import type { Parameter } from '../chemistry/parameters';
import { countDaysAgo, createTimestamp, MINUTE_MS, type Timestamp } from '../logbook/time';
import type { Guidance } from '../logbook/water/guidanceKinds';
import type { ParameterStates } from '../logbook/water/parameterStates';
import type { PendingRetest } from '../logbook/water/pendingRetests';
import type { SwimWarning } from '../logbook/water/swimWarnings';
import type { Verdict } from '../logbook/water/verdict';
import type { Formatter } from './formatter';

const MAX_NAMED_PARAMETERS = 2;

const RETEST_KEYS = {
  addition: {
    waiting: 'dashboard.guidance.retestAfterDose',
    due: 'dashboard.guidance.retestAfterDoseDue',
  },
  replacement: {
    waiting: 'dashboard.guidance.retestAfterReplacement',
    due: 'dashboard.guidance.retestAfterReplacementDue',
  },
  aeration: {
    waiting: 'dashboard.guidance.retestAfterAeration',
    due: 'dashboard.guidance.retestAfterAerationDue',
  },
} as const;

/** "free chlorine and pH", for use inside a sentence. */
export function formatParameterList(parameters: readonly Parameter[], format: Formatter): string {
  return format.formatList(
    parameters.map((parameter) => format.t(`parameters.inSentence.${parameter}`)),
  );
}

/** A target or a limit: "6 ppm". */
export function formatBoundWithUnit(
  parameter: Parameter,
  value: number,
  format: Formatter,
): string {
  return format.appendUnit(parameter, format.formatBound(parameter, value));
}

export function formatEstimateWithUnit(
  parameter: Parameter,
  value: number,
  format: Formatter,
): string {
  return format.appendUnit(parameter, format.formatEstimate(parameter, value));
}

function capitalizeSentence(text: string): string {
  return text.startsWith('pH') ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

function formatProblems(
  { problems }: Extract<Verdict, { kind: 'outOfRange' }>,
  { t }: Formatter,
  separator: string,
): string {
  const clauses = problems
    .slice(0, MAX_NAMED_PARAMETERS)
    .map(({ parameter, status }) => t(`dashboard.verdict.${status}.${parameter}`));
  const text = capitalizeSentence(clauses.join(`,${separator}`));
  const count = problems.length - clauses.length;
  return count > 0 ? `${text} ${t('dashboard.verdict.moreProblems', { count })}` : text;
}

function formatRetest(
  { reason, parameters }: Extract<Verdict, { kind: 'retest' }>,
  format: Formatter,
): string {
  const { t } = format;
  if (reason === 'refilled') return t('dashboard.verdict.retest.refilled');
  if (reason === 'oldTest' || parameters.length > MAX_NAMED_PARAMETERS) {
    return t('dashboard.verdict.retest.oldTest');
  }
  return t(`dashboard.verdict.retest.${reason}`, {
    names: formatParameterList(parameters, format),
  });
}

function formatWait(parameters: Parameter[], format: Formatter): string {
  return parameters.length > MAX_NAMED_PARAMETERS
    ? format.t('dashboard.verdict.wait')
    : format.t('dashboard.verdict.waitForParameters', {
        names: formatParameterList(parameters, format),
      });
}

/** "Chlorine is low, pH is high". `separator` follows the comma between two clauses. */
export function formatVerdict(verdict: Verdict, format: Formatter, separator = ' '): string {
  if (verdict.kind === 'outOfRange') return formatProblems(verdict, format, separator);
  if (verdict.kind === 'retest') return formatRetest(verdict, format);
  if (verdict.kind === 'waitingForRetest') return formatWait(verdict.parameters, format);
  return format.t(`dashboard.verdict.${verdict.kind}`);
}

/** "Tested today at 8:12", "Tested 8 days ago". */
export function formatTestAge(test: Timestamp, format: Formatter, now: number): string {
  const isRecent = countDaysAgo(test, now) <= 1;
  const time = isRecent ? format.formatTimePhrase(test, now) : format.formatAge(test, now);
  return format.t('dashboard.testedAt', { time });
}

/** The time alone if `at` is today, and the date with it otherwise. */
function formatShortTime(at: number, format: Formatter, now: number): string {
  const timestamp = createTimestamp(at);
  const time = format.formatTime(timestamp);
  const isToday = countDaysAgo(timestamp, now) === 0;
  return isToday ? time : `${format.formatShortDate(timestamp)}, ${time}`;
}

/** "Added 10:42, retest after 14:42." */
export function formatPendingRetest(
  { treatment, addedAt, retestAt, isDue }: PendingRetest,
  format: Formatter,
  now: number,
): string {
  return format.t(RETEST_KEYS[treatment.kind][isDue ? 'due' : 'waiting'], {
    addedAt: formatShortTime(addedAt, format, now),
    retestAt: formatShortTime(retestAt, format, now),
  });
}

/** "Raise free chlorine to 6 ppm." */
export function formatGuidance(
  { parameter, kind }: Guidance,
  states: ParameterStates,
  format: Formatter,
  now: number,
): string {
  const { target, pendingRetest } = states[parameter];
  if (kind === 'retestAfterDose' && pendingRetest) {
    return formatPendingRetest(pendingRetest, format, now);
  }
  return format.t(`dashboard.guidance.${kind}`, {
    name: format.t(`parameters.inSentence.${parameter}`),
    target: formatBoundWithUnit(parameter, target.ideal, format),
  });
}

/** The reason for a warning. Its level is not part of the sentence. */
export function formatSwimWarning(warning: SwimWarning, format: Formatter, now: number): string {
  const { t } = format;
  switch (warning.kind) {
    case 'low':
    case 'high': {
      const { parameter, basis, kind, limit } = warning;
      return t(`dashboard.swim.limit.${basis}.${kind}`, {
        name: t(`parameters.name.${parameter}`),
        limit: formatBoundWithUnit(parameter, limit, format),
      });
    }
    case 'doseMixing':
      return t('dashboard.swim.doseMixing', {
        duration: format.formatDuration((warning.until - now) / MINUTE_MS),
      });
    default:
      return t(`dashboard.swim.${warning.kind}`);
  }
}

/** Why LSI or CSI has no value. */
export function formatNoIndexReason(
  index: Exclude<SaturationIndex, { kind: 'value' }>,
  format: Formatter,
): string {
  return index.kind === 'missingInput'
    ? format.t('dashboard.noIndex.missingInput', {
        names: formatParameterList(index.parameters, format),
      })
    : format.t(`dashboard.noIndex.${index.kind}`);
}
