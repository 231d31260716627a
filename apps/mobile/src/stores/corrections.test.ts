import { waitFor } from "@testing-library/react-native";
import { audioFiles } from "@/services/audio/audio-files";
import { sampleHomework, sentences, serveHomework } from "@/testing/sample-homework";
import { currentSession, launch, signInAs } from "@/testing/sessions";
import { server } from "@/testing/stand-in-server";
import { student } from "@/testing/users";
import { homeworkServices, saveAnswer, useDownloadStore, useHomeworkStore } from "./homework-store";
import { studentFeature } from "./student-feature";
import { hideToast, useToastStore } from "./toast-store";

const until = (check: () => void) => waitFor(check, { interval: 5, timeout: 15_000 });
const services = () => homeworkServices(currentSession());
const PLACE = { assignmentId: "a", activityType: "composition" } as const;
const VALID = "Green tea pleases me.";

async function sync() {
  await services().work.refresh();
  await services().downloads.flush();
}

async function start() {
  const homework = sampleHomework("a", 0, ["composition"]);
  serveHomework(homework);
  await launch(studentFeature);
  await signInAs(student);
  await sync();
  return homework;
}

afterEach(() => (hideToast(), audioFiles(student.id).wipe()));

test("a correction replaces the downloaded items once, with the new clip, and then marks offline", async () => {
  const homework = await start();
  const fetches = server.count("GET /assignments/a");
  const fixed = {
    ...sentences[1],
    english: "I love green tea.",
    audioPath: "/sentences/fixed/audio",
    formerTexts: [sentences[1]],
    accepted: [{ activityType: "composition", answer: VALID }],
  };
  Object.assign(homework, { keyVersion: 2, sentences: sentences.with(1, fixed) });
  await sync();
  await launch(studentFeature);
  await sync();
  expect(server.count("GET /assignments/a")).toBe(fetches + 1);
  expect(server.count("GET /sentences/fixed/audio")).toBe(1);
  expect([...useDownloadStore.getState().complete]).toEqual(["a"]);

  server.failWith("offline");
  const item = (await services().downloads.open("a")).sentences[1];
  for (const answer of [VALID, "I like green tea.", "I love green tea."]) {
    const saved = await saveAnswer(currentSession(), PLACE, item, { answer });
    expect(saved).toMatchObject({ score: 100, correct: true });
  }
});

test("after a change of voice, the new clips take the old ones' place on the device", async () => {
  const homework = await start();
  const before = await audioFiles(student.id).names();
  const inNewVoice = (item) => ({ ...item, audioPath: `${item.audioPath}?v=natural` });
  const [words, sentences] = [homework.words.map(inNewVoice), homework.sentences.map(inNewVoice)];
  Object.assign(homework, { keyVersion: 1, words, sentences });
  await sync();
  const after = await audioFiles(student.id).names();
  expect(before).not.toEqual([]);
  expect(after.filter((name) => name.includes("natural"))).toHaveLength(before.length);
  expect(after).toHaveLength(before.length);
});

test("an answer marked offline by the old key takes the server's verdict, and the student is told", async () => {
  const homework = await start();
  server.failWith("offline");
  for (const item of sentences) {
    const answer = item === sentences[1] ? VALID : item.english;
    await saveAnswer(currentSession(), PLACE, item, { answer });
  }
  const row = () => useHomeworkStore.getState().homework[0].activities[0];
  expect(row().score).toBeLessThan(100);

  // With the very revision that the phone had worked out for itself.
  const accepted = { score: 100, correct: true, accepted: { answer: VALID } };
  const results = row().results.with(1, { ...row().results[1], ...accepted });
  homework.activities = [{ ...row(), score: 100, results }];
  server.recover();
  await services().work.outbox.flush();
  await until(() => expect(row()).toMatchObject({ score: 100, results }));
  expect(useToastStore.getState().toast.message).toBe(
    `Your teacher accepted this: “${VALID}” · New score 100`,
  );
});
