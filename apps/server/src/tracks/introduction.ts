// The model expects a sentence, and often mishears a word on its own. It does better with one that
// is introduced, so the packaged voice says a few words before it.
import { joinSamples } from "../audio/decode-audio";
import type { Moonshine } from "../speech/moonshine";
import { speak } from "../voice/speak";

const INTRODUCTION = "The word is";

let introduction: Promise<{ samples: Float32Array }> | undefined;

/** What the model hears in a lone word's audio, or nothing if it lost the introduction too. */
export async function hearIntroduced(hear: Moonshine, word: Float32Array): Promise<string> {
  const { samples } = await (introduction ??= speak({ text: INTRODUCTION }));
  const text = await (await hear(joinSamples([samples, word]))).transcribe();
  return text.startsWith(INTRODUCTION)
    ? text.slice(INTRODUCTION.length).replace(/^\W+|\W+$/g, "")
    : "";
}
