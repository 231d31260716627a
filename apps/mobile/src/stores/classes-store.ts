import { toApiError } from "@/services/api/api-error";
import {
  createClassLink,
  type ClassLink,
  type ClassLinkState,
} from "@/services/classes/class-link";
import { isOnline } from "@/services/connectivity";
import type { UserSession } from "@/services/session/user-session";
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
    fetched: false,
    refreshing: false,
  },
  saved: ({ classes, asOf }) => ({ classes, asOf }),
  saveDelayMs: SAVE_DELAY_MS,
});

let link: ClassLink | undefined;

export function openClassLink({ api, live, queries, onClose }: UserSession): ClassLink {
  link = createClassLink({
    cached: useClassesStore.getState().classes,
    fetchClasses: () => api.call("GET /classes"),
    isConnected: () => live.state.getState().status === "live" && isOnline(),
    join: live.joinClass,
    report(change) {
      const refused = Boolean(change.failure) && toApiError(change.failure).kind === "noAccess";
      useClassesStore.setState({
        ...change,
        ...(refused && { classes: undefined, asOf: undefined }),
      });
      if (refused || change.fetched) useClassesStore.save().catch(console.warn);
      // Whatever was fetched before the rooms were joined may have missed an event.
      if (change.status === "live") void queries.invalidateQueries();
    },
  });
  onClose(link.stop);
  return link;
}

/** For a pull, or a press on Refresh or Retry. */
export async function refreshClasses(): Promise<void> {
  useClassesStore.setState({ refreshing: true });
  await link?.catchUp();
  useClassesStore.setState({ refreshing: false });
}
