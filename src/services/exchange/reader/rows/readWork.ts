// Additions and maintenance: from the app's own columns, and from a yes/no column per item.
import { isBuiltInMaintenanceItemId } from '../../../logbook/builtInMaintenanceItems';
import {
  type Addition,
  additionSchema,
  type Entry,
  maintenanceEventSchema,
} from '../../../logbook/records/entries';
import { memoize } from '../../memoize';
import { splitNames, unescapeCellText } from '../../spreadsheetText';
import { parseUngroupedNumber } from '../cells/parseQuantity';
import { parseUnit } from '../cells/sourceUnits';
import { isBlankCell } from '../cells/words';
import { type Column, type ColumnRole, createRowLabelGetter } from '../columns/column';
import { getCell, type Row } from '../table/row';
import type { ReportSkip } from './skippedCell';

type AdditionFields = Omit<Addition, keyof Entry>;

interface MaintenanceFields {
  items: { itemId: string; name?: string }[];
  replacedPct?: number;
}

interface WorkReader {
  readAddition: (row: Row) => AdditionFields | undefined;
  readMaintenance: (row: Row) => MaintenanceFields | undefined;
}

const YES_PATTERN =
  /^(true|t|yes|y|x|1|ok|done|s[ií]|verdadero|hecho|oui|vrai|fait|[✓✔✅☑]\ufe0f?)$/i;
const NO_PATTERN = /^(false|f|no|n|0|falso|non|faux)$/i;

const ADDITION_ROLES: ColumnRole[] = ['itemId', 'chemical', 'strength', 'amount', 'unit', 'cost'];
/** No cell holds it: see trimCell. */
const CELL_SEPARATOR = '\0';

const additionFieldsSchema = additionSchema.pick({
  chemicalId: true,
  name: true,
  strengthPct: true,
  amount: true,
  unit: true,
  cost: true,
});
const maintenanceFieldsSchema = maintenanceEventSchema.pick({ items: true, replacedPct: true });

/** Undefined for an empty cell. NaN, which the schemas reject, for text that is not a number. */
function parseOptionalNumber(cell: string): number | undefined {
  return cell === '' ? undefined : (parseUngroupedNumber(cell) ?? NaN);
}

export function createWorkReader(columns: readonly Column[], reportSkip: ReportSkip): WorkReader {
  const indexByRole = new Map(columns.map(({ role, index }) => [role, index]));
  const itemColumns = columns.filter(({ role }) => isBuiltInMaintenanceItemId(role));
  const getNumber = memoize(parseOptionalNumber);
  const getUnit = memoize(parseUnit);
  const getRowLabel = createRowLabelGetter(columns);

  function getText(row: Row, role: ColumnRole): string {
    return unescapeCellText(getCell(row, indexByRole.get(role)));
  }

  const additionIndexes = ADDITION_ROLES.map((role) => indexByRole.get(role));
  const parseAddition = memoize((joinedCells: string) => {
    const [chemicalId, name, strength = '', amount = '', unit = '', cost = ''] = joinedCells
      .split(CELL_SEPARATOR)
      .map(unescapeCellText);
    return additionFieldsSchema.safeParse({
      chemicalId,
      name,
      strengthPct: getNumber(strength),
      amount: getNumber(amount),
      unit: getUnit(unit),
      cost: getNumber(cost),
    }).data;
  });

  function readAddition(row: Row): AdditionFields | undefined {
    const name = getText(row, 'chemical');
    if (name === '' && getText(row, 'amount') === '') return undefined;
    const cells = additionIndexes.map((index) => getCell(row, index));
    const data = parseAddition(cells.join(CELL_SEPARATOR));
    if (!data) reportSkip(row, 'incompleteAddition', name);
    return data;
  }

  function readListedItems(row: Row, namesText: string): MaintenanceFields | undefined {
    const itemIds = getText(row, 'itemId').split(' ');
    const { data } = maintenanceFieldsSchema.safeParse({
      items: splitNames(namesText).map((name, index) => ({ itemId: itemIds[index], name })),
      replacedPct: getNumber(getText(row, 'replacedPct')),
    });
    if (!data) reportSkip(row, 'incompleteMaintenance', namesText);
    return data;
  }

  function isItemDone(row: Row, column: Column): boolean {
    if (column.rowLabel !== undefined && column.rowLabel !== getRowLabel(row)) return false;
    const cell = getCell(row, column.index);
    if (YES_PATTERN.test(cell)) return true;
    if (!NO_PATTERN.test(cell) && !isBlankCell(cell)) reportSkip(row, 'notYesOrNo', cell, column);
    return false;
  }

  function readMaintenance(row: Row): MaintenanceFields | undefined {
    const namesText = getText(row, 'maintenance');
    if (namesText !== '') return readListedItems(row, namesText);
    const doneColumns = itemColumns.filter((column) => isItemDone(row, column));
    if (doneColumns.length === 0) return undefined;
    const itemIds = new Set(doneColumns.map(({ role }) => role));
    return { items: [...itemIds].map((itemId) => ({ itemId })) };
  }

  return { readAddition, readMaintenance };
}
