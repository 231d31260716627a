import type { Credentials } from "@english-homework/core";

/** A browser context's `storageState` in which the user has just signed in. */
export async function signedInState(serverUrl: string, { loginId, password }: Credentials) {
  const reply = await fetch(`${serverUrl}/auth/login`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ loginId, password }),
  });
  if (!reply.ok) throw new Error(`${loginId} could not sign in: ${reply.status}`);
  const value = JSON.stringify({ version: 1, session: await reply.json() });
  return {
    cookies: [],
    origins: [{ origin: serverUrl, localStorage: [{ name: "sign-in", value }] }],
  };
}
