import type { RecordingCounts } from "@english-homework/core";
import { useQuery } from "@tanstack/react-query";
import { COUNTS } from "@/services/recordings/recording-queries";
import { useSession } from "./use-session";

const NONE: RecordingCounts = { submitted: 0, newCommentIds: [] };

/** A teacher's waiting recordings and a student's new comments. The tab bar shows them on every screen. */
export function useRecordingCounts(): RecordingCounts {
  const { api, queries } = useSession();
  const meta = { staleOn: { event: "recording:changed" }, saved: true } as const;
  const queryFn = () => api.call("GET /recordings/counts");
  return useQuery({ ...COUNTS, queryFn, meta }, queries).data ?? NONE;
}
