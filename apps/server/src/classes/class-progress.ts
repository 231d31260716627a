import { groupBy, type ClassProgress } from "@english-homework/core";
import { loadAdjustments } from "../assignments/adjustments";
import { joinProgress } from "../assignments/homework";
import { activitiesOf, toAssignment } from "../assignments/rows";
import type { Database } from "../db/database";
import { SUMMARY_COLUMNS, toProgress } from "../assignments/progress-rows";
import { selectAssignmentsIn, selectHomeworkIn, type Scope } from "./scope";

export async function loadClassProgress(db: Database, scope: Scope): Promise<ClassProgress> {
  const homework = selectHomeworkIn(db, scope);
  const [assignments, given, started] = await Promise.all([
    selectAssignmentsIn(db, scope).selectAll().orderBy("dueDate").orderBy("createdAt").execute(),
    homework.select(["homework.assignmentId", "homework.studentId"]).execute(),
    joinProgress(homework).select(SUMMARY_COLUMNS).execute(),
  ]);
  const adjustments = await loadAdjustments(db, selectAssignmentsIn(db, scope).select("id"));
  const givenTo = groupBy(given, (row) => row.assignmentId);
  return {
    assignments: assignments.map((row) => ({
      ...toAssignment(row),
      activities: activitiesOf(row),
      studentIds: givenTo.get(row.id)?.map(({ studentId }) => studentId) ?? [],
      adjustments: adjustments.get(row.id),
    })),
    progress: started.map(toProgress),
  };
}
