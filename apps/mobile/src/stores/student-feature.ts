import type { Homework } from "@english-homework/core";
import { audioFiles } from "@/services/audio/audio-files";
import { playback } from "@/services/audio/playback";
import { serverNow } from "@/services/clock";
import { forgetPreview } from "@/services/preview/preview";
import type { Feature } from "@/services/session/user-session";
import { acceptedNews } from "@/utils/homework/accepted-news";
import { isFinished, isLater } from "@/utils/homework/today-plan";
import { onNewDay, useClockStore } from "./clock-store";
import { assignmentOfRun, dropRuns, useDraftStore } from "./draft-store";
import { homeworkServices } from "./homework-store";
import { showToast } from "./toast-store";
import { assignmentsWithTakes } from "./waiting-takes";

/** Its drafts would be dropped if the next refresh left it out. */
function hasBegunLaterWork(list: Homework[] | null): boolean {
  const begun = Object.keys(useDraftStore.getState().runs).map(assignmentOfRun);
  const { today } = useClockStore.getState();
  return (list ?? []).some(
    (homework) => isLater(homework, today) && !isFinished(homework) && begun.includes(homework.id),
  );
}

export const studentFeature: Feature = {
  async start(session) {
    const { work, downloads } = homeworkServices(session);
    await Promise.all([work.load(), downloads.load()]);

    const catchUp = async () => void (await Promise.all([work.outbox.flush(), work.refresh()]));
    session.live.onCatchUp(catchUp);
    session.live.on("homework:changed", work.refresh);
    session.live.on("progress:updated", work.receive);
    session.onClose(onNewDay(work.refresh));
    session.onClose(playback.stop);
    session.onClose(
      work.state.subscribe(({ homework, fetchedAt }, before) => {
        if (fetchedAt === before.fetchedAt) return;
        // Past homework is off the list, and may be open for practice.
        const { resume, runs } = useDraftStore.getState();
        const kept = [
          resume?.place.assignmentId,
          ...assignmentsWithTakes(runs, serverNow()),
          ...(homework ?? []).map(({ id }) => id),
        ];
        dropRuns((key) => !kept.includes(assignmentOfRun(key)));
        void downloads.flush();
      }),
    );
    session.onClose(
      work.state.subscribe(({ homework }, before) => {
        const news = homework && before.homework && acceptedNews(before.homework, homework);
        if (news) showToast(news);
      }),
    );
    if (hasBegunLaterWork(work.state.getState().homework)) void work.fetchLater();
    void catchUp();
  },

  flush: (session) => homeworkServices(session).work.outbox.flush(),

  countUnsent(session) {
    const { waiting, setAside, unreadable } =
      homeworkServices(session).work.outbox.state.getState();
    return waiting + setAside.length + Number(unreadable);
  },

  wipe(session) {
    forgetPreview();
    return audioFiles(session.user.id).wipe();
  },
};
