import { MAX_LOGIN_ID_LENGTH, MAX_NAME_LENGTH, type RefusalCode } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { refusalOf } from "./api";

type Wording = (particulars: Record<string, string>) => string;

const OPERATIONS: Record<RefusalCode, Wording> = {
  no_such_academy: () => t`This academy no longer exists.`,
  no_such_person: () => t`There is no such person. They may have been erased.`,
  no_such_class: () => t`There is no such class.`,
  no_such_unit: () => t`There is no such unit.`,
  bad_academy_id: () => t`Choose another name for the academy.`,
  academy_exists: () => t`This academy already exists.`,
  bad_time_zone: () => t`Choose a time zone from the list.`,
  bad_name: () => t`A name needs 1 to ${{ limit: MAX_NAME_LENGTH }} characters.`,
  bad_login_id: () => t`An ID needs 1 to ${{ limit: MAX_LOGIN_ID_LENGTH }} characters.`,
  bad_address: () => t`Enter an address that families' phones can open. This one they can't.`,
  login_id_taken: ({ name = "" }) => t`${name} already has this ID.`,
  login_id_elsewhere: ({ suggestion = "" }) => t`Another academy uses this ID. Try ${suggestion}.`,
  person_erased: () => t`There is no such person. They may have been erased.`,
  wrong_role: () => t`This person's role doesn't allow that.`,
  own_account: () => t`You can't do this to your own account.`,
  name_differs: () => t`Type the name exactly as it is shown.`,
  class_exists: () => t`There is already a class with this name.`,
  class_archived: ({ name = "" }) => t`${name} is archived. Restore or rename it first.`,
  not_in_class: ({ name = "" }) => t`${name} is no longer in this class.`,
  same_class: () => t`Choose a different class.`,
  lead_teacher: () => t`This is the lead teacher. Choose another lead teacher first.`,
  setup_lapsed: () =>
    t`This link has lapsed or has been used. If the academy isn't set up yet, restart the server for a new link.`,
  unreadable_file: () => t`This file can't be read.`,
  bad_rows: () => t`Some rows have problems. Nothing was imported.`,
  unreadable_track: () => t`This isn't an MP3, M4A or WAV recording, or it is damaged.`,
  track_too_long: ({ minutes = "", megabytes = "" }) =>
    t`A track may have up to ${minutes} minutes and ${megabytes} MB. Split this one.`,
  wrong_track: ({ found = "", total = "" }) =>
    t`This isn't this unit's track. Items found: ${found} of ${total}. Nothing was changed.`,
  unusable_clip: ({ name = "" }) =>
    t`${name} can't be used. A clip is an MP3, M4A, WAV or Opus file of up to 60 seconds and 20 MB.`,
  bad_say_as: () => t`Use English letters, with any phonetics between slashes, as in /riːd/.`,
  changed_meanwhile: () => t`Someone else made a change meanwhile. Try again.`,
};

const WORDINGS: Partial<Record<string, Wording>> = {
  ...OPERATIONS,
  not_english: () => t`Write this in English.`,
  bad_blanks: () => t`Put brackets around whole words, as in: I [like] tea.`,
  blank_count_changed: () =>
    t`Mark the blanks with brackets. If the sentence is in assigned homework, keep as many as it had.`,
  upload_too_large: () => t`These files are too large to send at once. Send fewer at a time.`,
  wrong_credentials: () => t`ID or password is incorrect`,
  wrong_password: () => t`This isn't your current password.`,
  account_inactive: () => t`This account is disabled.`,
  app_account: () => t`Students and teachers sign in to the app, not here.`,
  too_many_sign_ins: () => t`Too many tries. Wait a few minutes.`,
  too_many_requests: () => t`Too many tries. Wait a few minutes.`,
  unavailable: () =>
    t`The server isn't ready. If it is new, open the link that it printed when it started.`,
};

export function describeFailure(error: unknown): string {
  const refusal = refusalOf(error);
  if (!refusal) return t`Can't reach the server. Check the connection and try again.`;
  const particulars = (refusal.particulars ?? {}) as Record<string, string>;
  return WORDINGS[refusal.code]?.(particulars) ?? t`Something went wrong. Try again.`;
}
