import type { AcceptedAnswer, PageQuery } from "@english-homework/core";
import type { Database } from "../db/database";
import { badRequest } from "../http/errors";
import { withQuotedItems } from "../textbooks/items";
import { identityOf, selectAccepted } from "./copies";

/** All of an academy's, latest first. */
export async function listAcceptedAnswers(
  db: Database,
  academyId: string,
  { limit, before }: PageQuery,
): Promise<AcceptedAnswer[]> {
  const accepted = selectAccepted(db).where("corrections.academyId", "=", academyId);
  const last =
    before &&
    (await accepted
      .where("corrections.id", "=", before)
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
      identity: identityOf(row),
      acceptedBy: { id: row.teacherId, displayName: row.displayName },
    })),
  );
}
