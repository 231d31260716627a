import { academyDay, addDays } from "@english-homework/core";
import { handOut, takeBackMissed } from "../assignments/hand-out";
import type { Database } from "../db/database";
import { writeTransaction } from "../db/transactions";
import { recordChange, teacherIdsOf } from "../events/changes";
import { lockClass } from "../accounts/class-access";

interface Enrolment {
  classId: string;
  studentId: string;
}

/** Also gives the homework that is due from today or tomorrow on. Returns how many weren't in yet. */
export function enrolAll(
  db: Database,
  classId: string,
  studentIds: string[],
  now: Date,
  skipToday = false,
) {
  return writeTransaction(db, async (trx) => {
    const { timeZone } = await lockClass(trx, classId);
    const earlier = await trx
      .selectFrom("enrolments")
      .select(["studentId", "leftAt"])
      .where("classId", "=", classId)
      .where("studentId", "in", studentIds)
      .execute();
    const joined = await trx
      .insertInto("enrolments")
      .values(studentIds.map((studentId) => ({ classId, studentId, leftAt: null })))
      .onConflict((conflict) =>
        conflict
          .columns(["classId", "studentId"])
          .doUpdateSet({ leftAt: null })
          .where("enrolments.leftAt", "is not", null),
      )
      .returning("studentId")
      .execute();
    if (joined.length === 0) return 0;
    const dueFrom = addDays(academyDay(now, timeZone), skipToday ? 1 : 0);
    for (const { studentId, leftAt } of earlier) {
      if (!leftAt) continue;
      const away = { leftOn: academyDay(leftAt, timeZone), backOn: dueFrom };
      await takeBackMissed(trx, { classId, studentId }, away);
    }
    const joinedIds = joined.map(({ studentId }) => studentId);
    await handOut(trx, { classId, studentIds: joinedIds, dueFrom });
    await recordChange(trx, [...joinedIds, ...(await teacherIdsOf(trx, [classId]))]);
    return joined.length;
  });
}

/** Their history stays, and is back in view if they rejoin. Returns how many were in. */
export function unenrolAll(db: Database, classId: string, studentIds: string[], now: Date) {
  return writeTransaction(db, async (trx) => {
    await lockClass(trx, classId);
    const left = await trx
      .updateTable("enrolments")
      .set({ leftAt: now.toISOString() })
      .where("classId", "=", classId)
      .where("studentId", "in", studentIds)
      .where("leftAt", "is", null)
      .returning("studentId")
      .execute();
    if (left.length === 0) return 0;
    const leftIds = left.map(({ studentId }) => studentId);
    await recordChange(trx, [...leftIds, ...(await teacherIdsOf(trx, [classId]))]);
    return left.length;
  });
}

/** False when the student is already in. */
export async function enrol(
  db: Database,
  { classId, studentId, skipToday }: Enrolment & { skipToday?: boolean | undefined },
  now: Date,
) {
  return (await enrolAll(db, classId, [studentId], now, skipToday)) > 0;
}

/** False when the student wasn't in. */
export async function unenrol(db: Database, { classId, studentId }: Enrolment, now: Date) {
  return (await unenrolAll(db, classId, [studentId], now)) > 0;
}
