import { describe, expect, test } from "vitest";
import resample from "@audio/resample-polyphase";
import { secondsOf } from "../audio/decode-audio";
import { highestOf, speechLevelOf } from "../audio/finish-clip";
import { SAMPLE_RATE } from "../audio/sample-rate";
import { loadTranscriber } from "../speech/transcriber";
import { loadKokoro } from "./natural/kokoro";
import { speakWithFlite } from "./packaged/flite";
import { pronounce } from "./pronounce/pronounce";
import { breathsOf, speak } from "./speak";

/** A folder that `fetch-voice` has filled. Without it, only the packaged voice is tried. */
const TEST_VOICE_DIR = process.env.TEST_VOICE_DIR;
const voices = [["packaged", speakWithFlite]];
if (TEST_VOICE_DIR) voices.push(["natural", await loadKokoro(TEST_VOICE_DIR)]);
const transcribe = await loadTranscriber();

describe.each(voices)("the %s voice", (_, synthesiser) => {
  test.each([
    ["Please read the letter.", /please read the letter/i],
    ["Tom & Jerry are friends.", /tom and jerry are friends/i],
    ["Six fish have teeth.", /^(six|6) fish have teeth/i],
  ])("is understood, and as loud as any clip: %s", async (text, heard) => {
    const clip = await speak({ text }, synthesiser);
    const samples = resample(clip.samples, { from: clip.sampleRate, to: SAMPLE_RATE });
    expect((await transcribe(samples)).trim()).toMatch(heard);
    expect(speechLevelOf(clip)).toBeCloseTo(0.1, 1);
    expect(highestOf(clip.samples)).toBeLessThan(0.9);
    const edge = 0.2 * clip.sampleRate;
    expect(highestOf([...clip.samples.slice(0, edge), ...clip.samples.slice(-edge)])).toBe(0);
  });

  test("cuts off neither end of a word", async () => {
    const { samples, sampleRate } = await synthesiser(await pronounce({ text: "Stamps." }));
    const edge = 0.05 * sampleRate;
    const ends = [...samples.slice(0, edge), ...samples.slice(-edge)];
    expect(highestOf(ends)).toBeLessThan(highestOf(samples) / 50);
  });

  test("gives a moment of silence for text with no English", async () => {
    const clip = await speak({ text: "안녕" }, synthesiser);
    expect([secondsOf(clip), highestOf(clip.samples)]).toEqual([0.4, 0]);
  });
});

test("long text is said in parts that end at its own pauses, with no word lost", async () => {
  const text =
    "My little brother wanted to climb the mountain, but it started raining heavily. " +
    "We stayed at home and played board games together until dinner.";
  const words = await pronounce({ text });
  const breaths = breathsOf(words);
  expect(breaths.flat()).toEqual(words);
  expect(breaths.map((breath) => breath.at(-1).text)).toEqual(["mountain", "heavily", "dinner"]);
});

test.each([
  ["one endless word", "supercalifragilistic".repeat(20), 68],
  ["letters, which are slow", "A. E. I. O. U. ".repeat(20), 20],
])("no part is long enough to strain memory, even of %s", async (_, text, most) => {
  const words = await pronounce({ text });
  const phonesOf = (some) => some.flatMap(({ phones }) => phones);
  const breaths = breathsOf(words).map(phonesOf);
  expect(breaths.flat()).toEqual(phonesOf(words));
  expect(Math.max(...breaths.map(({ length }) => length))).toBeLessThanOrEqual(most);
});
