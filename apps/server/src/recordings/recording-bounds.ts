import { spendAllowance } from "../accounts/daily-allowance";
import { selectHomework } from "../assignments/select-homework";
import type { Database } from "../db/database";
import { ApiError, forbidden } from "../http/errors";

/** Ten times the takes that a sentence allows. */
export const MAX_RECORDINGS_PER_SENTENCE = 50;
/** How long a leaver's phone has to send the takes that it still holds. */
const LEAVERS_DAYS = 30;
const HOUR_SECONDS = 3600;

export interface TakeOf {
  studentId: string;
  assignmentId: string;
  sentenceId: string;
  recordedAt?: string | undefined;
}

/** Refuses a take of homework that isn't the student's, or that was made after they left. */
export async function requireOwnTake(db: Database, take: TakeOf, now: Date): Promise<void> {
  const { leftAt } = await selectHomework(db)
    .select("enrolments.leftAt")
    .where("homework.studentId", "=", take.studentId)
    .where("homework.assignmentId", "=", take.assignmentId)
    .executeTakeFirstOrThrow(forbidden);
  if (leftAt === null) return;
  const leftTime = Date.parse(leftAt);
  const madeAt = take.recordedAt ?? (await timeOfAttempt(db, take));
  const isRecent = now.getTime() - leftTime <= LEAVERS_DAYS * 86_400_000;
  if (!madeAt || Date.parse(madeAt) > leftTime || !isRecent) {
    throw new ApiError(403, "left_class", "You are no longer in this class");
  }
}

async function timeOfAttempt(db: Database, { studentId, assignmentId, sentenceId }: TakeOf) {
  const attempt = await db
    .selectFrom("attempts")
    .select("createdAt")
    .where("assignmentId", "=", assignmentId)
    .where("studentId", "=", studentId)
    .where("itemId", "=", sentenceId)
    .where("activityType", "=", "speaking")
    .limit(1)
    .executeTakeFirst();
  return attempt?.createdAt;
}

/** Refuses once the sentence has more than `most` recordings. */
export async function requireAtMost(db: Database, take: TakeOf, most: number): Promise<void> {
  const { count } = await db
    .selectFrom("recordings")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("assignmentId", "=", take.assignmentId)
    .where("sentenceId", "=", take.sentenceId)
    .where("studentId", "=", take.studentId)
    .executeTakeFirstOrThrow();
  if (count > most) {
    throw new ApiError(409, "too_many_recordings", "This sentence has too many recordings");
  }
}

/** Past the day's allowance a phone is told to try later, so that it loses nothing. */
export async function spendOnRecording(
  trx: Database,
  studentId: string,
  bytes: number,
  at: string,
) {
  if (await spendAllowance(trx, { studentId, kind: "recordings", bytes, at })) return;
  throw new ApiError(429, "too_many_requests", "Too many recordings for one day", HOUR_SECONDS);
}
