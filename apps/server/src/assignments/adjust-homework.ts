import { ACTIVITY_TYPES, type Day, type Excusal } from "@english-homework/core";
import type { Updateable } from "kysely";
import type { Actor } from "../accounts/profiles";
import type { Context } from "../context";
import { flag, type AssignmentsTable, type HomeworkTable } from "../db/tables";
import { ApiError, badRequest, notFound } from "../http/errors";
import { changeAssignment } from "./change-assignment";
import { excusedActivitiesOf, toAssignment } from "./rows";

type Adjust = (homework: HomeworkTable, assignment: AssignmentsTable) => Updateable<HomeworkTable>;

/** Changes one student's share of an assignment. Their answers and progress stay as they are. */
function adjustHomework(
  context: Context,
  teacher: Actor,
  { id, studentId }: { id: string; studentId: string },
  adjust: Adjust,
) {
  return changeAssignment(context, teacher, id, async (trx, assignment) => {
    const key = { assignmentId: id, studentId };
    const homework = await trx
      .selectFrom("homework")
      .selectAll()
      .where((row) => row.and(key))
      .executeTakeFirstOrThrow(notFound);
    await trx
      .updateTable("homework")
      .set(adjust(homework, assignment))
      .where((row) => row.and(key))
      .execute();
    return {};
  });
}

/** Excuses a student from an assignment or from one of its activities, or takes that back. */
export function setExcused(
  context: Context,
  teacher: Actor,
  target: Excusal & { id: string },
  excused: boolean,
) {
  const { activityType } = target;
  return adjustHomework(context, teacher, target, (homework, assignment) => {
    if (!activityType) return { excused: flag(excused) };
    const { activityTypes } = toAssignment(assignment);
    if (!activityTypes.includes(activityType)) {
      throw badRequest("activityType: not an activity of this assignment");
    }
    const before = homework.excused ? activityTypes : excusedActivitiesOf(homework);
    const after = ACTIVITY_TYPES.filter((type) =>
      type === activityType ? excused : before.includes(type),
    );
    // With no activity left it is the assignment that is excused, so the list never holds them all.
    if (after.length === activityTypes.length) return { excused: 1 };
    return { excused: 0, excusedActivities: JSON.stringify(after) };
  });
}

/** Gives one student a later date than the class's, or with null the class's again. */
export function setLaterDate(
  context: Context,
  teacher: Actor,
  target: { id: string; studentId: string },
  extendedTo: Day | null,
) {
  return adjustHomework(context, teacher, target, (_, { dueDate }) => {
    if (extendedTo === null || extendedTo > dueDate) return { extendedTo };
    throw new ApiError(422, "not_later", `The class's date is ${dueDate}. Choose a later one`);
  });
}
