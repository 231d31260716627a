import { alignWords, MAX_ANSWER_LENGTH, splitWords } from "@english-homework/core";
import { decodeGuided } from "./guided-decoding";
import { loadMoonshine } from "./moonshine";
import { decodePlainly, tokenLimitFor } from "./plain-decoding";
import { loadSpeechDetector } from "./speech-detector";
import { FRAME_SAMPLES, stretchesOf } from "./stretches";

/** What was said in 16 kHz audio by someone asked to read `sentence`. Empty for no speech. */
type Recogniser = (samples: Float32Array, sentence: string) => Promise<string>;

export async function loadRecogniser(): Promise<Recogniser> {
  const detectSpeech = await loadSpeechDetector();
  const moonshine = await loadMoonshine();

  return async (samples, sentence) => {
    let heard = "";
    for (const { start, end } of stretchesOf(await detectSpeech(samples))) {
      const stretch = samples.slice(start * FRAME_SAMPLES, end * FRAME_SAMPLES);
      const first = await moonshine(stretch);
      const tokenLimit = tokenLimitFor(stretch);
      const plainText = await decodePlainly(first, tokenLimit);
      const { reference } = alignWords(sentence, heard + plainText);
      const text = reference.every((word) => word.matched)
        ? plainText
        : await decodeGuided(first, { sentence, heardBefore: heard, plainText, tokenLimit });
      if (splitWords(text).length > 0) heard += `${text} `;
    }
    // The app sends this text back as its answer, which has a limit.
    return heard.replace(/\s+/g, " ").trim().slice(0, MAX_ANSWER_LENGTH);
  };
}
