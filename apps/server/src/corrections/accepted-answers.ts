import type { AcceptedAnswer, PageQuery } from "@english-homework/core";
import type { Database } from "../db/database";
import { badRequest } from "../http/errors";
import { withQuotedItems } from "../textbooks/items";

/** All of an academy's, latest first. */
export async function listAcceptedAnswers(
  db: Database,
  academyId: string,
  { limit, before }: PageQuery,
): Promise<AcceptedAnswer[]> {
  const accepted = db
    .selectFrom("corrections")
    .selectAll("corrections")
    .where("corrections.academyId", "=", academyId)
    .where("corrections.kind", "=", "accepted");
  const last =
    before &&
    (await accepted
      .where("id", "=", before)
      .executeTakeFirstOrThrow(() => badRequest("`before` is not an accepted answer")));
  const rows = await accepted
    .innerJoin("users", "users.id", "corrections.teacherId")
    .select("users.displayName")
    .where(({ eb, and, refTuple, tuple }) =>
      last
        ? eb(
            refTuple("corrections.createdAt", "corrections.id"),
            "<",
            tuple(last.createdAt, last.id),
          )
        : and([]),
    )
    .orderBy("corrections.createdAt", "desc")
    .orderBy("corrections.id", "desc")
    .limit(limit)
    .execute();
  return withQuotedItems(
    db,
    rows.map((row) => ({
      ...row,
      acceptedBy: { id: row.teacherId, displayName: row.displayName },
    })),
  );
}
