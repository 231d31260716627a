import type { Credentials, Session } from "@english-homework/core";
import { requestOk } from "../apps/server/test/support/http";

export function signIn(serverUrl: string, { loginId, password }: Credentials): Promise<Session> {
  return requestOk(null, "POST", `${serverUrl}/auth/login`, { loginId, password });
}

/** A browser context's `storageState` in which the user has just signed in. */
export async function signedInState(serverUrl: string, user: Credentials, origin = serverUrl) {
  const value = JSON.stringify({ version: 1, session: await signIn(serverUrl, user) });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: "sign-in", value }] }],
  };
}
