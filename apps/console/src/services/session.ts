import { create } from "zustand";
import { persist } from "zustand/middleware";

const NAME = "console-session";

export const useSession = create<{ accessToken: string | null }>()(
  persist(() => ({ accessToken: null as string | null }), { name: NAME }),
);

// A desk's computer is shared, so signing in or out in one tab does so in all.
addEventListener("storage", ({ key }) => key === NAME && void useSession.persist.rehydrate());
