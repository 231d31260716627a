const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** Joins two immutable edits of `base`, key by key. Where both changed one value, `mine` wins. */
export function mergeChanges<T>(
  base: T | undefined,
  mine: T,
  theirs: T,
  whole: readonly string[],
): T {
  if (mine === base) return theirs;
  if (theirs === base || !isRecord(mine) || !isRecord(theirs)) return mine;
  const before: Record<string, unknown> = isRecord(base) ? base : {};
  const entries = Object.keys({ ...theirs, ...mine }).map((key) => {
    const keepsMine = whole.includes(key) && mine[key] !== before[key];
    return [key, keepsMine ? mine[key] : mergeChanges(before[key], mine[key], theirs[key], whole)];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
