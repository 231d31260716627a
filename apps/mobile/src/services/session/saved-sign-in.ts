import type { Profile, Session } from "@english-homework/core";
import { withLock } from "@/services/locks";
import { serverAddress } from "@/services/server-address";
import { tokenStorage } from "./token-storage";

const VERSION = 1;

interface SavedSignIn {
  version: number;
  session: Session;
  /** Where the address was typed: the tokens go to no other. */
  server?: string;
}

function typedServer(): string | undefined {
  const { url, isTyped } = serverAddress.getState();
  return isTyped ? url : undefined;
}

/** One tab at a time may change the saved sign-in. */
export const withSignInLock = <T>(task: () => Promise<T>): Promise<T> => withLock("sign-in", task);

/** The tokens and profile, which let the app open offline. */
export async function readSignIn(): Promise<Session | null> {
  const text = await tokenStorage.read();
  const saved: SavedSignIn | null = text ? JSON.parse(text) : null;
  return saved?.version === VERSION && saved.server === typedServer() ? saved.session : null;
}

export const writeSignIn = (session: Session): Promise<void> =>
  tokenStorage.write(JSON.stringify({ version: VERSION, session, server: typedServer() }));

export const saveProfile = (user: Profile): Promise<void> =>
  withSignInLock(async () => {
    const saved = await readSignIn();
    if (saved?.user.id === user.id) await writeSignIn({ ...saved, user });
  });

/** Removes the sign-in if it is this user's, and returns what was removed. */
export const forgetSignIn = (userId: string): Promise<Session | null> =>
  withSignInLock(async () => {
    const saved = await readSignIn();
    if (saved?.user.id !== userId) return null;
    await tokenStorage.clear();
    return saved;
  });
