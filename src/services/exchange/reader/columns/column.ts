import { MEASURED_PARAMETERS, type MeasuredParameter } from '../../../chemistry/parameters';
import {
  type BuiltInMaintenanceItemId,
  isBuiltInMaintenanceItemId,
} from '../../../logbook/builtInMaintenanceItems';
import type { ReadingFormat } from '../cells/parseReading';
import type { SourceUnit } from '../cells/sourceUnits';
import { isBlankCell } from '../cells/words';
import { getCell, type Row } from '../table/row';

/** The columns that describe additions and maintenance in the app's own CSV. */
export const OWN_FORMAT_ROLES = [
  'itemId',
  'entryType',
  'chemical',
  'strength',
  'amount',
  'cost',
  'maintenance',
  'replacedPct',
] as const;

/** 'parameter', 'value' and 'unit' describe a file with one reading per row. */
type FieldRole =
  | (typeof OWN_FORMAT_ROLES)[number]
  | 'date'
  | 'month'
  | 'year'
  | 'time'
  | 'utcOffset'
  | 'pool'
  | 'note'
  | 'parameter'
  | 'value'
  | 'unit'
  | 'saturationIndex'
  | 'ignored';

export type ColumnRole = MeasuredParameter | BuiltInMaintenanceItemId | FieldRole;

/** A column of the file or, with one reading per row, the values of one parameter label. */
export interface Column {
  /** Identifies the column in the user's choices. */
  key: string;
  index: number;
  title: string;
  /** The first distinct non-blank cells. */
  samples: string[];
  role: ColumnRole;
  /** The role that the title alone suggests. */
  headerRole: ColumnRole;
  /** Groups and orders the columns of each test in a row: 0 for "pH AM", more for "pH PM". */
  testIndex: number;
  /** Set when the column covers only the rows with this label: see createRowLabelGetter. */
  rowLabel?: string;
  /** The column that holds each cell's unit. */
  unitIndex?: number;
  /** Set when `role` is a parameter. */
  reading?: ReadingFormat & {
    /** The units that fit the values equally well, when the user has to choose. */
    ambiguousUnits?: SourceUnit[];
    unitOptions: SourceUnit[];
  };
}

export interface ColumnChoice {
  role: ColumnRole;
  unit?: SourceUnit;
}

/** The user's corrections, by column key. */
export type ColumnChoices = Partial<Record<string, ColumnChoice>>;

export function isParameterRole(role: ColumnRole): role is MeasuredParameter {
  return MEASURED_PARAMETERS.some((parameter) => parameter === role);
}

/** True if a cell of the column can make an entry. */
export function isDataColumn({ role }: Column): boolean {
  return isParameterRole(role) || isBuiltInMaintenanceItemId(role) || role === 'itemId';
}

export function findColumn(columns: readonly Column[], role: ColumnRole): Column | undefined {
  return columns.find((column) => column.role === role);
}

/** The cell followed by the text of its unit cell, or '' if the cell is blank. */
export function getCellWithUnit(row: Row, column: Pick<Column, 'index' | 'unitIndex'>): string {
  const cell = getCell(row, column.index);
  if (isBlankCell(cell)) return '';
  const unitCell = getCell(row, column.unitIndex);
  return isBlankCell(unitCell) ? cell : `${cell} ${unitCell}`;
}

/** Returns a function that gives a row's parameter name and unit, or '' for one test per row. */
export function createRowLabelGetter(columns: readonly Column[]): (row: Row) => string {
  const parameterColumn = findColumn(columns, 'parameter');
  if (!parameterColumn) return () => '';
  const labelColumn = {
    index: parameterColumn.index,
    unitIndex: findColumn(columns, 'unit')?.index,
  };
  return (row) => getCellWithUnit(row, labelColumn).toLowerCase();
}
