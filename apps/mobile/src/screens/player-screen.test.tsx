import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { audioFiles } from "@/services/audio/audio-files";
import { useHomeworkStore } from "@/stores/homework-store";
import { asyncStorage } from "@/testing/doubles/async-storage";
import { phoneAudio } from "@/testing/doubles/expo-audio";
import { renderApp } from "@/testing/render-app";
import { sampleHomework, sentences, serveHomework } from "@/testing/sample-homework";
import { server } from "@/testing/stand-in-server";
import { student } from "@/testing/users";

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
const field = () => screen.findByLabelText("Your answer");

async function begin(activityType) {
  const academy = serveHomework(sampleHomework("a", 0, [activityType]));
  await renderApp(student);
  await press(/^Continue/);
  return academy;
}

/** Nothing is cleaned up on a kill, so the disk is put back as it was before the unmount. */
async function killAndReopen() {
  const disk = new Map(asyncStorage.values);
  screen.unmount();
  await act(async () => {});
  disk.forEach((value, key) => asyncStorage.values.set(key, value));
  await renderApp();
}

afterEach(() => audioFiles(student.id).wipe());

test("the app mounts and completes an activity, with the keyboard's Enter alone", async () => {
  const academy = await begin("composition");
  expect((await field()).props).toMatchObject({
    autoCorrect: false,
    spellCheck: false,
    autoCapitalize: "none",
    maxLength: 500,
  });

  for (const [prompt, text, expected] of [
    ["비가 와요.", "it’s raining", "Correct"],
    ["나는 녹차를 좋아해요.", "I like tea", "Score 75"],
    ["네, 그래요.", "yes i do", "Check the punctuation"],
  ]) {
    await screen.findByText(prompt);
    fireEvent.changeText(await field(), text);
    fireEvent(await field(), "submitEditing");
    expect(within(await screen.findByTestId("feedback")).getByText(expected)).toBeTruthy();
    await screen.findByRole("button", { name: "Next", disabled: false });
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    fireEvent(await field(), "submitEditing");
  }

  expect(await screen.findByLabelText("Score: 92")).toBeTruthy();
  await waitFor(() =>
    expect(academy.list[0].activities).toMatchObject([{ status: "done", score: 92 }]),
  );
});

test("every word right but a comma is amber, and its score of 100 is not Perfect", async () => {
  await begin("composition");
  for (const [text, verdict] of [
    ["It's raining", "Correct"],
    ["I like green tea", "Correct"],
    ["Yes I do", "Every word is right"],
  ]) {
    fireEvent.changeText(await field(), text);
    await press("Check");
    await screen.findByText(verdict);
    await press("Next");
  }
  await screen.findByLabelText("Score: 100");
  expect(screen.getByText("So close!")).toBeTruthy();
});

test("homework withdrawn while it is open says No access, one tap from Today", async () => {
  const academy = await begin("composition");
  await field();
  academy.list.pop();
  act(() => server.emit("homework:changed"));
  await screen.findByText("No access");
  await press("Back to Today");
  expect(await screen.findByText("No homework today")).toBeTruthy();
});

test("finished homework that leaves the list at midnight stays open", async () => {
  await begin("composition");
  for (const step of sentences.flatMap(() => ["I don't know", "Next"])) await press(step);
  await screen.findByText("Sent to teacher");
  server.route("GET /assignments", () => []);
  act(() => server.emit("homework:changed"));
  await waitFor(() => expect(useHomeworkStore.getState().homework).toEqual([]));
  await screen.findByText("Result");
  expect(screen.queryByText("No access")).toBeNull();
});

test("an answer that cannot be saved gets no feedback and is not lost", async () => {
  const academy = await begin("composition");
  fireEvent.changeText(await field(), "It's raining.");
  asyncStorage.failWhen((operation, key) => operation === "write" && key.includes("/outbox/"));
  await press("Check");
  await screen.findByText(/Your answer was not saved/);
  expect(screen.queryByTestId("feedback")).toBeNull();

  asyncStorage.failWhen(() => false);
  await press("Check");
  await screen.findByText("Correct");
  expect(screen.queryByText(/Your answer was not saved/)).toBeNull();
  await waitFor(() => expect(academy.received()).toHaveLength(1));
});

test("a clip that fails costs no play, and a kill keeps the item and its plays", async () => {
  server.failWith(500, "GET /sentences");
  await begin("dictation");
  await press("Play");
  await screen.findByText(/The sound didn't play/);
  expect(screen.getByText("3 plays left")).toBeTruthy();

  server.recover();
  await press("Play");
  await screen.findByText("2 plays left");
  expect(phoneAudio.mode.playsInSilentMode).toBe(true);

  server.failWith("offline");
  await killAndReopen();
  await press("Slow");
  await screen.findByText("1 play left");
  expect(phoneAudio.players.at(-1).pace).toEqual({ rate: 0.7, keepsPitch: true });
  // An unplugged headphone pauses the sound. That must not leave Play stuck.
  act(() => [true, false].forEach((playing) => phoneAudio.players.at(-1).emit({ playing })));
  await press("Play");
  await screen.findByText("No plays left");
  act(() => phoneAudio.players.at(-1).finish());
  expect(screen.getByRole("button", { name: "Play" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Slow" })).toBeDisabled();
});
