import { useStore } from "zustand";
import { connectivity } from "@/services/connectivity";
import type { LiveStatus } from "@/services/session/live-link";
import { useSession } from "./use-session";

export const useOnline = (): boolean => useStore(connectivity, (state) => state.online);

export function useLiveStatus(): LiveStatus {
  const status = useStore(useSession().live.state, (state) => state.status);
  // A socket can take most of a minute to notice that its network has gone.
  return useOnline() ? status : "reconnecting";
}
