import type { Homework } from "@english-homework/core";
import { useClockStore } from "@/stores/clock-store";
import { homeworkServices, useDownloadStore, useHomeworkStore } from "@/stores/homework-store";
import { nextActivity, planToday } from "@/utils/homework/today-plan";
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

/** The activity that Continue opens, among those that can be done just now. */
export function useNextActivity(assignments: readonly Homework[]) {
  const online = useOnline();
  const downloaded = useDownloadStore((state) => state.complete);
  const speakingAvailable = useSpeakingAvailable();
  const openable = assignments.filter(({ id }) => online || downloaded.has(id));
  return nextActivity(openable, speakingAvailable);
}

/** The student's refresh. Those of the app's own show no spinner. */
export function useHomeworkRefresh() {
  const { work } = homeworkServices(useSession());
  const failure = useHomeworkStore((state) => state.failure);

  const { refreshing, refresh } = useRefresh(() => {
    void work.outbox.flush();
    return work.refresh();
  });

  return { failure, refreshing, refresh };
}
