// The app reports what was heard and how it scored. These notes let the server check the report.
import { createHash } from "node:crypto";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { sharedTransaction } from "../db/transactions";

/** Ten times the takes that a sentence allows. */
const KEPT_FOR_A_SENTENCE = 50;

export interface HeardTake {
  sentenceId: string;
  audio: Uint8Array;
  text: string;
  score: number;
}

interface Claim {
  studentId: string;
  sentenceId: string;
  assignmentId: string;
  /** When the take was made, if the sender says. */
  recordedAt: string | undefined;
}

const digestOf = (content: Uint8Array | string) =>
  createHash("sha256").update(content).digest("base64url").slice(0, 22);

const takesOf = (db: Database, studentId: string, sentenceId: string) =>
  db
    .selectFrom("heardTakes")
    .where("studentId", "=", studentId)
    .where("sentenceId", "=", sentenceId);

export async function noteHeardTakes({ db, now }: Context, studentId: string, takes: HeardTake[]) {
  const heardAt = now().toISOString();
  await sharedTransaction(db, async (trx) => {
    const student = trx.selectFrom("users").select("id").where("id", "=", studentId);
    // The account may have been erased while the take was being recognised.
    if (!(await student.where("erasedAt", "is", null).forShare().executeTakeFirst())) return;
    for (const { sentenceId, audio, text, score } of takes) {
      const heard = { textDigest: digestOf(text), score, heardAt };
      await trx
        .insertInto("heardTakes")
        .values({ studentId, sentenceId, audioDigest: digestOf(audio), ...heard })
        .onConflict((key) =>
          key.columns(["studentId", "sentenceId", "audioDigest"]).doUpdateSet(heard),
        )
        .execute();
      const latest = takesOf(trx, studentId, sentenceId)
        .select("audioDigest")
        .orderBy("heardAt", "desc")
        .limit(KEPT_FOR_A_SENTENCE);
      await trx
        .deleteFrom("heardTakes")
        .where((row) => row.and({ studentId, sentenceId }))
        .where("audioDigest", "not in", latest)
        .execute();
    }
  });
}

/**
 * Whether an attempt's text, or a recording and its score, came from no take that the server heard
 * since the homework was set. A take from before it kept these notes has the benefit of the doubt.
 */
export async function isUnheard(
  db: Database,
  { studentId, sentenceId, assignmentId, recordedAt = "" }: Claim,
  claimed: Pick<HeardTake, "text"> | Pick<HeardTake, "audio" | "score">,
): Promise<boolean> {
  const { createdAt, takesKnownFrom } = await db
    .selectFrom("assignments")
    .select(["createdAt", "takesKnownFrom"])
    .where("id", "=", assignmentId)
    .executeTakeFirstOrThrow();
  if (takesKnownFrom && recordedAt < takesKnownFrom) return false;

  const since = takesOf(db, studentId, sentenceId)
    .select("score")
    .where("heardAt", ">=", createdAt);
  const matching =
    "text" in claimed
      ? since.where("textDigest", "=", digestOf(claimed.text.trim()))
      : since
          .where("audioDigest", "=", digestOf(claimed.audio))
          .where("score", ">=", claimed.score);
  return !(await matching.executeTakeFirst());
}
