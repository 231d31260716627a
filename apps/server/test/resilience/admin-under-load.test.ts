import { join } from "node:path";
import { expect, test } from "vitest";
import { scratchFolder } from "../support/admin/admin-console";
import { request } from "../support/http";
import { runCommand } from "../support/processes";
import { busyClass } from "./support/busy-class";
import { setScene } from "./support/scene";
import { withData } from "../support/stored-data";

const rows = (count, row) => Array.from({ length: count }, (_, index) => row(index)).join("\n");

test("the admin command writes during load, and neither it nor any answer fails", async () => {
  const { env, serve } = await setScene();
  const group = await withData(env, (data) => busyClass(data, { students: 2, phonesEach: 2 }));
  const { academy, teacher, class: schoolClass } = group;
  const folder = await scratchFolder({
    "roster.csv": `loginId,name,role,class\n${rows(5, (n) => `new${n},New ${n},student,${schoolClass.name}`)}`,
    "book.csv":
      "textbook,unit,type,english,translation\n" +
      rows(2000, (n) => `Big Book,Unit ${n % 20},sentence,I [read] page ${n}.,쪽`),
  });
  const admin = (...args) => runCommand(["admin", ...args], env);
  const { url } = await serve();
  group.start(() => url);
  await group.untilMoreAcknowledged(20);

  await Promise.all([
    admin("import-roster", join(folder, "roster.csv"), "--academy", academy.id),
    admin("import-textbook", join(folder, "book.csv"), "--academy", academy.id),
  ]);
  await Promise.all([
    admin("unenrol", "new0", "--class", schoolClass.name),
    admin("erase", "new1", "--yes"),
  ]);
  await group.untilMoreAcknowledged(20);
  await group.finish();

  expect(group.failedSends()).toBe(0);
  const [{ students, today }] = (await request(teacher, "GET", `${url}/classes`)).body;
  expect(students).toHaveLength(2 + 3);
  expect(new Set(today.assignments.map(({ studentIds }) => studentIds.length))).toEqual(
    new Set([5]),
  );
  const [{ title, units }] = (await request(teacher, "GET", `${url}/textbooks`)).body;
  expect([title, units.map((unit) => unit.sentenceCount)]).toEqual([
    "Big Book",
    Array(20).fill(100),
  ]);
  await withData(env, ({ db }) => group.expectNothingLostOrDoubled(db));
}, 180_000);
