import { afterEach, expect, test, vi } from "vitest";
import { startTestServer } from "../../test/support/test-server";
import { createClipQueue } from "./clip-queue";
import { makeClipsAhead } from "./clips-ahead";

let server;
afterEach(() => server.close());

/** A queue whose voice says each text only when it is let. */
async function slowVoice() {
  server = await startTestServer({ time: "2027-03-10T03:00:00Z" });
  const state = { said: [], isBusy: false, isHeld: true };
  async function speak({ text }) {
    state.said.push(text);
    await vi.waitUntil(() => !state.isHeld, { timeout: 30_000, interval: 5 });
    if (text === "broken") throw new Error("The voice failed");
    return Buffer.from(text);
  }
  const { files, voice } = server.context;
  const sizes = vi.spyOn(files, "size");
  const clips = createClipQueue({ files, voice, speak, isServerBusy: () => state.isBusy });
  async function ask(text, urgency) {
    const made = clips.keyOf({ text }, urgency);
    await sizes.mock.results.at(-1).value;
    return { made };
  }
  return { state, clips, ask };
}

const until = (check) => vi.waitFor(check, { timeout: 30_000 });

test("a clip that is asked for jumps the queue, also when it was already waiting", async () => {
  const { state, ask } = await slowVoice();
  const asked = [];
  for (const text of ["first", "idle", "promoted"]) asked.push(await ask(text, "unasked"));
  asked.push(await ask("for later", "stored"));
  asked.push(await ask("promoted", "wanted"));
  state.isHeld = false;
  await Promise.all(asked.map(({ made }) => made));
  expect(state.said).toEqual(["first", "promoted", "for later", "idle"]);
});

test("while takes are being scored, only clips that someone asked for are made", async () => {
  const { state, clips, ask } = await slowVoice();
  Object.assign(state, { isBusy: true, isHeld: false });
  const { made } = await ask("idle", "unasked");
  await clips.keyOf({ text: "pressed" }, "wanted");
  expect(state.said).toEqual(["pressed"]);
  state.isBusy = false;
  await made;
  expect(state.said).toEqual(["pressed", "idle"]);
});

test("homework's clips are made ahead, nearest date first, once each, past a failure", async () => {
  const { state, clips } = await slowVoice();
  const { make, context } = server;
  const school = await make.school();
  async function assign(word, dueDate) {
    const content = { title: `${word} ${dueDate}`, words: [[word, "뜻"]], sentences: [] };
    const unit = await make.unit({ id: school.student.academyId }, content);
    const body = { classId: school.class.id, unitId: unit.id, activityTypes: ["vocab"], dueDate };
    expect((await server.call(school.teacher, "POST", "/assignments", body)).status).toBeLessThan(
      300,
    );
  }
  await assign("june", "2027-06-01");
  await assign("ancient", "2027-01-01");
  await assign("today", "2027-03-10");
  await assign("broken", "2027-04-01");
  await assign("today", "2027-05-01");

  const report = vi.fn();
  const stop = makeClipsAhead(context, clips, report);
  await until(() => expect(state.said).toEqual(["today"]));
  await assign("tomorrow", "2027-03-11");
  state.isHeld = false;
  await until(() => expect(state.said).toEqual(["today", "tomorrow", "broken", "june"]));
  await stop();
  expect(report).toHaveBeenCalledOnce();
});
