import { mapInSlices, type TaskOptions } from '../../../scheduling/timeSlicing';
import { parseUnit, resolveUnit, listSourceUnits } from '../cells/sourceUnits';
import type { Table } from '../table/row';
import { assignTestIndexes } from './assignTestIndexes';
import { type Column, type ColumnChoices, type ColumnRole, isParameterRole } from './column';
import { inferUnit } from './inferUnit';
import { type CandidateColumn, listFileColumns, listLabelColumns } from './listColumns';
import { MATCH_RANKS, NO_MATCH } from './matchHeader';
import { refineRoles } from './refineRoles';

const SINGLE_COLUMN_ROLES: ColumnRole[] = ['date', 'time', 'pool', 'parameter', 'value'];

function applyChoice(column: CandidateColumn, choices: ColumnChoices): CandidateColumn {
  const choice = choices[column.key];
  if (!choice) return column;
  const isSameRole = choice.role === column.role;
  return {
    ...column,
    role: choice.role,
    // Choosing only a unit must not displace the parameter's other columns.
    rank: isSameRole && choice.unit ? column.rank : MATCH_RANKS.chosen,
    unit: choice.unit ?? (isSameRole ? column.unit : undefined),
    unitIndex: choice.unit ? undefined : column.unitIndex,
  };
}

/** Ignores a column whose role a better-named one has, as "Chlorine" beside "Free chlorine". */
function ignoreOutrankedColumns(columns: CandidateColumn[]): CandidateColumn[] {
  return columns.map((column) => {
    const best = columns
      .filter(({ role }) => role === column.role)
      .reduce((left, right) => (right.rank > left.rank ? right : left));
    const isOutranked = SINGLE_COLUMN_ROLES.includes(column.role)
      ? best !== column
      : isParameterRole(column.role) && best.rank > column.rank;
    return isOutranked ? { ...column, ...NO_MATCH } : column;
  });
}

/** Links a reading to the column after it, if that holds its units: "Temp", "Unit". */
function linkUnitColumn(column: CandidateColumn, next: Column | undefined): CandidateColumn {
  const { role } = column;
  if (!isParameterRole(role) || next?.role !== 'unit') return column;
  const namedUnit = parseUnit(next.samples[0] ?? '');
  const unit = namedUnit && resolveUnit(role, namedUnit, column.unit);
  return unit ? { ...column, unit, unitIndex: next.index } : column;
}

function addReadingFormat({ rank: _rank, unit, ...column }: CandidateColumn): Column {
  const { role: parameter } = column;
  if (!isParameterRole(parameter)) return column;
  const units = unit ? { unit } : inferUnit(parameter, column);
  return { ...column, reading: { ...units, parameter, unitOptions: listSourceUnits(parameter) } };
}

/** Decides what each column holds, and in which unit. The user's `choices` win. */
export async function resolveColumns(
  table: Table,
  choices: ColumnChoices,
  options: TaskOptions,
): Promise<Column[]> {
  const { signal } = options;
  const applyChoices = (columns: CandidateColumn[]): CandidateColumn[] =>
    ignoreOutrankedColumns(columns.map((column) => applyChoice(column, choices)));

  const candidates = refineRoles(await listFileColumns(table, options));
  const fileColumns = applyChoices(
    candidates.map((column, index) => linkUnitColumn(column, candidates[index + 1])),
  );
  const labelColumns = applyChoices(await listLabelColumns(table, fileColumns, { signal }));
  const columns = [...assignTestIndexes(fileColumns), ...labelColumns];
  return mapInSlices(columns, addReadingFormat, { signal });
}
