/** Text that a spreadsheet would evaluate as a formula, or convert to a number or a date. */
const EVALUATED_TEXT_PATTERN = /^'*(\s*[=+\-@]|[\d.,:/%-]+$)/;

const NAME_SEPARATOR = ' | ';

/** Text that is already escaped gets a second apostrophe, so unescapeCellText is its inverse. */
export function escapeCellText(text: string): string {
  return EVALUATED_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeCellText(cell: string): string {
  return cell.startsWith("'") && EVALUATED_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Lists names in one cell. A bar inside a name is doubled. */
export function joinNames(names: readonly string[]): string {
  return names.map((name) => name.replaceAll('|', '||')).join(NAME_SEPARATOR);
}

export function splitNames(cell: string): string[] {
  return cell.split(NAME_SEPARATOR).map((name) => name.replaceAll('||', '|'));
}
