import { waitFor } from "@testing-library/react-native";
import { audioFiles } from "@/services/audio/audio-files";
import { appState } from "@/testing/doubles/app-state";
import { asyncStorage } from "@/testing/doubles/async-storage";
import { network } from "@/testing/doubles/net-info";
import { sampleHomework, sentences, serveHomework } from "@/testing/sample-homework";
import { currentSession, launch, signInAs } from "@/testing/sessions";
import { Reply, server } from "@/testing/stand-in-server";
import { sibling, student } from "@/testing/users";
import {
  homeworkServices,
  saveAnswer,
  useDownloadStore,
  useHomeworkStore,
  useOutboxStore,
} from "./homework-store";
import { sendBeforeSignOut, signOut, useSessionStore } from "./session-store";
import { studentFeature } from "./student-feature";

const until = (check: () => void) => waitFor(check, { interval: 5, timeout: 15_000 });
const work = () => homeworkServices(currentSession()).work;
const waiting = () => useOutboxStore.getState().waiting;
const itemsDone = () => useHomeworkStore.getState().homework[0].activities[0].itemsDone;
const downloaded = () => [...useDownloadStore.getState().complete].sort();
const outboxKeys = () => [...asyncStorage.values.keys()].filter((key) => key.includes("/outbox/"));
const restart = () => launch(studentFeature);

const answer = (index: number, text = `answer ${index}`) =>
  saveAnswer(
    currentSession(),
    { assignmentId: "a", activityType: "dictation" },
    sentences[index % 3],
    { answer: text },
  );

async function start(...list) {
  const academy = serveHomework(...(list.length > 0 ? list : [sampleHomework("a")]));
  await restart();
  await signInAs(student);
  await work().refresh();
  await homeworkServices(currentSession()).downloads.flush();
  return academy;
}

afterEach(() => audioFiles(student.id).wipe());

describe("sending", () => {
  test("10,000 queued answers survive a restart on Android's storage, and arrive in order", async () => {
    const academy = await start();
    server.failWith("offline");
    // Sending is tried after every answer, which is not what this measures.
    work().outbox.stop();
    const texts = Array.from({ length: 10_000 }, (_, index) => `${index} ${"x".repeat(60)}`);
    // Each answer waits for a timer, so they are given a hundred at a time.
    for (let start = 0; start < texts.length; start += 100) {
      await Promise.all(
        texts.slice(start, start + 100).map((text, index) => answer(start + index, text)),
      );
    }
    const bytes = outboxKeys().reduce((sum, key) => sum + asyncStorage.values.get(key).length, 0);
    expect(bytes).toBeGreaterThan(2 * 1024 * 1024);

    await restart();
    expect(waiting()).toBe(10_000);
    server.recover();
    await work().outbox.flush();
    expect(academy.received().map((attempt) => attempt.answer)).toEqual(texts);
    expect(outboxKeys()).toEqual([]);
  }, 180_000);

  test("a failed read never overwrites the queue", async () => {
    const academy = await start();
    server.failWith("offline");
    await answer(0);
    const [first] = outboxKeys();
    asyncStorage.failWhen((operation, key) => operation === "read" && key === first);

    await restart();
    await answer(1);
    expect(useOutboxStore.getState().unreadable).toBe(true);
    expect(await sendBeforeSignOut(currentSession())).toBe(2);

    asyncStorage.failWhen(() => false);
    server.recover();
    await work().outbox.flush();
    expect(academy.received().map((attempt) => attempt.answer)).toEqual(["answer 0", "answer 1"]);
  });

  test("the queue goes out while NetInfo says offline and the server answers", async () => {
    const academy = await start();
    network.report(false);
    await answer(0);
    await until(() => expect(academy.received()).toHaveLength(1));
  });

  test.each([429, 500, 400, 403])(
    "a batch that meets %i stays queued, and goes on return to the foreground",
    async (status) => {
      const academy = await start();
      server.failWith(status, "POST /attempts");
      await answer(0);
      await work().outbox.flush();
      expect(useOutboxStore.getState()).toMatchObject({ waiting: 1, setAside: [] });
      server.recover();
      appState.set("active");
      await until(() => expect(academy.received()).toHaveLength(1));
    },
  );

  test("a failed send is tried again by itself", async () => {
    const academy = await start();
    server.failWith(503, "POST /attempts");
    await answer(0);
    await until(() => expect(useOutboxStore.getState().failure).not.toBeNull());
    server.recover();
    await until(() => expect(academy.received()).toHaveLength(1));
  });

  test("a batch too big for a proxy is sent in smaller ones", async () => {
    await start();
    server.failWith("offline");
    for (let index = 0; index < 130; index++) await answer(index);
    server.route("POST /attempts", ({ body: { attempts } }) =>
      attempts.length > 125
        ? new Reply(413)
        : { results: attempts.map(({ id }) => ({ id, status: "accepted" })), progress: [] },
    );
    server.recover();
    await work().outbox.flush();
    await work().outbox.flush();
    expect(waiting()).toBe(0);
  });

  test("a sibling sees and sends none of the answers left by an expired sign-in", async () => {
    const academy = await start();
    server.failWith(500, "POST /attempts");
    await answer(0);
    await answer(1);
    server.expireSignIns();
    server.recover();
    await work().outbox.flush();
    expect(useSessionStore.getState().ended).toBe("expired");

    const siblings = await signInAs(sibling);
    expect(useHomeworkStore.getState().homework ?? []).toEqual([]);
    expect(downloaded()).toEqual([]);
    expect(await sendBeforeSignOut(siblings)).toBe(0);
    await signOut(siblings);
    expect(academy.received()).toEqual([]);

    await signInAs(student);
    await until(() =>
      expect(academy.received().map(({ from }) => from)).toEqual([student.id, student.id]),
    );
  });
});

describe("the end of an account", () => {
  const ownKeys = () => [...asyncStorage.values.keys()].filter((key) => key.includes(student.id));

  async function refuse(status, code) {
    await start();
    server.failWith(500, "POST /attempts");
    await answer(0);
    for (const route of ["GET /assignments", "POST /auth/refresh"])
      server.route(route, () => new Reply(status, { code }));
    if (code === "account_inactive") server.expireAccessTokens();
    await work().refresh();
  }

  test("an erasure removes the student's data from the device", async () => {
    await refuse(403, "account_erased");
    await until(() => expect(useSessionStore.getState().ended).toBe("erased"));
    expect(ownKeys()).toEqual([]);
    expect(await audioFiles(student.id).names()).toEqual([]);
  });

  test.each([
    [403, "account_inactive"],
    [401, "unauthorised"],
    [403, undefined],
  ])("%i %s keeps the queue", async (status, code) => {
    await refuse(status, code);
    expect(useSessionStore.getState().ended).not.toBe("erased");
    expect(outboxKeys()).toHaveLength(1);
  });
});

describe("progress", () => {
  test("never goes back when a reply from before an answer lands after it", async () => {
    const academy = await start();
    const before = JSON.parse(JSON.stringify(academy.list));
    server.route("GET /assignments", () => before);
    const release = server.hold("GET /assignments");
    const refreshed = work().refresh();

    await answer(0);
    const shown = [itemsDone()];
    const stop = useHomeworkStore.subscribe(() => shown.push(itemsDone()));
    await work().outbox.flush();
    release();
    await refreshed;
    stop();
    expect(new Set(shown)).toEqual(new Set([1]));

    server.failWith("offline");
    await restart();
    expect([itemsDone(), waiting()]).toEqual([1, 0]);
  });

  test("No access leaves nothing cached", async () => {
    await start();
    server.failWith(403, "GET /assignments");
    await work().refresh();
    server.failWith("offline");
    await restart();
    expect(useHomeworkStore.getState().homework).toBeNull();
  });
});

describe("downloading ahead", () => {
  test("takes today's, overdue and the next upcoming work, and the rest once it is opened", async () => {
    await start(
      sampleHomework("a"),
      sampleHomework("late", -3),
      sampleHomework("next", 2),
      sampleHomework("far", 9),
    );
    expect(downloaded()).toEqual(["a", "late", "next"]);
    expect(server.count("GET /sentences/yes/audio")).toBe(1);

    await homeworkServices(currentSession()).downloads.open("far");
    await until(() => expect(downloaded()).toContain("far"));
    server.failWith("offline");
    await restart();
    const { downloads } = homeworkServices(currentSession());
    expect((await downloads.open("next")).sentences).toEqual(sentences);
    expect(await downloads.clipUri(sentences[0].audioPath)).toMatch(/^file:.*\.wav$/);
  });

  test("one broken clip holds up no other, and its homework is not called downloaded", async () => {
    server.failWith(500, "GET /words/rain/audio");
    await start(sampleHomework("a"), { ...sampleHomework("b", -1), words: [] });
    expect(downloaded()).toEqual(["b"]);
    expect([...useDownloadStore.getState().withItems]).toEqual(["a", "b"]);
    expect(await audioFiles(student.id).names()).toHaveLength(5);
  });

  test("prunes what belonged only to withdrawn homework, and sign-out removes the rest", async () => {
    const academy = await start(sampleHomework("a"), { ...sampleHomework("b"), words: [] });
    const files = audioFiles(student.id);
    for (const name of ["take_a_1.m4a", "take_b_1.m4a", "recording_1.m4a"])
      await files.save(name, new Uint8Array([1]));

    academy.list.shift();
    server.emit("homework:changed");
    await until(() => expect(downloaded()).toEqual(["b"]));
    const names = await files.names();
    expect(names.filter((name) => name.startsWith("clip_"))).toHaveLength(3);
    expect(names.filter((name) => !name.startsWith("clip_")).sort()).toEqual([
      "recording_1.m4a",
      "take_b_1.m4a",
    ]);

    await signOut(currentSession());
    expect(await files.names()).toEqual([]);
  });
});
