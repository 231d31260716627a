import { waitFor } from "@testing-library/react-native";
import { audioFiles } from "@/services/audio/audio-files";
import { asyncStorage } from "@/testing/doubles/async-storage";
import { readForm, sampleRecording, serveRecordings } from "@/testing/sample-recordings";
import { currentSession, launch, signInAs } from "@/testing/sessions";
import { Reply, server } from "@/testing/stand-in-server";
import { sibling, student } from "@/testing/users";
import { recordingQueueOf, useRecordingQueueStore } from "./recording-queue-store";
import { recordingsFeature } from "./recordings-feature";
import { sendBeforeSignOut, useSessionStore } from "./session-store";

const files = audioFiles(student.id);
const queue = () => recordingQueueOf(currentSession());
const entries = () => useRecordingQueueStore.getState().entries;
let academy;

beforeEach(async () => {
  academy = serveRecordings();
  await files.wipe();
  await launch(recordingsFeature);
  await signInAs(student);
});

/** Submits a take whose own audio then goes, as it does when the student moves on. */
async function submit(number) {
  const { id, assignmentId, sentenceId, english, durationMs, autoScore, createdAt } =
    sampleRecording(number);
  const audioName = `take_${number}.m4a`;
  await files.save(audioName, new TextEncoder().encode(`sound ${number}`));
  await queue().submit({
    id,
    assignmentId,
    sentenceId,
    english,
    durationMs,
    autoScore,
    createdAt,
    audioName,
  });
  await files.remove(audioName);
  await queue().flush();
}

const received = () => academy.recordings.map(({ id }) => id);

test("a failed upload survives a restart, goes out whole, and leaves nothing behind", async () => {
  server.failWith("offline");
  await submit(1);
  await launch(recordingsFeature);
  expect(entries()).toMatchObject([{ id: "recording-1" }]);
  expect(await sendBeforeSignOut(currentSession())).toBe(1);

  server.recover();
  await waitFor(() => expect(entries()).toEqual([]), { timeout: 15_000 });
  await queue().flush();
  expect(academy.uploads).toEqual([
    {
      id: "recording-1",
      assignmentId: "homework",
      sentenceId: "sentence",
      durationMs: "2000",
      autoScore: "80",
      recordedAt: "2027-01-01T00:01:00.000Z",
      audio: { name: "recording_recording-1.m4a", type: "audio/mp4", sound: "sound 1" },
    },
  ]);
  expect(await files.names()).toEqual([]);
  expect(await currentSession().storage.keys("recording-queue")).toEqual([]);
});

test("a second tap and a lost reply make one recording", async () => {
  server.failWith("lostReply", "POST /recordings");
  await submit(1);
  await submit(1);
  expect(entries()).toHaveLength(1);
  server.recover();
  await queue().flush();
  expect(academy.uploads.length).toBeGreaterThan(1);
  expect(received()).toEqual(["recording-1"]);
  expect(entries()).toEqual([]);
});

test.each([
  [
    "a refusal is set aside with its reason",
    new Reply(422, { code: "audio_empty", message: "No sound." }),
    "audio_empty",
  ],
  ["a fault stays queued", new Reply(500), undefined],
  ["a proxy's 404 stays queued", new Reply(404, ""), undefined],
])("%s, and those behind it go on", async (_, reply, refusal) => {
  server.failWith("offline");
  for (const number of [1, 2, 3]) await submit(number);
  server.route("POST /recordings", ({ body }) => {
    const { id } = readForm(body);
    return id === "recording-2" ? reply : sampleRecording(0, { id });
  });
  server.recover();
  await queue().flush();
  await launch(recordingsFeature);
  expect(entries().map((entry) => [entry.id, entry.refusal])).toEqual([["recording-2", refusal]]);
  expect(await files.names()).toEqual(["recording_recording-2.m4a"]);
});

test("a recording that was set aside waits until it is retried or removed", async () => {
  server.failWith(403, "POST /recordings");
  await submit(1);
  await submit(2);
  server.recover();
  await queue().flush();
  expect(received()).toEqual([]);

  const [first, second] = entries();
  await queue().retry(first);
  await queue().discard(second);
  await queue().flush();
  expect(received()).toEqual(["recording-1"]);
  expect(entries()).toEqual([]);
  expect(await files.names()).toEqual([]);
});

test("a sibling neither sees nor sends it, and it goes when its owner returns", async () => {
  server.failWith(500, "POST /recordings");
  await submit(1);
  server.expireSignIns();
  server.recover();
  await queue().flush();
  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());

  await signInAs(sibling);
  await queue().flush();
  expect(entries()).toEqual([]);
  expect(received()).toEqual([]);

  await signInAs(student);
  await queue().flush();
  expect(academy.recordings).toMatchObject([{ id: "recording-1", studentId: student.id }]);
});

test("audio with no entry is swept, but never on a failed read", async () => {
  server.failWith("offline");
  await submit(1);
  await files.save("recording_orphan.m4a", new Uint8Array(1));

  asyncStorage.failWhen(
    (operation, key) => operation === "read" && key.includes("recording-queue"),
  );
  await expect(queue().sweep()).rejects.toThrow();
  expect(await files.names()).toHaveLength(2);

  asyncStorage.failWhen(() => false);
  await launch(recordingsFeature);
  await waitFor(async () => expect(await files.names()).toEqual(["recording_recording-1.m4a"]));
});
