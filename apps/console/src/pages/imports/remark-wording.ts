import type { AccountRole, ChangeCode, NoteCode, Remark } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { dotted, roleName } from "../../services/wording";
import { columnName } from "./column-names";
import { PROBLEMS, type Wording } from "./problem-wording";

const NOTES: Record<NoteCode, Wording> = {
  unused_columns: ({ names = "" }) => t`Columns not used: ${names}`,
  unused_sheets: ({ names = "" }) => t`Sheets without the columns, and not used: ${names}`,
  total_row: () => t`Left out, because it is a total and not a person.`,
  title_from_file: ({ title = "" }) => t`The textbook is called "${title}", after the file.`,
  no_teacher: ({ className = "" }) => t`${className} has no teacher yet.`,
  no_class: ({ who = "" }) => t`${who} is in no class.`,
  kept_passwords: () => t`Existing accounts keep their passwords.`,
  repeated_row: () => t`Left out, because its unit already has the same row.`,
  stays_corrected: ({ english = "", translation = "" }) =>
    t`This was corrected since, and stays so: ${english} / ${translation}`,
  old_text: ({ count = "" }) =>
    t`Open assignments that keep the old text: ${count}. To change it there too, edit the item under Textbooks instead.`,
  clip_left_out: ({ name = "" }) => t`${name} wasn't chosen, so the voice says this.`,
};

export const describeAlternatives = (alternatives: string) => t`Also right: ${alternatives}`;

const item: Wording = ({ english, translation, alternatives }) =>
  dotted(english, translation, alternatives && describeAlternatives(alternatives));

const CHANGES: Record<ChangeCode, Wording> = {
  person_added: ({ who = "", role, classes }) =>
    dotted(t`New account: ${who}`, roleName(role as AccountRole), classes),
  person_returns: ({ who = "", classes }) =>
    dotted(t`${who} gets a new account, with the ID of someone who was erased`, classes),
  renamed: ({ loginId = "", formerName = "", name = "" }) =>
    t`${formerName} (${loginId}) is renamed ${name}, with the same password, work and recordings. If this is another person, give them an ID of their own.`,
  english_name: ({ who = "", name = "" }) => t`${who} gets the English name ${name}`,
  disabled: ({ who = "" }) => t`${who} is disabled`,
  enabled: ({ who = "" }) => t`${who}, who was disabled, is enabled`,
  joins: ({ who = "", classes = "" }) => t`${who} joins ${classes}`,
  rejoins: ({ who = "", classes = "" }) =>
    t`${who}, who was taken out of ${classes}, joins it again`,
  moves: ({ who = "", classes = "", formerClasses = "" }) =>
    t`${who} moves from ${formerClasses} to ${classes}`,
  leaves: ({ who = "", formerClasses = "" }) => t`${who} leaves ${formerClasses}`,
  class_added: ({ className = "" }) => t`New class: ${className}`,
  lead_set: ({ who = "", className = "" }) => t`${who} leads ${className}`,
  lead_replaced: ({ who = "", className = "", formerName = "" }) =>
    t`${who} leads ${className} in place of ${formerName}`,
  unit_added: ({ textbook, unit }) => t`New unit: ${{ title: dotted(textbook, unit) }}`,
  word_added: (values) => t`New word: ${{ text: item(values) }}`,
  sentence_added: (values) => t`New sentence: ${{ text: item(values) }}`,
  item_retired: (values) =>
    t`Removed from ${{ unit: values.unit ?? "" }}: ${{ text: item(values) }}`,
  sound_changed: ({ english = "" }) => t`New sound: ${english}`,
};

const WORDINGS = { ...PROBLEMS, ...NOTES, ...CHANGES };

export function describeRemark({ code, values = {} }: Remark): string {
  const texts = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, `${value}`]),
  );
  const { column = "" } = texts;
  return WORDINGS[code]({ ...texts, field: column, column: columnName(column) });
}

export function describePlace({ sheet, line }: Remark): string {
  return dotted(sheet, line !== undefined && t`Line ${line}`);
}
