import type { ProblemCode } from "@english-homework/core";
import { t } from "@lingui/core/macro";

/** A remark's values. `column` is already in the reader's language. */
export type Wording = (values: Record<string, string>) => string;

const retype = () => t`Format the column as Text in Excel, and type it again.`;

export const PROBLEMS: Record<ProblemCode, Wording> = {
  old_format: ({ extension = "" }) => t`${extension} files can't be read. Save it as .xlsx or CSV.`,
  file_too_large: ({ megabytes = "" }) => t`The file is larger than ${megabytes} MB. Split it.`,
  too_many_rows: ({ limit = "" }) => t`The file has more than ${limit} rows. Split it.`,
  unknown_encoding: () => t`Choose another encoding.`,
  wrong_encoding: () => t`The text isn't in this encoding. Choose the file's own under Encoding.`,
  bad_workbook: ({ cause = "" }) =>
    t`This can't be read as an .xlsx workbook (${cause}). Copy the table to a new one, with no password.`,
  no_such_sheet: () => t`Choose one of this file's sheets.`,
  several_sheets: ({ names = "" }) => t`Several sheets have the columns: ${names}. Choose one.`,
  empty_file: () => t`The file is empty.`,
  no_header: () => t`No headings were recognised. Choose what each column holds.`,
  no_rows: () => t`There are no rows under the headings.`,
  missing_column: ({ column = "" }) =>
    t`${column} is missing. Choose its column, or fill it in above.`,
  two_columns: ({ column = "" }) => t`Two columns are taken for ${column}. Set one to "Not used".`,
  unknown_column: () => t`Choose what each column holds.`,
  unclosed_quote: () => t`A quotation mark (") isn't closed. Close it, or save the file as .xlsx.`,
  extra_cells: () =>
    t`The row has more cells than there are columns. Put quotation marks around text with a comma.`,
  unquoted_comma: ({ text = "" }) =>
    t`The comma in "${text}" splits it into two cells. Put quotation marks around it, or around each cell if two are meant.`,
  excel_date: ({ column = "" }) => t`${column}: Excel turned it into a date.` + ` ${retype()}`,
  excel_digits: ({ column = "" }) => t`${column}: Excel rounded this long number.` + ` ${retype()}`,
  excel_zeros: ({ column = "", number = "", shown = "" }) =>
    t`${column}: this may be ${number} or ${shown}.` + ` ${retype()}`,
  lost_letters: ({ column = "" }) =>
    t`${column}: its letters became question marks on saving. Save the original as .xlsx.`,
  damaged_text: ({ column = "" }) => t`${column}: a character is damaged. Type it again.`,
  spreadsheet_error: ({ column = "" }) =>
    t`${column}: it holds a formula's error in place of text.`,
  empty_cell: ({ column = "" }) => t`${column}: the cell is empty.`,
  too_long: ({ column = "", limit = "" }) => t`${column}: longer than ${limit} characters.`,
  unknown_value: ({ column = "", value = "", field }) =>
    t`${column}: "${value}" isn't known.` +
    ` ${{ role: t`Write student or teacher.`, type: t`Write word or sentence.` }[field ?? ""] ?? t`Write active or disabled.`}`,
  broken_password: () => t`The password has a tab or line break, which can't be typed.`,
  short_password: ({ limit = "" }) =>
    t`The password is shorter than ${limit} characters. Leave it empty to have one made.`,
  rows_differ: ({ loginId = "", column = "", otherLine = "" }) =>
    t`${column}: the ID ${loginId} has a different one on line ${otherLine}.`,
  id_elsewhere: ({ suggestion = "" }) => t`Another academy uses this ID. Try ${suggestion}.`,
  role_differs: ({ loginId = "" }) =>
    t`The ID ${loginId} belongs to an account with another role. Use a new ID.`,
  dropped_zeros: ({ loginId = "", name = "", otherId = "" }) =>
    t`The ID ${loginId} is new, but ${name} has the ID ${otherId}. Excel drops leading zeros unless the column is formatted as Text.`,
  class_archived: ({ className: name = "" }) => t`${name} is archived. Restore or rename it first.`,
  two_teachers: ({ className = "", otherLine = "" }) =>
    t`${className} already has its lead teacher on line ${otherLine}. Add co-teachers on the class's page.`,
  swapped: ({ column = "" }) =>
    t`${column}: this isn't English. Is it swapped with its translation?`,
  no_english: (values) => PROBLEMS.swapped(values),
  other_script: ({ column = "", text = "" }) =>
    t`${column}: take out "${text}", which isn't English.`,
  empty_parentheses: ({ column = "" }) =>
    t`${column}: a blank has no word in it. Write it as in: I [like] tea.`,
  empty_blank: (values) => PROBLEMS.empty_parentheses(values),
  unpaired_bracket: ({ column = "" }) => t`${column}: a bracket has no partner.`,
  partial_blank: ({ column = "", word = "" }) =>
    t`${column}: mark the whole word, as in [${word}].`,
  unclear_type: ({ text = "" }) =>
    t`"${text}" could be a word or a sentence. Choose the type above, or add a Type column.`,
  too_many_alternatives: ({ limit = "" }) => t`List at most ${limit} alternatives.`,
  long_alternative: ({ limit = "" }) =>
    t`An alternative is longer than ${limit} characters. Separate them with |.`,
  foreign_alternative: () => t`An alternative isn't in English.`,
  bad_phonetics: () =>
    t`The phonetics can't be read. Write one word between each pair of slashes, as in /riːd/.`,
  foreign_say_as: () => t`Use English letters, with any phonetics between slashes, as in /riːd/.`,
  missing_clip: ({ name = "" }) =>
    t`Choose the audio file ${name} above. Each file needs a name of its own.`,
  bad_clip: ({ name = "" }) =>
    t`${name} can't be used. A clip is an MP3, M4A, WAV or Opus file of up to 60 seconds and 20 MB.`,
};
