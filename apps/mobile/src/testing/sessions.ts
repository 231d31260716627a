import type { Profile } from "@english-homework/core";
import { waitFor } from "@testing-library/react-native";
import { noteServerAnswered, watchConnectivity } from "@/services/connectivity";
import type { Feature } from "@/services/session/user-session";
import { clockFeature } from "@/stores/clock-store";
import { signIn, startSessions, useSessionStore } from "@/stores/session-store";
import { PASSWORD } from "./users";

let stops: (() => void)[] = [];

function kill() {
  stops.forEach((stop) => stop());
  stops = [];
  noteServerAnswered();
}

afterEach(kill);

/** Runs these features with no screens. Calling it again is a restart: only storage survives. */
export async function launch(...features: Feature[]) {
  kill();
  const running = [clockFeature, ...features];
  stops = [watchConnectivity(), startSessions({ student: running, teacher: running })];
  await waitFor(() => expect(useSessionStore.getState().ready).toBe(true), { interval: 1 });
}

export function currentSession() {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error("Nobody is signed in");
  return session;
}

export async function signInAs({ loginId }: Profile) {
  await signIn({ loginId, password: PASSWORD });
  return currentSession();
}
