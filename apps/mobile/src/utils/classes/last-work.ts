import { onlySpeakingLeft } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { formatAgo, formatMoment } from "@/utils/dates";
import { activityName, dotted } from "@/utils/wording";
import { hasWork, type StudentSummary } from "./student-summary";

function trouble({ stuckOn }: StudentSummary): string | undefined {
  if (!stuckOn) return undefined;
  const name = activityName(stuckOn.activityType);
  return stuckOn.score === null
    ? dotted(name, t`${{ answers: stuckOn.wrongStreak }} wrong in a row`)
    : t`${{ activity: name }} scored ${{ score: stuckOn.score }}`;
}

/** What a student last did and when, and what they are stuck on. */
export function describeLastWork(summary: StudentSummary, now: number, timeZone: string): string {
  const { student, activities, status, stuckOn, lastActivity: last } = summary;
  if (summary.excused) return t`Excused`;
  if (!last) {
    const lastAnswer =
      student.lastAnswerAt &&
      t`last answer ${{ when: formatAgo(student.lastAnswerAt, now, timeZone) }}`;
    return dotted(hasWork(summary) ? t`Not started` : t`Nothing due`, lastAnswer);
  }
  if (status === "done")
    return dotted(
      trouble(summary),
      t`Finished ${{ when: formatMoment(last.updatedAt, now, timeZone) }}`,
    );

  const position = t`${{ activity: activityName(last.activityType) }} ${{ done: last.itemsDone }} / ${{ total: last.itemsTotal }}`;
  return dotted(
    trouble(summary),
    onlySpeakingLeft(activities) ? t`Only speaking left` : !stuckOn && position,
    formatAgo(last.updatedAt, now, timeZone),
  );
}
