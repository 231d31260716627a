import { asyncStorage } from "@/testing/doubles/async-storage";
import { launch, signInAs } from "@/testing/sessions";
import { student } from "@/testing/users";
import { changeRun, dropRuns, useDraftStore } from "./draft-store";

const KEY = `user/${student.id}/cache/drafts`;
const play = (itemId, plays, run = "a/dictation/") =>
  changeRun(run, ({ items }) => ({ items: { ...items, [itemId]: { plays } } }));
const runs = () => useDraftStore.getState().runs;

beforeEach(async () => {
  await launch();
  await signInAs(student);
  await play("one", 1);
});

test("drafts that can't be read are kept, and joined with newer ones once they can", async () => {
  const stored = asyncStorage.values.get(KEY);
  asyncStorage.failWhen((operation, key) => operation === "read" && key === KEY);
  await launch();
  await play("two", 2);
  await launch();
  expect(runs()["a/dictation/"].items).toEqual({ two: { plays: 2 } });
  expect(asyncStorage.values.get(KEY)).toBe(stored);

  asyncStorage.failWhen(() => false);
  await launch();
  expect(runs()["a/dictation/"].items).toEqual({ one: { plays: 1 }, two: { plays: 2 } });
  expect(asyncStorage.values.has(`${KEY}/spare`)).toBe(false);
});

test.each(['{"version":2,"state":{}}', "{damaged"])("%s is never overwritten", async (stored) => {
  asyncStorage.values.set(KEY, stored);
  await launch();
  await play("two", 2);
  expect(asyncStorage.values.get(KEY)).toBe(stored);
});

test("two tabs keep each other's changes and removals", async () => {
  await play("one", 1, "mine/dictation/");
  await play("one", 1, "theirs/dictation/");
  const other = JSON.parse(asyncStorage.values.get(KEY));
  other.state.runs["a/dictation/"].items.three = { plays: 3 };
  delete other.state.runs["theirs/dictation/"];
  asyncStorage.values.set(KEY, JSON.stringify(other));

  dropRuns((key) => key.startsWith("mine"));
  await play("one", 2);
  const joined = {
    "a/dictation/": { putOff: [], items: { one: { plays: 2 }, three: { plays: 3 } } },
  };
  expect(runs()).toEqual(joined);
  await launch();
  expect(runs()).toEqual(joined);
});
