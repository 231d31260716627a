import { NavigationContainer } from "@react-navigation/native";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { savedQueriesFeature } from "@/services/api/saved-queries";
import { sampleRecording, serveRecordings } from "@/testing/sample-recordings";
import { currentSession, launch, signInAs } from "@/testing/sessions";
import { server } from "@/testing/stand-in-server";
import { sibling, student, teacher } from "@/testing/users";
import { useFeed } from "./use-feed";
import { useApi } from "./use-fetched";
import { useNewComments } from "./use-new-comments";
import { useRecordingCounts } from "./use-recording-counts";
import { useRecordingList } from "./use-recording-list";
import { SessionContext } from "./use-session";

const many = (length) => Array.from({ length }, (_, number) => sampleRecording(number));
const until = (check) => waitFor(check, { timeout: 10_000 });

function mount(hook) {
  const session = currentSession();
  return renderHook(hook, {
    wrapper: ({ children }) => (
      <SessionContext value={session}>
        <NavigationContainer>{children}</NavigationContainer>
      </SessionContext>
    ),
  });
}

async function mountAs(user, hook) {
  await launch(savedQueriesFeature);
  await signInAs(user);
  return mount(hook);
}

const useMissed = (id) =>
  useApi("GET /classes/:id/missed", { params: { id }, staleOn: { classId: id } });

test("a failure keeps the data, and No access removes it", async () => {
  server.route("GET /classes/:id/missed", () => ["first"]);
  const { result } = await mountAs(teacher, () => useMissed("maple"));
  await until(() => expect(result.current.data).toEqual(["first"]));

  server.failWith(500, "GET /classes");
  act(() => result.current.refresh());
  await until(() =>
    expect(result.current).toMatchObject({ data: ["first"], error: { kind: "retryable" } }),
  );
  server.failWith(403, "GET /classes");
  act(() => result.current.refresh());
  await until(() =>
    expect(result.current).toMatchObject({ data: undefined, error: { kind: "noAccess" } }),
  );
});

test("an event refetches what it concerns, even if it comes while a reply is on its way", async () => {
  const replies = [];
  server.route("GET /classes/maple/missed", () => new Promise((reply) => replies.push(reply)));
  server.route("GET /classes/pine/missed", () => []);
  await launch();
  const { live } = await signInAs(teacher);
  await until(() => expect(live.state.getState().status).toBe("live"));
  const { result } = mount(() => [useMissed("maple").data, useMissed("pine").data]);
  await until(() => expect(replies).toHaveLength(1));

  for (let count = 0; count < 50; count++) server.emit("progress:updated", { classId: "maple" });
  replies[0](["old"]);
  await until(() => expect(replies).toHaveLength(2));
  replies[1](["new"]);
  await until(() => expect(result.current).toEqual([["new"], []]));
  expect([replies.length, server.count("GET /classes/pine/missed")]).toEqual([2, 1]);
});

test("saved replies open offline after a restart, for their own user alone", async () => {
  serveRecordings(many(2));
  const useBoth = () => [useRecordingCounts().submitted, useRecordingList().data?.items.length];
  const first = await mountAs(student, useBoth);
  await until(() => expect(first.result.current).toEqual([2, 2]));
  first.unmount();

  server.failWith("offline", "GET /recordings");
  await launch(savedQueriesFeature);
  const restarted = mount(useBoth);
  await until(() => expect(restarted.result.current).toEqual([2, 2]));
  restarted.unmount();

  await signInAs(sibling);
  const other = mount(useBoth);
  await until(() => expect(other.result.current).toEqual([0, undefined]));
});

test("a refetch keeps every page on show, and the list ends where the server's does", async () => {
  const { recordings } = serveRecordings(many(100));
  const { result } = await mountAs(teacher, () => useRecordingList({ order: "oldest" }));
  const expectShown = (count, hasMore) =>
    until(() => {
      expect(result.current.data?.items).toEqual(recordings.slice(0, count));
      expect(Boolean(result.current.more)).toBe(hasMore);
    });
  await expectShown(50, true);
  act(() => result.current.more.load());
  await expectShown(100, false);

  recordings.push(sampleRecording(100));
  server.emit("recording:changed", { recordingId: "recording-100", classId: "maple" });
  await expectShown(100, true);
});

test("a new comment on an old recording is fetched with the list, and marked seen", async () => {
  const academy = serveRecordings(many(130));
  academy.recordings[60].comment = "Good";
  academy.unseen.add("recording-60");
  const { result } = await mountAs(student, () => useNewComments(useRecordingList()));
  await until(() => expect([...academy.unseen]).toEqual([]));
  expect(result.current).toContain("recording-60");
});

test("the feed pages back through an offline batch until it has its rows", async () => {
  const entry = (id, receivedAt) => ({ id, studentId: "mina", receivedAt });
  const entries = [
    ...Array.from({ length: 250 }, (_, index) => entry(`batch-${index}`, "now")),
    ...Array.from({ length: 30 }, (_, index) => entry(`single-${index}`, `before ${index}`)),
  ];
  server.route("GET /classes/:id/activity", ({ query: { before, limit } }) =>
    entries.slice(entries.findIndex(({ id }) => id === before) + 1).slice(0, limit),
  );
  const { result } = await mountAs(teacher, () => useFeed("maple", "today"));
  await until(() => expect(result.current.data).toHaveLength(20));
  expect(result.current.data[0]).toHaveLength(250);

  act(() => result.current.more.load());
  await until(() => expect(result.current.data).toHaveLength(31));
  expect(result.current.more).toBeUndefined();
});
