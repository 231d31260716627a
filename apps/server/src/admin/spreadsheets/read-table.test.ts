import { truncate } from "node:fs/promises";
import fc from "fast-check";
import { zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { localTable } from "../commands/local-files";
import { rosterFormat } from "../roster/roster-format";
import { scratchFile } from "../../../test/support/admin/admin-console";
import { workbook } from "../../../test/support/admin/workbook";
import { textbookFormat } from "../textbook/textbook-format";
import { MAX_FILE_BYTES, MAX_ROWS } from "./limits";
import { readTable } from "./read-table";
import { writeCsv } from "./write-csv";

async function read(content, { name = "roster.csv", format = rosterFormat, ...options } = {}) {
  const { rows, problems } = await readTable(
    { name, bytes: Buffer.from(content) },
    format,
    options,
  );
  problems.refuseIfAny();
  return rows;
}

const HEADER = ["loginId", "name", "role", "class"];
const MINA = ["0042", "김똠방", "student", "Maple"];
const JUN = ["1007", "Jun Park", "teacher", "3-1"];
const PEOPLE = [MINA, JUN].map(([loginId, name, role, group]) => ({
  loginId,
  name,
  role,
  class: group,
}));

const text = (rows, separator = ",", end = "\n") =>
  rows.map((row) => row.join(separator) + end).join("");
const CLEAN = text([HEADER, MINA, JUN]);
const eachCell = (change) => [HEADER, MINA, JUN].map((row) => row.map(change));
// 똠 is one of the syllables that CP949 has and plain EUC-KR lacks.
const CP949 = Buffer.from(CLEAN.replace("김똠방", "\xb1\xe8\x8c\x63\xb9\xe6"), "latin1");

describe("a file as staff save it gives the clean file's rows", () => {
  test.each([
    ["clean", CLEAN],
    ["byte-order mark", `\uFEFF${CLEAN}`],
    [
      "UTF-16 with tabs",
      Buffer.from(`\uFEFF${text([HEADER, MINA, JUN], "\t", "\r\n")}`, "utf16le"),
    ],
    ["semicolons", text([HEADER, MINA, JUN], ";")],
    ["tabs", text([HEADER, MINA, JUN], "\t")],
    ["sep= line", `sep=;\r\n${text([HEADER, MINA, JUN], ";", "\r\n")}`],
    ["old Mac and mixed line ends", `${HEADER}\r${MINA}\r\n${JUN}`],
    ["title", `Spring term; all classes, by name\n\n${CLEAN}`],
    ["code fence", text([["```csv"], HEADER, MINA, JUN, ["```"]])],
    ["empty rows", `\n${HEADER}\n,,,\n${MINA}\n  \n${JUN}\n,,,\n\n`],
    ["a long note", text([[...HEADER, "note"], [...MINA, '"a, b, c,\nd, e, f"'], JUN])],
    ["header pasted again", text([HEADER, MINA, HEADER, JUN])],
    ["headings as words", text([[" Login ID ", "NAME", "Role ", "class*"], MINA, JUN])],
    ["other columns", text([HEADER, MINA, JUN].map((row) => ["note", ...row.toReversed(), ""]))],
    [
      "all quoted, with spaces",
      text(
        eachCell((cell) => `"${cell}"`),
        ", ",
      ),
    ],
    [
      "spaces after quotes",
      text(
        eachCell((cell) => `"${cell}"`),
        " , ",
      ),
    ],
    ["cells kept as text", text([HEADER, ...eachCell((cell) => `="${cell}"`).slice(1)])],
    ["roles in any case", CLEAN.replace("student", "STUDENT ").replace("teacher", "Ｔeacher")],
    ["decomposed Korean", CLEAN.normalize("NFD")],
    [
      "unseen characters",
      CLEAN.replace("0042", "\u200B0042\0").replace("Jun Park", "Jun\u00A0 Park"),
    ],
  ])("%s", async (_, content) => {
    expect(await read(content)).toMatchObject(PEOPLE);
  });

  test.each(["euc-kr", "CP949"])("CP949 with --encoding %s", async (encoding) => {
    expect(await read(CP949, { encoding })).toMatchObject(PEOPLE);
  });

  test("XLSX with a cover sheet, a title and numbers", async () => {
    const file = workbook({
      Notes: [["Read me"]],
      People: [["Spring"], [], HEADER, MINA, [], [1007, ...JUN.slice(1)]],
    });
    const rows = await read(file, { name: "roster.XLSX" });
    expect(rows).toMatchObject(PEOPLE);
    expect(rows.map((row) => row.line)).toEqual([4, 6]);
  });

  test.each([
    [",", `"""Hi,"" she said."`, `"Hi," she said.`],
    ["\t", `"Hi," she said.`, `"Hi," she said.`],
    [";", `She said "hi", twice.`, `She said "hi", twice.`],
    [",", `"Two\r\nlines."`, "Two lines."],
  ])("quotes inside a sentence: %j %j", async (separator, cell, english) => {
    const content = text([textbookFormat.required, ["B", "U", "Sentence", cell, "뜻"]], separator);
    expect(await read(content, { format: textbookFormat })).toMatchObject([{ english }]);
  });
});

describe("what can't be read is refused with file, line and cause", () => {
  const xlsx = { name: "roster.xlsx" };
  const sheet = (row) => workbook({ People: [HEADER, row] });

  test.each([
    [CP949, {}, /roster\.csv, line 2: .*--encoding euc-kr.*\.xlsx/],
    [CLEAN, { encoding: "klingon" }, /"klingon" is not an encoding/],
    [`"Maple class\n${CLEAN}`, {}, /line 1: .*not closed/],
    [`${HEADER}\n1,"Jun,student,A\n2,Bo",student,A`, {}, /line 2: .*not closed/],
    ["", {}, /roster\.csv: the file is empty/],
    [`${HEADER}\n`, {}, /no rows under the header/],
    [text([MINA, JUN]), {}, /line 1: there is no header/],
    ["Title\nloginId,name,class\n1,A,B", {}, /line 2: the header has no column role/],
    [`${HEADER},Name\n${MINA},B`, {}, /line 1: there are two name columns/],
    [`${HEADER}\n1,Jun,student,Maple, Pine`, {}, /line 2: the row has more cells/],
    [`${HEADER}\n\n1,"Jun,student,A\n${JUN}`, {}, /line 3: .*not closed/],
    [`${HEADER}\n1,"Jun,student,A\n2,"Bo",student,A`, {}, /line 2: .*not closed/],
    [`${HEADER}\r\n1,"A\r\nB",student,A\r\n2,B,pupil,A`, {}, /line 4: role is "pupil"/],
    [`${HEADER}\n1,???,student,A`, {}, /line 2: name is only question marks/],
    [`${HEADER}\n2.02701E+11,A,student,A`, {}, /line 2: loginId .* Excel has rounded/],
    [`${HEADER}\n1,${"a".repeat(201)},student,A`, {}, /name is longer than 200/],
    [`${HEADER}\n1,Mina,${"a".repeat(40)},A`, {}, /"a{40}"/],
    [`${HEADER}\n1,Mina,a${"😀".repeat(40)},A`, {}, /"a😀{39}…"/u],
    [CLEAN, xlsx, /can't be read as an \.xlsx workbook/],
    [CLEAN, { name: "roster.xls" }, /Save it as \.xlsx/],
    [sheet([{ number: 42, shown: "padded" }, "A", "student", "B"]), xlsx, /line 2: loginId .*0042/],
    [sheet(["a", "A", "student", { number: 46447, shown: "date" }]), xlsx, /line 2: class .* date/],
    [workbook({ Old: [HEADER, JUN], New: [HEADER, MINA] }), xlsx, /"Old", "New".*--worksheet/],
  ])("%#: $2", async (content, options, message) => {
    await expect(read(content, options)).rejects.toThrow(message);
  });

  test("--worksheet chooses among several", async () => {
    const file = workbook({ Old: [HEADER, JUN], New: [HEADER, MINA] });
    expect(await read(file, { ...xlsx, worksheet: "New" })).toMatchObject([PEOPLE[0]]);
  });

  test.each([
    '<row r="4200000000"/>',
    "<row r='1e9'/>",
    '<row r="1"><c r="A사과😀1"><v>1</v></c></row>',
  ])("a damaged address, which would exhaust the memory: %s", async (xml) => {
    const damaged = zipSync({ "xl/sheet.xml": Buffer.from(`<sheetData>${xml}</sheetData>`) });
    await expect(read(damaged, xlsx)).rejects.toThrow("address is damaged");
  });

  test("files past the limits", async () => {
    const large = await scratchFile("large.csv", "");
    await truncate(large, MAX_FILE_BYTES + 1);
    await expect(readTable(await localTable(large), rosterFormat, {})).rejects.toThrow(
      "larger than 20 MB",
    );
    await expect(read(`${HEADER}\n${"1\n".repeat(MAX_ROWS + 1)}`)).rejects.toThrow("100,000 rows");

    const bomb = Buffer.from(zipSync({ "xl/sharedStrings.xml": new Uint8Array(10) }, { level: 0 }));
    bomb.writeUInt32LE(2 ** 30, bomb.indexOf("PK\x01\x02") + 24);
    await expect(read(bomb, xlsx)).rejects.toThrow("more than 200 MB");
    const stray = '<c r="XFD2"><v>1</v></c><c r="A1048576" t="n"><v>1</v></c>';
    const sparse = zipSync({ "xl/worksheets/sheet1.xml": Buffer.from(stray) });
    await expect(read(sparse, xlsx)).rejects.toThrow("as far as XFD1048576");
  });
});

describe("exports", () => {
  test("keep cells as text in Excel", () => {
    const rows = ["0042", "3-1", "=1+1", "@a", "42", "김민아"].map((cell) => ({ cell }));
    expect(writeCsv(["cell"], rows)).toBe(
      `\uFEFFcell\n"=""0042"""\n"=""3-1"""\n'=1+1\n'@a\n42\n김민아\n`,
    );
  });

  test("are read back as they were", async () => {
    const unit = fc.constantFrom(..."0014aé김=+-@'\",;|.");
    const name = fc.string({ unit, minLength: 1, maxLength: 6 });
    const rows = fc
      .sample(name, { seed: 6, numRuns: 2000 })
      .map((name) => ({ ...PEOPLE[0], name }));
    expect(await read(writeCsv(HEADER, rows))).toMatchObject(rows);
  });
});
