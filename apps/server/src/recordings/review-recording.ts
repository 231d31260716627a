import type { Recording, Review } from "@english-homework/core";
import type { Context } from "../context";
import { announceRecording } from "./announce";
import { requireRecording, type Viewer } from "./queries";

/** A changed comment is new to the student again. Repeating a review changes nothing. */
export async function reviewRecording(
  context: Context,
  teacher: Viewer,
  id: string,
  review: Review,
): Promise<Recording> {
  const current = await requireRecording(context.db, teacher, id);
  const comment = review.comment === undefined ? current.comment : review.comment?.trim() || null;
  if (current.status === review.status && current.comment === comment) return current;

  const change = { status: review.status, comment, reviewedAt: context.now().toISOString() };
  await context.db
    .updateTable("recordings")
    .set({ ...change, commentSeen: 0 })
    .where("id", "=", id)
    .execute();
  await announceRecording(context, current);
  return { ...current, ...change };
}
