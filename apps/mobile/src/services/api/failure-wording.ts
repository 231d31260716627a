import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

const unusableSound = msg`The sound could not be read. Record it again.`;

/** What a user reads for each of the server's codes. The server's own English is never shown. */
const SENTENCES: Record<string, MessageDescriptor> = {
  already_withdrawn: msg`This homework was assigned and then withdrawn.`,
  audio_empty: msg`This recording has no sound.`,
  audio_gone: msg`The sound is no longer on this device.`,
  audio_too_large: msg`This recording is too large to send.`,
  audio_too_long: msg`This recording is too long to send.`,
  audio_truncated: unusableSound,
  audio_unreadable: unusableSound,
  comment_changed: msg`Another comment was sent meanwhile. You can change it under Reviewed.`,
  console_account: msg`This account is for the academy's console, at /admin.`,
  bad_blanks: msg`Put brackets round whole words, as in: I [like] tea.`,
  blank_count_changed: msg`This sentence is in assigned homework, so keep the same number of blanks.`,
  empty_activity: msg`This unit has nothing for one of the chosen activities.`,
  homework_withdrawn: msg`Your teacher withdrew this homework.`,
  left_class: msg`You are no longer in this class.`,
  malformed: msg`This answer could not be read.`,
  no_access: msg`No access. This homework is no longer open to you.`,
  not_assigned: msg`This homework is not assigned to you.`,
  not_english: msg`Write the English and its other answers in English.`,
  not_later: msg`Choose a day after the class's due date.`,
  plan_too_large: msg`This plan is too large. Choose fewer classes or units.`,
  range_too_large: msg`This period is too long. Choose a shorter one.`,
  too_few_meanings: msg`This textbook has too few different meanings to choose from.`,
  too_many_accepted: msg`This question has too many accepted answers.`,
  too_many_recordings: msg`This sentence has too many recordings.`,
  too_much_practice: msg`That was too much practice for one day.`,
  unknown_item: msg`This question is not part of the homework.`,
  wrong_password: msg`This isn't your current password.`,
};

export function sentenceFor(code: string | undefined): string | undefined {
  const sentence = SENTENCES[code ?? ""];
  return sentence && i18n.t(sentence);
}
