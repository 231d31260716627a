import { useStore } from "zustand";
import { useClassesStore } from "@/stores/classes-store";
import type { LinkStatus } from "@/types/classes";
import { useSession } from "./use-session";

export interface Freshness {
  status: LinkStatus | "polling";
  /** When the figures were last known to be right. Unset while they are live. */
  asOf: number | undefined;
}

/** How current the teacher's figures are. `staleSince` is for a screen whose own fetch failed. */
export function useFreshness(staleSince?: number): Freshness {
  const polling = useStore(useSession().live.state, ({ status }) => status === "polling");
  const status = useClassesStore(({ status, fetched, failure }) =>
    polling && fetched && !failure ? "polling" : status,
  );
  const asOf = useClassesStore((state) => (state.status === "live" ? undefined : state.asOf));
  return staleSince ? { status: "stale", asOf: staleSince } : { status, asOf };
}
