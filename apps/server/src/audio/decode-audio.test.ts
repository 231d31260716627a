import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { checkClip } from "./academy-clip";
import { decodeAudio, decodedParts, secondsOf } from "./decode-audio";
import { fixture, silence, wavOf } from "../../test/support/audio";
import { encodeMp3, makePlayable } from "./make-playable";
import { synthesise } from "../../test/support/audio/synthesise";
import { UnusableAudio } from "./unusable-audio";

const wav = await synthesise("We go to school by bus.");
const mp3 = await encodeMp3(await decodeAudio(wav, 25));
const longMp3 = await encodeMp3({ samples: silence(26), sampleRate: 16_000 });
const fasterMp3 = await encodeMp3({ samples: silence(2), sampleRate: 32_000 });
const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

describe.each([
  ["a phone's m4a", fixture("phone.m4a"), "m4a"],
  ["an m4a with its index first", fixture("index-first.m4a"), "m4a"],
  ["bare AAC", fixture("bare.aac"), "mp3"],
  ["Chrome's WebM, which has no duration", fixture("chrome.webm"), "mp3"],
  ["Chrome's Opus in MP4", fixture("chrome-opus.mp4"), "mp3"],
  ["an .opus file", fixture("ogg.opus"), "mp3"],
  ["WAV", wav, "wav"],
  ["MP3", mp3, "mp3"],
])("%s", (_, bytes, servedAs) => {
  test(`is served as ${servedAs}, with its sound intact`, async () => {
    const playable = await makePlayable(bytes, 25);
    expect(playable.extension).toBe(servedAs);
    const { samples, sampleRate, playableAs } = await decodeAudio(playable.bytes, 25);
    expect(playableAs).toBe(servedAs);
    expect(samples.length / sampleRate).toBeGreaterThan(1.9);
    expect(samples.length / sampleRate).toBeLessThan(2.8);
    expect(samples.some((sample) => sample > 0.1)).toBe(true);
  });

  test("when damaged, is refused or decoded within the limit", async () => {
    const damage = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { maxLength: 20 });
    const property = fc.asyncProperty(damage, async (changes) => {
      const damaged = Buffer.from(bytes);
      for (const [at, value] of changes) damaged[at] = value;
      await decodeAudio(damaged, 25).then(
        (sound) => expect(sound.samples.length).toBeLessThanOrEqual(25 * sound.sampleRate),
        (error) => expect(error).toBeInstanceOf(UnusableAudio),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});

test.each([
  ["an empty file", Buffer.alloc(0), "audio_empty"],
  ["a WAV with no samples", wavOf(silence(0)), "audio_empty"],
  ["text", Buffer.from("This is not a sound."), "audio_unreadable"],
  ["an m4a that lost its index", firstHalf(fixture("phone.m4a")), "audio_unreadable"],
  ["MP3s of two rates, joined", Buffer.concat([mp3, fasterMp3]), "audio_unreadable"],
  ["half an m4a", firstHalf(fixture("index-first.m4a")), "audio_truncated"],
  ["half a WAV", firstHalf(wav), "audio_truncated"],
  ["a long m4a", fixture("forty-seconds.m4a"), "audio_too_long"],
  ["a long WebM with no duration", fixture("forty-seconds.webm"), "audio_too_long"],
  ["a long MP3", longMp3, "audio_too_long"],
  ["a WAV just over the limit", wavOf(silence(25.01)), "audio_too_long"],
])("refuses %s", async (_, bytes, code) => {
  await expect(decodeAudio(bytes, 25)).rejects.toMatchObject({ code });
});

test("frames that the inspection didn't count are not decoded", async () => {
  const aac = fixture("bare.aac");
  const emptyFrames = Buffer.alloc(7 * 700_000, Buffer.from("fff1504000fffc", "hex"));
  const { samples } = await decodeAudio(Buffer.concat([aac, emptyFrames]), 25);
  expect(samples).toHaveLength((await decodeAudio(aac, 25)).samples.length);
});

test("a WAV whose header is a great many empty chunks is not read over and over", async () => {
  const sound = wavOf(silence(1));
  const chunks = Buffer.alloc(8 * 150_000, "JUNK\0\0\0\0");
  const padded = Buffer.concat([sound.subarray(0, 12), chunks, sound.subarray(12)]);
  padded.writeUInt32LE(padded.length - 8, 4);
  const parts = [];
  for await (const { samples } of decodedParts(padded, 25)) parts.push(samples.length);
  // Each part is one more reading of the header.
  expect(parts).toEqual([6384, 9616]);
});

test("takes Opus in 2.5 ms packets, as Safari records it, up to the limit", async () => {
  const safari = fixture("short-packets.webm");
  expect(secondsOf(await decodeAudio(safari, 8.1))).toBeCloseTo(8, 1);
  await expect(decodeAudio(safari, 7)).rejects.toMatchObject({ code: "audio_too_long" });
});

test("takes audio of exactly the limit", async () => {
  expect((await decodeAudio(wavOf(silence(25)), 25)).samples).toHaveLength(25 * 16_000);
});

test("an academy's clip is kept as it is, under a key made from its content", async () => {
  const clip = await checkClip(mp3);
  expect(clip).toEqual({ key: expect.stringMatching(/^clips\/\w{64}\.mp3$/), bytes: mp3 });
  expect((await checkClip(wav)).key).not.toBe(clip.key);
});
