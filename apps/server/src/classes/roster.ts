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

/** Also gives the homework that is due from today or tomorrow on. False when the student is already in. */
export function enrol(
  db: Database,
  { classId, studentId, skipToday }: Enrolment & { skipToday?: boolean | undefined },
  now: Date,
) {
  return writeTransaction(db, async (trx) => {
    const { timeZone } = await lockClass(trx, classId);
    const earlier = await trx
      .selectFrom("enrolments")
      .select("leftAt")
      .where((row) => row.and({ classId, studentId }))
      .executeTakeFirst();
    const joined = await trx
      .insertInto("enrolments")
      .values({ classId, studentId, leftAt: null })
      .onConflict((conflict) =>
        conflict
          .columns(["classId", "studentId"])
          .doUpdateSet({ leftAt: null })
          .where("enrolments.leftAt", "is not", null),
      )
      .returning("studentId")
      .executeTakeFirst();
    if (!joined) return false;
    const dueFrom = addDays(academyDay(now, timeZone), skipToday ? 1 : 0);
    if (earlier?.leftAt) {
      const away = { leftOn: academyDay(earlier.leftAt, timeZone), backOn: dueFrom };
      await takeBackMissed(trx, { classId, studentId }, away);
    }
    await handOut(trx, { classId, studentId, dueFrom });
    await recordChange(trx, [studentId, ...(await teacherIdsOf(trx, [classId]))]);
    return true;
  });
}

/** The student's history stays, and is back in view if they rejoin. False when they weren't in. */
export function unenrol(db: Database, { classId, studentId }: Enrolment, now: Date) {
  return writeTransaction(db, async (trx) => {
    await lockClass(trx, classId);
    const left = await trx
      .updateTable("enrolments")
      .set({ leftAt: now.toISOString() })
      .where("classId", "=", classId)
      .where("studentId", "=", studentId)
      .where("leftAt", "is", null)
      .returning("studentId")
      .executeTakeFirst();
    if (left) await recordChange(trx, [studentId, ...(await teacherIdsOf(trx, [classId]))]);
    return left !== undefined;
  });
}
