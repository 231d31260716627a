import { addDays, daysBetween, type Day, type ParentComment } from "@english-homework/core";
import { lockOwnClass } from "../accounts/class-access";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { writeTransaction } from "../db/transactions";
import { forbidden } from "../http/errors";

/**
 * "The last four weeks" moves each day, and a comment written yesterday must still be there. So
 * one counts for a range whose ends are this near to its own, and never over a quarter of it away.
 */
const NEAR_DAYS = 6;

/** Each student's comment for this very range, or else the latest for one that is nearly it. */
export async function loadParentComments(
  db: Database,
  classId: string,
  studentIds: string[],
  { from, to }: { from: Day; to: Day },
): Promise<Map<string, string>> {
  const near = Math.min(NEAR_DAYS, Math.floor(daysBetween(from, to) / 4));
  const rows = await db
    .selectFrom("parentComments")
    .selectAll()
    .where("studentId", "in", studentIds)
    .where("classId", "=", classId)
    .where(({ between }) => between("lastDay", addDays(to, -near), addDays(to, near)))
    .where(({ between }) => between("firstDay", addDays(from, -near), addDays(from, near)))
    .orderBy("savedAt")
    .execute();
  const exact = rows.filter(({ firstDay, lastDay }) => firstDay === from && lastDay === to);
  return new Map([...rows, ...exact].map(({ studentId, comment }) => [studentId, comment]));
}

export function saveParentComment(
  { db, now }: Context,
  teacherId: string,
  { classId, studentId }: { classId: string; studentId: string },
  { from, to, comment }: ParentComment,
): Promise<void> {
  return writeTransaction(db, async (trx) => {
    await lockOwnClass(trx, classId, teacherId);
    await trx
      .selectFrom("enrolments")
      .select("studentId")
      .where("classId", "=", classId)
      .where("studentId", "=", studentId)
      .where("leftAt", "is", null)
      .forShare()
      .executeTakeFirstOrThrow(forbidden);
    const saved = { comment: comment.trim(), savedAt: now().toISOString() };
    await trx
      .insertInto("parentComments")
      .values({ studentId, classId, firstDay: from, lastDay: to, ...saved })
      .onConflict((conflict) =>
        conflict.columns(["studentId", "classId", "lastDay", "firstDay"]).doUpdateSet(saved),
      )
      .execute();
  });
}
