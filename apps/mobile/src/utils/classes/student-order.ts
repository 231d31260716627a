import type { Standing } from "./standing";

export const STUDENT_SORTS = ["leastDone", "name", "score"] as const;
export type StudentSort = (typeof STUDENT_SORTS)[number];

const collator = new Intl.Collator(undefined, { numeric: true });

/** Puts those with nothing due, or no score yet, after everyone else. */
const LAST = 101;

const RANKS: Record<StudentSort, (standing: Standing) => number> = {
  leastDone: (standing) => standing.completion ?? LAST,
  name: () => 0,
  score: (standing) => standing.latestScore ?? LAST,
};

export function sortStudents(standings: Standing[], sort: StudentSort): Standing[] {
  const rank = RANKS[sort];
  return [...standings].sort(
    (a, b) => rank(a) - rank(b) || collator.compare(a.student.displayName, b.student.displayName),
  );
}

/**
 * Rows in the places that they were given. One that no longer passes the filter stays, one who left
 * the class goes, and a newcomer joins at the end.
 */
export function keepPlaces(
  heldIds: string[],
  wanted: Standing[],
  everyone: Standing[],
): Standing[] {
  const byId = new Map(everyone.map((standing) => [standing.student.id, standing]));
  const ids = new Set([...heldIds, ...wanted.map((standing) => standing.student.id)]);
  return [...ids].flatMap((id) => byId.get(id) ?? []);
}
