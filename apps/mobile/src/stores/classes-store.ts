import { toApiError } from "@/services/api/api-error";
import {
  createClassLink,
  type ClassLink,
  type ClassLinkState,
} from "@/services/classes/class-link";
import { fetchClasses } from "@/services/classes/teacher-api";
import type { UserSession } from "@/services/session/user-session";
import type { Unsubscribe } from "@/types/unsubscribe";
import { createUserStore } from "./user-store";

/** Events are saved this often at most. A fetch is saved at once. */
const SAVE_DELAY_MS = 5000;

export const useClassesStore = createUserStore<ClassLinkState & { refreshing: boolean }>({
  name: "classes",
  version: 1,
  initial: {
    classes: undefined,
    asOf: undefined,
    status: "stale",
    failure: undefined,
    catchUps: 0,
    refreshing: false,
  },
  saved: ({ classes, asOf }) => ({ classes, asOf }),
  saveDelayMs: SAVE_DELAY_MS,
});

let link: ClassLink | undefined;

function report(change: Partial<ClassLinkState>) {
  const refused = change.failure !== undefined && toApiError(change.failure).kind === "noAccess";
  useClassesStore.setState(refused ? { ...change, classes: undefined, asOf: undefined } : change);
  if (refused || change.catchUps) useClassesStore.save().catch(console.warn);
}

export function openClassLink(session: UserSession): ClassLink {
  link = createClassLink({
    cached: useClassesStore.getState().classes,
    fetchClasses: () => fetchClasses(session.api),
    join: session.live.joinClass,
    report,
  });
  session.onClose(link.stop);
  return link;
}

/** Fires when the rooms have been joined and the classes fetched. Events may have been missed before. */
export function onCaughtUp(listener: () => void): Unsubscribe {
  return useClassesStore.subscribe((now, before) => {
    if (now.catchUps > before.catchUps) listener();
  });
}

/** After the teacher's own change, which must show even while the live link is down. */
export function catchUpClasses(): void {
  void link?.catchUp();
}

/** For a pull, or a press on Refresh or Retry. */
export async function refreshClasses(): Promise<void> {
  useClassesStore.setState({ refreshing: true });
  await link?.catchUp();
  useClassesStore.setState({ refreshing: false });
}
