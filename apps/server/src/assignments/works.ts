import { academyDay, groupBy, type Work } from "@english-homework/core";
import type { Database } from "../db/database";
import type { AssignmentsTable } from "../db/tables";
import { activitiesOf, owedOf } from "./rows";
import { selectHomework } from "./select-homework";

export interface AssignedWork extends Work {
  assignmentId: string;
  studentId: string;
}

/**
 * Every student's share of these assignments, or some students', in the assignments' order: what
 * `recordOf` works from. Of a leaver's, it leaves out what fell due after they left, unless they
 * had started it.
 */
export async function loadWorks(
  db: Database,
  assignments: readonly AssignmentsTable[],
  { studentIds, timeZone }: { studentIds?: string[] | undefined; timeZone: string },
): Promise<AssignedWork[]> {
  if (assignments.length === 0) return [];
  const ids = assignments.map(({ id }) => id);
  const [given, started] = await Promise.all([
    selectHomework(db)
      .selectAll("homework")
      .select("enrolments.leftAt")
      .where("homework.assignmentId", "in", ids)
      .$if(studentIds !== undefined, (rows) =>
        rows.where("homework.studentId", "in", studentIds ?? []),
      )
      .execute(),
    db
      .selectFrom("progress")
      .select(["assignmentId", "studentId", "activityType", "itemsDone", "score", "late"])
      .where("assignmentId", "in", ids)
      .$if(studentIds !== undefined, (rows) => rows.where("studentId", "in", studentIds ?? []))
      .execute(),
  ]);
  const givenTo = groupBy(given, (row) => row.assignmentId);
  const progressOn = groupBy(started, (row) => row.assignmentId);

  return assignments.flatMap((assignment) => {
    const activities = activitiesOf(assignment);
    const progressOf = groupBy(progressOn.get(assignment.id) ?? [], (row) => row.studentId);
    return (givenTo.get(assignment.id) ?? [])
      .filter(
        ({ studentId, leftAt, dueDate }) =>
          leftAt === null || progressOf.has(studentId) || dueDate <= academyDay(leftAt, timeZone),
      )
      .map((homework) => ({
        assignmentId: assignment.id,
        studentId: homework.studentId,
        dueDate: homework.dueDate,
        closed: assignment.closedAt !== null,
        excused: homework.excused === 1,
        activities: owedOf(activities, homework).map(({ activityType, itemsTotal }) => {
          const own = progressOf.get(homework.studentId);
          const row = own?.find((each) => each.activityType === activityType);
          const { itemsDone = 0, score = null } = row ?? {};
          return { activityType, itemsTotal, itemsDone, score, late: row?.late === 1 };
        }),
      }));
  });
}
