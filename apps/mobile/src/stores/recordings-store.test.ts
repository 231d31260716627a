import { waitFor } from "@testing-library/react-native";
import { sampleRecording, serveRecordings } from "@/testing/sample-recordings";
import { launch, signInAs } from "@/testing/sessions";
import { server } from "@/testing/stand-in-server";
import { student, teacher } from "@/testing/users";
import { recordingsFeature } from "./recordings-feature";
import { recordingsOf, useRecordingsStore } from "./recordings-store";

const state = () => useRecordingsStore.getState();
const shown = () => state().list.recordings.map(({ id }) => id);
const many = (length) => Array.from({ length }, (_, number) => sampleRecording(number));

async function openList(user) {
  await launch(recordingsFeature);
  const recordings = recordingsOf(await signInAs(user));
  recordings.watchList();
  await recordings.refresh();
  return recordings;
}

test("the counts follow events without fetching the list, and open from the cache", async () => {
  const academy = serveRecordings(many(2));
  await launch(recordingsFeature);
  await recordingsOf(await signInAs(teacher)).refresh();
  expect(state().submitted).toBe(2);

  academy.recordings.push(sampleRecording(2));
  server.emit("recording:changed", { recordingId: "recording-2", classId: "maple" });
  await waitFor(() => expect(state().submitted).toBe(3));
  expect(server.count("GET /recordings")).toBe(0);

  await useRecordingsStore.save();
  server.failWith("offline");
  await launch(recordingsFeature);
  expect(state().submitted).toBe(3);
});

test("a refresh keeps every page on show, and adds only what is new", async () => {
  const academy = serveRecordings(many(130));
  const recordings = await openList(teacher);
  expect(shown()).toHaveLength(50);
  await recordings.showMore();
  const before = shown();
  expect(before).toHaveLength(100);

  academy.recordings.push(sampleRecording(130));
  await recordings.refresh();
  expect(shown()).toEqual(["recording-130", ...before]);

  await recordings.showMore();
  expect(shown()).toHaveLength(131);
  expect(state().list.hasMore).toBe(false);
});

test("a new comment on an old recording is fetched with the list", async () => {
  serveRecordings(many(130)).unseen.add("recording-60");
  await openList(student);
  expect(shown().at(-1)).toBe("recording-60");
  expect(state().list.hasMore).toBe(true);
});

test("a reply from before a review does not bring the recording back", async () => {
  const academy = serveRecordings(many(2));
  const recordings = await openList(teacher);
  let release;
  server.route("GET /recordings", () => {
    serveRecordings(academy.recordings);
    return new Promise((resolve) => (release = () => resolve(many(2).reverse())));
  });
  void recordings.refresh();
  await waitFor(() => expect(release).toBeDefined());
  await recordings.review("recording-1", "Good");

  const lengths = new Set();
  const stop = useRecordingsStore.subscribe(({ list }) => lengths.add(list.recordings.length));
  release();
  await recordings.refresh();
  stop();
  expect([...lengths]).toEqual([1]);
});

test("a failed refresh keeps the list, and No access drops it", async () => {
  serveRecordings(many(2));
  const recordings = await openList(teacher);
  server.failWith(500, "GET /recordings");
  await recordings.refresh();
  expect([state().error.kind, shown().length]).toEqual(["retryable", 2]);

  server.failWith(403, "GET /recordings");
  await recordings.refresh();
  expect([state().error.kind, state().list]).toEqual(["noAccess", undefined]);
});
