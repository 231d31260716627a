import { blankSpans } from "@english-homework/core";
import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import { workbook } from "../../../test/support/admin/workbook";
import { Refusal } from "../admin-error";
import { rosterFormat } from "../roster/roster-format";
import { textbookFormat } from "../textbook/textbook-format";
import { readTable } from "./read-table";

/** FUZZ_SECONDS=30 searches for that long in each test, from a new seed. */
const seconds = Number(process.env.FUZZ_SECONDS ?? 0);
const runs = seconds
  ? { numRuns: Infinity, interruptAfterTimeLimit: seconds * 1000 }
  : { seed: 2027, numRuns: 100 };
const timeout = (seconds + 60) * 1000;

const PIECES = [
  ...`, ; " "" ' [ ] ［ ( ) ( ) （ / | * ? . ! - _ = ~ : 0 42 $5 p.m. Ms. A: B: I tea that (that) (to)
    [tea] 사과 학생 퇴원 student word sentence <b> </b> <br> &amp; &#0; &#xD800; &#x1b; &lt; &#91; &nbsp;
    {{c1:: }} :: [sound: [sound:a.mp3] __proto__ constructor #REF! 〃 1. ① [ǽ] (n.) 합계 😀 é ＡＢ ́`.split(
    /\s+/,
  ),
  ...[" ", " ", " ", " / ", ". ", "\t", "\n", "\r", "\0", "\u200B", "\u001B[1m", "\uFEFF"],
];
const cell = fc.array(fc.constantFrom(...PIECES), { maxLength: 8 }).map((parts) => parts.join(""));
const quote = (text) => `"${text.replaceAll('"', '""')}"`;
const given = { textbook: "B", unit: "U", role: "student" };

/** The good rows. Anything but those, or a refusal with its causes, fails the test. */
async function rowsOf(name, bytes, format, options = {}) {
  let rows = [];
  try {
    const table = await readTable({ name, bytes: Buffer.from(bytes) }, format, {
      given,
      ...options,
    });
    rows = table.rows;
    table.problems.refuseIfAny();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    expect(error.message).not.toMatch(/undefined is|: undefined|\[object/);
    expect(error.particulars.problems.length).toBeGreaterThan(0);
  }
  return rows;
}

function expectCleanText(text) {
  expect(text).toMatch(/^\S(?:.*\S)?$/su);
  expect(text).not.toMatch(/\p{Cc}|\p{Cs}|\uFFFD| {2}/u);
}

function expectSoundItem(item) {
  for (const text of [item.english, item.translation, ...item.alternatives]) expectCleanText(text);
  expect(item.english).toMatch(/[a-z\d]/i);
  if (item.type === "word") return;
  expect(item.english).not.toMatch(/[[\]]/);
  expect(item.blankWordIndexes.length).toBeGreaterThan(0);
  expect(blankSpans(item)).toHaveLength(item.blankWordIndexes.length);
}

test("any cells give sound items or a refusal", { timeout }, async () => {
  const row = fc.tuple(
    fc.constantFrom("", "word", "sentence"),
    cell,
    fc.oneof(cell, fc.constant("뜻")),
  );
  const property = fc.asyncProperty(fc.array(row, { minLength: 5 }), async (rows) => {
    const body = rows.map((cells) => cells.map(quote).join(",")).join("\n");
    for (const header of ["type,english,translation", "-,word,meaning", "-,sentence,해석"]) {
      (await rowsOf("a.csv", `${header}\n${body}`, textbookFormat)).forEach(expectSoundItem);
    }
    const examples = rows.map(([, english]) => `tea,차,${quote(english)},뜻`).join("\n");
    (await rowsOf("a.csv", `단어,뜻,예문,해석\n${examples}`, textbookFormat)).forEach(
      expectSoundItem,
    );
  });
  await fc.assert(property, runs);
});

test("any text gives people or a refusal", { timeout }, async () => {
  const header = fc.constantFrom("", "loginId,name,class\n", "아이디;이름;반;상태\n");
  const columns = fc.constantFrom(undefined, "id,name,class", ",,", "name,name");
  const body = fc.array(fc.array(cell, { maxLength: 4 })).map((rows) => rows.join("\n"));
  const property = fc.asyncProperty(header, body, columns, async (top, rest, columns) => {
    for (const { loginId, name } of await rowsOf("a.csv", top + rest, rosterFormat, { columns })) {
      [loginId, name].forEach(expectCleanText);
    }
  });
  await fc.assert(property, runs);
});

test("a damaged workbook gives items or a refusal", { timeout }, async () => {
  const sheet = [
    ["단어", "뜻"],
    ["tea", "차"],
    [7, { number: 46447, shown: "date" }],
  ];
  const parts = unzipSync(workbook({ A: sheet, B: sheet }));
  const damage = fc.tuple(fc.constantFrom(...Object.keys(parts)), fc.nat(), fc.nat(12), cell);
  const property = fc.asyncProperty(damage, async ([path, place, length, text]) => {
    const at = place % parts[path].length;
    const spoilt = [parts[path].slice(0, at), Buffer.from(text), parts[path].slice(at + length)];
    const bytes = zipSync({ ...parts, [path]: Buffer.concat(spoilt) }, { level: 0 });
    const items = await rowsOf("a.xlsx", bytes, textbookFormat, { given: {} });
    items.forEach(expectSoundItem);
  });
  await fc.assert(property, { ...runs, numRuns: runs.numRuns / 5 });
});

test("any paste gives sound items or a refusal", { timeout }, async () => {
  const likely = fc.oneof(cell, fc.constantFrom("tea", "차", "I like tea.", "뜻", "", "1"));
  const pasted = fc.array(fc.array(likely, { maxLength: 5 }), { maxLength: 6 });
  const assumedColumns = "english,translation,example,exampleTranslation";
  const property = fc.asyncProperty(pasted, async (rows) => {
    const text = rows.map((cells) => cells.join("\t")).join("\r\n");
    (await rowsOf("pasted.tsv", text, textbookFormat, { assumedColumns })).forEach(expectSoundItem);
  });
  await fc.assert(property, runs);
});

test("any workbook of people gives people or a refusal", { timeout }, async () => {
  const value = fc.oneof(cell, fc.integer(), fc.double({ noNaN: true, noDefaultInfinity: true }));
  const rows = fc.array(fc.array(value, { maxLength: 4 }), { maxLength: 6 });
  const property = fc.asyncProperty(rows, async (body) => {
    const bytes = workbook({ A: [["아이디", "이름", "반", "영어 이름"], ...body] });
    for (const { loginId, name } of await rowsOf("a.xlsx", bytes, rosterFormat)) {
      [loginId, name].forEach(expectCleanText);
    }
  });
  await fc.assert(property, { ...runs, numRuns: runs.numRuns / 5 });
});
