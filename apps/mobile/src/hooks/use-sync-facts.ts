import { academyDay } from "@english-homework/core";
import { useStore } from "zustand";
import { useClockStore } from "@/stores/clock-store";
import { useHomeworkStore, useOutboxStore } from "@/stores/homework-store";
import { formatMoment } from "@/utils/dates";
import type { SyncFacts } from "@/utils/homework/sync-status";
import { useOnline } from "./use-online";
import { useSession } from "./use-session";
import { useUnsentRecordings } from "./use-unsent-recordings";
import { useWaitingTakes } from "./use-waiting-takes";

export function useSyncFacts(): SyncFacts {
  const { now, today, timeZone } = useClockStore();
  const { fetchedAt, sentAt, failure } = useHomeworkStore();
  const { waiting, setAside, unreadable } = useOutboxStore();
  const polling = useStore(useSession().live.state, ({ status }) => status === "polling");
  const recordings = useUnsentRecordings();
  const refusedRecordings = recordings.filter((recording) => recording.refusal).length;
  return {
    online: useOnline(),
    polling,
    waiting: waiting + recordings.length - refusedRecordings,
    setAside: setAside.length + refusedRecordings,
    unfinished: useWaitingTakes().count,
    unreadable,
    sentToday: sentAt !== null && academyDay(sentAt, timeZone) === today,
    updated: fetchedAt === null ? null : formatMoment(fetchedAt, now, timeZone),
    fetchFailed: failure !== null,
  };
}
