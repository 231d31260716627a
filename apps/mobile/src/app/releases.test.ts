import { normalise } from "@english-homework/core";
import { File } from "expo-file-system";
import { readdirSync, readFileSync } from "node:fs";
import { takeAudioUri } from "@/services/speaking/take-audio";
import { runKeyOf, useDraftStore } from "@/stores/draft-store";
import { homeworkServices } from "@/stores/homework-store";
import { recordingQueueOf, useRecordingQueueStore } from "@/stores/recording-queue-store";
import { recordingsFeature } from "@/stores/recordings-feature";
import { studentFeature } from "@/stores/student-feature";
import { useThemeStore } from "@/stores/theme-store";
import { loadPhone } from "@/testing/releases/phone-folder";
import { relayTo, repositoryPath, serveRelease } from "@/testing/releases/real-server";
import { currentSession, launch } from "@/testing/sessions";
import { server } from "@/testing/stand-in-server";

const releases = readdirSync(repositoryPath("fixtures"), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

const spoken = readFileSync(repositoryPath("apps/server/test/support/audio/phone.m4a"));

describe.each(releases)("a phone that release %s left", (release) => {
  let academy;
  beforeAll(async () => void (academy = await serveRelease(release)));
  afterAll(() => academy?.stop());

  async function launchOffline() {
    loadPhone(repositoryPath("fixtures", release, "phone"));
    relayTo(academy.url);
    server.failWith("offline");
    await launch(studentFeature, recordingsFeature);
    const session = currentSession();
    return { session, ...homeworkServices(session) };
  }

  test("opens offline with its sign-in, unsent work and drafts", async () => {
    const { session, work } = await launchOffline();
    expect(session.user).toMatchObject({ loginId: "0042", displayName: "김민아" });
    await useThemeStore.persist.rehydrate();
    expect(useThemeStore.getState().choice).toBe("dark");

    expect(work.outbox.unsent()).toMatchObject([
      { score: 67, attempt: { activityType: "dictation", answer: "I like coffee" } },
      { score: 100, attempt: { activityType: "composition", answer: "we go to school by bus" } },
      { score: 100, attempt: { activityType: "speaking", takes: ["I like", "I like tea"] } },
    ]);
    expect(work.outbox.state.getState()).toMatchObject({
      unreadable: false,
      setAside: [{ attempt: { answer: "Set aside" }, reason: expect.stringMatching(/\w/) }],
    });
    const queued = useRecordingQueueStore.getState().entries;
    expect(queued).toMatchObject([{ english: "We go to school by bus.", autoScore: 100 }]);

    const { runs, resume } = useDraftStore.getState();
    expect(resume).toMatchObject({ day: "2027-03-10", place: { activityType: "speaking" } });
    const draftsOf = (activityType) =>
      Object.values(runs[runKeyOf({ ...resume.place, activityType })].items);
    expect(draftsOf("dictation")).toEqual([{ plays: 2 }]);
    expect(draftsOf("composition")).toEqual([{ typed: ["I li"] }]);
    const [{ takes }] = draftsOf("speaking");
    expect(takes.map((take) => normalise(take.recognisedText))).toEqual([
      "we go to school by bus",
      "we go to school by bus",
    ]);
    for (const { audioName } of [...takes, ...queued]) {
      const file = new File(await takeAudioUri(session.user.id, audioName));
      expect(spoken.equals(Buffer.from(file.bytesSync()))).toBe(true);
    }
  });

  test("renews its sign-in, and its queues reach the server as work done on time", async () => {
    const { session, work } = await launchOffline();
    server.recover();
    await Promise.all([work.outbox.flush(), recordingQueueOf(session).flush()]);
    expect(work.outbox.state.getState()).toMatchObject({ waiting: 0, setAside: [{}] });
    expect(useRecordingQueueStore.getState().entries).toEqual([]);

    const [{ activities }] = await session.api.call("GET /assignments");
    expect(activities).toMatchObject([
      { activityType: "vocab", status: "done", score: 50 },
      { activityType: "fillBlank", status: "done", score: 75 },
      { activityType: "dictation", score: 75, late: false, updatedAt: "2027-03-10T07:08:00.000Z" },
      { activityType: "composition", itemsDone: 1, results: [{ score: 100, correct: true }] },
      { activityType: "speaking", itemsDone: 1, results: [{ score: 100 }] },
    ]);
    expect(await session.api.call("GET /recordings")).toMatchObject([
      { status: "submitted", autoScore: 100 },
      { status: "reviewed", comment: "잘했어요! Well read." },
    ]);
    await work.refresh();
    expect(work.state.getState().homework[0].activities).toEqual(activities);
  });
});
