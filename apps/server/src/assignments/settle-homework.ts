import { finishedOn, groupBy, isLate, type Day, type Progress } from "@english-homework/core";
import type { Database } from "../db/database";
import { flag, type AssignmentsTable, type HomeworkTable } from "../db/tables";
import { SUMMARY_COLUMNS, toProgress, withUntouched } from "./progress-rows";
import { activitiesOf, owedOf } from "./rows";
import { lastDayShown } from "./shown-until";

/**
 * Derives each student's due date, lateness and place on Today, after a teacher changed the
 * assignment or a student's share of it. Lock the class first.
 */
export async function settleHomework(trx: Database, assignment: AssignmentsTable, zone: string) {
  // This waits for answers under way and holds back new ones, so it comes before the progress.
  const given = await trx
    .selectFrom("homework")
    .selectAll()
    .where("assignmentId", "=", assignment.id)
    .orderBy("studentId")
    .forNoKeyUpdate()
    .execute();
  const started = await trx
    .selectFrom("progress")
    .select(SUMMARY_COLUMNS)
    .where("assignmentId", "=", assignment.id)
    .execute();
  const progressOf = groupBy(started.map(toProgress), (row) => row.studentId);

  const changed = [];
  for (const homework of given) {
    const progress = progressOf.get(homework.studentId) ?? [];
    const days = daysOf(assignment, homework, progress, zone);
    await settleLateness(trx, progress, days.dueDate, zone);
    const { studentId, dueDate, finishedOn, shownUntil } = homework;
    const isSame =
      days.dueDate === dueDate && days.finishedOn === finishedOn && days.shownUntil === shownUntil;
    if (!isSame) changed.push({ studentId, days });
  }

  // Most of a class ends up with the same values, which then take one statement.
  for (const group of groupBy(changed, ({ days }) => JSON.stringify(days)).values()) {
    const studentIds = group.map(({ studentId }) => studentId);
    await trx
      .updateTable("homework")
      .set(group[0].days)
      .where("assignmentId", "=", assignment.id)
      .where("studentId", "in", studentIds)
      .execute();
  }
}

function daysOf(
  assignment: AssignmentsTable,
  homework: HomeworkTable,
  started: Progress[],
  zone: string,
) {
  const { extendedTo, studentId, excused } = homework;
  const owed = { ...assignment, activities: owedOf(activitiesOf(assignment), homework) };
  const days = {
    dueDate: extendedTo && extendedTo > assignment.dueDate ? extendedTo : assignment.dueDate,
    finishedOn: finishedOn(withUntouched(owed, studentId, started), zone),
  };
  return { ...days, shownUntil: lastDayShown({ ...assignment, ...days, excused }) };
}

async function settleLateness(trx: Database, started: Progress[], dueDate: Day, zone: string) {
  for (const { assignmentId, studentId, activityType, updatedAt, late } of started) {
    if (isLate(updatedAt, dueDate, zone) === late) continue;
    await trx
      .updateTable("progress")
      .set((row) => ({ late: flag(!late), revision: row("revision", "+", 1) }))
      .where("assignmentId", "=", assignmentId)
      .where("studentId", "=", studentId)
      .where("activityType", "=", activityType)
      .execute();
  }
}
