import type { ChangeCode, NoteCode, ProblemCode, Remark } from "@english-homework/core";
import { plural } from "../plural";

type Wording = (values: Record<string, string | number | undefined>) => string;

const RETYPE = "Format the column as Text and type it again";
const SPREADSHEET_OPTIONS = ["role", "class", "textbook", "unit"];

const PROBLEMS: Record<ProblemCode, Wording> = {
  old_format: (v) => `${v.extension} files can't be read. Save it as .xlsx or CSV`,
  file_too_large: (v) => `larger than ${v.megabytes} MB. Split the file`,
  too_many_rows: (v) => `more than ${plural(Number(v.limit), "row")}. Split the file`,
  unknown_encoding: (v) =>
    `"${v.encoding}" is not an encoding name. Some are euc-kr (Korean), shift_jis (Japanese), ` +
    "gbk and big5 (Chinese) and windows-1252 (Western)",
  wrong_encoding: (v) =>
    `this is not ${v.encoding} text. Name the file's encoding, such as --encoding euc-kr for ` +
    "Korean Excel, or save it as .xlsx",
  bad_workbook: (v) => `this can't be read as an .xlsx workbook (${v.cause})`,
  no_such_sheet: (v) => `no worksheet "${v.name}". It has ${v.names}`,
  several_sheets: (v) =>
    `the worksheets ${v.names} all have the columns. Import one at a time with --worksheet <name>`,
  empty_file: () => "the file is empty",
  no_header: (v) =>
    `there is no header. The first row should name the columns ${v.columns}. ` +
    "Or name them in their order with --columns",
  no_rows: () => "there are no rows under the header",
  missing_column: ({ column }) =>
    `the header has no column ${column}. Add it, or name the columns with --columns` +
    (SPREADSHEET_OPTIONS.includes(`${column}`) ? `, or give every row's with --${column}` : ""),
  two_columns: (v) => `there are two ${v.column} columns. Choose with --columns`,
  unknown_column: (v) => `"${v.name}" is not a column. Use ${v.columns}, or - to skip one`,
  unclosed_quote: () =>
    'a cell starts with a quotation mark (") that is not closed. ' +
    "Close it, or save the file from a spreadsheet program",
  extra_cells: (v) =>
    `the row has more cells than the header's ${v.width}. Put quotation marks around a cell ` +
    `that contains ${v.separator === "," ? 'a comma (",")' : JSON.stringify(v.separator)}`,
  unquoted_comma: (v) =>
    `the comma in "${v.text}" splits it into two cells. Put quotation marks around the text, ` +
    "or around each cell if two are meant",
  excel_date: (v) => `${v.column} was turned into a date by Excel. ${RETYPE}`,
  excel_digits: (v) => `${v.column} is a long number that Excel has rounded. ${RETYPE}`,
  excel_zeros: (v) =>
    `${v.column} is the number ${v.number}, which this workbook may show as ${v.shown}. ` +
    `${RETYPE}, or save the sheet as CSV UTF-8`,
  lost_letters: (v) =>
    `${v.column} is only question marks: its letters were lost on saving. Save the original as .xlsx`,
  damaged_text: (v) => `${v.column} has a damaged character (\uFFFD). Type it again`,
  spreadsheet_error: (v) => `${v.column} holds a spreadsheet error in place of its text`,
  empty_cell: (v) => `${v.column} is empty`,
  too_long: (v) => `${v.column} is longer than ${v.limit} characters`,
  unknown_value: (v) => `${v.column} is "${v.value}", but must be ${v.allowed}`,
  broken_password: () => "password has a tab or line break, which can't be typed at sign-in",
  short_password: (v) =>
    `password is shorter than ${v.limit} characters. Leave it empty to have one made`,
  rows_differ: (v) => `the ID ${v.loginId} has another ${v.column} on line ${v.otherLine}`,
  id_elsewhere: (v) =>
    `the ID ${v.loginId} belongs to another academy. Add a prefix, as in ${v.suggestion}`,
  role_differs: (v) =>
    `${v.loginId} is a ${v.holder}'s ID, and a role can't change. Give the ${v.role} a new ID`,
  dropped_zeros: (v) =>
    `the ID ${v.loginId} is new, but ${v.name} has the ID ${v.otherId}. ` +
    "Excel drops leading zeros unless the column is formatted as Text",
  class_archived: (v) => `${v.className} is archived. Restore or rename it in the console`,
  two_teachers: (v) => `a class has one teacher, and ${v.className}'s is on line ${v.otherLine}`,
  swapped: (v) => `${v.column} is not in English. Are it and its translation swapped?`,
  no_english: (v) => `${v.column} has no English in it. Are it and its translation swapped?`,
  other_script: (v) => `${v.column} has letters of another script (${v.text}). Take them out`,
  empty_parentheses: (v) =>
    `${v.column} has an empty ( ). Write the missing word in brackets, as in: I [like] tea.`,
  unpaired_bracket: (v) => `${v.column} has a bracket without its partner`,
  empty_blank: (v) => `${v.column} has a blank with no word in it. Write it as in: I [like] tea.`,
  partial_blank: (v) => `${v.column} marks part of a word. Mark all of it: [${v.word}]`,
  unclear_type: (v) =>
    `"${v.text}" could be a word or a sentence. Give it a type column, or use --type`,
  too_many_alternatives: (v) => `alternatives lists more than ${v.limit}`,
  long_alternative: (v) =>
    `alternatives has one longer than ${v.limit} characters. Separate them with |`,
  foreign_alternative: () => "alternatives has one with no English in it",
  bad_phonetics: () =>
    "sayAs has phonetics that can't be read. Write one word between each pair of slashes, as in /riːd/",
  foreign_say_as: () =>
    "sayAs must be in English letters, with any phonetics between slashes, as in /riːd/",
  missing_clip: (v) => `audio "${v.name}": ${v.cause}`,
  bad_clip: (v) => `audio "${v.name}": ${v.cause}`,
};

const NOTES: Record<NoteCode, Wording> = {
  unused_columns: (v) => `Columns not used: ${v.names}.`,
  unused_sheets: (v) => `Worksheets without the columns, and not used: ${v.names}.`,
  total_row: () => "left out, because it is a total and not a person",
  title_from_file: (v) => `The textbook is called "${v.title}", after the file. See --textbook.`,
  no_teacher: (v) => `${v.className} has no teacher. Give it one with set-teacher.`,
  no_class: (v) => `${v.who} is in no class.`,
  kept_passwords: () => "Existing accounts keep their passwords. Change one with reset-password.",
  repeated_row: () => "left out, because its unit already has the same row",
  stays_corrected: (v) => `was corrected since, and stays so: ${v.english} / ${v.translation}`,
  old_text: ({ count }) =>
    `${plural(Number(count), "open assignment")} ${count === 1 ? "keeps" : "keep"} the old text of ` +
    'items that this file changes. To correct it there, a teacher uses "Fix the textbook" in the app.',
  clip_left_out: (v) => `${v.name} is not beside the file, so the voice says this. See --audio`,
};

const inClasses = (classes: unknown) => (classes ? `, in ${classes}` : "");
const item: Wording = (v) =>
  `${v.english} / ${v.translation}${v.alternatives ? ` (also: ${v.alternatives})` : ""}`;

const CHANGES: Record<ChangeCode, Wording> = {
  person_added: (v) => `${v.who} is a new ${v.role}${inClasses(v.classes)}.`,
  person_returns: (v) => `${v.who} gets the ID of someone who was erased${inClasses(v.classes)}.`,
  renamed: (v) =>
    `${v.loginId} is renamed from ${v.formerName} to ${v.name}, and keeps that account's ` +
    "password, work and recordings. Another person needs an ID of their own.",
  english_name: (v) => `${v.who} gets the English name ${v.name}.`,
  disabled: (v) => `${v.who} is disabled.`,
  enabled: (v) => `${v.who}, who was disabled, is enabled.`,
  joins: (v) => `${v.who} joins ${v.classes}.`,
  rejoins: (v) => `${v.who}, who was taken out of ${v.classes}, joins it again.`,
  moves: (v) => `${v.who} moves from ${v.formerClasses} to ${v.classes}.`,
  leaves: (v) => `${v.who} leaves ${v.formerClasses}.`,
  class_added: (v) => `${v.className} is a new class.`,
  lead_set: (v) => `${v.who} leads ${v.className}.`,
  lead_replaced: (v) => `${v.className}'s teacher is now ${v.who}, in place of ${v.formerName}.`,
  unit_added: (v) => `New unit: ${v.textbook}, ${v.unit}`,
  word_added: (v) => `New word in ${v.unit}: ${item(v)}`,
  sentence_added: (v) => `New sentence in ${v.unit}: ${item(v)}`,
  item_retired: (v) => `Retired from ${v.unit}: ${item(v)}`,
  sound_changed: (v) => `New sound in ${v.unit}: ${v.english}`,
};

const WORDINGS = { ...PROBLEMS, ...NOTES, ...CHANGES };

/** A remark as the command line words it. */
export function sayRemark({ code, values = {} }: Remark): string {
  return WORDINGS[code](values);
}

export function sayWhere(file: string, { sheet, line }: Remark): string {
  return [file, sheet && `sheet "${sheet}"`, line && `line ${line}`].filter(Boolean).join(", ");
}
