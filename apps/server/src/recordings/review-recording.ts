import { groupBy, type Recording, type Review } from "@english-homework/core";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { writeTransaction } from "../db/transactions";
import { ApiError } from "../http/errors";
import { announceRecording } from "./announce";
import { requireRecording, type Viewer } from "./queries";

const RECENT_COMMENTS = { read: 100, offered: 4 };

/** A changed comment is new to the student again. Repeating a review changes nothing. */
export async function reviewRecording(
  context: Context,
  teacher: Viewer,
  id: string,
  review: Review,
): Promise<Recording> {
  const { recording, isChanged } = await writeTransaction(context.db, async (trx) => {
    await trx.selectFrom("recordings").select("id").where("id", "=", id).forUpdate().execute();
    const current = await requireRecording(trx, teacher, id);
    const comment = commentAfter(current.comment, review);
    if (current.status === review.status && current.comment === comment) {
      return { recording: current, isChanged: false };
    }
    const change = { status: review.status, comment, reviewedAt: context.now().toISOString() };
    await trx
      .updateTable("recordings")
      .set({ ...change, reviewedBy: teacher.id, commentSeen: 0 })
      .where("id", "=", id)
      .execute();
    return { recording: { ...current, ...change }, isChanged: true };
  });
  if (isChanged) await announceRecording(context, recording);
  return recording;
}

/** A screen that hasn't seen the comment which was sent can neither erase nor overwrite it. */
function commentAfter(sent: string | null, { comment, replaces }: Review): string | null {
  const wanted = comment === undefined ? sent : comment?.trim() || null;
  if (wanted === sent || replaces === sent) return wanted;
  if (wanted === null) return sent;
  if (replaces === undefined) return wanted;
  throw new ApiError(409, "comment_changed", "Another comment has been sent meanwhile");
}

/** The commonest first, so that the choices stay where they are through a queue. */
export async function listRecentComments(db: Database, teacherId: string): Promise<string[]> {
  const rows = await db
    .selectFrom("recordings")
    .select("comment")
    .where("reviewedBy", "=", teacherId)
    .orderBy("reviewedAt", "desc")
    .limit(RECENT_COMMENTS.read)
    .execute();
  const comments = rows.flatMap(({ comment }) => comment ?? []);
  return [...groupBy(comments, (comment) => comment)]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, RECENT_COMMENTS.offered)
    .map(([comment]) => comment);
}
