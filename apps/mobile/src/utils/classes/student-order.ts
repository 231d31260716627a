import type { StudentSummary } from "./student-summary";

export const STUDENT_SORTS = ["leastDone", "name", "score"] as const;
export type StudentSort = (typeof STUDENT_SORTS)[number];

const collator = new Intl.Collator(undefined, { numeric: true });

/** Puts those with nothing due, or no score yet, after everyone else. */
const LAST = 101;

const RANKS: Record<StudentSort, (summary: StudentSummary) => number> = {
  leastDone: (summary) => summary.completion ?? LAST,
  name: () => 0,
  score: (summary) => summary.score ?? LAST,
};

export function sortStudents(summaries: StudentSummary[], sort: StudentSort): StudentSummary[] {
  const rank = RANKS[sort];
  return [...summaries].sort(
    (a, b) => rank(a) - rank(b) || collator.compare(a.student.displayName, b.student.displayName),
  );
}

/**
 * Rows in the places that they were given. One that no longer passes the filter stays, one who left
 * the class goes, and a newcomer joins at the end.
 */
export function keepPlaces(
  heldIds: string[],
  wanted: StudentSummary[],
  everyone: StudentSummary[],
): StudentSummary[] {
  const byId = new Map(everyone.map((summary) => [summary.student.id, summary]));
  const ids = new Set([...heldIds, ...wanted.map((summary) => summary.student.id)]);
  return [...ids].flatMap((id) => byId.get(id) ?? []);
}
