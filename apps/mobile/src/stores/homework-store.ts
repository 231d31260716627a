import { markAnswer, type GivenAnswer } from "@english-homework/core";
import { create, type StoreApi } from "zustand";
import { audioFiles } from "@/services/audio/audio-files";
import { stampNow } from "@/services/clock";
import { createDownloads, NO_DOWNLOADS } from "@/services/homework/downloads";
import { createStudentWork, NO_WORK } from "@/services/homework/student-work";
import { newId } from "@/services/ids";
import { EMPTY_OUTBOX } from "@/services/sending/outbox";
import { perSession } from "@/services/session/per-session";
import type { UserSession } from "@/services/session/user-session";
import type { ActivityKey, Item } from "@/types/homework";
import type { GivenItemAnswer } from "@/types/item-view";
import { markableOf } from "@/utils/homework/item-queue";
import { planToday, wantedOffline } from "@/utils/homework/today-plan";
import { useClockStore } from "./clock-store";
import { useDraftStore } from "./draft-store";
import { assignmentsWithTakes } from "./waiting-takes";

// Each mirrors a service of the signed-in student.
export const useHomeworkStore = create(() => NO_WORK);
export const useOutboxStore = create(() => EMPTY_OUTBOX);
export const useDownloadStore = create(() => NO_DOWNLOADS);

function mirror<State>(session: UserSession, source: StoreApi<State>, store: StoreApi<State>) {
  session.onClose(source.subscribe((state) => store.setState(state, true)));
  session.onClose(() => store.setState(store.getInitialState(), true));
}

export const itemsKeyOf = (assignmentId: string) => ["items", assignmentId];

export const homeworkServices = perSession((session) => {
  const work = createStudentWork(session);
  const downloads = createDownloads({
    ...session,
    files: audioFiles(session.user.id),
    plan() {
      const { homework } = work.state.getState();
      if (!homework) return null;
      const { now, today, timeZone } = useClockStore.getState();
      const wanted = wantedOffline(planToday(homework, today, timeZone));
      const held = assignmentsWithTakes(useDraftStore.getState().runs, now);
      return {
        wanted: wanted.map(({ id }) => id),
        kept: [...homework.map(({ id }) => id), ...held],
      };
    },
    keyVersionOf: (id) =>
      work.state.getState().homework?.find((homework) => homework.id === id)?.keyVersion ?? 0,
    onCorrected: (id, items) => session.queries.setQueryData(itemsKeyOf(id), items),
  });
  mirror(session, work.state, useHomeworkStore);
  mirror(session, work.outbox.state, useOutboxStore);
  mirror(session, downloads.state, useDownloadStore);
  session.onClose(work.stop);
  session.onClose(downloads.stop);
  return { work, downloads };
});

/** Scores an answer and queues it. Resolves with its verdict once it is on disk. */
export async function saveAnswer(
  session: UserSession,
  { assignmentId, activityType }: ActivityKey,
  item: Item,
  given: GivenItemAnswer,
) {
  const scored: GivenAnswer = { ...given, activityType };
  const verdict = markAnswer(markableOf(item), scored);
  const { createdAt, stretch } = stampNow();
  const attempt = { ...given, id: newId(), assignmentId, activityType, itemId: item.id, createdAt };
  await homeworkServices(session).work.answer({ attempt, stretch, ...verdict });
  return { ...verdict, itemId: item.id, createdAt };
}
