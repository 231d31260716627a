import { academyDay, groupBy, type ActivityType, type Work } from "@english-homework/core";
import { sql } from "kysely";
import type { Database } from "../db/database";
import type { AssignmentsTable, Flag } from "../db/tables";
import { activitiesOf, owedOf } from "./rows";
import { selectHomework } from "./select-homework";

export interface AssignedWork extends Work {
  assignmentId: string;
  studentId: string;
}

type Marks = Partial<Record<ActivityType, [itemsDone: number, score: number | null, late: Flag]>>;

/** A homework row's `Marks`, without the braces. A row for each activity takes twice as long to read. */
const MARKS = sql<string | null>`(
  select string_agg(
    '"' || "activityType" || '":[' || "itemsDone" || ',' || coalesce(cast(score as text), 'null') || ',' || late || ']',
    ','
  ) from progress
  where progress."assignmentId" = homework."assignmentId" and progress."studentId" = homework."studentId"
)`;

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
  let query = selectHomework(db)
    .select(["homework.assignmentId", "homework.studentId", "homework.dueDate"])
    .select(["homework.excused", "homework.excusedActivities", "enrolments.leftAt"])
    .select(MARKS.as("marks"))
    .where("homework.assignmentId", "in", ids);
  if (studentIds) query = query.where("homework.studentId", "in", studentIds);
  const whileEnrolled = (await query.execute()).filter(
    ({ leftAt, marks, dueDate }) =>
      leftAt === null || marks !== null || dueDate <= academyDay(leftAt, timeZone),
  );
  const givenTo = groupBy(whileEnrolled, (row) => row.assignmentId);

  return assignments.flatMap((assignment) => {
    const activities = activitiesOf(assignment);
    return (givenTo.get(assignment.id) ?? []).map((homework) => {
      const marks: Marks = JSON.parse(`{${homework.marks ?? ""}}`);
      return {
        assignmentId: assignment.id,
        studentId: homework.studentId,
        dueDate: homework.dueDate,
        closed: assignment.closedAt !== null,
        excused: homework.excused === 1,
        activities: owedOf(activities, homework).map(({ activityType, itemsTotal }) => {
          const [itemsDone, score, late] = marks[activityType] ?? [0, null, 0];
          return { activityType, itemsTotal, itemsDone, score, late: late === 1 };
        }),
      };
    });
  });
}
