import { expect, test } from "vitest";
import { rosterFormat } from "../roster/roster-format";
import { textbookFormat } from "../textbook/textbook-format";
import { readTable } from "./read-table";

async function read(format, lines, given = {}) {
  const file = { name: "a.tsv", bytes: Buffer.from(lines.join("\n").replaceAll("|", "\t")) };
  const table = await readTable(file, format, { given });
  table.problems.refuseIfAny();
  return table;
}
const people = async (...args) => (await read(rosterFormat, ...args)).rows;
const items = async (lines) => (await read(textbookFormat, lines, { textbook: "B" })).rows;

test.each(["합계||2명", "합계|2명|", "|총 2명|", "Total|2|"])("%s is no person", async (total) => {
  const lines = ["학번|이름|반", "1|김민아|A", "2|이하윤|A", total];
  const { rows, notes } = await read(rosterFormat, lines);
  expect(rows.map(({ name }) => name)).toEqual(["김민아", "이하윤"]);
  expect(notes).toMatchObject([{ code: "total_row", line: 4 }]);
});

test("a list of teachers names them under 강사명, and a list of students never does", async () => {
  const teachers = ["아이디|강사명|담당 반", "kim|김수진|A"];
  await expect(people(teachers)).rejects.toThrow("no column role");
  expect(await people(teachers, { role: "teacher" })).toMatchObject([
    { name: "김수진", class: "A" },
  ]);
  expect(await people(["학번|이름|반|강사명", "1|김민아|A|김수진"])).toMatchObject([
    { name: "김민아" },
  ]);
  await expect(people(["학번|아이|반|강사명", "1|김민아|A|김수진"])).rejects.toThrow(
    "no column name",
  );
});

test("a dash or a word for nothing is an empty cell, and a ditto mark the cell above", async () => {
  const lines = [
    "학번|이름|영어 이름|반|상태",
    "1|김|-|A|-",
    "2|이|Jun|〃|재원",
    "3|박||미배정|〃",
  ];
  expect(await people(lines)).toMatchObject([
    { englishName: "", class: "A", status: undefined },
    { englishName: "Jun", class: "A", status: "active" },
    { class: "", status: "active" },
  ]);
  expect(await items(["단원|단어|뜻|예문|해석", "1|tea|차|-|-", "〃|pear|배||"])).toMatchObject([
    { unit: "1", english: "tea" },
    { unit: "1", english: "pear" },
  ]);
});

test.each([
  ["1. apple", "apple"],
  ["apple [ǽpl]", "apple"],
  ["think /θɪŋk/ (v.)", "think"],
  ["work (명)", "work"],
  ["① I like tea.", "I like tea."],
  ["12) Is it [true]?", "Is it true?"],
  ["3 cats are here.", "3 cats are here."],
  ["1.5 litres is enough.", "1.5 litres is enough."],
  ["Is it a [café]?", "Is it a café?"],
  ["and/or", "and/or"],
])("%s is stored as %s", async (typed, english) => {
  expect(await items(["단원|영어|뜻", `1|${typed}|뜻`])).toMatchObject([{ english }]);
});

test.each([
  ["1\tforest\t숲\n2\tsea\t바다", ["forest", "sea"]],
  ["1.\ttea\t차\tI like tea.\t차가 좋아.", ["tea", "I like tea."]],
  ["\tforest\t숲", ["forest"]],
  ["1\t하나\t\n2\t둘\t", ["1", "2"]],
])("a paste of %j passes over only a column that numbers its rows", async (text, english) => {
  const assumedColumns = "english,translation,example,exampleTranslation";
  const options = { assumedColumns, given: { textbook: "B", unit: "U" } };
  const { rows } = await readTable(
    { name: "a.tsv", bytes: Buffer.from(text) },
    textbookFormat,
    options,
  );
  expect(rows.map((row) => row.english)).toEqual(english);
});
