import { TAKE_LIMIT_MS } from "@english-homework/core";
import { Platform } from "react-native";
import { audioFiles } from "@/services/audio/audio-files";
import { playback } from "@/services/audio/playback";
import { appState } from "@/testing/doubles/app-state";
import { phoneAudio } from "@/testing/doubles/expo-audio";
import { readForm, serveRecordings } from "@/testing/sample-recordings";
import { launch, signInAs } from "@/testing/sessions";
import { Reply, server } from "@/testing/stand-in-server";
import { student } from "@/testing/users";
import { startTake } from "./take";

const files = audioFiles(student.id);
let session;

beforeEach(async () => {
  await launch();
  session = await signInAs(student);
  await files.wipe();
  serveRecordings();
  Object.assign(phoneAudio, { permission: "granted", sound: "I like tea" });
  jest.useFakeTimers();
});

afterEach(() => void jest.useRealTimers());

/** Starts a take and lets it run for two seconds. */
async function speak() {
  const take = startTake(session, { sentenceId: "tea", audioPrefix: "take_", onPhase() {} });
  await jest.advanceTimersByTimeAsync(2000);
  return take;
}

async function speakAndStop() {
  const take = await speak();
  take.stop();
  await jest.advanceTimersByTimeAsync(30_000);
  return take.outcome;
}

function expectMicrophoneReleased() {
  expect(phoneAudio.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
  expect(phoneAudio.isListening()).toBe(false);
  expect(phoneAudio.recorders.filter(({ released }) => !released)).toEqual([]);
  expect(phoneAudio.temporaryFiles()).toEqual([]);
}

describe("recording mode is left when a take ends", () => {
  test("by a tap", async () => {
    const take = await speak();
    expect(phoneAudio.mode.allowsRecording).toBe(true);
    expect(phoneAudio.isListening()).toBe(true);
    take.stop();
    expect((await take.outcome).take).toMatchObject({
      recognisedText: "I like tea",
      durationMs: 2000,
    });
    expectMicrophoneReleased();
  });

  test("at the 20 s limit, and no sooner", async () => {
    const take = await speak();
    await jest.advanceTimersByTimeAsync(TAKE_LIMIT_MS - 2001);
    expect(phoneAudio.isListening()).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect((await take.outcome).take.durationMs).toBe(TAKE_LIMIT_MS);
    expectMicrophoneReleased();
  });

  test.each(["prepare", "record", "stop"] as const)("with an error in %s", async (step) => {
    phoneAudio.failAt = step;
    expect(await speakAndStop()).toEqual({ uncounted: "microphone" });
    expectMicrophoneReleased();
  });

  test.each([
    ["with the system's error", () => phoneAudio.recorders[0].crash(), "microphone"],
    ["in the background", () => appState.set("background"), "interrupted"],
    ["with a phone call", () => appState.set("inactive"), "interrupted"],
    ["by being abandoned", (take) => take.abandon(), "interrupted"],
  ])("%s", async (_, end, uncounted) => {
    const take = await speak();
    end(take);
    expect(await take.outcome).toEqual({ uncounted });
    expectMicrophoneReleased();
    expect(server.count("POST /speech/score")).toBe(0);
  });

  test.each([
    ["that is over before the student stops", 1000],
    ["just as the student stops", 0],
  ])("with a silent interruption %s", async (_, beforeStopping) => {
    const take = await speak();
    phoneAudio.recorders[0].interruptFor(500);
    await jest.advanceTimersByTimeAsync(beforeStopping);
    take.stop();
    expect(await take.outcome).toEqual({ uncounted: "interrupted" });
    expectMicrophoneReleased();
    expect(server.count("POST /speech/score")).toBe(0);
  });

  test("before it has started", async () => {
    const take = startTake(session, { sentenceId: "tea", audioPrefix: "take_", onPhase() {} });
    take.abandon();
    expect(await take.outcome).toEqual({ uncounted: "interrupted" });
    expectMicrophoneReleased();
  });
});

test("a take is recorded as mono AAC, and uploaded from its file", async () => {
  const { take } = await speakAndStop();
  expect(phoneAudio.recorders[0].options).toMatchObject({
    numberOfChannels: 1,
    ...(Platform.OS === "ios"
      ? { outputFormat: "aac " }
      : { outputFormat: "mpeg4", audioEncoder: "aac" }),
  });
  const { body } = server.requests.find(({ line }) => line === "POST /speech/score");
  expect(readForm(body)).toEqual({
    sentenceId: "tea",
    audio: { name: `take_${take.id}.m4a`, type: "audio/mp4", sound: "I like tea" },
  });
});

test("recording stops any sound that is playing", async () => {
  await playback.play("model", async () => "https://academy.test/model.mp3");
  expect(phoneAudio.players[0].playing).toBe(true);
  await speakAndStop();
  expect(phoneAudio.players[0].playing).toBe(false);
});

const busy = () => new Reply(503, { code: "busy", message: "Busy" }, { "retry-after": "2" });

test.each([
  ["silent", () => (phoneAudio.sound = "")],
  ["timeout", () => server.failWith("timeout", "POST /speech")],
  ["offline", () => server.failWith("offline", "POST /speech")],
  ["busy", () => server.route("POST /speech/score", busy)],
  ["failed", () => server.failWith(422, "POST /speech")],
])("a take that ends as %s is not counted, and leaves no audio", async (uncounted, arrange) => {
  arrange();
  expect(await speakAndStop()).toEqual({ uncounted });
  expect(await files.names()).toEqual([]);
  expectMicrophoneReleased();
});

test("a busy server is asked again, so the student need not speak twice", async () => {
  server.route("POST /speech/score", () => {
    serveRecordings();
    return busy();
  });
  expect((await speakAndStop()).take.recognisedText).toBe("I like tea");
  expect(server.count("POST /speech/score")).toBe(2);
});
