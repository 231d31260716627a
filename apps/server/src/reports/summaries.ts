import { groupBy, recordOf, skillScoresOf, type Day } from "@english-homework/core";
import { loadWorks } from "../assignments/works";
import type { Database } from "../db/database";
import { idsOf, type ReportedClass } from "./reported-classes";

/** Reads the homework due in a range once for all the students, and gives each one's figures. */
export async function loadSummaries(
  db: Database,
  classesOf: ReadonlyMap<string, ReportedClass[]>,
  { from, to }: { from: Day; to: Day },
  { today, timeZone }: { today: Day; timeZone: string },
) {
  const assignments = await db
    .selectFrom("assignments")
    .selectAll()
    .where("classId", "in", [...new Set([...classesOf.values()].flatMap(idsOf))])
    .where("withdrawnAt", "is", null)
    .where("dueDate", ">=", from)
    .where("dueDate", "<=", to)
    .execute();
  const classIdOf = new Map(assignments.map(({ id, classId }) => [id, classId]));
  const works = await loadWorks(db, assignments, { studentIds: [...classesOf.keys()], timeZone });
  const worksOf = groupBy(works, (work) => work.studentId);

  return function summaryOf(studentId: string) {
    const own = (worksOf.get(studentId) ?? []).filter(({ assignmentId }) =>
      classesOf.get(studentId)?.some(({ id }) => id === classIdOf.get(assignmentId)),
    );
    return { ...recordOf(own, today), skills: skillScoresOf(own) };
  };
}
