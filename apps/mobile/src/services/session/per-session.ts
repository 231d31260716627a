import type { UserSession } from "./user-session";

/** Makes one of a thing for each session, on first use. */
export function perSession<T>(create: (session: UserSession) => T): (session: UserSession) => T {
  const made = new WeakMap<UserSession, T>();
  return (session) => {
    const thing = made.get(session) ?? create(session);
    made.set(session, thing);
    return thing;
  };
}
