import { feedRowsOf } from "@/utils/classes/feed-rows";
import { loadFeed } from "./feed-loader";

function server() {
  const entries = [];
  let arrivals = 0;
  return {
    receive(studentId, count = 1) {
      const receivedAt = new Date(++arrivals * 1000).toISOString();
      for (let each = 0; each < count; each++)
        entries.unshift({ id: `e${entries.length}`, studentId, receivedAt });
    },
    fetchPage: jest.fn(async ({ limit, before }) => {
      const start = entries.findIndex((entry) => entry.id === before) + 1;
      return entries.slice(start, start + limit);
    }),
  };
}

test("500 answers sent at once are one row, and what came before them still shows", async () => {
  const { receive, fetchPage } = server();
  receive("jun");
  receive("sora", 2);
  receive("mina", 500);

  const feed = await loadFeed(fetchPage, [], 20);

  const rows = feedRowsOf(feed.entries).map((row) => [row[0].studentId, row.length]);
  expect(rows).toEqual([
    ["mina", 500],
    ["sora", 1],
    ["sora", 1],
    ["jun", 1],
  ]);
  expect(feed.hasMore).toBe(false);
});

test("the next answer costs one request, however much is on show", async () => {
  const { receive, fetchPage } = server();
  for (let each = 0; each < 30; each++) receive("jun");
  receive("mina", 500);
  const before = await loadFeed(fetchPage, [], 20);
  fetchPage.mockClear();

  receive("sora");
  const after = await loadFeed(fetchPage, before.entries, 20);

  expect(fetchPage).toHaveBeenCalledTimes(1);
  expect(after).toEqual(await loadFeed(fetchPage, [], 20));
  expect(feedRowsOf(after.entries)).toHaveLength(20);
  expect(after.hasMore).toBe(true);
});
