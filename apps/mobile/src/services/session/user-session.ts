import type { Profile, Session } from "@english-homework/core";
import type { QueryClient } from "@tanstack/react-query";
import { createApi, type Api } from "@/services/api/api";
import { createQueryCache } from "@/services/api/query-cache";
import { openUserStorage, type UserStorage } from "@/services/storage/user-storage";
import { createAccessToken, type EndReason } from "./access-token";
import { createLiveLink, type LiveLink } from "./live-link";

/**
 * All that belongs to one signed-in user. Work that holds a UserSession can never read, send or
 * store as anyone else, however late it runs.
 */
export interface UserSession {
  /** As it was when the session opened. */
  user: Profile;
  api: Api;
  live: LiveLink;
  queries: QueryClient;
  storage: UserStorage;
  /** Aborts when the user signs out or the sign-in expires. */
  closed: AbortSignal;
  /** Registers a clean-up, such as an unsubscribe. It runs at once if the session has closed. */
  onClose(cleanUp: () => void): void;
}

/** A part of the app that works for a user while their session is open. */
export interface Feature {
  /** Screens wait for it, so it may await the disk but never the network. */
  start(session: UserSession): void | Promise<void>;
  /** Before sign-out: one try at sending what is queued. */
  flush?(session: UserSession): Promise<unknown>;
  /** How many items sign-out would delete. */
  countUnsent?(session: UserSession): number | Promise<number>;
  /** After sign-out: removes what the user has outside `session.storage`, such as files. */
  wipe?(session: UserSession): void | Promise<void>;
}

export interface SessionControls {
  session: UserSession;
  connect(): void;
  close(): void;
}

export function createUserSession(
  signIn: Session,
  onRefused: (reason: EndReason) => void,
): SessionControls {
  const controller = new AbortController();
  const closed = controller.signal;
  const token = createAccessToken(signIn, closed, onRefused);
  const live = createLiveLink(token, signIn.user.role, closed);
  return {
    session: {
      user: signIn.user,
      api: createApi(token, closed),
      live,
      queries: createQueryCache(live, closed),
      storage: openUserStorage(signIn.user.id),
      closed,
      onClose: (cleanUp) =>
        closed.aborted ? cleanUp() : closed.addEventListener("abort", () => cleanUp()),
    },
    connect: live.connect,
    close: () => controller.abort(),
  };
}
