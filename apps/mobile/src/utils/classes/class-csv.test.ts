import { sampleSchool } from "@/testing/sample-school";
import { csvFileName } from "@/utils/csv";
import { classCsv } from "./class-csv";
import { liveClassOf } from "./figures";

function maple(firstName = "Mina Kim", asOf = undefined) {
  const school = sampleSchool();
  for (const correct of [true, true, true, true, false])
    school.answer("maple", "mina", { activity: 1, correct });
  const { students, today } = liveClassOf(school.overview("maple"));
  return classCsv([{ ...students[0], displayName: firstName }, students[1]], today, asOf);
}

test("the export has a line for each student, with the finished activities' scores", () => {
  expect(maple().split("\r\n")).toEqual([
    '\uFEFF"Student","Assignment","Textbook","Due","Status","Items done","Items","Completion %","Late","Vocabulary score","Dictation score"',
    '"Jun Park","At the market","Everyday English","=""2027-03-10""","Not started",0,10,0,"No",,',
    '"Mina Kim","At the market","Everyday English","=""2027-03-10""","In progress",5,10,50,"No",,80',
    "",
  ]);
});

test("figures that are not live carry their time on every line", () => {
  const [header, ...lines] = maple("Mina Kim", "2027-03-10 16:42").trim().split("\r\n");
  expect(header).toMatch(/,"Figures as of"$/);
  expect(lines).toEqual(Array(2).fill(expect.stringContaining("2027-03-10 16:42")));
});

test.each([
  ["김민아", '"김민아"'],
  ['Kim, "Mina"', '"Kim, ""Mina"""'],
  ["=1+1", `"'=1+1"`],
  ["0042", '"=""0042"""'],
])("the name %s stays text", (name, cell) => {
  expect(maple(name)).toContain(`\r\n${cell},"At the market"`);
});

test("a class's name cannot lead the file out of its folder", () => {
  expect(csvFileName("2027-03-10", "../단풍 #1/", "Due today")).toBe(
    "2027-03-10-단풍-1-Due-today.csv",
  );
});
