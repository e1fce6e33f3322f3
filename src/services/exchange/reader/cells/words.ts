/** Cells that say "not tested". */
const BLANK_PATTERN =
  /^([-–—−_.?/*\s]*|#?n\.?\/?[adt]\.?|s\/[od]|nan|null|undefined|not (tested|measured|taken)|untested|non (mesur|test)[ée]e?|no medido|sin (datos?|medir))$/i;

/** "Â°" is how Excel saves the degree sign of a UTF-8 file that it opened as Windows-1252. */
const DEGREE_SIGN_PATTERN = /Â?[°ºª˚]/g;

export function isBlankCell(cell: string): boolean {
  return cell === '' || BLANK_PATTERN.test(cell);
}

/** Lower-case words without accents or punctuation: "T.A.C. (°f)" is ["tac", "deg", "f"]. */
export function splitWords(text: string): string[] {
  return text
    .replace(DEGREE_SIGN_PATTERN, '°')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/([A-Z])([A-Z][a-z]{2})/g, '$1 $2')
    .toLowerCase()
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/\bdpd\W*(?=[13]\b)/g, 'dpd')
    .replaceAll('°', ' deg ')
    .replaceAll('%', ' percent ')
    .replaceAll('‰', ' ppt ')
    .replaceAll('μ', 'u')
    .split(/[^a-z\d]+/)
    .filter((word) => word !== '');
}
