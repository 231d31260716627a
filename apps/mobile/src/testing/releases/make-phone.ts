// The student's half of scripts/make-fixture.ts, which runs it under Jest beside a real server.
import { readFileSync } from "node:fs";
import { recordingQueueOf, useRecordingQueueStore } from "@/stores/recording-queue-store";
import { startTake } from "@/services/speaking/take";
import { changeRun, runKeyOf, setResumePoint } from "@/stores/draft-store";
import { homeworkServices, saveAnswer } from "@/stores/homework-store";
import { recordingsFeature } from "@/stores/recordings-feature";
import { signIn } from "@/stores/session-store";
import { studentFeature } from "@/stores/student-feature";
import { chooseTheme } from "@/stores/theme-store";
import { assignmentTakesPrefix } from "@/utils/take-names";
import { phoneAudio } from "../doubles/expo-audio";
import { currentSession, launch } from "../sessions";
import { server } from "../stand-in-server";
import { savePhone } from "./phone-folder";
import { relayTo, repositoryPath } from "./real-server";

const TIMERS = ["Timeout", "Interval", "Immediate"].flatMap((kind) => [
  `set${kind}`,
  `clear${kind}`,
]);
const REAL = [...TIMERS, "nextTick", "queueMicrotask", "hrtime"];
const TAKE_MS = 500;
const MINUTE_MS = 60_000;

async function readAloud(assignmentId: string, sentenceId: string) {
  phoneAudio.permission = "granted";
  phoneAudio.sound = Uint8Array.from(
    readFileSync(repositoryPath("apps/server/test/support/audio/phone.m4a")),
  );
  const running = startTake(currentSession(), {
    sentenceId,
    audioPrefix: assignmentTakesPrefix(assignmentId),
    onPhase: (phase) => phase === "recording" && setTimeout(finish, TAKE_MS),
  });
  function finish() {
    jest.advanceTimersByTime(TAKE_MS);
    running.stop();
  }
  const { take, uncounted } = await running.outcome;
  expect(uncounted).toBeUndefined();
  return take;
}

test("a student works online, then offline, and the app is killed", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-03-10T07:00:00Z"), doNotFake: REAL });
  relayTo(process.env.FIXTURE_SERVER);
  const { relay } = server;
  server.relay = (request, config) => {
    config.headers.set("fixture-time", new Date().toISOString());
    return relay(request, config);
  };
  await launch(studentFeature, recordingsFeature);
  await signIn({ loginId: "0042", password: "fixture-password" });
  chooseTheme("dark");

  const session = currentSession();
  const { work, downloads } = homeworkServices(session);
  const recordings = recordingQueueOf(session);
  await work.refresh();
  await downloads.flush();
  const [{ id: assignmentId }] = work.state.getState().homework;
  const { words, sentences } = await downloads.open(assignmentId);
  const [bus, tea] = sentences;

  function answer(activityType, item, text, more = {}) {
    jest.advanceTimersByTime(MINUTE_MS - (Date.now() % MINUTE_MS));
    return saveAnswer(session, { assignmentId, activityType }, item, { answer: text, ...more });
  }
  const draft = (activityType, item, kept) =>
    changeRun(runKeyOf({ assignmentId, activityType }), () => ({ items: { [item.id]: kept } }));
  async function submit({ recognisedText, unclearWords, ...take }) {
    const about = { assignmentId, sentenceId: bus.id, english: bus.english, autoScore: 100 };
    await recordings.submit({ ...take, ...about, createdAt: new Date().toISOString() });
    await recordings.flush();
  }

  await answer("vocab", words[0], "knew");
  await answer("vocab", words[1], "unknown");
  await answer("vocab", words[1], "knew");
  await answer("fillBlank", bus, "bus");
  await answer("fillBlank", tea, "like\ncoffee");
  await answer("dictation", bus, "We go to school by boat");
  await answer("dictation", { ...tea, id: "not-in-this-unit" }, "Set aside");
  await work.outbox.flush();
  const takes = [await readAloud(assignmentId, bus.id), await readAloud(assignmentId, bus.id)];
  await submit(takes[0]);

  server.failWith("offline");
  await submit(takes[1]);
  await draft("dictation", tea, { plays: 2 });
  await answer("dictation", tea, "I like coffee");
  await answer("composition", bus, "we go to school by bus");
  await answer("speaking", tea, "I like tea", {
    recognisedText: "I like tea",
    takes: ["I like", "I like tea"],
  });
  await work.outbox.flush();
  setResumePoint({ place: { assignmentId, activityType: "speaking" }, day: "2027-03-10" });
  await draft("composition", tea, { typed: ["I li"] });
  await draft("speaking", bus, { takes });

  expect(work.outbox.state.getState()).toMatchObject({ waiting: 3, setAside: [{}] });
  expect(useRecordingQueueStore.getState().entries).toHaveLength(1);
  expect([...downloads.state.getState().complete]).toEqual([assignmentId]);
  savePhone(process.env.FIXTURE_PHONE);
});
