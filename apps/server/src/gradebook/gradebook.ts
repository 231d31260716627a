import {
  academyDay,
  completionOf,
  groupBy,
  meanScoreOf,
  outcomeOf,
  recordOf,
  type Day,
  type Gradebook,
  type GradebookCell,
  type GradebookQuery,
} from "@english-homework/core";
import { requireTeacherOf } from "../accounts/class-access";
import type { Actor } from "../accounts/profiles";
import { toAssignment } from "../assignments/rows";
import { loadWorks, type AssignedWork } from "../assignments/works";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { ApiError } from "../http/errors";

/** Over six years at three lessons a week. */
const MAX_ASSIGNMENTS = 1000;

/** A class's students by its assignments. One who left has a row wherever they have work. */
export async function loadGradebook(
  { db, now }: Context,
  teacher: Actor,
  classId: string,
  query: GradebookQuery,
): Promise<Gradebook> {
  await requireTeacherOf(db, classId, teacher.id);
  const { timeZone } = teacher;
  const today = academyDay(now(), timeZone);
  const assignments = await loadAssignments(db, classId, query);
  const studentIds = query.studentIds?.split(",");
  const [members, works] = await Promise.all([
    loadMembers(db, classId),
    loadWorks(db, assignments, { studentIds, timeZone }),
  ]);
  const worksOf = groupBy(works, (work) => work.studentId);
  const students = members
    .filter(({ id }) => studentIds?.includes(id) ?? true)
    .filter(({ id, leftAt }) => leftAt === null || worksOf.has(id))
    .map(({ leftAt, ...student }) => {
      const own = worksOf.get(student.id) ?? [];
      return {
        ...student,
        ...recordOf(own, today),
        leftOn: leftAt && academyDay(leftAt, timeZone),
        cells: own.map((work) => toCell(work, today)),
      };
    });
  return { assignments: assignments.map(toAssignment), students };
}

function toCell(work: AssignedWork, today: Day): GradebookCell {
  return {
    assignmentId: work.assignmentId,
    outcome: outcomeOf(work, today),
    score: meanScoreOf(work.activities),
    completion: completionOf(work.activities),
  };
}

async function loadAssignments(db: Database, classId: string, { from, to }: GradebookQuery) {
  let query = db
    .selectFrom("assignments")
    .selectAll()
    .where("classId", "=", classId)
    .where("withdrawnAt", "is", null);
  if (from) query = query.where("dueDate", ">=", from);
  if (to) query = query.where("dueDate", "<=", to);
  const rows = await query
    .orderBy("dueDate")
    .orderBy("createdAt")
    .orderBy("id")
    .limit(MAX_ASSIGNMENTS + 1)
    .execute();
  if (rows.length <= MAX_ASSIGNMENTS) return rows;
  const message = `These dates hold over ${MAX_ASSIGNMENTS} assignments. Choose fewer days`;
  throw new ApiError(422, "range_too_large", message);
}

function loadMembers(db: Database, classId: string) {
  return db
    .selectFrom("enrolments")
    .innerJoin("users", "users.id", "enrolments.studentId")
    .select([
      "users.id",
      "users.loginId",
      "users.displayName",
      "users.englishName",
      "enrolments.leftAt",
    ])
    .where("enrolments.classId", "=", classId)
    .orderBy("users.displayName")
    .orderBy("users.id")
    .execute();
}
