const MAX_PREVIEW_LENGTH = 160;

/** A note as one paragraph, shortened for a list. Its editor shows all of it. */
export function formatNotePreview(note: string): string {
  const text = note.trim().replace(/\s+/g, ' ');
  if (text.length <= MAX_PREVIEW_LENGTH) return text;
  // A cut must not leave the first half of a surrogate pair.
  return `${text.slice(0, MAX_PREVIEW_LENGTH).replace(/[\ud800-\udbff]$/, '')}…`;
}
