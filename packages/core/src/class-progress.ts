import type { Instant } from "./days";
import { progressId, untouchedProgress } from "./progress";
import type { ClassAssignment, Progress } from "./schemas";
import { PRACTISING_NOW_MS } from "./teaching";

/** A class is viewed by one of these names, or else by an assignment's id. */
export function isNamedScope(scope: string): scope is "today" | "next" | "overdue" {
  return scope === "today" || scope === "next" || scope === "overdue";
}

/** One student's activities in order, untouched ones filled in and excused ones left out. */
export function studentActivities(
  assignments: readonly ClassAssignment[],
  studentId: string,
  findProgress: (id: string) => Progress | undefined,
): Progress[] {
  return assignments
    .filter((assignment) => assignment.studentIds.includes(studentId))
    .flatMap((assignment) => {
      const own = assignment.adjustments?.find((each) => each.studentId === studentId);
      return assignment.activities
        .filter(({ activityType }) => !own?.excusedActivities?.includes(activityType))
        .map(
          (activity) =>
            findProgress(progressId(assignment.id, studentId, activity.activityType)) ??
            untouchedProgress(assignment, studentId, activity),
        );
    });
}

export function isPractisingNow(lastAnswerAt: string | null, now: Instant): boolean {
  if (lastAnswerAt === null) return false;
  return new Date(now).getTime() - Date.parse(lastAnswerAt) < PRACTISING_NOW_MS;
}
