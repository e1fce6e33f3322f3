/** File systems allow 255 bytes, and one code point takes up to four. */
const MAX_STEM_CODE_POINTS = 60;

/** Reserved in a path or a URI, whitespace, control characters and text direction overrides. */
const UNSAFE_CHARACTERS =
  /[\s\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%&;=+^`{}[\].-]+/g;

/** Joins `parts`, which may hold user text: (['Limpid', 'A/B é'], 'csv') is "Limpid-A-B-é.csv". */
export function createFileName(parts: readonly string[], extension: string): string {
  const codePoints = Array.from(parts.join('-').replace(UNSAFE_CHARACTERS, '-'));
  const stem = codePoints.slice(0, MAX_STEM_CODE_POINTS).join('').replace(/^-|-$/g, '');
  return `${stem || 'Limpid'}.${extension}`;
}
