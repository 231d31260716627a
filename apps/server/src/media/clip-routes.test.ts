import { forLater, wordAudioPath } from "@english-homework/core";
import { afterAll, expect, test, vi } from "vitest";
import { startTestServer } from "../../test/support/test-server";
import { checkClip } from "../audio/academy-clip";
import { decodeAudio } from "../audio/decode-audio";
import { fixture } from "../../test/support/audio";
import { toSentence } from "../textbooks/items";
import { followChangeOfVoice } from "../voice/change-voice";

const server = await startTestServer({ env: { LOG_LEVEL: "silent" } });
afterAll(server.close);
const { db, files } = server.context;
const { student, unit } = await server.make.school();

async function download(path, as = student) {
  const headers = { authorization: `Bearer ${as.accessToken}` };
  const reply = await fetch(server.url + path, { headers });
  const type = reply.headers.get("content-type");
  return { status: reply.status, type, bytes: Buffer.from(await reply.arrayBuffer()) };
}

test("a sentence with no clip is synthesised once, however many ask at once or later", async () => {
  const put = vi.spyOn(files, "put");
  const { audioPath } = unit.sentences[2];
  const replies = await Promise.all(Array.from({ length: 8 }, () => download(audioPath)));
  replies.push(await download(audioPath));

  expect(put).toHaveBeenCalledOnce();
  for (const reply of replies) expect(reply).toEqual({ ...replies[0], status: 200 });
  expect(replies[0].type).toBe("audio/mpeg");
  const { samples, sampleRate } = await decodeAudio(replies[0].bytes, 25);
  expect(samples.length / sampleRate).toBeGreaterThan(1);
});

test("a failure to store a clip is not remembered", async () => {
  vi.spyOn(files, "put").mockRejectedValueOnce(new Error("The disk is full"));
  expect((await download(`/words/${unit.words[0].id}/audio`)).status).toBe(500);
  expect((await download(`/words/${unit.words[0].id}/audio`)).status).toBe(200);
});

test("the academy's own file comes first", async () => {
  const { id } = unit.sentences[0];
  const { key, bytes } = await checkClip(fixture("phone.m4a"));
  await files.put(key, bytes);
  await db.updateTable("items").set({ audioKey: key }).where("id", "=", id).execute();
  expect(await download(`/sentences/${id}/audio`)).toEqual({
    status: 200,
    type: "audio/mp4",
    bytes,
  });
});

test("text that English speech cannot say still gives a clip", async () => {
  const odd = await server.make.unit(
    { id: student.academyId },
    {
      title: "Odd",
      words: [
        ["-o 안녕", "hi"],
        ["안녕", "hi"],
      ],
    },
  );
  for (const { id } of odd.words) expect((await download(`/words/${id}/audio`)).status).toBe(200);
});

test("a clip belongs to its academy and its kind", async () => {
  const { student: outsider } = await server.make.school();
  expect((await download(unit.sentences[1].audioPath, outsider)).status).toBe(403);
  expect((await download(`/words/${unit.sentences[1].id}/audio`)).status).toBe(404);
});

test("one word of a sentence has a clip of its own", async () => {
  const sentence = unit.sentences[2];
  const [word, whole] = [
    await download(wordAudioPath(sentence, 3)),
    await download(sentence.audioPath),
  ];
  expect(word).toMatchObject({ status: 200, type: "audio/mpeg" });
  expect(word.bytes.length).toBeLessThan(whole.bytes.length);
  expect((await download(wordAudioPath(sentence, 6))).status).toBe(404);
  expect(await download(forLater(sentence.audioPath))).toEqual(whole);
});

test("a change of voice removes the old clips, and gives phones new addresses", async () => {
  const [item] = await db
    .selectFrom("items")
    .selectAll()
    .where("unitId", "=", unit.id)
    .where("audioKey", "is", null)
    .execute();
  const keyVersions = () =>
    db.selectFrom("units").select("keyVersion").where("id", "=", item.unitId).execute();
  const natural = { name: "natural", id: "another", folder: "" };
  await download(unit.sentences[2].audioPath);

  await followChangeOfVoice(server.context);
  expect(await files.list("synthesised/")).not.toEqual([]);
  expect(await keyVersions()).toEqual([{ keyVersion: 0 }]);

  await followChangeOfVoice({ ...server.context, voice: natural });
  expect(await files.list("synthesised/")).toEqual([]);
  expect(await keyVersions()).toEqual([{ keyVersion: 1 }]);
  expect(toSentence(item, natural).audioPath).not.toBe(
    toSentence(item, server.context.voice).audioPath,
  );
});
