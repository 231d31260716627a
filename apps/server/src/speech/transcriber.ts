import { loadMoonshine } from "./moonshine";

/** What was said in one stretch of 16 kHz speech, of up to 12 s, with no hint of what to expect. */
export type Transcriber = (samples: Float32Array) => Promise<string>;

export async function loadTranscriber(): Promise<Transcriber> {
  const hear = await loadMoonshine();
  return async (samples) => (await hear(samples)).transcribe();
}
