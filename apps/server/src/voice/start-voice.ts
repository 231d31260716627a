import type { Context } from "../context";
import { followChangeOfVoice } from "./change-voice";
import { createClipQueue } from "./clip-queue";
import { makeClipsAhead } from "./clips-ahead";
import { createVoicePool } from "./voice-pool";

interface VoiceOptions {
  isServerBusy(): boolean;
  report(error: unknown): void;
}

/** A server's synthesis: its worker, its queue and the clips that it makes ahead. */
export async function startVoice(context: Context, { isServerBusy, report }: VoiceOptions) {
  const { files, voice, settings } = context;
  await followChangeOfVoice(context);
  const pool = createVoicePool();
  const clips = createClipQueue({
    files,
    voice,
    isServerBusy,
    speak: (utterance) => pool.run("speakAsMp3", [utterance, voice]),
  });
  const stopAhead = settings.clipsAhead ? makeClipsAhead(context, clips, report) : undefined;

  return {
    clips,
    async close() {
      clips.close();
      await Promise.all([stopAhead?.(), pool.close()]);
    },
  };
}
