import type { ClassOverview, ProgressEvent } from "@english-homework/core";
import type { LinkStatus, LiveClass } from "@/types/classes";
import { backOffMs } from "@/utils/back-off";
import { classesAfter, liveClassOf } from "@/utils/classes/figures";
import { createLiveCopy } from "./live-copy";

/** After this long without the link, the figures' age is more use than "Reconnecting". */
export const RECONNECTING_MS = 20_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface ClassLinkState {
  classes: LiveClass[] | undefined;
  /** When the figures were last known to be right. */
  asOf: number | undefined;
  status: LinkStatus;
  failure: unknown;
  /** Counts finished catch-ups. Views with a route of their own refetch when it rises. */
  catchUps: number;
}

interface ClassLinkOptions {
  cached: LiveClass[] | undefined;
  fetchClasses: () => Promise<ClassOverview[]>;
  /** Resolves to whether this connection is now in the class's room. */
  join: (classId: string) => Promise<boolean>;
  report: (change: Partial<ClassLinkState>) => void;
}

/** Keeps a teacher's classes equal to the server's: join the rooms, fetch, then follow events. */
export function createClassLink({ cached, fetchClasses, join, report }: ClassLinkOptions) {
  let connected = false;
  let status: LinkStatus = "stale";
  let latestRun = 0;
  let catchUps = 0;
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  const copy = createLiveCopy({
    cached,
    load: async () => (await fetchClasses()).map(liveClassOf),
    after: classesAfter,
    show: (classes) => report(status === "live" ? { classes, asOf: Date.now() } : { classes }),
  });
  const classIds = () => copy.current()?.map((each) => each.id) ?? [];

  function setStatus(next: LinkStatus) {
    clearTimeout(staleTimer);
    if (next === "reconnecting") staleTimer = setTimeout(() => setStatus("stale"), RECONNECTING_MS);
    status = next;
    report({ status });
  }

  function doubt() {
    if (status === "live") setStatus("reconnecting");
  }

  function retryLater() {
    doubt();
    retryTimer = setTimeout(catchUp, backOffMs(failures++, FIRST_RETRY_MS, LONGEST_RETRY_MS));
  }

  async function catchUp(): Promise<void> {
    const run = ++latestRun;
    clearTimeout(retryTimer);
    const asked = connected ? classIds() : [];
    const admitted = await Promise.all(asked.map((id) => join(id).catch(() => false)));
    if (run !== latestRun) return;

    try {
      await copy.refetch();
    } catch (failure) {
      if (run !== latestRun) return;
      report({ failure });
      return retryLater();
    }
    if (run !== latestRun) return;

    // Answers in a class that has only now come to light were missed between the fetch and the join.
    if (connected && classIds().some((id) => !asked.includes(id))) return catchUp();

    report({ asOf: Date.now(), failure: undefined, catchUps: ++catchUps });
    if (!connected) return;
    if (classIds().some((id) => !admitted[asked.indexOf(id)])) return retryLater();
    failures = 0;
    setStatus("live");
  }

  return {
    catchUp,
    hear: (event: ProgressEvent) => copy.hear(event),

    /** For when the figures may have gone out of date unnoticed: after sleep, and at midnight. */
    wake(): Promise<void> {
      doubt();
      return catchUp();
    },

    connected(): Promise<void> {
      connected = true;
      return catchUp();
    },

    disconnected(): void {
      connected = false;
      doubt();
    },

    stop(): void {
      latestRun++;
      clearTimeout(retryTimer);
      clearTimeout(staleTimer);
      copy.stop();
    },
  };
}

export type ClassLink = ReturnType<typeof createClassLink>;
