import type { ClassOverview, ProgressEvent } from "@english-homework/core";
import { replaceEqualDeep } from "@tanstack/react-query";
import { serverNow } from "@/services/clock";
import type { LinkStatus, LiveClass } from "@/types/classes";
import { backOffMs } from "@/utils/back-off";
import { classesAfter, liveClassOf } from "@/utils/classes/figures";
import { paced } from "@/utils/paced";

/** After this long without the link, the figures' age is more use than "Reconnecting". */
export const RECONNECTING_MS = 20_000;
/** A burst's first events show at once. The rest are shown together, once a frame. */
export const BATCH_MS = 16;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface ClassLinkState {
  classes: LiveClass[] | undefined;
  /** When the figures were last known to be right. */
  asOf: number | undefined;
  status: LinkStatus;
  failure: unknown;
  /** False while the classes on show are those saved on the device. */
  fetched: boolean;
}

interface ClassLinkOptions {
  cached: LiveClass[] | undefined;
  fetchClasses: () => Promise<ClassOverview[]>;
  isConnected: () => boolean;
  /** Resolves to whether this connection is now in the class's room. */
  join: (classId: string) => Promise<boolean>;
  report: (change: Partial<ClassLinkState>) => void;
}

/** Keeps a teacher's classes equal to the server's: join the rooms, fetch, then follow events. */
export function createClassLink(options: ClassLinkOptions) {
  const { fetchClasses, isConnected, join, report } = options;
  let classes = options.cached;
  let status: LinkStatus = "stale";
  let latestRun = 0;
  let shownRun = 0;
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;
  /** For each fetch under way, the events since it began. Its reply may be older than they are. */
  const eventsDuringFetches = new Set<ProgressEvent[]>();

  const classIds = () => classes?.map((each) => each.id) ?? [];
  const showEvents = paced(BATCH_MS, () =>
    report(status === "live" ? { classes, asOf: serverNow() } : { classes }),
  );

  function setStatus(next: LinkStatus) {
    clearTimeout(staleTimer);
    if (next === "reconnecting") staleTimer = setTimeout(() => setStatus("stale"), RECONNECTING_MS);
    status = next;
    report({ status });
  }

  function stopSayingLive() {
    if (status === "live") setStatus("reconnecting");
  }

  function retryLater() {
    stopSayingLive();
    // With no socket, the live link asks for a catch-up every few seconds.
    if (!isConnected()) return;
    retryTimer = setTimeout(catchUp, backOffMs(failures++, FIRST_RETRY_MS, LONGEST_RETRY_MS));
  }

  /** A slow reply still counts, unless one that was asked for later is already on show. */
  async function fetchAndShow(run: number) {
    const events: ProgressEvent[] = [];
    eventsDuringFetches.add(events);
    try {
      const reply = await fetchClasses();
      if (run < shownRun) return;
      shownRun = run;
      // What is unchanged keeps its identity, so that a poll redraws only the rows that moved.
      classes = replaceEqualDeep(classes, events.reduce(classesAfter, reply.map(liveClassOf)));
      report({ classes, asOf: serverNow(), failure: undefined, fetched: true });
    } finally {
      eventsDuringFetches.delete(events);
    }
  }

  async function catchUp(): Promise<void> {
    const run = ++latestRun;
    clearTimeout(retryTimer);
    const asked = isConnected() ? classIds() : [];
    const admitted = await Promise.all(asked.map((id) => join(id).catch(() => false)));
    if (run !== latestRun) return;

    try {
      await fetchAndShow(run);
    } catch (failure) {
      if (run !== latestRun) return;
      report({ failure });
      return retryLater();
    }
    if (run !== latestRun || !isConnected()) return;

    // This reply is the first to name some class, so its room has yet to be joined.
    if (classIds().some((id) => !asked.includes(id))) return catchUp();
    if (classIds().some((id) => !admitted[asked.indexOf(id)])) return retryLater();
    failures = 0;
    setStatus("live");
  }

  return {
    catchUp,
    /** For when events may have been missed. The next catch-up makes it live again. */
    stopSayingLive,

    applyEvent(event: ProgressEvent): void {
      eventsDuringFetches.forEach((events) => events.push(event));
      const before = classes;
      classes &&= classesAfter(classes, event);
      if (classes !== before) showEvents();
    },

    stop(): void {
      shownRun = ++latestRun;
      clearTimeout(retryTimer);
      clearTimeout(staleTimer);
      showEvents.cancel();
    },
  };
}

export type ClassLink = ReturnType<typeof createClassLink>;
