import { correctStamp, stampNow } from "@/services/clock";
import type { UnsentAnswer } from "@/types/homework";

/**
 * The answers at the head of the queue that can share a request. Only those of the clock's current
 * stretch go with `sentAt`, since an earlier stretch's clock can no longer be read.
 */
export function nextBatch(queue: UnsentAnswer[]) {
  const now = stampNow();
  const current = queue.map(({ stretch }) => stretch === now.stretch);
  const end = current.indexOf(!current[0]);
  const answers = end === -1 ? queue : queue.slice(0, end);
  const attempts = answers.map(({ attempt, stretch }) =>
    stretch ? { ...attempt, createdAt: correctStamp(attempt.createdAt, stretch) } : attempt,
  );
  return { answers, body: { attempts, sentAt: current[0] ? now.createdAt : undefined } };
}
