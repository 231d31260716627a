import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import type { Sound } from "../../audio/decode-audio";
import { trimSilence } from "../../audio/finish-clip";
import { floats, floatsOf, integers, loadModel, outputOf } from "../../speech/onnx";
import { speechFiles } from "../../speech/speech-files";
import { VOICE_FILES } from "../../voice-choice";
import { isVowel } from "../pronounce/phones";
import type { SpokenWord } from "../pronounce/pronounce";
import { kokoroPhonemes } from "./kokoro-phonemes";
import { atBeginnersPace } from "./pace";

const SAMPLE_RATE = 24_000;
const STYLE_LENGTH = 256;
const EDGE = 0;
/**
 * Shares of Kokoro's own pace. Only the middle is slowed for beginners: its sound runs ahead of its
 * tokens, so slowing an end adds a vowel there, and hurrying it cuts a consonant. The last token is
 * pure silence, which costs as much as speech.
 */
const SPEEDS = { first: [1.05, 1], middle: 0.9, last: [1.15, 3] };

const tokeniserSchema = z.object({ model: z.object({ vocab: z.record(z.string(), z.number()) }) });

export async function loadKokoro(folder: string) {
  // A pattern is a second block of memory, for each length of text that comes twice.
  const model = await loadModel(join(folder, VOICE_FILES.graph), { enableMemPattern: false });
  const tokeniser = await readFile(join(folder, VOICE_FILES.tokeniser), "utf8");
  const { vocab } = tokeniserSchema.parse(JSON.parse(tokeniser)).model;
  // The speaker has one style for each length of text.
  const styles = new Float32Array(new Uint8Array(await readFile(speechFiles.voiceStyle)).buffer);

  return async (words: SpokenWord[]): Promise<Sound> => {
    const phonemes = [...kokoroPhonemes(words)].flatMap((symbol) => vocab[symbol] ?? []);
    const tokens = [EDGE, ...phonemes, EDGE];
    const speeds = new Float32Array(tokens.length).fill(SPEEDS.middle);
    speeds.set(SPEEDS.first);
    speeds.set(SPEEDS.last, tokens.length - SPEEDS.last.length);
    const style = styles.slice(
      (phonemes.length - 1) * STYLE_LENGTH,
      phonemes.length * STYLE_LENGTH,
    );
    const outputs = await model.run({
      input_ids: integers(tokens, [1, tokens.length]),
      style: floats(style, [1, STYLE_LENGTH]),
      speed: floats(speeds, [tokens.length]),
    });
    const said = { samples: floatsOf(outputOf(outputs, "waveform")), sampleRate: SAMPLE_RATE };
    const syllables = words.flatMap(({ phones }) => phones).filter(isVowel).length;
    // A word on its own is slow already.
    return words.length > 1 ? atBeginnersPace(trimSilence(said), syllables) : said;
  };
}
