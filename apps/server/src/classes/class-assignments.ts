import type { Assignment, PageQuery } from "@english-homework/core";
import { toAssignment } from "../assignments/rows";
import type { Database } from "../db/database";
import { badRequest } from "../http/errors";

/** Latest due date first. Withdrawn assignments are left out. */
export async function listClassAssignments(
  db: Database,
  classId: string,
  { limit, before }: PageQuery,
): Promise<Assignment[]> {
  const inClass = db.selectFrom("assignments").selectAll().where("classId", "=", classId);
  const last =
    before &&
    (await inClass
      .where("id", "=", before)
      .executeTakeFirstOrThrow(() => badRequest("`before` is not an assignment of this class")));
  const rows = await inClass
    .where("withdrawnAt", "is", null)
    .where(({ eb, and, refTuple, tuple }) =>
      last
        ? eb(
            refTuple("dueDate", "createdAt", "id"),
            "<",
            tuple(last.dueDate, last.createdAt, last.id),
          )
        : and([]),
    )
    .orderBy("dueDate", "desc")
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(limit)
    .execute();
  return rows.map(toAssignment);
}
