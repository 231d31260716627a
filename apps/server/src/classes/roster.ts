import { academyDay, addDays, groupBy } from "@english-homework/core";
import { lockClass } from "../accounts/class-access";
import { handOut, takeBackMissed } from "../assignments/hand-out";
import type { Database } from "../db/database";
import { writeTransaction } from "../db/transactions";
import { recordChange, teacherIdsOf } from "../events/changes";

interface Enrolment {
  classId: string;
  studentId: string;
}

export interface Seats {
  classId: string;
  studentIds: string[];
}

// `seat` and `unseat` leave locking the class and telling people to their callers, so that an
// import can do those once for all its classes. They return how many students they changed.

/** Also gives the homework that is due from today or tomorrow on. */
export async function seat(
  trx: Database,
  { classId, studentIds }: Seats,
  { now, timeZone, skipToday }: { now: Date; timeZone: string; skipToday?: boolean | undefined },
) {
  const earlier = await trx
    .selectFrom("enrolments")
    .select(["studentId", "leftAt"])
    .where("classId", "=", classId)
    .where("studentId", "in", studentIds)
    .execute();
  const present = new Set(earlier.flatMap(({ studentId, leftAt }) => (leftAt ? [] : studentId)));
  const joinerIds = studentIds.filter((id) => !present.has(id));
  if (joinerIds.length === 0) return 0;
  await trx
    .insertInto("enrolments")
    .values(joinerIds.map((studentId) => ({ classId, studentId, leftAt: null })))
    .onConflict((conflict) =>
      conflict.columns(["classId", "studentId"]).doUpdateSet({ leftAt: null }),
    )
    .execute();

  const dueFrom = addDays(academyDay(now, timeZone), skipToday ? 1 : 0);
  for (const [leftAt, rows] of groupBy(earlier, (row) => row.leftAt)) {
    if (!leftAt) continue;
    const returning = { classId, studentIds: rows.map(({ studentId }) => studentId) };
    await takeBackMissed(trx, returning, { leftOn: academyDay(leftAt, timeZone), backOn: dueFrom });
  }
  await handOut(trx, { classId, studentIds: joinerIds, dueFrom });
  return joinerIds.length;
}

/** Their history stays, and is back in view if they rejoin. */
export async function unseat(trx: Database, { classId, studentIds }: Seats, now: Date) {
  const { numUpdatedRows } = await trx
    .updateTable("enrolments")
    .set({ leftAt: now.toISOString() })
    .where("classId", "=", classId)
    .where("studentId", "in", studentIds)
    .where("leftAt", "is", null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

function changeOne(
  db: Database,
  { classId, studentId }: Enrolment,
  change: (trx: Database, seats: Seats, timeZone: string) => Promise<number>,
) {
  return writeTransaction(db, async (trx) => {
    const { timeZone } = await lockClass(trx, classId);
    if ((await change(trx, { classId, studentIds: [studentId] }, timeZone)) === 0) return false;
    await recordChange(trx, [studentId, ...(await teacherIdsOf(trx, [classId]))]);
    return true;
  });
}

/** False when the student is already in. */
export function enrol(
  db: Database,
  joiner: Enrolment & { skipToday?: boolean | undefined },
  now: Date,
) {
  const { skipToday } = joiner;
  return changeOne(db, joiner, (trx, seats, timeZone) =>
    seat(trx, seats, { now, timeZone, skipToday }),
  );
}

/** False when the student wasn't in. */
export function unenrol(db: Database, leaver: Enrolment, now: Date) {
  return changeOne(db, leaver, (trx, seats) => unseat(trx, seats, now));
}
