import { compareText, type Recording } from "@english-homework/core";
import { isLinkDown, toApiError, type ApiError } from "@/services/api/api-error";
import { audioFiles } from "@/services/audio/audio-files";
import type { UserSession } from "@/services/session/user-session";
import { takeAudioUri, withTakeAudioLock } from "@/services/speaking/take-audio";
import type { QueuedRecording } from "@/types/recordings";

// One stored value per recording, so that two tabs never overwrite each other's.
const KEY_PREFIX = "recording-queue/";
const AUDIO_PREFIX = "recording_";
const VERSION = 1;
/** Nobody waits for an upload, so it is given time enough for a poor link. */
const UPLOAD_TIMEOUT_MS = 60_000;

interface StoredRecording {
  version: number;
  recording: QueuedRecording;
}

/** Undefined where trying again may help. A reply with no code is a proxy's, and decides nothing. */
function refusalOf({ kind, code, status }: ApiError): string | undefined {
  if (status === 413) return "audio_too_large";
  if (!code) return undefined;
  if (kind === "noAccess") return "no_access";
  return kind === "refused" ? code : undefined;
}

/** One user's submitted takes, kept on the device until the server has them. */
export function openRecordingQueue({ user, api, storage }: UserSession) {
  const files = audioFiles(user.id);
  const withFilesLock = (task: () => Promise<void>) => withTakeAudioLock(user.id, task);

  const write = (recording: QueuedRecording) =>
    storage.set(KEY_PREFIX + recording.id, {
      version: VERSION,
      recording,
    } satisfies StoredRecording);

  /** Oldest first. */
  async function list(): Promise<QueuedRecording[]> {
    const keys = await storage.keys(KEY_PREFIX);
    const stored = await Promise.all(keys.map((key) => storage.get<StoredRecording>(key)));
    return stored
      .flatMap((value) => (value ? [value.recording] : []))
      .sort((a, b) => compareText(a.createdAt, b.createdAt));
  }

  /** Copies the take's audio, since the take goes when its item is finished. */
  const add = (take: QueuedRecording) =>
    withFilesLock(async () => {
      const audioName =
        AUDIO_PREFIX + take.id + take.audioName.slice(take.audioName.lastIndexOf("."));
      await files.keep(audioName, await takeAudioUri(user.id, take.audioName));
      await write({ ...take, audioName });
    });

  const remove = ({ id, audioName }: QueuedRecording) =>
    withFilesLock(async () => {
      await storage.remove([KEY_PREFIX + id]);
      await files.remove(audioName);
    });

  /** Audio with no entry is left by a kill between the two steps of `add` or `remove`. */
  const sweep = () =>
    withFilesLock(async () => {
      const wanted = new Set((await list()).map(({ audioName }) => audioName));
      for (const name of await files.names()) {
        if (name.startsWith(AUDIO_PREFIX) && !wanted.has(name)) await files.remove(name);
      }
    });

  async function sendOne(queued: QueuedRecording, onSent: (recording: Recording) => void) {
    if (!(await files.uriOf(queued.audioName))) {
      return write({ ...queued, refusal: "audio_gone" });
    }
    try {
      const { id, sentenceId, assignmentId, durationMs, autoScore } = queued;
      const recordedAt = queued.recordedAt ?? queued.createdAt;
      const audio = await files.uploadPart(queued.audioName);
      const form = { id, sentenceId, assignmentId, durationMs, autoScore, recordedAt, audio };
      onSent(await api.call("POST /recordings", { form, timeout: UPLOAD_TIMEOUT_MS }));
    } catch (error) {
      const refusal = refusalOf(toApiError(error));
      if (!refusal) throw error;
      return write({ ...queued, refusal });
    }
    await remove(queued);
  }

  /** Rejects if any is still waiting. One that the server fails on holds up no other. */
  async function send(onSent: (recording: Recording) => void) {
    let failure: ApiError | undefined;
    for (const queued of await list()) {
      if (queued.refusal) continue;
      await sendOne(queued, onSent).catch((error: unknown) => (failure = toApiError(error)));
      if (failure && isLinkDown(failure)) break;
    }
    if (failure) throw failure;
  }

  const retry = (queued: QueuedRecording) => write({ ...queued, refusal: undefined });

  return { list, add, remove, retry, sweep, send };
}
