import { setTimeout } from "node:timers/promises";
import { PROGRESS_TYPE } from "@english-homework/core";
import { afterAll, expect, test } from "vitest";
import { workbook } from "../../test/support/admin/workbook";
import { fixture } from "../../test/support/audio";
import { headersFor, readReply } from "../../test/support/http";
import { startTestServer } from "../../test/support/test-server";
import { MAX_FILE_BYTES } from "../admin/spreadsheets/limits";

const server = await startTestServer();
afterAll(server.close);
const { make, call } = server;
const school = await make.school();
const desk = await make.admin(school.academy);

function post(path, fields, { accept = "*/*", signal = undefined } = {}) {
  const body = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) body.append(name, value);
  }
  const headers = { ...headersFor(desk), accept };
  return fetch(`${server.url}/admin/api/${path}`, { method: "POST", headers, body, signal });
}
const send = (...args) => post(...args).then(readReply);
const found = async (search) =>
  (await call(desk, "GET", `/admin/api/people?search=${encodeURIComponent(search)}`)).body.people;

test("a refusal shows how the file was understood, and mending that imports it", async () => {
  const file = new File(["Code,Kid,Group\nk1,김하나,솔"], "명단.csv");
  const refused = await send("imports/roster", { file, dryRun: true });
  expect(refused.status).toBe(422);
  expect(refused.body.particulars).toMatchObject({
    problems: [{ code: "no_header" }],
    layout: { columns: ["", "", ""], rows: [{ line: 1 }, { cells: ["k1", "김하나", "솔"] }] },
  });

  const fields = { file, columns: "loginId,name,class", fromLine: 2, role: "student" };
  const { body: checked } = await send("imports/roster", { ...fields, dryRun: true });
  expect(checked.changes.map(({ code }) => code)).toEqual(["class_added", "person_added"]);
  expect(await found("김하나")).toEqual([]);
  const [slip] = (await send("imports/roster", fields)).body.issued;
  expect((await call(null, "POST", "/auth/login", slip)).status).toBe(200);
});

test("held changes are confirmed person by person", async () => {
  const roster = (name) =>
    new File([`아이디,학생,반\nh1,Held A,${name}\nh2,Held B,${name}`], "r.csv");
  await send("imports/roster", { file: roster("Oak") });
  const { body } = await send("imports/roster", { file: roster("Elm"), confirm: "h2" });
  expect(body.changes.filter(({ held }) => held)).toMatchObject([{ code: "moves", key: "h1" }]);
  expect((await found("Held")).map(({ classes }) => classes[0].name)).toEqual(["Oak", "Elm"]);
});

test("a workbook and its clips go through a worker, with progress", async () => {
  const sheets = {
    "Day 1": [
      ["단어", "뜻", "음원"],
      ["tea", "차", "Tea.m4a"],
    ],
  };
  const fields = {
    file: new File([workbook(sheets)], "words.xlsx"),
    clips: new File([fixture("phone.m4a")], "tea.M4A"),
    textbook: "Words",
  };
  const text = await (await post("imports/textbook", fields, { accept: PROGRESS_TYPE })).text();
  const lines = text
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(lines.pop()).toMatchObject({ status: 200, body: { counts: { words: 1 } } });
  expect(lines.filter((share) => !(share >= 0 && share <= 1))).toEqual([]);

  const { textbooks } = (await call(desk, "GET", "/admin/api/textbooks")).body;
  const [unit] = textbooks.find(({ title }) => title === "Words").units;
  const { items } = (await call(desk, "GET", `/admin/api/units/${unit.id}`)).body;
  expect(items).toMatchObject([{ english: "tea", hasClip: true }]);
}, 60_000);

test("a roster whose sender has gone makes no accounts", async () => {
  const rows = Array.from({ length: 600 }, (_, n) => `gone${n},Gone away ${n},Far`);
  const file = new File([["아이디,학생,반", ...rows].join("\n")], "r.csv");
  const leaving = new AbortController();
  const reply = await post(
    "imports/roster",
    { file },
    { accept: PROGRESS_TYPE, signal: leaving.signal },
  );
  for await (const chunk of reply.body) {
    if (/0\.\d*[1-9]/.test(Buffer.from(chunk).toString())) break;
  }
  leaving.abort();
  await setTimeout(500);
  const { body } = await send("imports/roster", { file, dryRun: true });
  expect(body.counts.newAccounts).toBe(600);
}, 90_000);

test("a file past the limit gets the command line's refusal", async () => {
  const file = new File([new Uint8Array(MAX_FILE_BYTES + 5000)], "big.csv");
  const { body } = await send("imports/roster", { file });
  expect(body.message).toBe("big.csv: larger than 20 MB. Split the file.");
}, 60_000);

test("an edit reaches assigned homework and the log, and outlasts the old file", async () => {
  const file = new File(["문장\t해석\nI [lke] bass.\t농어가 좋아요."], "pasted.tsv");
  const paste = () => send("imports/textbook", { file, textbook: "Fish", unit: "One" });
  await paste();
  const { textbooks } = (await call(desk, "GET", "/admin/api/textbooks")).body;
  const [unit] = textbooks.find(({ title }) => title === "Fish").units;
  const itemsOf = async () => (await call(desk, "GET", `/admin/api/units/${unit.id}`)).body.items;
  const { id } = await make.assignment(school.teacher, school.class, unit, {
    activityTypes: ["fillBlank"],
  });
  const [item] = await itemsOf();

  const edit = (body) => call(desk, "PATCH", `/admin/api/items/${item.id}`, body);
  const change = {
    english: "I like [bass].",
    alternatives: ["I love bass."],
    sayAs: "I like /bæs/.",
  };
  expect((await edit({ ...change, sayAs: "배스" })).body.code).toBe("bad_say_as");
  expect(await itemsOf()).toEqual([item]);
  await edit(change);
  await paste();
  expect(await itemsOf()).toMatchObject([{ ...change, id: item.id }]);
  const { sentences } = (await call(school.student, "GET", `/assignments/${id}`)).body;
  expect(sentences).toMatchObject([{ english: "I like bass.", blankWordIndexes: [2] }]);
  const { body: log } = await call(desk, "GET", "/admin/api/log");
  expect(log[1]).toMatchObject({ action: "item_edited", particulars: { unit: "One" } });
});

test("the log names each textbook of an import, as the academy spells it", async () => {
  async function logged(...titles) {
    const rows = titles.map((title) => `${title},One,word,cat,고양이`);
    const text = ["textbook,unit,type,english,translation", ...rows].join("\n");
    await send("imports/textbook", { file: new File([text], "books.csv") });
    return (await call(desk, "GET", `/admin/api/log?limit=${titles.length}`)).body.toReversed();
  }
  const action = "textbook_imported";
  expect(await logged("Pets")).toMatchObject([
    { action, particulars: { textbook: "Pets", newUnits: 1, words: 1, sentences: 0 } },
  ]);
  expect(await logged("동물 2", "PETS", "Zoo")).toMatchObject([
    { action, particulars: { textbook: "동물 2", newUnits: 1, words: 1 } },
    { action, particulars: { textbook: "Pets", newUnits: 0, words: 0 } },
    { action, particulars: { textbook: "Zoo", newUnits: 1, words: 1 } },
  ]);
});
