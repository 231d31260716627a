import { fullName, type LogAction, type LogEntry } from "@english-homework/core";
import { t } from "@lingui/core/macro";

/** An entry's particulars, and `name` for the person whom it concerns. */
type Values = Record<"name" | "className" | "formerName" | (string & {}), string>;

const SENTENCES: Record<LogAction, (values: Values) => string> = {
  academy_added: () => t`Created the academy`,
  academy_disabled: () => t`Disabled the academy`,
  academy_enabled: () => t`Enabled the academy`,
  academy_changed: () => t`Changed the academy's name or address`,
  person_added: ({ name }) => t`Added ${name}`,
  person_renamed: ({ name, formerName }) => t`Changed the name of ${name}, who was ${formerName}`,
  person_disabled: ({ name }) => t`Disabled the account of ${name}`,
  person_enabled: ({ name }) => t`Enabled the account of ${name}`,
  person_erased: () => t`Erased a person`,
  password_reset: ({ name }) => t`Reset the password of ${name}`,
  password_changed: () => t`Changed their own password`,
  deletion_cancelled: ({ name }) => t`Cancelled the deletion request of ${name}`,
  class_added: ({ className }) => t`Added the class ${className}`,
  class_renamed: ({ className, formerName }) => t`Renamed the class ${formerName} to ${className}`,
  class_archived: ({ className }) => t`Archived the class ${className}`,
  class_restored: ({ className }) => t`Restored the class ${className}`,
  student_enrolled: ({ name, className }) => t`Put ${name} in ${className}`,
  student_removed: ({ name, className }) => t`Took ${name} out of ${className}`,
  student_moved: ({ name, className, formerName }) =>
    t`Moved ${name} from ${formerName} to ${className}`,
  lead_teacher_set: ({ name, className }) => t`Made ${name} the lead teacher of ${className}`,
  co_teacher_added: ({ name, className }) => t`Made ${name} a co-teacher of ${className}`,
  co_teacher_removed: ({ name, className }) => t`Removed ${name} as a co-teacher of ${className}`,
  roster_imported: ({ newAccounts = "", newClasses = "", newEnrolments = "" }) =>
    t`Imported a roster. New accounts: ${newAccounts}, classes: ${newClasses}, enrolments: ${newEnrolments}`,
  // A stored entry may have no title.
  textbook_imported: ({ textbook, newUnits = "", words = "", sentences = "" }) =>
    textbook
      ? t`Imported the textbook ${textbook}. New units: ${newUnits}, words: ${words}, sentences: ${sentences}`
      : t`Imported a textbook. New units: ${newUnits}, words: ${words}, sentences: ${sentences}`,
  track_imported: ({ unit = "", clips = "" }) => t`Added audio to ${unit}. Clips: ${clips}`,
  unit_removed: ({ unit = "", textbook = "" }) => t`Removed ${unit} from ${textbook}`,
  item_edited: ({ unit = "", english = "" }) => t`Edited "${english}" in ${unit}`,
};

export function describeEntry({ action, person, particulars }: LogEntry): string {
  return SENTENCES[action]({ ...particulars, name: person ? fullName(person) : "" } as Values);
}

export function describeAuthor({ admin, systemUser }: LogEntry): string {
  return admin ?? (systemUser ? t`Command line (${systemUser})` : t`Command line`);
}
