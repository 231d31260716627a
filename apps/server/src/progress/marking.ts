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
import { cachedAnswerKey, type AssignmentKey } from "../assignments/answer-keys";
import type { Context } from "../context";
import { rejected } from "./rejections";

/** How long a large batch keeps the event loop before other requests get a turn. */
const TURN_MS = 10;

/** With its own mark: the worksheet adds the assignment's corrections. */
export interface MarkedAttempt extends ScoredAnswer {
  id: string;
  key: AssignmentKey;
  activityType: ActivityType;
  answer: string;
  takes: string | null;
  failedTakes: number;
  receivedAt: string;
}

/** Checks and scores each attempt. This needs no lock, so it is done before the transaction. */
export async function markAttempts(
  context: Context,
  sent: readonly { id: string }[],
): Promise<(MarkedAttempt | AttemptOutcome)[]> {
  const receivedAt = context.now().toISOString();
  const marked = [];
  let turnEndsAt = performance.now() + TURN_MS;
  for (const entry of sent) {
    if (performance.now() > turnEndsAt) {
      await setImmediate();
      turnEndsAt = performance.now() + TURN_MS;
    }
    marked.push(await markAttempt(context, entry, receivedAt));
  }
  return marked;
}

async function markAttempt(context: Context, entry: { id: string }, receivedAt: string) {
  const attempt = attemptSchema.safeParse(entry).data;
  if (!attempt) return rejected(entry.id, "malformed");
  const { id, activityType, itemId } = attempt;
  const key = await cachedAnswerKey(context, attempt.assignmentId);
  if (!key) return rejected(id, "not_assigned");
  const item = key.items.get(itemId);
  if (item?.kind !== itemKindOf(activityType)) return rejected(id, "unknown_item");
  if (activityType === "vocab" && item.vocabMode === "cards" && !isCardResponse(attempt)) {
    return rejected(id, "malformed");
  }

  const createdAt = clampAnswerTime(attempt.createdAt, key.createdAt, receivedAt);
  return { ...markAgainst(item, attempt), id, key, activityType, itemId, createdAt, receivedAt };
}

export function markAgainst(item: MarkableItem, given: GivenAnswer) {
  if (given.activityType !== "speaking") {
    return { ...markAnswer(item, given), answer: given.answer, takes: null, failedTakes: 0 };
  }
  const takes = takesOf(given);
  const [text, ...formerTexts] = textsOf(item);
  const { bestTakeIndex, ...verdict } = bestMark(
    scoreSpeaking(text.english, takes),
    ...formerTexts.map(({ english }) => scoreSpeaking(english, takes)),
  );
  return { ...verdict, answer: takes[bestTakeIndex] ?? "", takes: JSON.stringify(takes) };
}
