import type { Unsubscribe } from "@/types/unsubscribe";

export const keepShellOffline = (): Unsubscribe => () => {};
