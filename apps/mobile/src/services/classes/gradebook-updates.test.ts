import { QueryClient } from "@tanstack/react-query";
import { followAnswers } from "./gradebook-updates";

const KEY = ["gradebook"];
const gradebookOf = (...students) => ({ assignments: [{ id: "unit" }], students });
const row = (id, completion) => ({ id, completion });

function following() {
  jest.useFakeTimers();
  const queries = new QueryClient();
  queries.setQueryData(KEY, gradebookOf(row("jun", 0), row("mina", 0)));
  const requests = [];
  const link = { on: (_, listener) => ((link.emit = listener), () => {}) };
  followAnswers(
    { live: link, queries },
    KEY,
    (studentIds) => new Promise((reply, fail) => requests.push({ studentIds, reply, fail })),
  );
  return {
    queries,
    requests,
    answer: (studentId, assignmentId = "unit") => link.emit({ studentId, assignmentId }),
    completions: () => queries.getQueryData(KEY).students.map((one) => one.completion),
    async reply(index, ...rows) {
      requests[index].reply(gradebookOf(...rows));
      await jest.advanceTimersByTimeAsync(1000);
    },
  };
}
afterEach(() => jest.useRealTimers());

test("the first answer fetches its row at once, and those behind it share the next fetch", async () => {
  const { requests, answer, reply, completions } = following();
  answer("jun", "another range's");
  for (const id of ["mina", "jun", "mina"]) answer(id);
  await reply(0, row("mina", 10));
  await reply(1, row("jun", 10), row("mina", 20));
  expect(requests.map(({ studentIds }) => studentIds)).toEqual([["mina"], ["jun", "mina"]]);
  expect(completions()).toEqual([10, 20]);
});

test("a row that was overtaken by the whole gradebook is dropped and fetched again", async () => {
  const { queries, answer, reply, completions } = following();
  answer("mina");
  queries.setQueryData(KEY, gradebookOf(row("jun", 0), row("mina", 50)));
  await reply(0, row("mina", 10));
  expect(completions()).toEqual([0, 50]);
  await reply(1, row("mina", 60));
  expect(completions()).toEqual([0, 60]);
});

test("a row that can't be fetched makes the whole gradebook stale", async () => {
  const { queries, requests, answer } = following();
  answer("mina");
  requests[0].fail(new Error("offline"));
  await jest.advanceTimersByTimeAsync(0);
  expect(queries.getQueryState(KEY).isInvalidated).toBe(true);
});
