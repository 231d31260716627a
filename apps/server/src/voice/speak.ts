import { sumOf } from "@english-homework/core";
import { joinSamples, type Sound } from "../audio/decode-audio";
import { finishClip, trimSilence } from "../audio/finish-clip";
import type { Utterance } from "../textbooks/utterance";
import { speakWithFlite } from "./packaged/flite";
import { pronounce, type SpokenWord } from "./pronounce/pronounce";

export type Synthesiser = (words: SpokenWord[]) => Promise<Sound>;

/** About five seconds. A neural voice's memory grows with how long it speaks in one go. */
const MAX_BEATS_IN_A_BREATH = 68;
const BEATS = { phone: 1, stressedVowel: 2, pause: 3 };
const PAUSE_SECONDS = { sentence: 0.45, phrase: 0.15 };
const NOTHING: Sound = { samples: new Float32Array(), sampleRate: 16_000 };

const endsSentence = (word?: SpokenWord) => /[.?!]/.test(word?.pause ?? "");

const beatsOf = ({ phones, pause }: SpokenWord) =>
  sumOf(phones, (phone) => (/[12]$/.test(phone) ? BEATS.stressedVowel : BEATS.phone)) +
  (pause ? BEATS.pause : 0);

function halvesOf(word: SpokenWord): SpokenWord[] {
  const middle = Math.floor(word.phones.length / 2);
  return [
    { ...word, phones: word.phones.slice(0, middle), pause: "" },
    { ...word, phones: word.phones.slice(middle) },
  ];
}

/** Cuts long text near its middle: between sentences, or else at a comma, or else between words. */
export function breathsOf(words: SpokenWord[]): SpokenWord[][] {
  if (sumOf(words, beatsOf) <= MAX_BEATS_IN_A_BREATH) return words.length > 0 ? [words] : [];
  if (words.length === 1) return breathsOf(words.flatMap(halvesOf));
  const costs = words.slice(0, -1).map((word, index) => {
    const offCentre = Math.abs((index + 1) / words.length - 0.5);
    return offCentre + (endsSentence(word) ? 0 : word.pause ? 0.2 : 0.6);
  });
  const cut = costs.indexOf(Math.min(...costs)) + 1;
  return [...breathsOf(words.slice(0, cut)), ...breathsOf(words.slice(cut))];
}

/** An utterance as a finished clip. Text that has no English in it gives a moment of silence. */
export async function speak(utterance: Utterance, synthesise: Synthesiser = speakWithFlite) {
  const breaths = breathsOf(await pronounce(utterance));
  const parts: Float32Array[] = [];
  let { sampleRate } = NOTHING;
  for (const [index, breath] of breaths.entries()) {
    const isLast = index === breaths.length - 1;
    // Without a mark at the end, a voice stops short.
    const closed = breath.map((word, at): SpokenWord =>
      at < breath.length - 1 || word.pause ? word : { ...word, pause: isLast ? "." : "," },
    );
    const sound = trimSilence(await synthesise(closed));
    sampleRate = sound.sampleRate;
    const pause = isLast ? 0 : PAUSE_SECONDS[endsSentence(breath.at(-1)) ? "sentence" : "phrase"];
    parts.push(sound.samples, new Float32Array(Math.round(pause * sampleRate)));
  }
  return finishClip({ samples: joinSamples(parts), sampleRate });
}
