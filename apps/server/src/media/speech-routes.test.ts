import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { MAX_AUDIO_BYTES, scoreTake } from "@english-homework/core";
import { afterAll, describe, expect, test, vi } from "vitest";
import { decodeAudio } from "../audio/decode-audio";
import { fixture, FIXTURE_SENTENCE, joined, noise, silence, wavOf } from "../../test/support/audio";
import { postAudio } from "../../test/support/audio/post-audio";
import { encodeMp3 } from "../audio/make-playable";
import { synthesise } from "../../test/support/audio/synthesise";
import { request } from "../../test/support/http";
import { startTestServer } from "../../test/support/test-server";

const server = await startTestServer({ env: { SPEECH_WORKERS: "1" } });
afterAll(server.close);
const { academy, student, unit: sampleUnit } = await server.make.school();
const endpoint = `${server.url}/speech/score`;

const spoken = async (text) => (await decodeAudio(await synthesise(text), 60)).samples;
const wav = await synthesise(FIXTURE_SENTENCE);

async function idOf(english) {
  const unit = await server.make.unit(academy, {
    title: crypto.randomUUID(),
    sentences: [[english, "뜻"]],
  });
  return unit.sentences[0].id;
}
const sentenceId = await idOf(FIXTURE_SENTENCE);
const post = (audio, fields = { sentenceId }) => postAudio(endpoint, student, fields, audio);

async function hear(audio, sentence = FIXTURE_SENTENCE) {
  const reply = await post(audio, { sentenceId: await idOf(sentence) });
  expect(reply.status).toBe(200);
  return (await reply.json()).recognisedText;
}
const scoreOf = async (audio, sentence = FIXTURE_SENTENCE) =>
  scoreTake(sentence, await hear(audio, sentence)).score;

describe("recognition", () => {
  test.each([
    ["m4a", async () => fixture("phone.m4a")],
    ["Chrome's WebM", async () => fixture("chrome.webm")],
    ["WAV", async () => wav],
    ["MP3", async () => encodeMp3(await decodeAudio(wav, 25))],
    ["a quiet microphone", async () => wavOf((await spoken(FIXTURE_SENTENCE)).map((s) => s / 30))],
  ])("hears a right reading in %s", async (_, audio) => {
    expect(await scoreOf(await audio())).toBe(100);
  });

  test.each([
    ["I am ten.", "I am two.", 67],
    ["I like green tea.", "I like black tea.", 75],
    ["She is reading a book.", "She is reading.", 60],
    ["My sister plays the piano.", "Where is the station?", 20],
    ["The room costs 25 dollars.", "The room costs twenty five dollars.", 100],
    ["Hello.", "Hello.", 100],
  ])("%s read as %s scores %i", async (sentence, reading, score) => {
    expect(await scoreOf(await synthesise(reading), sentence)).toBe(score);
  });

  test("knowing the sentence settles words that sound alike", async () => {
    const audio = await synthesise("Their son ate a pear.");
    expect(await scoreOf(audio, "Their son ate a pear.")).toBe(100);
    expect(await scoreOf(audio, "Their son ate a pair.")).toBe(100);
  });

  test.each([
    ["It's OK.", "It's okay."],
    ["It's 9 p.m.", "It's nine P M."],
    ["It's May 5.", "It's May fifth."],
    ["It's 3 km.", "It's three kilometers."],
    ["It's 25°C today.", "It's twenty-five degrees Celsius today."],
    ["It's 500 won.", "It's five hundred won."],
    ["I like kimchi.", "I like kimchi."],
    ["Hi, I'm Jiho.", "Hi, I'm Jiho."],
    ["Minsu eats bulgogi.", "Minsu eats bulgogi."],
    ["THE KNIGHT RODE BY THE HARBOUR", "The night road by the harbor."],
  ])("%s read as %s is right", async (sentence, reading) => {
    expect(await scoreOf(await synthesise(reading), sentence)).toBe(100);
  });

  test.each([
    ["I like kimchi.", "I like"],
    ["I like kimchi.", "I like pizza."],
    ["Hi, I'm Jiho.", "Hi, I'm Tom."],
    ["It is Tuesday.", "It is Thursday."],
  ])("%s read as %s misses its last word", async (sentence, reading) => {
    expect(await scoreOf(await synthesise(reading), sentence)).toBe(67);
  });

  test("near misses lose their marks or are called unclear", async () => {
    const sentence = "She has three cats.";
    const fields = { sentenceId: await idOf(sentence) };
    const reply = await (await post(await synthesise("She have tree cat."), fields)).json();
    const isPerfect = scoreTake(sentence, reply.recognisedText).score === 100;
    expect(isPerfect && reply.unclearWords.length === 0).toBe(false);
  });

  test("an obscenity is hidden", async () => {
    expect(await hear(await synthesise("It is a bitch."), "It is a table.")).toBe("It is a ….");
  });

  test("a long take with pauses is heard to its end", async () => {
    const parts = [
      FIXTURE_SENTENCE,
      "My brother likes to play football.",
      "Then we eat dinner at home.",
    ];
    const readings = await Promise.all(parts.map(spoken));
    const audio = wavOf(joined(readings.flatMap((reading) => [silence(4), reading])));
    expect(await scoreOf(audio, parts.join(" "))).toBe(100);
  });

  test.each([
    ["silence", silence(3)],
    ["a moment of silence", silence(0.01)],
    ["hiss", noise(3, 0.3)],
    ["rumble", noise(3, 0.2, 0.98)],
  ])("%s gives empty text", async (_, samples) => {
    expect(await hear(wavOf(samples))).toBe("");
  });

  test("nothing is stored", async () => {
    const stored = () => readdirSync(server.data.env.DATA_DIR, { recursive: true });
    const [before, filesBefore] = [stored(), await server.context.files.list("")];
    await hear(wav);
    expect(stored()).toEqual(before);
    expect(await server.context.files.list("")).toEqual(filesBefore);
  });
});

describe("refusals", () => {
  test.each([
    ["an empty file", Buffer.alloc(0), 422, "audio_empty"],
    ["text", Buffer.from("not a sound"), 422, "audio_unreadable"],
    ["half a file", wav.subarray(0, wav.length / 2), 422, "audio_truncated"],
    ["over 25 s", fixture("forty-seconds.webm"), 422, "audio_too_long"],
    ["a byte over 5 MB", Buffer.alloc(MAX_AUDIO_BYTES + 1), 413, "audio_too_large"],
    ["far over 5 MB", Buffer.alloc(2 * MAX_AUDIO_BYTES), 413, "audio_too_large"],
    ["no file", undefined, 400, "bad_request"],
  ])("%s", async (_, audio, status, code) => {
    const reply = await post(audio);
    expect([reply.status, await reply.json()]).toEqual([
      status,
      { code, message: expect.any(String) },
    ]);
  });

  test.each([
    ["application/json", JSON.stringify({ sentenceId })],
    ["multipart/form-data", "no boundary"],
    [
      "multipart/form-data; boundary=x",
      '--x\r\ncontent-disposition: form-data; name="audio"; filename="a"\r\n\r\ncut',
    ],
  ])("a broken form sent as %s", async (type, body) => {
    const headers = { "content-type": type, authorization: `Bearer ${student.accessToken}` };
    expect((await fetch(endpoint, { method: "POST", headers, body })).status).toBe(400);
  });

  test("a word, or another academy's sentence", async () => {
    const { unit } = await server.make.school();
    expect((await post(wav, { sentenceId: unit.sentences[0].id })).status).toBe(403);
    expect((await post(wav, { sentenceId: sampleUnit.words[0].id })).status).toBe(404);
  });
});

describe.skipIf(process.platform === "win32")("the workers", () => {
  /** This test process's own children that run the given worker. */
  const pidsOf = (worker) =>
    execFileSync("ps", ["-A", "-ww", "-o", "pid=,ppid=,args="], { encoding: "utf8" })
      .split("\n")
      .map((line) => line.trim().split(/\s+/))
      .filter(([, parent, ...args]) => +parent === process.pid && args.join().includes(worker))
      .map(([pid]) => +pid);

  async function holdRecogniserStill() {
    await hear(wav);
    const [pid] = pidsOf("speech-worker");
    process.kill(pid, "SIGSTOP");
    return pid;
  }

  test("a worker that dies loses no take", async () => {
    const pid = await holdRecogniserStill();
    const reply = post(wav);
    process.kill(pid, "SIGKILL");
    expect(await (await reply).json()).toMatchObject({ recognisedText: FIXTURE_SENTENCE });
  });

  test("opening a speaking activity starts the recogniser", async () => {
    await hear(wav);
    process.kill(pidsOf("speech-worker")[0], "SIGKILL");
    await vi.waitFor(() => expect(pidsOf("speech-worker")).toEqual([]), 10_000);
    expect((await request(student, "POST", `${server.url}/speech/prepare`)).status).toBe(204);
    await vi.waitFor(() => expect(pidsOf("speech-worker")).toHaveLength(1), 10_000);
  });

  test("a worker that died while idle is replaced", async () => {
    await hear(wav);
    process.kill(pidsOf("audio-worker")[0], "SIGKILL");
    await vi.waitFor(() => expect(pidsOf("audio-worker")).toEqual([]), 10_000);
    expect(await scoreOf(wav)).toBe(100);
  });

  test("more takes than can be scored in time get 503 without waiting", async () => {
    // Small enough for all of them to be in flight at once.
    const samples = joined([await spoken(FIXTURE_SENTENCE), silence(21)]);
    const take = await encodeMp3({ samples, sampleRate: 16_000 });
    const pid = await holdRecogniserStill();
    const leaving = new AbortController();
    const replies = Array.from({ length: 50 }, () =>
      postAudio(endpoint, student, { sentenceId }, take, leaving.signal),
    );
    const refusal = await Promise.race(replies).finally(() => process.kill(pid, "SIGCONT"));
    expect([refusal.status, refusal.headers.get("retry-after")]).toEqual([503, "2"]);
    leaving.abort();
    await Promise.allSettled(replies);
  });
});
