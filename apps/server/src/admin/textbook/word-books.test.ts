import { readFileSync } from "node:fs";
import { writeBlankMarks } from "@english-homework/core";
import { describe, expect, test } from "vitest";
import { workbook } from "../../../test/support/admin/workbook";
import { packagePath } from "../../package-path";
import { readTable } from "../spreadsheets/read-table";
import { textbookFormat } from "./textbook-format";

const given = { textbook: "Book", unit: "1" };
const caseFile = (name) => ({
  name,
  bytes: readFileSync(packagePath("apps/server/test/support/admin/cases", name)),
});

/** The good rows, each also as one line of text, and each problem's line and code. */
async function read(content, options = { given }) {
  const file = content.bytes ? content : { name: "book.csv", bytes: Buffer.from(content) };
  const { rows, problems, notes } = await readTable(file, textbookFormat, options);
  const items = rows.map((row) =>
    [row.type, writeBlankMarks(row), row.translation, ...row.alternatives].join(" | "),
  );
  try {
    problems.refuseIfAny();
    return { rows, items, notes, faults: [] };
  } catch ({ message, particulars }) {
    return { rows, items, message, faults: particulars.problems.map((p) => `${p.line} ${p.code}`) };
  }
}

describe("a comma without quotation marks", () => {
  test("is refused though a spare column absorbs it", async () => {
    const { faults, message } = await read(caseFile("textbook-unquoted-comma.csv"));
    expect(faults).toEqual(["2 unquoted_comma", "3 unquoted_comma"]);
    expect(message).toContain('line 3: the comma in "Yes, I do."');
  });

  test.each([
    ["sentence,It is 1,000 won.,천 원이야.", ["2 unquoted_comma"]],
    ["sentence,Yes,I do.,응.", ["2 unquoted_comma"]],
    ["sentence,Yes, I do.,응.,", ["2 unquoted_comma"]],
    ['sentence,"Yes, I do.","응, 그래.",a note', []],
    ["word,class,수업,학급", []],
    ["word,cat, 고양이,a note", []],
    ["word,cat, gato", []],
    ["word, class, 수업, 학급", []],
  ])("%s", async (row, faults) => {
    expect((await read(`type,english,translation,note\n${row}`)).faults).toEqual(faults);
  });
});

test("Anki's markup becomes plain text, blanks and a clip's name", async () => {
  const { items, rows } = await read(caseFile("textbook-anki-markup.tsv"));
  expect(items).toEqual([
    "sentence | I [like] tea. | 나는 차를 좋아해.",
    "sentence | [Open] the door. | 문을 열어.",
    "sentence | I [walk] to school. | 나는 걸어서 학교에 가.",
    "word | apple | 사과 과일",
  ]);
  expect(rows[3].audio).toBe("apple.mp3");
});

test("a teacher's notation gives alternatives, and what isn't English is refused", async () => {
  const { items, faults } = await read(caseFile("textbook-teacher-notation.csv"));
  expect(items).toEqual([
    "sentence | I have to [must] go now. | 나는 지금 가야 해.",
    "sentence | Where is the [bank]? | 은행이 어디예요? | Where is it?",
    "sentence | I [think] that he is kind. | 그는 친절한 것 같아. | I think he is kind.",
    "sentence | A: [How] are you? | 잘 지내?",
  ]);
  expect(faults).toEqual(["5 other_script", "7 swapped", "8 empty_parentheses"]);
});

test.each([
  ["(Please) sit [down].", "Please sit [down].", "Sit down."],
  ["Seoul (the capital) is [big].", "Seoul (the capital) is [big]."],
  ["I [go] / to school.", "I [go] / to school."],
  ["A: [Hi]. / B: Hello.", "A: [Hi]. / B: Hello."],
  ["Is 3 < 5 &amp; [7] > 2, <name>?", "Is 3 < 5 & [7] > 2, <name>?"],
  ["I {{c1::like::verb}} <span class=x>tea</span>.", "I [like] tea."],
  ["I like [café] food.", "I like [café] food."],
])("%s", async (written, english, ...others) => {
  const { items } = await read(`문장\t해석\n${written}\t뜻`);
  expect(items).toEqual([["sentence", english, "뜻", ...others].join(" | ")]);
});

test("a label with no sentence, or an entity that stands for no letter, is refused", async () => {
  expect((await read('문장,뜻\n"B:,",뜻')).faults).toEqual(["2 no_english"]);
  expect((await read("단어,뜻\ntea&#xD800;,차")).faults).toEqual(["2 damaged_text"]);
});

describe("word books", () => {
  const APPLE = ["word | apple | 사과", "sentence | I bought [apples]. | 사과를 샀어."];

  test.each([
    "번호,단어,뜻,예문,해석\n1,apple,사과,I bought apples.,사과를 샀어.",
    "예문,해석,단어,뜻\nI bought apples.,사과를 샀어.,apple,사과",
    "Word;Example;Meaning;예문 해석\napple;I bought apples.;사과;사과를 샀어.",
    "단어,뜻,예문,해석\napple,사과,,\n,,I bought [apples].,사과를 샀어.",
    "영어,한국어\napple,사과\nI bought [apples].,사과를 샀어.",
  ])("%j", async (content) => {
    expect(await read(content)).toMatchObject({ items: APPLE, faults: [] });
  });

  test("a sheet for each unit, once its columns are named", async () => {
    const file = caseFile("textbook-sheet-per-day.xlsx");
    await expect(read(file, {})).rejects.toThrow(/no header.*--columns/);
    const { rows, items } = await read(file, { columns: "word,meaning,example,translation" });
    expect(rows.map(({ unit }) => unit)).toEqual(["Day 1", "Day 1", "Day 2", "Day 2"]);
    expect(rows[0].textbook).toBe("textbook-sheet-per-day");
    expect(items.slice(0, 2)).toEqual([
      "word | apple | n. 사과",
      "sentence | I eat an [apple]. | 나는 사과를 먹어.",
    ]);
  });

  test("a problem names its sheet, and a sheet that is left out is noted", async () => {
    const sheets = {
      목차: [["Day 1"]],
      A: [
        ["단어", "뜻"],
        ["cat", "고양이"],
      ],
      B: [
        ["뜻", "단어"],
        ["개", "dog"],
      ],
    };
    const file = () => ({ name: "b.xlsx", bytes: Buffer.from(workbook(sheets)) });
    const { items, notes } = await read(file(), { given: { textbook: "T" } });
    expect(items).toEqual(["word | cat | 고양이", "word | dog | 개"]);
    expect(notes).toMatchObject([{ code: "unused_sheets", values: { names: '"목차"' } }]);
    sheets.B.push(["", "fox"]);
    expect((await read(file(), {})).message).toContain(
      'b.xlsx, sheet "B", line 3: translation is empty',
    );
  });

  test("with named columns, a header is skipped and a first row of known words is not", async () => {
    const named = (content, columns, more) => read(content, { given, columns, ...more });
    expect((await named("단어\t뜻\ncat\t고양이", "english,translation")).items).toHaveLength(1);
    expect((await named("word\t단어\nmeaning\t뜻", "word,meaning")).items).toHaveLength(2);
    const all = "textbook,unit,type,english,translation";
    expect((await named("Book,1,word,word,단어", all)).items).toEqual(["word | word | 단어"]);
    const odd = await named("#,Q,A\n1,cat,고양이", "-,word,meaning", { fromLine: 2 });
    expect(odd.items).toEqual(["word | cat | 고양이"]);
    await expect(named("cat,고양이", "word,sense")).rejects.toThrow('"sense" is not a column');
  });

  test("what can't be told is asked", async () => {
    await expect(read("단어,뜻\ncat,고양이", {})).rejects.toThrow(/--textbook\n.*--unit/);
    await expect(read("단어,예문,해석\ncat,A cat.,고양이다.")).rejects.toThrow(
      "no column translation",
    );
    const mixed = "english,translation\nNew York,뉴욕\ni like tea,뜻\nice cream,뜻\nHello!,안녕";
    expect((await read(mixed)).faults).toEqual(["2 unclear_type", "3 unclear_type"]);
    expect((await read(mixed, { given: { ...given, type: "word" } })).items).toHaveLength(4);
  });

  test("columns that 0.1.0 ignored don't displace its own", async () => {
    const header = "textbook,unit,type,english,translation,day,word,meaning";
    const { rows } = await read(`${header}\nB,U,word,cat,고양이,3,x,y`, {});
    expect(rows).toMatchObject([{ unit: "U", english: "cat", translation: "고양이" }]);
  });
});

describe("rows pasted without a header", () => {
  const assumedColumns = "english,translation,example,exampleTranslation";
  const paste = (text) =>
    read({ name: "pasted.tsv", bytes: Buffer.from(text) }, { given, assumedColumns });

  test("are sentences where they read as sentences", async () => {
    const { rows } = await paste("I like tea.\t차를 좋아해.\napple\t사과");
    expect(rows.map(({ type }) => type)).toEqual(["sentence", "word"]);
  });

  test("are sentences where they have blanks, beside words with examples", async () => {
    const { items } = await paste(
      "I [like] tea.\t차를 좋아해.\ncat\t고양이\tI see a cat.\t고양이다.",
    );
    expect(items).toEqual([
      "sentence | I [like] tea. | 차를 좋아해.",
      "word | cat | 고양이",
      "sentence | I see a [cat]. | 고양이다.",
    ]);
  });
});

test("a word processor's markup is dropped, from alternatives too", async () => {
  const row = "word,<!--StartFragment--><center>cat<o:p></o:p></center>,고양이,<b>kitty</b>";
  const { items } = await read(`type,english,translation,alternatives\n${row}`);
  expect(items).toEqual(["word | cat | 고양이 | kitty"]);
});
