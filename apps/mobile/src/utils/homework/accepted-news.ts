import type { Homework, StudentProgress } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { quoteAnswer } from "@/utils/classes/quote-answer";
import { activityName, dotted } from "@/utils/wording";

/** An answer that was wrong in `before`, and that a teacher has accepted since. */
function newlyAccepted(before: StudentProgress | undefined, { results }: StudentProgress) {
  const wasWrong = (id: string) =>
    before?.results.some(({ itemId, correct }) => itemId === id && !correct);
  return results.findLast(({ itemId, accepted }) => accepted && wasWrong(itemId))?.accepted;
}

/** What to tell the student when her list has changed, whether live or by a later sync. */
export function acceptedNews(before: Homework[], after: Homework[]): string | undefined {
  const earlier = new Map(
    before.flatMap(({ activities }) => activities.map((row) => [row.id, row])),
  );
  for (const row of after.flatMap(({ activities }) => activities)) {
    const accepted =
      row === earlier.get(row.id) ? undefined : newlyAccepted(earlier.get(row.id), row);
    if (!accepted) continue;
    const { activityType, score } = row;
    const answer = accepted.answer
      ? quoteAnswer(activityType, accepted.answer)
      : activityName(activityType);
    return dotted(
      t`Your teacher accepted this: ${answer}`,
      score !== null && t`New score ${score}`,
    );
  }
}
