import { afterAll, expect, test, vi } from "vitest";
import { runAdmin, scratchFile } from "../../../test/support/admin/admin-console";
import { joined, silence, wavOf } from "../../../test/support/audio";
import { synthesise } from "../../../test/support/audio/synthesise";
import { startTestServer } from "../../../test/support/test-server";
import { decodeAudio } from "../../audio/decode-audio";
import { encodeMp3 } from "../../audio/make-playable";
import { commandLineAdmin } from "../admin-log";
import { applyCuts, findCuts } from "./import-track";

// Each track starts a worker, which loads the recogniser.
vi.setConfig({ testTimeout: 240_000 });

const server = await startTestServer();
afterAll(server.close);
const { academy, student, unit, assign } = await server.make.school({
  unit: {
    textbook: "Book",
    title: "Rain",
    words: [
      ["umbrella", "우산"],
      ["school", "학교"],
    ],
    sentences: [
      ["We walk to school every day.", "우리는 매일 학교에 걸어가요."],
      ["A: Is it raining? B: Yes, it is.", "비가 오니? 응."],
      ["I like green tea.", "나는 녹차를 좋아해요."],
    ],
  },
});
const assignment = await assign({ activityTypes: ["vocab", "dictation"] });
const homework = async () =>
  (await server.call(student, "GET", `/assignments/${assignment.id}`)).body;

/** Says each line with a pause after it, and notes where. */
async function trackOf(lines) {
  const parts = [silence(0.5)];
  const places = [];
  for (const line of lines) {
    const { samples } = await decodeAudio(await synthesise(line), 60);
    const start = parts.reduce((length, part) => length + part.length, 0) / 16_000;
    places.push({ line, start, end: start + samples.length / 16_000 });
    parts.push(samples, silence(0.4));
  }
  return { samples: joined(parts), places };
}

const track = await trackOf([
  "Listen and repeat.",
  "Number one.",
  "Umbrella.",
  "Umbrella.",
  "Number two.",
  "We walk to",
  "school",
  "every day.",
  "Is it raining?",
  "Yes, it is.",
  "I like black coffee.",
]);
const importTrack = async (content, ...options) =>
  runAdmin(
    server.data.env,
    ...["import-track", await scratchFile("track", content), "--academy", academy.id],
    ...["--textbook", "book", "--unit", "Rain", ...options],
  );

test("a cut has its whole item and no neighbour, and what isn't there is named", async () => {
  const admin = commandLineAdmin(academy.id);
  const mp3 = await encodeMp3({ samples: track.samples, sampleRate: 16_000 });
  const { cuts, missing } = await findCuts(server.context, admin, unit.id, mp3);
  const linesIn = (cut) =>
    track.places
      .filter(({ start, end }) => cut.start < end - 0.2 && cut.end > start + 0.2)
      .map(({ line }) => line);

  expect(Object.fromEntries(cuts.map((cut) => [cut.english, linesIn(cut)]))).toEqual({
    umbrella: ["Umbrella."],
    "We walk to school every day.": ["We walk to", "school", "every day."],
    "A: Is it raining? B: Yes, it is.": ["Is it raining?", "Yes, it is."],
  });
  expect(missing.map(({ english }) => english).sort()).toEqual(["I like green tea.", "school"]);

  const stale = [cuts[0], { ...cuts[1], english: "Since corrected." }];
  await expect(applyCuts(server.context, admin, unit.id, stale)).rejects.toThrow(/no longer/);
  const outsider = commandLineAdmin((await server.make.academy()).id);
  await expect(applyCuts(server.context, outsider, unit.id, cuts)).rejects.toThrow(/no such unit/);
  expect((await homework()).keyVersion).toBe(0);
});

test("a dry run, another unit's track and a bad file change nothing", async () => {
  const before = await homework();
  const { stdout } = await importTrack(wavOf(track.samples), "--dry-run");
  expect(stdout).toMatch(/0:\d\d\.\d to +0:\d\d\.\d {2}We walk to school every day\./);
  expect(stdout).toContain("keeps its audio: I like green tea.");

  const other = await trackOf(["Umbrella.", "My father works at a bank.", "Where is the station?"]);
  await expect(importTrack(wavOf(other.samples))).rejects.toThrow(/not the track of "Rain"/);
  await expect(importTrack("text")).rejects.toThrow(/not AAC, Opus, MP3 or WAV/);
  await expect(importTrack("text", "--unit", "Snow")).rejects.toThrow(/It has: Rain/);
  expect(await homework()).toEqual(before);
});

test("an import gives assigned homework the clips, and leaves the other items alone", async () => {
  const before = await homework();
  expect((await importTrack(wavOf(track.samples))).stdout).toContain("3 clips for the unit's 5");
  const after = await homework();
  expect(after.keyVersion).toBe(before.keyVersion + 1);
  const isNew = after.sentences.map(
    ({ audioPath }, at) => audioPath !== before.sentences[at].audioPath,
  );
  expect(isNew).toEqual([true, true, false]);

  const headers = { authorization: `Bearer ${student.accessToken}` };
  const reply = await fetch(server.url + after.words[0].audioPath, { headers });
  const clip = await decodeAudio(new Uint8Array(await reply.arrayBuffer()), 2);
  expect(clip.samples.length / clip.sampleRate).toBeGreaterThan(0.8);
});
