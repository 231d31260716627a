import { TAKE_LIMIT_MS } from "@english-homework/core";
import { toApiError } from "@/services/api/api-error";
import { audioFiles } from "@/services/audio/audio-files";
import { playback } from "@/services/audio/playback";
import { serverNow } from "@/services/clock";
import { onLeavingForeground } from "@/services/foreground";
import { newId } from "@/services/ids";
import type { UserSession } from "@/services/session/user-session";
import type { Take, TakeOutcome, TakePhase, UncountedReason } from "@/types/speaking";
import { Interruption } from "./interruption";
import { recognise } from "./recognise";
import { dropRecorded, record } from "./recorder";

/** A double tap. Android cannot even finish so short a file. */
const SHORTEST_TAKE_MS = 300;

interface TakeRequest {
  sentenceId: string;
  /** The start of the audio file's name. */
  audioPrefix: string;
  onPhase: (phase: TakePhase) => void;
}

export interface RunningTake {
  /** Never rejects. Audio is kept only for a take that counts. */
  outcome: Promise<TakeOutcome>;
  /** Ends the recording and has it scored. */
  stop(): void;
  /** Ends it at any stage, uncounted. */
  abandon(): void;
}

function reasonFor(error: unknown): UncountedReason {
  const { kind, status } = toApiError(error);
  if (kind === "timeout" || kind === "offline" || kind === "noAccess") return kind;
  return status === 503 || status === 429 ? "busy" : "failed";
}

/** Records one reading of a sentence, and asks the server what it heard. */
export function startTake(
  { user, api }: UserSession,
  { sentenceId, audioPrefix, onPhase }: TakeRequest,
): RunningTake {
  const files = audioFiles(user.id);
  const abandoning = new AbortController();
  const abandoned = abandoning.signal;
  let stop = () => {};
  const stopped = new Promise<void>((resolve) => (stop = resolve));

  function abandon() {
    abandoning.abort();
    stop();
  }

  async function capture() {
    let startedAt = 0;
    let limit: ReturnType<typeof setTimeout> | undefined;
    // Phones pause a recording in the background, and half a sentence must not cost a take.
    const stopWatching = onLeavingForeground(abandon);
    try {
      const recorded = await record(() => {
        startedAt = performance.now();
        limit = setTimeout(stop, TAKE_LIMIT_MS);
        onPhase("recording");
        return stopped;
      });
      return {
        ...recorded,
        durationMs: Math.min(TAKE_LIMIT_MS, Math.round(performance.now() - startedAt)),
      };
    } finally {
      clearTimeout(limit);
      stopWatching();
    }
  }

  async function score(take: Omit<Take, "recognisedText">, uri: string): Promise<TakeOutcome> {
    if (abandoned.aborted) return { uncounted: "interrupted" };
    if (take.durationMs < SHORTEST_TAKE_MS) return { uncounted: "silent" };
    onPhase("scoring");
    await files.keep(take.audioName, uri);
    const heard = await recognise(
      api,
      sentenceId,
      await files.uploadPart(take.audioName),
      abandoned,
    );
    if (abandoned.aborted) return { uncounted: "interrupted" };
    return heard.recognisedText ? { take: { ...take, ...heard } } : { uncounted: "silent" };
  }

  async function run(): Promise<TakeOutcome> {
    playback.stop();
    onPhase("starting");
    const recorded = await capture().catch((error: unknown) => {
      if (error instanceof Interruption) abandon();
    });
    if (!recorded) return { uncounted: abandoned.aborted ? "interrupted" : "microphone" };
    const id = newId();
    const audioName = audioPrefix + id + recorded.extension;
    const outcome = await score(
      {
        id,
        audioName,
        durationMs: recorded.durationMs,
        recordedAt: new Date(serverNow()).toISOString(),
      },
      recorded.uri,
    ).catch((error: unknown): TakeOutcome => ({ uncounted: reasonFor(error) }));
    await Promise.allSettled([
      dropRecorded(recorded.uri),
      outcome.uncounted && files.remove(audioName),
    ]);
    return outcome;
  }

  return { outcome: run(), stop, abandon };
}
