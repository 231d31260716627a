import {
  sumOf,
  type Credentials,
  type Profile,
  type Role,
  type Session,
} from "@english-homework/core";
import { create } from "zustand";
import { SIGN_IN_TIMEOUT_MS } from "@/constants/timing";
import { callPublic } from "@/services/api/http";
import { restoreClock } from "@/services/clock";
import { afterFirstScreen } from "@/services/first-screen";
import { restoreServerAddress } from "@/services/server-address";
import type { EndReason } from "@/services/session/access-token";
import {
  forgetSignIn,
  readSignIn,
  saveProfile,
  withSignInLock,
  writeSignIn,
} from "@/services/session/saved-sign-in";
import { tokenStorage } from "@/services/session/token-storage";
import {
  createUserSession,
  type Feature,
  type SessionControls,
  type UserSession,
} from "@/services/session/user-session";
import type { Unsubscribe } from "@/types/unsubscribe";
import { loadUserStores } from "./user-store";

/** Sign-out waits no longer than this for queued work to go out. */
const LAST_SEND_MS = 8000;

interface SessionState {
  /** False until the saved sign-in has been looked for. */
  ready: boolean;
  session: UserSession | null;
  /** Follows changes on the server, unlike `session.user`. */
  profile: Profile | null;
  /** Why the last sign-in ended, if not by choice. */
  ended: EndReason | null;
}

const SIGNED_OUT = { session: null, profile: null, ended: null };

export const useSessionStore = create<SessionState>(() => ({ ready: false, ...SIGNED_OUT }));

let features: Record<Role, Feature[]> = { student: [], teacher: [] };
let opened: SessionControls | undefined;

function closeSession(ended: EndReason | null = null) {
  const closing = opened;
  opened = undefined;
  useSessionStore.setState({ ...SIGNED_OUT, ready: true, ended });
  closing?.close();
}

/** One feature's fault must not stop the others, nor lock the user in or out. */
async function eachFeature({ user }: UserSession, task: (feature: Feature) => unknown) {
  const results = await Promise.allSettled(
    features[user.role].map(async (feature) => task(feature)),
  );
  for (const result of results) if (result.status === "rejected") console.warn(result.reason);
}

async function openSession(signIn: Session) {
  if (opened) closeSession();
  const controls = createUserSession(signIn, (reason) => {
    if (reason === "erased") signOut(session, reason).catch(console.warn);
    else closeSession(reason);
  });
  const { session } = controls;
  opened = controls;
  await loadUserStores(session);
  if (!session.closed.aborted) await eachFeature(session, (feature) => feature.start(session));
  if (session.closed.aborted) return;
  useSessionStore.setState({ ready: true, session, profile: signIn.user, ended: null });
  session.live.onCatchUp(
    () =>
      void session.api
        .call("GET /me")
        .then(setProfile)
        .catch(() => {}),
  );
  void afterFirstScreen(async () => session.closed.aborted || controls.connect());
}

async function setProfile(profile: Profile) {
  const shown = useSessionStore.getState().profile;
  if (shown?.id !== profile.id || JSON.stringify(shown) === JSON.stringify(profile)) return;
  useSessionStore.setState({ profile });
  await saveProfile(profile);
}

async function followSavedSignIn() {
  const saved = await readSignIn().catch(() => null);
  if (!saved) closeSession(useSessionStore.getState().ended);
  else if (saved.user.id !== opened?.session.user.id) await openSession(saved);
}

/** Opens the saved sign-in without the network, and follows what other tabs do to it. */
export function startSessions(featuresByRole: Record<Role, Feature[]>): Unsubscribe {
  features = featuresByRole;
  void Promise.all([restoreClock(), restoreServerAddress()]).then(followSavedSignIn);
  const stop = tokenStorage.onChangeElsewhere(() => void followSavedSignIn());
  return () => {
    stop();
    closeSession();
    useSessionStore.setState({ ready: false });
  };
}

export async function signIn(credentials: Credentials): Promise<void> {
  const reply = await callPublic("POST /auth/login", {
    body: credentials,
    timeout: SIGN_IN_TIMEOUT_MS,
  });
  await withSignInLock(() => writeSignIn(reply));
  await openSession(reply);
}

/** Tries to send what is queued, and returns how many items are still unsent. */
export async function sendBeforeSignOut(session: UserSession): Promise<number> {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, LAST_SEND_MS);
    void eachFeature(session, (feature) => feature.flush?.(session)).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
  return countUnsent(session);
}

export async function countUnsent(session: UserSession): Promise<number> {
  const counts = await Promise.all(
    features[session.user.role].map((feature) => feature.countUnsent?.(session) ?? 0),
  );
  return sumOf(counts, (count) => count);
}

/** Ends the session, revokes its tokens and removes the user's data from the device. */
export async function signOut(session: UserSession, ended: EndReason | null = null): Promise<void> {
  // An expired sign-in keeps its queue, even if it expired on the way out.
  if (session !== opened?.session) return;
  opened.close();
  try {
    const forgotten = await forgetSignIn(session.user.id);
    // Offline, the token is gone from the device and lapses on the server.
    const body = forgotten && { refreshToken: forgotten.refreshToken };
    if (body) callPublic("POST /auth/logout", { body }).catch(() => {});
    await eachFeature(session, (feature) => feature.wipe?.(session));
    await session.storage.wipe();
  } finally {
    if (session === opened?.session) closeSession(ended);
  }
}

export async function requestDeletion(session: UserSession): Promise<void> {
  await setProfile(await session.api.call("POST /account/deletion-request"));
}
