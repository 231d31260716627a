import {
  DEFAULT_PAGE_SIZE,
  type Playback,
  type Recording,
  type RecordingCounts,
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
  const params = { status, before, limit: DEFAULT_PAGE_SIZE + 1 };
  const found = await api.get<Recording[]>("/recordings", { params });
  return {
    recordings: found.slice(0, DEFAULT_PAGE_SIZE),
    hasMore: found.length > DEFAULT_PAGE_SIZE,
  };
}

export const fetchRecordingCounts = (api: Api) => api.get<RecordingCounts>("/recordings/counts");

export const postSeenComments = (api: Api, ids: string[]) => api.post("/recordings/seen", { ids });

export function patchReview(api: Api, id: string, comment: string): Promise<Recording> {
  const review: Review = { comment: comment.trim() || null, status: "reviewed" };
  return api.patch(`/recordings/${id}`, review);
}

/** The link lasts a minute, so it is asked for on each play. */
export async function fetchPlaybackUrl(api: Api, id: string): Promise<string> {
  return (await api.get<Playback>(`/recordings/${id}/playback`)).url;
}

export function postRecording(
  api: Api,
  fields: Required<RecordingFields>,
  audio: Blob,
): Promise<Recording> {
  const form = new FormData();
  for (const name of ["id", "sentenceId", "assignmentId", "durationMs", "autoScore"] as const) {
    form.append(name, String(fields[name]));
  }
  form.append("audio", audio);
  return api.post("/recordings", form, { timeout: UPLOAD_TIMEOUT_MS });
}
