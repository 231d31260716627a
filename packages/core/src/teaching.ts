export const ACTIVITY_TYPES = [
  "vocab",
  "fillBlank",
  "dictation",
  "composition",
  "speaking",
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

/** Flip cards, choosing the meaning, or spelling the word. */
export const VOCAB_MODES = ["cards", "choose", "spell"] as const;
export type VocabMode = (typeof VOCAB_MODES)[number];

export const VOCAB_KNEW = "knew";
export const VOCAB_UNKNOWN = "unknown";
export const MEANING_CHOICES = 4;

/** A flip card's response, which is the student's own word and no answer to be judged. */
export function isCardResponse(given: { activityType: ActivityType; answer: string }): boolean {
  return given.activityType === "vocab" && [VOCAB_KNEW, VOCAB_UNKNOWN].includes(given.answer);
}

export const DICTATION_PASS_SCORE = 90;
export const DICTATION_PLAYS = 3;

export const SPEAKING_PASS_SCORE = 70;
export const SPEAKING_TAKES = 5;
export const TAKE_LIMIT_MS = 20_000;

/** Speaking takes under the pass score that put a sentence first among the hard ones. */
export const HARD_SENTENCE_FAILED_TAKES = 3;
/** Any other sentence is hard only with an average under this. */
export const HARD_SENTENCE_UNDER_SCORE = 90;

export const NEEDS_HELP_WRONG_STREAK = 4;
export const NEEDS_HELP_UNDER_SCORE = 50;
export const PRACTISING_NOW_MS = 2 * 60_000;

/** Flagged compositions wait this long after their homework has left Today. */
export const FLAGGED_DAYS = 30;

export type ItemKind = "word" | "sentence";

export function itemKindOf(activityType: ActivityType): ItemKind {
  return activityType === "vocab" ? "word" : "sentence";
}

/** A composition that is not correct may still be good English, so the teacher judges it. */
export function isFlaggedWhenWrong(activityType: ActivityType): boolean {
  return activityType === "composition";
}

/** Slow enough to tell words apart. Any slower, and a phone's time-stretching smears them. */
export const SLOW_REPLAY_RATE = 0.7;
