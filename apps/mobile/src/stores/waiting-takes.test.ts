import { assignmentsWithTakes } from "./waiting-takes";

test("takes hold their homework's drafts for two weeks, and practice holds nothing", () => {
  const runWith = (recordedAt, more) => ({ items: { s: { takes: [{ recordedAt }] } }, ...more });
  const runs = {
    "recent/speaking/": runWith("2027-03-01T00:00:00Z"),
    "old/speaking/": runWith("2027-02-01T00:00:00Z"),
    "practised/speaking/s": runWith("2027-03-09T00:00:00Z", { practice: {} }),
    "typed/composition/": { items: { s: { typed: ["I"] } } },
  };
  expect(assignmentsWithTakes(runs, Date.parse("2027-03-10T00:00:00Z"))).toEqual(["recent"]);
});
