import type { ImportQuestion } from '../../services/exchange/import/previewImport';
import type { ImportRefusal } from '../../services/exchange/importError';
import type { SourceUnit } from '../../services/exchange/reader/cells/sourceUnits';
import type { Column, ColumnRole } from '../../services/exchange/reader/columns/column';
import type { SkippedCell } from '../../services/exchange/reader/rows/skippedCell';
import type { Formatter } from '../../services/i18n/formatter';
import { exporting } from '../../services/i18n/locales/en/exporting';
import { importing } from '../../services/i18n/locales/en/importing';
import { isBuiltInMaintenanceItemId } from '../../services/logbook/builtInMaintenanceItems';

const MAX_EXCERPT_LENGTH = 60;
const MAX_LISTED_POOL_COUNT = 5;
const BYTES_PER_MEGABYTE = 1_000_000;

function isKeyOf<Labels extends object>(labels: Labels, key: PropertyKey): key is keyof Labels {
  return Object.hasOwn(labels, key);
}

/** A cell can hold thousands of characters. */
export function formatExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function formatSourceUnit(unit: SourceUnit, { t, formatUnit }: Formatter): string {
  return isKeyOf(importing.unit, unit) ? t(`importing.unit.${unit}`) : formatUnit(unit);
}

export function formatRole(role: ColumnRole, { t }: Formatter): string {
  if (isKeyOf(importing.role, role)) return t(`importing.role.${role}`);
  if (isKeyOf(exporting.column, role)) return t(`exporting.column.${role}`);
  if (isBuiltInMaintenanceItemId(role)) return t(`maintenance.item.${role}`);
  return t(`parameters.name.${role}`);
}

export function formatColumnTitle({ title, index }: Column, { t }: Formatter): string {
  return formatExcerpt(title) || t('importing.columns.untitled', { number: index + 1 });
}

export function formatRefusal(refusal: ImportRefusal, { t, formatNumber }: Formatter): string {
  switch (refusal.kind) {
    case 'tooLarge':
      return t('importing.refusal.tooLarge', {
        megabytes: refusal.limits.sizeBytes / BYTES_PER_MEGABYTE,
        rows: formatNumber(refusal.limits.rowCount),
        columns: refusal.limits.columnCount,
      });
    case 'unclosedQuote':
      return t('importing.refusal.unclosedQuote', { row: refusal.rowNumber });
    default:
      return t(`importing.refusal.${refusal.kind}`);
  }
}

export function formatQuestion(question: ImportQuestion, format: Formatter): string {
  const { t } = format;
  switch (question.kind) {
    case 'dateOrder':
    case 'firstYear':
      return t(`importing.question.${question.kind}`, { example: question.example });
    case 'unit': {
      const [first, second] = question.units.map((unit) => formatSourceUnit(unit, format));
      const column = formatColumnTitle(question.column, format);
      const example = formatExcerpt(question.column.samples[0] ?? '');
      return t('importing.question.unit', { column, first, second, example });
    }
    case 'pools': {
      const names = question.names.slice(0, MAX_LISTED_POOL_COUNT).map(formatExcerpt);
      if (question.names.length > names.length) names.push('…');
      return t('importing.question.pools', { names: names.join(', ') });
    }
    default:
      return t(`importing.question.${question.kind}`);
  }
}

export function formatSkipReason({ reason, text }: SkippedCell, { t }: Formatter): string {
  return t(`importing.skipReason.${reason}`, { text: formatExcerpt(text) });
}
