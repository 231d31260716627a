import type { Profile } from "@english-homework/core";
import { createContext, use } from "react";
import type { UserSession } from "@/services/session/user-session";
import { useSessionStore } from "@/stores/session-store";

export const SessionContext = createContext<UserSession | null>(null);

/** The session of the screen's user. It never changes while a screen is mounted. */
export function useSession(): UserSession {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession needs a signed-in screen");
  return session;
}

export function useProfile(): Profile {
  const { user } = useSession();
  return useSessionStore((state) => state.profile) ?? user;
}
