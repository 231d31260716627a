import { createHash } from "node:crypto";
import { answerIdentity, type JudgedAnswer } from "@english-homework/core";
import type { Database } from "../db/database";
import { questionOf, type AskedItem } from "../textbooks/item-keys";

/** The same for each copy of an accepted answer, whichever assignment and import it was made in. */
export function identityOf(accepted: JudgedAnswer & Omit<AskedItem, "id">): string {
  const { activityType, answer, itemId } = accepted;
  const question = questionOf(activityType, { ...accepted, id: itemId });
  return createHash("sha256")
    .update(question + answerIdentity(activityType, answer))
    .digest("base64url");
}

/** Accepted answers, with what `identityOf` needs of their items. */
export function selectAccepted(db: Database) {
  return db
    .selectFrom("corrections")
    .innerJoin("items", "items.id", "corrections.itemId")
    .selectAll("corrections")
    .select(["items.originId", "items.english", "items.blankWordIndexes"])
    .where("corrections.kind", "=", "accepted");
}
