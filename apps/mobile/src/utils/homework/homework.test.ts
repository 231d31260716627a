import { academyDay, addDays } from "@english-homework/core";
import { sampleHomework } from "@/testing/sample-homework";
import { student } from "@/testing/users";
import { layOutBlanks } from "./blank-layout";
import { remainingItemIds } from "./item-queue";
import { withAnswers } from "./overlay";
import { syncStatusOf } from "./sync-status";
import { nextActivity, planToday } from "./today-plan";

const { timeZone } = student;
const today = academyDay(Date.now(), timeZone);
const ids = (list) => list.map(({ id }) => id);

function answered(homework, activityType, itemIds, correct = true) {
  const createdAt = `${today}T03:00:00.000Z`;
  const answers = itemIds.map((itemId) => ({
    attempt: { assignmentId: homework.id, activityType, itemId, createdAt },
    score: correct ? 100 : 0,
    correct,
  }));
  return withAnswers([homework], answers, timeZone)[0];
}
const finished = (homework) => answered(homework, "dictation", ["x", "y", "z"]);

test("finished cards go last, overdue work is newest first, and midnight moves them on", () => {
  const list = [
    finished(sampleHomework("done")),
    sampleHomework("open"),
    sampleHomework("old", -5),
    finished(sampleHomework("late", -1)),
    sampleHomework("recent", -2),
    sampleHomework("soon", 1),
  ];
  const plan = planToday(list, today, timeZone);
  expect([plan.today, plan.overdue, plan.upcoming].map(ids)).toEqual([
    ["open", "done"],
    ["recent", "old", "late"],
    ["soon"],
  ]);
  expect(plan.overdueCount).toBe(2);

  const tomorrow = planToday(list, addDays(today, 1), timeZone);
  expect([tomorrow.today, tomorrow.overdue].map(ids)).toEqual([
    ["soon"],
    ["open", "recent", "old"],
  ]);
});

const abandoned = answered(sampleHomework("abandoned", -20), "dictation", ["x"]);

test.each([
  [
    "today's work comes before half-done overdue work",
    [abandoned, sampleHomework("due")],
    ["due"],
    ["abandoned"],
  ],
  [
    "the next lesson comes before a backlog, which is taken one at a time",
    [
      abandoned,
      sampleHomework("late", -1),
      sampleHomework("a", 1),
      sampleHomework("b", 1),
      sampleHomework("c", 3),
    ],
    ["a", "b"],
    ["late"],
    ["abandoned"],
  ],
  [
    "a lesson far off comes after it",
    [abandoned, sampleHomework("far", 12)],
    ["abandoned"],
    ["far"],
  ],
  [
    "finished days are passed over",
    [finished(sampleHomework("due")), finished(sampleHomework("a", 1)), sampleHomework("b", 3)],
    ["b"],
  ],
])("%s", (_, list, ...order) => {
  expect(planToday(list, today, timeZone).toDo.map(({ homework }) => ids(homework))).toEqual(order);
});

test("Continue takes work in progress first, and passes over what can't be started", () => {
  const started = answered(sampleHomework("b", 0, ["dictation", "speaking"]), "speaking", ["x"]);
  const list = [sampleHomework("a", 0, ["vocab"]), started];
  const noSpeaking = ({ activityType }) => activityType !== "speaking";
  expect(nextActivity(list, () => true)).toMatchObject({
    assignmentId: "b",
    activityType: "speaking",
  });
  expect(nextActivity(list, noSpeaking)).toMatchObject({
    assignmentId: "a",
    activityType: "vocab",
  });
  expect(nextActivity([finished(started)], noSpeaking)).toBeUndefined();
});

test("unknown words wait at the back, in the order they were last put off", () => {
  const [row] = answered(sampleHomework("a", 0, ["vocab"]), "vocab", ["x", "y"], false).activities;
  expect(remainingItemIds(["x", "y", "z"], row, [])).toEqual(["z", "x", "y"]);
  expect(remainingItemIds(["x", "y", "z"], row, ["y", "x"])).toEqual(["z", "y", "x"]);
});

test("a blank keeps its punctuation beside it", () => {
  expect(layOutBlanks({ english: "Yes, by bus.", blankWordIndexes: [0, 2] })).toEqual([
    [{ text: "Yes", blank: 0 }, { text: "," }],
    [{ text: "by" }],
    [{ text: "bus", blank: 1 }, { text: "." }],
  ]);
});

test.each([
  [{}, "Sent to teacher"],
  [{ sentToday: false }, "Updated 16:42"],
  [{ fetchFailed: true }, "Updated 16:42"],
  [{ waiting: 3 }, "Sending 3"],
  [{ waiting: 3, online: false }, "Offline · 3 saved here"],
  [{ online: false }, "Offline · updated 16:42"],
  [{ polling: true }, "Not live · updated 16:42"],
  [{ setAside: 1 }, "1 not sent"],
  [{ unreadable: true }, "Some not sent"],
])("the pill for %j says %s", (facts, label) => {
  const calm = {
    online: true,
    waiting: 0,
    setAside: 0,
    unreadable: false,
    sentToday: true,
    updated: "16:42",
    fetchFailed: false,
  };
  expect(syncStatusOf({ ...calm, ...facts }).label).toBe(label);
});
