import { onTimeInARow, type ActivityType, type Homework } from "@english-homework/core";
import { useClockStore } from "@/stores/clock-store";
import { homeworkServices, useDownloadStore, useHomeworkStore } from "@/stores/homework-store";
import type { ActivityKey } from "@/types/homework";
import { nextActivity, planToday } from "@/utils/homework/today-plan";
import { useApi } from "./use-fetched";
import { useOnline } from "./use-online";
import { useRefresh } from "./use-refresh";
import { useSession } from "./use-session";
import { useSpeakingAvailable } from "./use-speaking-available";

/** Today's sections, or null until the list was first fetched. */
export function useTodayPlan() {
  const homework = useHomeworkStore((state) => state.homework);
  const today = useClockStore((clock) => clock.today);
  const timeZone = useClockStore((clock) => clock.timeZone);
  return homework && planToday(homework, today, timeZone);
}

const NEEDS_CLIPS: ActivityType[] = ["fillBlank", "dictation"];

/** Whether an activity can be done just now, with the connection and microphone as they are. */
export function useCanStart() {
  const online = useOnline();
  const complete = useDownloadStore((state) => state.complete);
  const withItems = useDownloadStore((state) => state.withItems);
  const speakingAvailable = useSpeakingAvailable();
  return ({ assignmentId, activityType }: ActivityKey) => {
    if (activityType === "speaking") return speakingAvailable;
    return online || (NEEDS_CLIPS.includes(activityType) ? complete : withItems).has(assignmentId);
  };
}

/** The activity that Continue opens. */
export const useNextActivity = (assignments: readonly Homework[]) =>
  nextActivity(assignments, useCanStart());

/** How many assignments in a row were on time, those finished offline included. */
export function useOnTimeInARow(): number {
  const { data: earlier } = useApi("GET /me/streak", { saved: true });
  const homework = useHomeworkStore((state) => state.homework);
  const today = useClockStore((clock) => clock.today);
  if (!earlier || !homework) return 0;
  const since = homework.filter(({ dueDate }) => dueDate >= earlier.before);
  return onTimeInARow(since, today, earlier.onTimeInARow);
}

/** A refresh that the student asks for. Automatic ones show no spinner. */
export function useHomeworkRefresh() {
  const { work } = homeworkServices(useSession());
  const failure = useHomeworkStore((state) => state.failure);

  const { refreshing, refresh } = useRefresh(() => {
    void work.outbox.flush();
    return work.refresh();
  });

  return { failure, refreshing, refresh };
}
