import { Command } from "commander";
import { readSettings } from "../settings";
import { chooseVoice } from "../voice-choice";

/** Set-up must go on within 15 s. Someone who asked for the voice would rather wait. */
const PATIENCE_MS = { optional: 8_000, asked: 120_000 };
const MEGABYTE = 1_000_000;
/** Where the output is a log and not a terminal. */
const LOG_PROGRESS_MS = 10_000;

async function fetchWithProgress(folder: string, hub: string, patienceMs: number) {
  const { default: progress } = await import("cli-progress");
  const { fetchVoice, MODEL } = await import("./natural/fetch-voice");
  const bar = new progress.SingleBar({
    format: "Downloading the natural voice [{bar}] {value} of {total} MB",
    barsize: 24,
    noTTYOutput: true,
    notTTYSchedule: LOG_PROGRESS_MS,
  });
  // Ctrl+C would otherwise leave the unfinished file behind.
  const stop = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => stop.abort());

  const onProgress = (bytes: number) => {
    if (!bar.isActive) bar.start(Math.round(MODEL.bytes / MEGABYTE), 0);
    bar.update(Math.round(bytes / MEGABYTE));
  };
  try {
    await fetchVoice(folder, hub, { patienceMs, onProgress, signal: stop.signal });
  } finally {
    bar.stop();
    if (stop.signal.aborted) process.exitCode = 1;
  }
}

export function fetchVoiceCommand(): Command {
  return new Command("fetch-voice")
    .description("download the natural voice (326 MB) from huggingface.co")
    .option("--optional", "for set-up: skip it if it is there, and go on if it can't be had")
    .addHelpText(
      "after",
      "\nIt goes into VOICE_DIR, by default a folder in your cache. HF_ENDPOINT names a mirror." +
        "\n\nExample:\n  VOICE_DIR=/srv/voice english-homework fetch-voice",
    )
    .action(async ({ optional }: { optional?: true }) => {
      const settings = readSettings();
      const isSettled = settings.voice === "packaged" || chooseVoice(settings).name === "natural";
      if (optional && isSettled) return;
      // Unlike an academy's data the voice is public, and the server may run as another user.
      process.umask(0o022);
      const patienceMs = PATIENCE_MS[optional ? "optional" : "asked"];
      try {
        await fetchWithProgress(settings.voiceDir, settings.modelHub, patienceMs);
        const nextStep = optional ? "" : " A server uses it from its next start.";
        console.log(`The natural voice is in ${settings.voiceDir}.${nextStep}`);
      } catch (error) {
        if (!(error instanceof Error)) throw error;
        console.error(`The natural voice was not downloaded: ${error.message}.`);
        // A connection attempt that was given up would keep the process for a while yet.
        process.exit(optional ? process.exitCode : 1);
      }
    });
}
