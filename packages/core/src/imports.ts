import type { Particulars } from "./administration";

// What an import has to say about a file. The command line and the console each word these codes.

const FILE_PROBLEMS = [
  "old_format",
  "file_too_large",
  "too_many_rows",
  "unknown_encoding",
  "wrong_encoding",
  "bad_workbook",
  "no_such_sheet",
  "several_sheets",
  "empty_file",
  "no_header",
  "no_rows",
  "missing_column",
  "two_columns",
  "unknown_column",
] as const;

const ROW_PROBLEMS = [
  "unclosed_quote",
  "extra_cells",
  "unquoted_comma",
  "excel_date",
  "excel_digits",
  "excel_zeros",
  "lost_letters",
  "damaged_text",
  "spreadsheet_error",
  "empty_cell",
  "too_long",
  "unknown_value",
  "broken_password",
  "short_password",
  "rows_differ",
  "id_elsewhere",
  "role_differs",
  "dropped_zeros",
  "class_archived",
  "two_teachers",
  "swapped",
  "no_english",
  "other_script",
  "empty_parentheses",
  "unpaired_bracket",
  "empty_blank",
  "partial_blank",
  "unclear_type",
  "too_many_alternatives",
  "long_alternative",
  "foreign_alternative",
  "bad_phonetics",
  "foreign_say_as",
  "missing_clip",
  "bad_clip",
] as const;

const NOTES = [
  "unused_columns",
  "unused_sheets",
  "total_row",
  "title_from_file",
  "no_teacher",
  "no_class",
  "kept_passwords",
  "repeated_row",
  "stays_corrected",
  "old_text",
  "clip_left_out",
] as const;

const CHANGES = [
  "person_added",
  "person_returns",
  "renamed",
  "english_name",
  "disabled",
  "enabled",
  "joins",
  "rejoins",
  "moves",
  "leaves",
  "class_added",
  "lead_set",
  "lead_replaced",
  "unit_added",
  "word_added",
  "sentence_added",
  "item_retired",
  "sound_changed",
] as const;

export const REMARK_CODES = [...FILE_PROBLEMS, ...ROW_PROBLEMS, ...NOTES, ...CHANGES] as const;
export type RemarkCode = (typeof REMARK_CODES)[number];
export type ProblemCode = (typeof FILE_PROBLEMS | typeof ROW_PROBLEMS)[number];
export type NoteCode = (typeof NOTES)[number];
export type ChangeCode = (typeof CHANGES)[number];

export interface Remark {
  code: RemarkCode;
  values?: Particulars | undefined;
  line?: number | undefined;
  /** Only where several sheets are read. */
  sheet?: string | undefined;
}

export const ROSTER_COLUMNS = [
  "loginId",
  "name",
  "englishName",
  "role",
  "class",
  "password",
  "status",
] as const;
export type RosterColumn = (typeof ROSTER_COLUMNS)[number];

export const TEXTBOOK_COLUMNS = [
  "textbook",
  "unit",
  "type",
  "english",
  "translation",
  "example",
  "exampleTranslation",
  "alternatives",
  "sayAs",
  "audio",
] as const;
export type TextbookColumn = (typeof TEXTBOOK_COLUMNS)[number];

/** For a student whose classes aren't the file's: hold a move back, only add, or follow the file. */
export const CLASS_POLICIES = ["ask", "keep", "match"] as const;
export type ClassPolicy = (typeof CLASS_POLICIES)[number];

/** A request that accepts this gets a line for each step of its progress, and then its reply. */
export const PROGRESS_TYPE = "application/x-ndjson";
