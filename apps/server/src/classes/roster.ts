import { academyDay } from "@english-homework/core";
import { handOut, takeBackMissed } from "../assignments/hand-out";
import type { Database } from "../db/database";
import { writeTransaction } from "../db/transactions";
import { recordChange } from "../events/changes";
import { lockClass } from "../accounts/class-access";

interface Enrolment {
  classId: string;
  studentId: string;
}

/** Also gives the homework that is due from today on. False when the student is already in. */
export function enrol(db: Database, { classId, studentId }: Enrolment, now: Date) {
  return writeTransaction(db, async (trx) => {
    const { teacherId, timeZone } = await lockClass(trx, classId);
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
    const today = academyDay(now, timeZone);
    if (earlier?.leftAt) {
      const away = { leftOn: academyDay(earlier.leftAt, timeZone), backOn: today };
      await takeBackMissed(trx, { classId, studentId }, away);
    }
    await handOut(trx, { classId, studentId, dueFrom: today });
    await recordChange(trx, [studentId, teacherId]);
    return true;
  });
}

/** The student's history stays, and is back in view if they rejoin. False when they weren't in. */
export function unenrol(db: Database, { classId, studentId }: Enrolment, now: Date) {
  return writeTransaction(db, async (trx) => {
    const { teacherId } = await lockClass(trx, classId);
    const left = await trx
      .updateTable("enrolments")
      .set({ leftAt: now.toISOString() })
      .where("classId", "=", classId)
      .where("studentId", "=", studentId)
      .where("leftAt", "is", null)
      .returning("studentId")
      .executeTakeFirst();
    if (left) await recordChange(trx, [studentId, teacherId]);
    return left !== undefined;
  });
}

/** False when that is already the class's teacher. */
export function setTeacher(db: Database, classId: string, teacherId: string | null) {
  return writeTransaction(db, async (trx) => {
    const { teacherId: previous } = await lockClass(trx, classId);
    if (previous === teacherId) return false;
    await trx.updateTable("classes").set({ teacherId }).where("id", "=", classId).execute();
    await recordChange(trx, [previous, teacherId]);
    return true;
  });
}
