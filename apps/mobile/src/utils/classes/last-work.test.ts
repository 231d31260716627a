import { describeLastWork } from "./last-work";
import { summariseStudents } from "./student-summary";

const NOW = Date.parse("2027-03-10T08:00:00Z");
const row = (activityType, itemsDone, minutesAgo, more = {}) => ({
  activityType,
  itemsDone,
  itemsTotal: 8,
  status: itemsDone === 0 ? "notStarted" : itemsDone === 8 ? "done" : "inProgress",
  score: itemsDone === 8 ? 90 : null,
  wrongStreak: 0,
  updatedAt: new Date(NOW - minutesAgo * 60_000).toISOString(),
  ...more,
});

test.each([
  ["Nothing due · last answer yesterday", []],
  ["Not started · last answer yesterday", [row("vocab", 0, 900)]],
  ["Dictation 4 / 8 · just now", [row("vocab", 8, 9), row("dictation", 4, 0)]],
  ["Dictation · 4 wrong in a row · 6 min ago", [row("dictation", 4, 6, { wrongStreak: 4 })]],
  ["Vocabulary scored 25 · 2 min ago", [row("vocab", 8, 9, { score: 25 }), row("dictation", 1, 2)]],
  ["Only speaking left · 1 h ago", [row("vocab", 8, 70), row("speaking", 0, 900)]],
  ["Only speaking left · just now", [row("vocab", 8, 70), row("speaking", 2, 0)]],
  ["Finished 16:42", [row("vocab", 8, 30), row("speaking", 8, 18)]],
])("%s", (expected, activities) => {
  const student = { id: "mina", lastAnswerAt: "2027-03-09T08:00:00Z" };
  const [summary] = summariseStudents([student], {
    assignments: [],
    activities: { mina: activities },
  });
  expect(describeLastWork(summary, NOW, "Asia/Seoul")).toBe(expected);
});
