/** Why an admin operation is refused. The console words each of these. */
export type RefusalCode =
  | "no_such_academy"
  | "no_such_person"
  | "no_such_class"
  | "no_such_unit"
  | "bad_academy_id"
  | "academy_exists"
  | "bad_time_zone"
  | "bad_name"
  | "bad_login_id"
  | "bad_address"
  | "login_id_taken"
  | "login_id_elsewhere"
  | "person_erased"
  | "wrong_role"
  | "own_account"
  | "name_differs"
  | "class_exists"
  | "class_archived"
  | "not_in_class"
  | "same_class"
  | "lead_teacher"
  | "setup_lapsed"
  | "unreadable_file"
  | "bad_rows"
  | "unreadable_track"
  | "track_too_long"
  | "wrong_track"
  | "unusable_clip"
  | "bad_say_as"
  | "changed_meanwhile";

/** What the admin log records. The console words each of these. */
export const LOG_ACTIONS = [
  "academy_added",
  "academy_disabled",
  "academy_enabled",
  "academy_changed",
  "person_added",
  "person_renamed",
  "person_disabled",
  "person_enabled",
  "person_erased",
  "password_reset",
  "password_changed",
  "deletion_cancelled",
  "class_added",
  "class_renamed",
  "class_archived",
  "class_restored",
  "student_enrolled",
  "student_removed",
  "student_moved",
  "lead_teacher_set",
  "co_teacher_added",
  "co_teacher_removed",
  "roster_imported",
  "textbook_imported",
  "track_imported",
  "item_edited",
  "unit_removed",
] as const;
export type LogAction = (typeof LOG_ACTIONS)[number];

/** The values that a sentence about a refusal or a log entry names. */
export type Particulars = Record<string, string | number>;

export const ACCOUNT_ROLES = ["student", "teacher", "admin"] as const;
/** An admin's account opens the console, and not the app. */
export type AccountRole = (typeof ACCOUNT_ROLES)[number];

/** For passwords that people choose. Staff's accounts open other people's work. */
export const MIN_PASSWORD_LENGTH: Record<AccountRole, number> = {
  student: 6,
  teacher: 8,
  admin: 8,
};

/** For names of people, classes, textbooks and units. */
export const MAX_NAME_LENGTH = 200;
