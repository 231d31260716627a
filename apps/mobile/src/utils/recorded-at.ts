import type { Take } from "@/types/speaking";

/** 0.1.0 did not note the time, and the server excuses a take from before it checked them. */
export const recordedAtOf = (take?: Take): string => take?.recordedAt ?? new Date(0).toISOString();
