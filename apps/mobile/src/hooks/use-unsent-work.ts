import { groupBy, type Attempt } from "@english-homework/core";
import { useEffect, useState } from "react";
import { homeworkServices, useHomeworkStore, useOutboxStore } from "@/stores/homework-store";
import { recordingQueueOf } from "@/stores/recording-queue-store";
import { showFailure } from "@/stores/toast-store";
import { useSession } from "./use-session";
import { useUnsentRecordings } from "./use-unsent-recordings";

interface AnswerGroup extends Pick<Attempt, "activityType"> {
  key: string;
  /** Unknown once the homework has left the list. */
  title?: string;
  reason?: string;
  count: number;
}

/** What has not reached the server, with answers grouped by activity and reason. */
export function useUnsentWork() {
  const session = useSession();
  const { outbox } = homeworkServices(session).work;
  const recordingQueue = recordingQueueOf(session);
  const homework = useHomeworkStore((state) => state.homework);
  const { setAside, failure } = useOutboxStore();
  const recordings = useUnsentRecordings();
  // The store holds only the count, so that an answer never costs a copy of the queue.
  const [waiting, setWaiting] = useState(outbox.unsent);
  useEffect(() => outbox.state.subscribe(() => setWaiting(outbox.unsent())), [outbox]);

  function grouped(answers: { attempt: Attempt; reason?: string }[]): AnswerGroup[] {
    const groups = groupBy(
      answers,
      ({ attempt, reason }) => `${attempt.assignmentId}/${attempt.activityType}/${reason}`,
    );
    return [...groups].map(([key, group]) => {
      const [{ attempt, reason }] = group;
      const title = homework?.find(({ id }) => id === attempt.assignmentId)?.title;
      return { key, title, activityType: attempt.activityType, reason, count: group.length };
    });
  }

  const refused = recordings.filter((recording) => recording.refusal);
  return {
    waiting: {
      answers: grouped(waiting),
      recordings: recordings.filter((recording) => !recording.refusal),
    },
    setAside: { answers: grouped(setAside), recordings: refused },
    failing: failure !== null,
    sendNow: () => void Promise.all([outbox.flush(), recordingQueue.flush()]),
    clearSetAside: () =>
      void Promise.all([outbox.discardSetAside(), ...refused.map(recordingQueue.discard)]).catch(
        showFailure,
      ),
  };
}
