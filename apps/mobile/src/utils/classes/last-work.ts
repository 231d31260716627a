import { onlySpeakingLeft } from "@english-homework/core";
import { roster } from "@/constants/wording/classes";
import { activityNames, dotted } from "@/constants/wording/common";
import { formatAgo, formatMoment } from "@/utils/dates";
import { hasWork, type Standing } from "./standing";

function trouble({ stuckOn }: Standing): string | undefined {
  if (!stuckOn) return undefined;
  const name = activityNames[stuckOn.activityType];
  return stuckOn.score === null
    ? dotted(name, roster.wrongInARow(stuckOn.wrongStreak))
    : roster.scored(name, stuckOn.score);
}

/** What a student last did and when, and what they are stuck on. */
export function describeLastWork(standing: Standing, now: number, timeZone: string): string {
  const { student, activities, status, stuckOn, lastActivity: last } = standing;
  if (!last) {
    const lastAnswer =
      student.lastAnswerAt && roster.lastAnswer(formatAgo(student.lastAnswerAt, now, timeZone));
    return dotted(hasWork(standing) ? roster.notStarted : roster.nothingDue, lastAnswer);
  }
  if (status === "done")
    return dotted(trouble(standing), roster.finished(formatMoment(last.updatedAt, now, timeZone)));

  const speakingLeft = onlySpeakingLeft(activities);
  const saysEnough = stuckOn === last || (speakingLeft && last.status === "done");
  return dotted(
    trouble(standing),
    speakingLeft && roster.onlySpeakingLeft,
    !saysEnough && roster.items(activityNames[last.activityType], last.itemsDone, last.itemsTotal),
    formatAgo(last.updatedAt, now, timeZone),
  );
}
