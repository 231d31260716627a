import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  studentActivities,
  applyAnswer,
  isPractisingNow,
  needsHelpWith,
  newerProgress,
  onlySpeakingLeft,
  todaySectionOf,
  totalsOf,
  untouchedProgress,
} from "./index";

const deadline = { dueDate: "2027-03-10", timeZone: "Asia/Seoul" };
const assignment = { id: "a", createdAt: "2027-03-01T00:00:00.000Z" };
const ON_TIME = "2027-03-10T14:59:59.000Z";
const LATE = "2027-03-10T15:00:00.000Z";

const answer = (itemId, score, createdAt = ON_TIME) => ({
  itemId,
  score,
  correct: score === 100,
  createdAt,
});
const applyAll = (row, answers) => answers.reduce((at, one) => applyAnswer(at, one, deadline), row);
const after = (activityType, itemsTotal, answers = []) =>
  applyAll(untouchedProgress(assignment, "s", { activityType, itemsTotal }), answers);

describe("an activity", () => {
  it("starts on the first answer and is scored when done, half rounded up", () => {
    expect(after("dictation", 2, [answer("x", 100)])).toMatchObject({
      id: "a_s_dictation",
      status: "inProgress",
      itemsDone: 1,
      score: null,
    });
    expect(after("dictation", 2, [answer("x", 100), answer("y", 67)])).toMatchObject({
      status: "done",
      score: 84,
      revision: 2,
    });
  });

  it("counts only the first answer to an item, and never changes once done", () => {
    const done = after("dictation", 2, [answer("x", 0), answer("x", 100), answer("y", 100)]);
    expect(done.score).toBe(50);
    expect(applyAnswer(done, answer("x", 100, LATE), deadline)).toBe(done);
  });

  it("scores a word by the first response and finishes it once known", () => {
    const unknown = after("vocab", 2, [answer("x", 0), answer("y", 100), answer("x", 0)]);
    expect(unknown).toMatchObject({ status: "inProgress", itemsDone: 1 });
    expect(applyAll(unknown, [answer("x", 100)])).toMatchObject({ status: "done", score: 50 });
  });

  it("is late by its latest answer, in whatever order the answers arrive", () => {
    expect(after("dictation", 1, [answer("x", 100)]).late).toBe(false);
    expect(after("dictation", 2, [answer("x", 100, LATE), answer("y", 100)]).late).toBe(true);
  });

  it("needs help after four wrong in a row, or when finished under 50", () => {
    const wrong = ["a", "b", "c", "d"].map((id) => answer(id, 80));
    expect(needsHelpWith(after("dictation", 9, wrong.slice(1)))).toBe(false);
    expect(needsHelpWith(after("dictation", 9, wrong))).toBe(true);
    expect(needsHelpWith(after("dictation", 9, [...wrong, answer("e", 100)]))).toBe(false);
    expect(needsHelpWith(after("dictation", 4, wrong))).toBe(false);
    expect(needsHelpWith(after("dictation", 1, [answer("x", 49)]))).toBe(true);
    expect(needsHelpWith(after("dictation", 1, [answer("x", 50)]))).toBe(false);
  });

  it("is unchanged by any answers replayed over it", () => {
    const answers = fc.array(
      fc.tuple(fc.constantFrom("a", "b", "c", "d"), fc.constantFrom(0, 50, 100)),
    );
    const property = fc.property(fc.constantFrom("vocab", "dictation"), answers, (type, pairs) => {
      const given = pairs.map(([id, score]) => answer(id, score));
      const row = after(type, 4, given);
      expect(applyAll(row, given)).toBe(row);
      expect(row.itemsDone).toBeLessThanOrEqual(4);
      expect(newerProgress(row, after(type, 4, given.slice(0, 2)))).toBe(row);
    });
    fc.assert(property, { seed: 20270106 });
  });
});

describe("totals", () => {
  const vocab = after("vocab", 1, [answer("x", 100, LATE)]);
  const dictation = after("dictation", 1, [answer("x", 40)]);
  const speaking = after("speaking", 1);

  it("round down, include untouched activities and show the score finished last", () => {
    expect(totalsOf([vocab, dictation, speaking])).toEqual({
      itemsDone: 2,
      itemsTotal: 3,
      completion: 66,
      status: "inProgress",
      latestScore: 100,
      late: true,
    });
    expect(totalsOf([]).completion).toBeNull();
  });

  it("know when only speaking is left", () => {
    expect(onlySpeakingLeft([vocab, speaking])).toBe(true);
    expect(onlySpeakingLeft([speaking])).toBe(false);
    expect(onlySpeakingLeft([vocab])).toBe(false);
  });

  it.each([
    ["2027-03-09", [speaking], "upcoming"],
    ["2027-03-10", [dictation], "today"],
    ["2027-03-11", [dictation], null],
    ["2027-03-11", [vocab], "overdue"],
    ["2027-03-12", [vocab], null],
    ["2027-04-01", [vocab, speaking], "overdue"],
  ])("place work due 10 March on %s", (today, activities, section) => {
    expect(todaySectionOf({ ...deadline, activities }, today, "Asia/Seoul")).toBe(section);
  });

  it("fill in activities only for the students who have the assignment", () => {
    const assignments = [{ ...assignment, activities: [vocab, speaking], studentIds: ["s"] }];
    const find = (id) => (id === vocab.id ? vocab : undefined);
    expect(studentActivities(assignments, "s", find)).toEqual([vocab, speaking]);
    expect(studentActivities(assignments, "joiner", find)).toEqual([]);
  });

  it("count two minutes as practising now", () => {
    expect(isPractisingNow(LATE, "2027-03-10T15:01:59Z")).toBe(true);
    expect(isPractisingNow(LATE, "2027-03-10T15:02:00Z")).toBe(false);
  });
});
