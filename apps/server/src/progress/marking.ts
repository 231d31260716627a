import { setImmediate } from "node:timers/promises";
import {
  bestMark,
  clampAnswerTime,
  isCardResponse,
  itemKindOf,
  markAnswer,
  scoreSpeaking,
  takesOf,
  textsOf,
  type ActivityType,
  type AttemptOutcome,
  type GivenAnswer,
  type MarkableItem,
  type ScoredAnswer,
} from "@english-homework/core";
import { attemptSchema } from "@english-homework/core/schemas";
import { z } from "zod";
import { cachedAnswerKey, type AssignmentKey } from "../assignments/answer-keys";
import type { Context } from "../context";
import { flag, type Flag } from "../db/tables";
import { isUnheard } from "../speech/heard-takes";
import { hideUnsuitable } from "../speech/unsuitable-words";
import { rejected } from "./rejections";

/** How long a large batch keeps the event loop before other requests get a turn. */
const TURN_MS = 10;

const compiledAttempt = z.compile(attemptSchema);

/** With its own mark: `LockedHomework` adds the assignment's corrections. */
export interface MarkedAttempt extends ScoredAnswer {
  id: string;
  key: AssignmentKey;
  activityType: ActivityType;
  answer: string;
  takes: string | null;
  failedTakes: number;
  unheard: Flag;
  receivedAt: string;
}

/** Checks and scores each attempt. This needs no lock, so it is done before the transaction. */
export async function markAttempts(
  context: Context,
  studentId: string,
  sent: readonly { id: string }[],
  clockBehindMs: number,
): Promise<(MarkedAttempt | AttemptOutcome)[]> {
  const receivedAt = context.now().toISOString();
  const marked = [];
  let turnEndsAt = performance.now() + TURN_MS;
  for (const entry of sent) {
    if (performance.now() > turnEndsAt) {
      await setImmediate();
      turnEndsAt = performance.now() + TURN_MS;
    }
    marked.push(await markAttempt(context, studentId, entry, receivedAt, clockBehindMs));
  }
  return marked;
}

async function markAttempt(
  context: Context,
  studentId: string,
  entry: { id: string },
  receivedAt: string,
  clockBehindMs: number,
) {
  const attempt = compiledAttempt.safeParse(entry).data;
  if (!attempt) return rejected(entry.id, "malformed");
  const { id, activityType, itemId } = attempt;
  const key = await cachedAnswerKey(context, attempt.assignmentId);
  if (!key) return rejected(id, "not_assigned");
  const item = key.items.get(itemId);
  if (item?.kind !== itemKindOf(activityType)) return rejected(id, "unknown_item");
  if (activityType === "vocab" && item.vocabMode === "cards" && !isCardResponse(attempt)) {
    return rejected(id, "malformed");
  }

  const answeredAt = Date.parse(attempt.createdAt) + clockBehindMs;
  const createdAt = clampAnswerTime(answeredAt, key.createdAt, receivedAt);
  const sent = { id, key, activityType, itemId, createdAt, receivedAt };
  if (activityType !== "speaking")
    return { unheard: flag(false), ...markAgainst(item, attempt), ...sent };

  // A phone can still hold transcripts from a release that hid nothing.
  const wording = textsOf(item)
    .map(({ english }) => english)
    .join(" ");
  const takes = takesOf(attempt).map((take) => hideUnsuitable(take, wording));
  const mark = markAgainst(item, { ...attempt, takes });
  const recordedAt = attempt.recordedAt ?? createdAt;
  const claim = { studentId, assignmentId: key.id, sentenceId: itemId, recordedAt };
  const unheard = flag(await isUnheard(context.db, claim, { text: mark.answer }));
  return { unheard, ...mark, ...sent };
}

export function markAgainst(item: MarkableItem, given: GivenAnswer) {
  if (given.activityType !== "speaking") {
    return { answer: given.answer, takes: null, failedTakes: 0, ...markAnswer(item, given) };
  }
  const takes = takesOf(given);
  const [text, ...formerTexts] = textsOf(item);
  const { bestTakeIndex, ...verdict } = bestMark(
    scoreSpeaking(text.english, takes),
    ...formerTexts.map(({ english }) => scoreSpeaking(english, takes)),
  );
  return { answer: takes[bestTakeIndex] ?? "", takes: JSON.stringify(takes), ...verdict };
}
