/** The `records` whose id is not that of any of `omittedRecords`. */
export function omitById<T extends { id: string }>(
  records: readonly T[],
  omittedRecords: readonly T[],
): T[] {
  const omittedIds = new Set(omittedRecords.map(({ id }) => id));
  return records.filter(({ id }) => !omittedIds.has(id));
}
