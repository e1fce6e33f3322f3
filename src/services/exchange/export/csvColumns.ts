import {
  DERIVED_PARAMETERS,
  type DerivedParameter,
  type MeasuredParameter,
  PARAMETER_DEFINITIONS,
} from '../../chemistry/parameters';
import { convertToDisplayValue } from '../../chemistry/unitPreferences';
import type { Formatter } from '../../i18n/formatter';
import { formatMaintenanceItem } from '../../i18n/maintenanceText';
import { formatAdditionName } from '../../i18n/productText';
import type { Addition, Entry, MaintenanceEvent } from '../../logbook/records/entries';
import type { Pool } from '../../logbook/records/pool';
import type { EntryCollection } from '../../logbook/records/recordSet';
import { getLocalTimeMs } from '../../logbook/time';
import { getSnapshotValue, type TestSnapshot } from '../../logbook/water/testSnapshots';
import { memoize } from '../memoize';
import { getPoolLabel } from '../poolLabels';
import { joinNames } from '../spreadsheetText';

export interface CsvRow {
  pool: Pool;
  collection: EntryCollection;
  entry: Entry;
  snapshot?: TestSnapshot;
  addition?: Addition;
  event?: MaintenanceEvent;
}

export interface CsvStyle {
  /** Gives the language and the units. */
  format: Formatter;
  decimalMark: Formatter['decimalMark'];
}

interface CsvColumn {
  title: string;
  /** Text may need escaping and quoting. Numbers and dates never do. */
  isText?: boolean;
  formatCell: (row: CsvRow) => string;
}

type NumberFormatter = (value: number | undefined) => string;

/** Enough for any typed reading, and it shortens the long fraction of a converted one. */
const READING_DIGITS = 7;
const OFF_SCALE_SIGNS = { below: '<', above: '>' };

/** "2026-07-15 08:30:00", which spreadsheets read as a date in every locale. */
function formatLocalTime(entry: Entry): string {
  return new Date(getLocalTimeMs(entry)).toISOString().slice(0, 19).replace('T', ' ');
}

function createReadingColumn(
  parameter: MeasuredParameter,
  { t, units, formatParameterUnit }: Formatter,
  formatNumber: NumberFormatter,
): CsvColumn {
  const name = t(`parameters.name.${parameter}`);
  const unit = formatParameterUnit(parameter);
  const formatValue = memoize((value: number) =>
    formatNumber(
      Number(convertToDisplayValue(parameter, value, units).toPrecision(READING_DIGITS)),
    ),
  );
  return {
    title: unit === '' ? name : `${name} (${unit})`,
    formatCell({ snapshot }) {
      const value = snapshot?.test.values[parameter];
      if (value === undefined) return '';
      const side = snapshot?.test.offScale?.[parameter];
      return side ? OFF_SCALE_SIGNS[side] + formatValue(value) : formatValue(value);
    },
  };
}

function createIndexColumn(
  parameter: DerivedParameter,
  { t }: Formatter,
  formatNumber: NumberFormatter,
): CsvColumn {
  const { decimals } = PARAMETER_DEFINITIONS[parameter];
  return {
    title: t(`parameters.abbreviation.${parameter}`),
    formatCell({ pool, snapshot }) {
      const value = snapshot && getSnapshotValue(pool, snapshot, parameter);
      return value === undefined ? '' : formatNumber(Number(value.toFixed(decimals)));
    },
  };
}

function listWorkColumns(format: Formatter, formatNumber: NumberFormatter): CsvColumn[] {
  const { t } = format;
  const formatUnit = memoize(format.formatUnit);
  // '' for a custom chemical, whose name is stored with each addition.
  const getBuiltInName = memoize((chemicalId: string) =>
    formatAdditionName({ chemicalId, name: '' }, format),
  );
  const formatItems = ({ items }: MaintenanceEvent): string =>
    joinNames(items.map((item) => formatMaintenanceItem(item, format)));
  return [
    {
      title: t('exporting.column.chemical'),
      isText: true,
      formatCell: ({ addition }) =>
        addition ? getBuiltInName(addition.chemicalId) || addition.name : '',
    },
    {
      title: t('exporting.column.strength'),
      formatCell: (row) => formatNumber(row.addition?.strengthPct),
    },
    {
      title: t('exporting.column.amount'),
      formatCell: (row) => formatNumber(row.addition?.amount),
    },
    {
      title: t('exporting.column.unit'),
      isText: true,
      formatCell: ({ addition }) => (addition ? formatUnit(addition.unit) : ''),
    },
    { title: t('exporting.column.cost'), formatCell: (row) => formatNumber(row.addition?.cost) },
    {
      title: t('exporting.column.maintenance'),
      isText: true,
      formatCell: ({ event }) => (event ? formatItems(event) : ''),
    },
    {
      title: t('exporting.column.replacedPct'),
      formatCell: (row) => formatNumber(row.event?.replacedPct),
    },
  ];
}

function formatItemIds({ addition, event }: CsvRow): string {
  return addition?.chemicalId ?? event?.items.map(({ itemId }) => itemId).join(' ') ?? '';
}

/** `parameters` are the measured ones that get a column. */
export function listCsvColumns(
  parameters: readonly MeasuredParameter[],
  allPools: readonly Pool[],
  { format, decimalMark }: CsvStyle,
): CsvColumn[] {
  const { t } = format;
  const formatNumber: NumberFormatter = memoize((value) =>
    value === undefined
      ? ''
      : format.formatNumberInput(value).replace(format.decimalMark, decimalMark),
  );
  const formatPool = memoize((pool: Pool) => getPoolLabel(pool, allPools));
  const formatType = memoize((collection: EntryCollection) =>
    t(`exporting.entryType.${collection}`),
  );
  return [
    { title: t('exporting.column.date'), formatCell: ({ entry }) => formatLocalTime(entry) },
    { title: t('exporting.column.pool'), isText: true, formatCell: ({ pool }) => formatPool(pool) },
    {
      title: t('exporting.column.entryType'),
      isText: true,
      formatCell: (row) => formatType(row.collection),
    },
    ...parameters.map((parameter) => createReadingColumn(parameter, format, formatNumber)),
    ...DERIVED_PARAMETERS.map((parameter) => createIndexColumn(parameter, format, formatNumber)),
    ...listWorkColumns(format, formatNumber),
    { title: t('exporting.column.note'), isText: true, formatCell: ({ entry }) => entry.note },
    {
      title: t('exporting.column.utcOffset'),
      formatCell: ({ entry }) => formatNumber(entry.utcOffsetMinutes / 60),
    },
    { title: t('exporting.column.itemId'), isText: true, formatCell: formatItemIds },
  ];
}
