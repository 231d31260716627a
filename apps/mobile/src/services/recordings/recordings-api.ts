import {
  DEFAULT_PAGE_SIZE,
  type Recording,
  type RecordingFields,
  type Review,
} from "@english-homework/core";
import type { Api } from "@/services/api/api";
import type { UserSession } from "@/services/session/user-session";

/** Nobody waits for an upload, so it is given time enough for a poor link. */
const UPLOAD_TIMEOUT_MS = 60_000;

export interface RecordingPage {
  recordings: Recording[];
  hasMore: boolean;
}

/** A student's own recordings, or those that wait for a teacher. Newest first. */
export async function fetchRecordings(
  { api, user }: UserSession,
  before?: string,
): Promise<RecordingPage> {
  const status = user.role === "teacher" ? "submitted" : undefined;
  const query = { status, before, limit: DEFAULT_PAGE_SIZE + 1 } as const;
  const found = await api.call("GET /recordings", { query });
  return {
    recordings: found.slice(0, DEFAULT_PAGE_SIZE),
    hasMore: found.length > DEFAULT_PAGE_SIZE,
  };
}

export const fetchRecordingCounts = (api: Api) => api.call("GET /recordings/counts");

export const postSeenComments = (api: Api, ids: string[]) =>
  api.call("POST /recordings/seen", { body: { ids } });

export function patchReview(api: Api, id: string, comment: string): Promise<Recording> {
  const review: Review = { comment: comment.trim() || null, status: "reviewed" };
  return api.call("PATCH /recordings/:id", { params: { id }, body: review });
}

/** The link lasts a minute, so it is asked for on each play. */
export async function fetchPlaybackUrl(api: Api, id: string): Promise<string> {
  return (await api.call("GET /recordings/:id/playback", { params: { id } })).url;
}

export function postRecording(
  api: Api,
  { id, sentenceId, assignmentId, durationMs, autoScore }: Required<RecordingFields>,
  audio: Blob,
): Promise<Recording> {
  const form = { id, sentenceId, assignmentId, durationMs, autoScore, audio };
  return api.call("POST /recordings", { form, timeout: UPLOAD_TIMEOUT_MS });
}
