import { academyDay, addDays, groupBy, recordOf, type Day } from "@english-homework/core";
import { UNTIL_FINISHED } from "../assignments/shown-until";
import { loadWorks } from "../assignments/works";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { lastBackupAt } from "../installation/server-facts";
import { requireAcademy } from "./academies";
import type { Admin } from "./admin-log";
import { NAME_COLUMNS } from "./find-people";
import { listClasses } from "./list-classes";

const WEEK_MS = 7 * 86_400_000;

const mondayOf = (day: Day) => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));

/** The director's view of the week so far. */
export async function loadOverview({ db, now }: Context, admin: Admin) {
  const { id: academyId, timeZone } = await requireAcademy(db, admin);
  const to = academyDay(now(), timeZone);
  const from = mondayOf(to);
  const weekAgo = new Date(now().getTime() - WEEK_MS).toISOString();

  const [managed, assignments, waiting, disabled] = await Promise.all([
    listClasses(db, admin),
    loadAssignments(db, academyId, from, to),
    countWaiting(db, academyId),
    disabledIds(db, academyId),
  ]);
  const classIdOf = new Map(assignments.map(({ id, classId }) => [id, classId]));
  const works = await loadWorks(db, assignments, { timeZone });
  const worksIn = groupBy(
    works.filter(({ studentId }) => !disabled.has(studentId)),
    ({ assignmentId }) => classIdOf.get(assignmentId),
  );
  const classes = managed
    .filter(({ archived }) => !archived)
    .map((group) => ({
      ...group,
      completion: recordOf(worksIn.get(group.id) ?? [], to).completion,
      recordingsWaiting: waiting.get(group.id) ?? 0,
    }));
  const idleStudents = await listIdleStudents(db, academyId, to, weekAgo);
  const milestones = await milestonesOf(db, academyId);
  const backedUpAt = (await lastBackupAt({ db })) ?? null;
  return { from, to, classes, idleStudents, lastBackupAt: backedUpAt, ...milestones };
}

function loadAssignments(db: Database, academyId: string, from: Day, to: Day) {
  return db
    .selectFrom("classes")
    .innerJoin("assignments", "assignments.classId", "classes.id")
    .selectAll("assignments")
    .where((row) => row.and({ academyId, withdrawnAt: null }))
    .where((row) => row.between("dueDate", from, to))
    .execute();
}

/** A leaver who was only disabled would hold their class's figure down for good. */
async function disabledIds(db: Database, academyId: string): Promise<Set<string>> {
  const users = db.selectFrom("users").select("id");
  const rows = await users.where((user) => user.and({ academyId, active: 0 })).execute();
  return new Set(rows.map(({ id }) => id));
}

/** Recordings that no teacher has reviewed, by class. */
async function countWaiting(db: Database, academyId: string): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom("classes")
    .innerJoin("recordings", "recordings.classId", "classes.id")
    .select(({ fn }) => ["classId", fn.countAll<number>().as("count")])
    .where((row) => row.and({ academyId, status: "submitted" }))
    .groupBy("classId")
    .execute();
  return new Map(rows.map(({ classId, count }) => [classId, count]));
}

/** Those who owe homework and have not answered in any class for a week. Newcomers get that week. */
async function listIdleStudents(db: Database, academyId: string, today: Day, weekAgo: string) {
  const seats = await db
    .selectFrom("users")
    .innerJoin("enrolments", "enrolments.studentId", "users.id")
    .innerJoin("classes", "classes.id", "enrolments.classId")
    .select([...NAME_COLUMNS, "classes.name as className", "enrolments.leftAt"])
    .select(({ selectFrom, exists }) => [
      selectFrom("attempts")
        .select("attempts.createdAt")
        .whereRef("attempts.studentId", "=", "users.id")
        .whereRef("attempts.classId", "=", "classes.id")
        .orderBy("attempts.createdAt", "desc")
        .limit(1)
        .as("answeredAt"),
      exists(
        selectFrom("homework")
          .select("homework.dueDate")
          .whereRef("homework.studentId", "=", "users.id")
          .whereRef("homework.classId", "=", "classes.id")
          .where("homework.shownUntil", "=", UNTIL_FINISHED)
          .where("homework.dueDate", "<=", today),
      ).as("owesWork"),
    ])
    .where("users.academyId", "=", academyId)
    .where("users.active", "=", 1)
    .where("users.createdAt", "<=", weekAgo)
    .orderBy("classes.name")
    .orderBy("users.displayName")
    .execute();

  return [...groupBy(seats, ({ id }) => id).values()].flatMap((own) => {
    const current = own.filter(({ leftAt }) => leftAt === null);
    const lastAnswerAt =
      own
        .flatMap(({ answeredAt }) => answeredAt ?? [])
        .sort()
        .at(-1) ?? null;
    if ((lastAnswerAt ?? "") > weekAgo || !current.some(({ owesWork }) => owesWork)) return [];
    const { id, loginId, displayName, englishName } = own[0];
    const classNames = current.map(({ className }) => className);
    return { id, loginId, displayName, englishName, classNames, lastAnswerAt };
  });
}

/** How far a new academy is on its way to the first homework. */
async function milestonesOf(db: Database, academyId: string) {
  const { teacher, textbook, homework } = await db
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(
        selectFrom("users")
          .select("id")
          .where((user) => user.and({ academyId, role: "teacher", active: 1 })),
      ).as("teacher"),
      exists(selectFrom("textbooks").select("id").where("academyId", "=", academyId)).as(
        "textbook",
      ),
      exists(
        selectFrom("classes")
          .innerJoin("assignments", "assignments.classId", "classes.id")
          .select("assignments.id")
          .where("classes.academyId", "=", academyId),
      ).as("homework"),
    ])
    .executeTakeFirstOrThrow();
  return {
    hasTeacher: Boolean(teacher),
    hasTextbook: Boolean(textbook),
    hasHomework: Boolean(homework),
  };
}
