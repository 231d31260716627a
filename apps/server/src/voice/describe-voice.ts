import type { Context } from "../context";

/** For the start-up message: which voice speaks, and how to get the better one. */
export function describeVoice({ voice, settings }: Pick<Context, "voice" | "settings">): string {
  if (voice.name === "natural") return `Voice: natural (Kokoro), from ${voice.folder}`;
  const command = process.env.npm_lifecycle_event ? "npm run" : "english-homework";
  const remedy =
    settings.voice === "packaged"
      ? "unset VOICE"
      : `run "${command} fetch-voice" while online, or set VOICE_DIR to a copy of its folder`;
  return `Voice: packaged (Flite), which sounds robotic.\nFor the natural one, ${remedy}, and start again.`;
}
