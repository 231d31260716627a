import { academyDay, untouchedProgress } from "@english-homework/core";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { audioFiles } from "@/services/audio/audio-files";
import { useOutboxStore } from "@/stores/homework-store";
import { useMicrophoneStore } from "@/stores/microphone-store";
import { countUnsent } from "@/stores/session-store";
import { appState } from "@/testing/doubles/app-state";
import { asyncStorage } from "@/testing/doubles/async-storage";
import { phoneAudio } from "@/testing/doubles/expo-audio";
import { renderApp } from "@/testing/render-app";
import { serveRecordings } from "@/testing/sample-recordings";
import { currentSession } from "@/testing/sessions";
import { server } from "@/testing/stand-in-server";
import { student } from "@/testing/users";

const sentences = ["I like green tea.", "We walk to school."].map((english, index) => ({
  id: `sentence-${index}`,
  unitId: "unit",
  english,
  translation: "번역",
  blankWordIndexes: [0],
  audioPath: `/sentences/sentence-${index}/audio`,
}));

function serveHomework() {
  const assignment = {
    id: "homework",
    classId: "maple",
    className: "Maple",
    unitId: "unit",
    title: "Tea time",
    textbookTitle: "Everyday English",
    activityTypes: ["speaking"],
    dueDate: academyDay(Date.now(), student.timeZone),
    createdBy: "teacher",
    createdAt: "2020-01-01T00:00:00.000Z",
  };
  const activities = [
    untouchedProgress(assignment, student.id, { activityType: "speaking", itemsTotal: 2 }),
  ];
  const homework = {
    ...assignment,
    activities,
    overdue: false,
    itemsDone: 0,
    itemsTotal: 2,
    latestScore: null,
  };
  server.route("GET /assignments", () => [homework]);
  server.route("GET /assignments/:id", () => ({ ...homework, sentences, words: [] }));
  // With no outcomes, the attempts stay queued.
  server.route("POST /attempts", () => ({ results: [], progress: [] }));
}

const files = audioFiles(student.id);
let academy;

beforeEach(async () => {
  serveHomework();
  academy = serveRecordings();
  useMicrophoneStore.setState(useMicrophoneStore.getInitialState());
  await files.wipe();
});

async function press(name) {
  await waitFor(() => expect(screen.getByLabelText(name)).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByLabelText(name)));
}

const takeAudio = async () => (await files.names()).filter((name) => name.startsWith("take_"));

async function openSpeaking() {
  await renderApp(student);
  await screen.findAllByText("Tea time");
  expect(phoneAudio.prompts).toBe(0);
  await press(/^(Continue|Start)/);
  await screen.findByText("I like green tea.");
}

async function say(words) {
  phoneAudio.sound = words;
  await press(/^Record( again)?$/);
  await screen.findByText("Speak now");
  const clock = jest.spyOn(performance, "now").mockReturnValue(performance.now() + 2000);
  await press("Stop recording");
  await waitFor(() => expect(screen.queryAllByText(/Stop recording|Checking/).length).toBe(0));
  clock.mockRestore();
}

test("takes are scored, the best is submitted from its file, and Next saves one attempt", async () => {
  await openSpeaking();
  await say("I like green tea");
  await say("");
  screen.getByText(/We didn't hear anything/);
  await say("I like coffee");
  screen.getByText("Score 50");
  screen.getByText("2 of 5 takes used");

  await press("Play take 1");
  await waitFor(() => expect(phoneAudio.players.at(-1)?.playing).toBe(true));
  await press("Submit to teacher");
  await screen.findByText("Submitted");
  expect(academy.uploads).toMatchObject([
    { autoScore: "100", audio: { sound: "I like green tea" } },
  ]);
  expect(server.count("POST /attempts")).toBe(0);

  await press("Next");
  await screen.findByText("We walk to school.");
  expect(server.requests.find(({ line }) => line === "POST /attempts").body.attempts).toMatchObject(
    [
      {
        answer: "I like green tea",
        recognisedText: "I like green tea",
        takes: ["I like green tea", "I like coffee"],
      },
    ],
  );
  await waitFor(async () => expect(await takeAudio()).toEqual([]));
  expect(phoneAudio.prompts).toBe(1);
});

test("leaving the screen leaves recording mode, and keeps the earlier takes", async () => {
  await openSpeaking();
  await say("I like");
  await press("Record again");
  await screen.findByText("Speak now");
  expect(phoneAudio.mode.allowsRecording).toBe(true);

  await press("Back");
  await waitFor(() => expect(phoneAudio.mode.allowsRecording).toBe(false));
  expect(phoneAudio.isListening()).toBe(false);
  expect(server.count("POST /speech/score")).toBe(1);
  expect(await takeAudio()).toHaveLength(1);
  expect(server.count("POST /attempts")).toBe(0);
  expect(await countUnsent(currentSession())).toBe(1);
});

const sentTakes = () =>
  server.requests
    .filter(({ line }) => line === "POST /attempts")
    .flatMap(({ body }) => body.attempts.map(({ takes }) => takes))[0];

test.each([
  ["passed", "I like green tea", false],
  ["was submitted", "I like", true],
])("Back after a take that %s saves the attempt", async (_, words, submits) => {
  await openSpeaking();
  await say(words);
  if (submits) {
    await press("Submit to teacher");
    await screen.findByText("Submitted");
  }
  await press("Back");
  await waitFor(() => expect(sentTakes()).toEqual([words]));
  await waitFor(async () => expect(await takeAudio()).toEqual([]));
  expect(await countUnsent(currentSession())).toBe(1);
});

test("missed and unclear words are named from the sentence, and each can be heard", async () => {
  server.route("POST /speech/score", () => ({
    recognisedText: "I like green coffee",
    unclearWords: [1],
  }));
  await openSpeaking();
  expect(server.count("POST /speech/prepare")).toBe(1);
  await say("anything");
  screen.getByText("Score 75");
  within(screen.getByTestId("missed-words")).getByLabelText("Hear “tea”");
  within(screen.getByTestId("unclear-words")).getByLabelText("Hear “like”");

  await press("Hear “tea”");
  await act(async () => fireEvent.press(within(screen.getByTestId("sentence")).getByText("green")));
  const asked = server.requests.map(({ line }) => /words\/(\d)/.exec(line)?.[1]).filter(Boolean);
  expect([...new Set(asked)]).toEqual(["3", "2"]);
});

test("five takes outlast a restart and a way out, until Next, and make one attempt", async () => {
  const attempts = () => useOutboxStore.getState().waiting;
  await openSpeaking();
  await press("Skip");
  await screen.findByText("We walk to school.");
  await say("We walk");
  await press("Next");
  await press(/^(Continue|Start)/);
  for (const words of ["I", "I like", "I like green tea", "tea", "green"]) await say(words);
  await waitFor(() => expect(attempts()).toBe(2));

  // A kill runs no clean-up, so the disk is put back as it was.
  const disk = new Map(asyncStorage.values);
  screen.unmount();
  await act(async () => disk.forEach((value, key) => asyncStorage.values.set(key, value)));
  await renderApp();
  await screen.findByText("5 of 5 takes used");
  expect(screen.getByLabelText("No takes left")).toBeDisabled();

  await press("Back");
  fireEvent.press(await screen.findByText("See your takes"));
  await screen.findByText("5 of 5 takes used");
  await press("Submit to teacher");
  await screen.findByText("Submitted");
  expect(academy.uploads).toMatchObject([{ audio: { sound: "I like green tea" } }]);

  await press("Next");
  await screen.findByRole("heading", { name: "Result" });
  expect(attempts()).toBe(2);
  await waitFor(async () => expect(await takeAudio()).toEqual([]));
});

test("a refusal is explained, links to settings, is not asked again, and is re-checked on return", async () => {
  phoneAudio.answer = "denied";
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openSpeaking();
  await screen.findByText("The microphone is off");
  await press("Skip");
  await screen.findByText("We walk to school.");
  await press("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(phoneAudio.prompts).toBe(1);
  expect(server.count("POST /attempts")).toBe(0);

  phoneAudio.permission = "granted";
  act(() => appState.set("active"));
  expect(await screen.findByLabelText("Record")).toBeEnabled();
  expect(screen.queryByText("The microphone is off")).toBeNull();
});
