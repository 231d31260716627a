import type { Assignment, ClassAssignmentsQuery, Day } from "@english-homework/core";
import { toAssignment } from "../assignments/rows";
import type { Database } from "../db/database";
import { badRequest } from "../http/errors";

/** Withdrawn assignments are left out. */
export async function listClassAssignments(
  db: Database,
  classId: string,
  today: Day,
  { due, limit, before }: ClassAssignmentsQuery,
): Promise<Assignment[]> {
  const inClass = db.selectFrom("assignments").selectAll().where("classId", "=", classId);
  const last =
    before &&
    (await inClass
      .where("id", "=", before)
      .executeTakeFirstOrThrow(() => badRequest("`before` is not an assignment of this class")));
  const [direction, beyond] =
    due === "upcoming" ? (["asc", ">"] as const) : (["desc", "<"] as const);
  const rows = await inClass
    .$if(due !== undefined, (all) => all.where("dueDate", due === "past" ? "<" : ">=", today))
    .where("withdrawnAt", "is", null)
    .where(({ eb, and, refTuple, tuple }) =>
      last
        ? eb(
            refTuple("dueDate", "createdAt", "id"),
            beyond,
            tuple(last.dueDate, last.createdAt, last.id),
          )
        : and([]),
    )
    .orderBy("dueDate", direction)
    .orderBy("createdAt", direction)
    .orderBy("id", direction)
    .limit(limit)
    .execute();
  return rows.map(toAssignment);
}
