import { join } from "node:path";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { synthesise } from "../../../test/support/audio/synthesise";
import { packagePath } from "../../package-path";
import { startTestServer } from "../../../test/support/test-server";
import { WORKERS_FROM } from "../slow-tasks";
import {
  rowsOf,
  runAdmin,
  scratchFile,
  scratchFolder,
} from "../../../test/support/admin/admin-console";

let server, academy, teacher, student, group;
const admin = (...args) => runAdmin(server.data.env, ...args, "--academy", academy.id);
const list = async (what) => (await admin("list", what)).stdout;

async function importRows(rows, ...options) {
  const content = ["textbook,unit,type,english,translation,audio", ...rows].join("\n");
  return admin("import-textbook", await scratchFile("book.csv", content), ...options);
}

async function assignFirstUnit(activityTypes) {
  const [{ units }] = (await server.call(teacher, "GET", "/textbooks")).body;
  const { id } = await server.make.assignment(teacher, group, units[0], { activityTypes });
  return async () => (await server.call(student, "GET", `/assignments/${id}`)).body;
}

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  academy = await server.make.academy();
  teacher = await server.make.teacher(academy);
  student = await server.make.student(academy);
  group = await server.make.class(teacher, [student]);
});

const BOOK = [
  "Book,Drinks,word,tea,차",
  "Book,Drinks,sentence,I [like] tea.,차가 좋아요.",
  "Book,Drinks,sentence,The water is cold.,물이 차가워요.",
  "Book,Drinks,sentence,Milk is [white].,우유는 하얘요.",
  "Book,Animals,word,cat,고양이",
];

test("a re-import keeps unchanged items, and changes no existing assignment", async () => {
  await importRows(BOOK);
  const fetchEarlier = await assignFirstUnit(["vocab", "fillBlank"]);
  const earlier = await fetchEarlier();
  expect(earlier.sentences.map((sentence) => sentence.blankWordIndexes)).toEqual([[1], [1], [2]]);
  expect((await importRows(BOOK)).stdout).toContain("0 new sentences, 5 items kept, 0 retired");

  const revised = [BOOK[2], "book,DRINKS,sentence,I like [tea].,차가 좋아요.", BOOK[0]];
  expect((await importRows(revised)).stdout).toContain("1 new sentence, 2 items kept, 2 retired");
  expect(await fetchEarlier()).toEqual(earlier);
  const later = await (await assignFirstUnit(["vocab", "fillBlank"]))();
  expect(later.words).toEqual(earlier.words);
  expect(later.sentences).toMatchObject([earlier.sentences[1], { blankWordIndexes: [2] }]);
  expect(rowsOf(await list("units")).map(Object.values)).toEqual([
    ["Book", "1", "Drinks", "1", "2"],
    ["Book", "2", "Animals", "1", "0"],
  ]);

  await importRows(BOOK);
  expect((await (await assignFirstUnit(["fillBlank"]))()).sentences).toEqual(earlier.sentences);
});

test("a part of a book adds units at the end, and the whole book orders them", async () => {
  const order = async () => rowsOf(await list("units")).map((row) => row.unit);
  const colours = "Book,Colours,word,red,빨간";
  await importRows(BOOK);
  await importRows([colours]);
  expect(await order()).toEqual(["Drinks", "Animals", "Colours"]);
  await importRows([colours, ...BOOK]);
  expect(await order()).toEqual(["Colours", "Drinks", "Animals"]);
});

test("bad rows and bad audio are named together, and nothing is stored", async () => {
  const audio = await scratchFolder({ "good.wav": await synthesise("zebra"), "bad.mp3": "text" });
  const stored = await server.context.files.list("clips/");
  const rows = [
    "Book,U,word,zebra,얼룩말,good.wav",
    "Book,U,phrase,a b,뜻",
    "Book,U,sentence,I [like tea.,뜻",
    "Book,U,word,차,tea",
    "Book,U,word,a,뜻,bad.mp3",
    "Book,U,word,b,뜻,missing.mp3",
    "Book,U,word,c,뜻,../good.wav",
  ];
  const { message } = await importRows(rows, "--audio", audio).catch((error) => error);
  expect(message.split("\n")).toEqual(
    [
      /book\.csv, line 3: type is "phrase"/,
      /line 4: english has a bracket/,
      /line 5: english has no English/,
      /line 6: audio "bad.mp3": The file is not/,
      /line 7: audio "missing.mp3": There is no such file/,
      /line 8: .* inside the audio folder/,
      /6 problems/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  const { stdout } = await importRows([rows[0]], "--audio", audio, "--dry-run");
  expect(stdout).toContain("1 new word");
  expect(rowsOf(await list("units"))).toEqual([]);
  expect(await server.context.files.list("clips/")).toEqual(stored);
});

test("the academy's own clip is served, and outlasts a re-import of the list", async () => {
  const clip = await synthesise("tea");
  const folder = await scratchFolder({ [`clips/${"과".normalize("NFD")}/Tea.WAV`]: clip });
  await importRows([`${BOOK[0]},과\\tea.wav`, BOOK[1], BOOK[1]], "--audio", join(folder, "clips"));
  const { stdout } = await admin(
    "import-textbook",
    await scratchFile("a.csv", await list("items")),
  );
  expect(stdout).toContain("0 new words, 0 new sentences, 2 items kept, 0 retired");

  const { words } = await (await assignFirstUnit(["vocab"]))();
  const headers = { authorization: `Bearer ${student.accessToken}` };
  const reply = await fetch(server.url + words[0].audioPath, { headers });
  expect(Buffer.from(await reply.arrayBuffer()).equals(clip)).toBe(true);
});

test("sayAs changes the clip of assigned homework, and a cell that can't be said is refused", async () => {
  const importSaying = async (sayAs) => {
    const content = `textbook,unit,type,english,translation,sayAs\nBook,Fish,word,bass,농어,${sayAs}`;
    return admin("import-textbook", await scratchFile("book.csv", content));
  };
  await importSaying("");
  const homework = await assignFirstUnit(["vocab"]);
  const before = await homework();
  expect((await importSaying("/beɪs/")).stdout).toContain("1 item kept");
  const after = await homework();
  expect(after.words[0].id).toBe(before.words[0].id);
  expect(after.words[0].audioPath).not.toBe(before.words[0].audioPath);
  expect(after.keyVersion).toBe(before.keyVersion + 1);
  expect(rowsOf(await list("items"))[0].sayAs).toBe("/beɪs/");

  await expect(importSaying("배스")).rejects.toThrow(/line 2: sayAs must be in English letters/);
  await expect(importSaying("/b4s/")).rejects.toThrow(/line 2: sayAs has phonetics/);
});

test("many clips are checked in worker processes, with the same refusals", async () => {
  const names = Array.from({ length: WORKERS_FROM }, (_, index) => `${index}.wav`);
  const clip = await synthesise("tea");
  const files = Object.fromEntries(names.map((name) => [name, name === "3.wav" ? "text" : clip]));
  const rows = names.map((name) => `Book,U,word,word ${name},뜻,${name}`);
  await expect(importRows(rows, "--audio", await scratchFolder(files))).rejects.toThrow(
    /line 5: audio "3.wav": The file is not .*\n1 problem/,
  );
});

test("brackets make a sentence in a column of words, but not of a row that is typed as a word", async () => {
  const importing = async (content) =>
    admin("import-textbook", await scratchFile("a.csv", content));
  await importing("textbook,unit,단어,뜻\nB,Headed,I [like] tea.,뜻");
  await importing("textbook,unit,type,단어,뜻\nB,Stated,word,How [What] about you?,뜻");
  expect(rowsOf(await list("items")).map(({ type }) => type)).toEqual(["sentence", "word"]);
});

test("a removed unit can't be assigned, stays in its homework, and comes back by import", async () => {
  await importRows(BOOK);
  const homework = await assignFirstUnit(["vocab"]);
  const { words } = await homework();
  const desk = await server.make.admin(academy);
  await server.call(desk, "DELETE", `/admin/api/units/${words[0].unitId}`);
  const [{ units }] = (await server.call(teacher, "GET", "/textbooks")).body;
  expect(units.map(({ title }) => title)).toEqual(["Animals"]);
  expect((await homework()).words).toEqual(words);

  expect((await importRows(BOOK)).stdout).toContain("1 new unit, 1 new word, 3 new sentences");
  expect((await (await assignFirstUnit(["vocab"]))()).words).toEqual(words);
});

test("a dry run shows each sentence with its blanks", async () => {
  const { stdout } = await importRows(["B,U,sentence,I have to [must] go.,뜻"], "--dry-run");
  expect(stdout).toContain("New sentence in U: I have to [must] go. / 뜻");
});

test("the templates import", async () => {
  const { stdout } = await admin("import-textbook", packagePath("templates/textbook.csv"));
  expect(stdout).toContain("2 new units, 3 new words, 3 new sentences");
  const words = await admin("import-textbook", packagePath("templates/word-book.csv"));
  expect(words.stdout).toContain("2 new units, 3 new words, 2 new sentences");
});
