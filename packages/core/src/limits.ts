export const MAX_ID_LENGTH = 100;
export const MAX_LOGIN_ID_LENGTH = 100;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_ANSWER_LENGTH = 500;
/** Leaves a student room to type more than the sentence within the limit on an answer. */
export const MAX_ITEM_LENGTH = 400;
export const MAX_ALTERNATIVES = 20;
/** For one item in one assignment. */
export const MAX_ACCEPTED_ANSWERS = 100;
export const MAX_COMMENT_LENGTH = 2000;
/** What fits on the one page. */
export const MAX_PARENT_COMMENT_LENGTH = 500;
export const MAX_ATTEMPTS_PER_BATCH = 500;
export const MAX_AUDIO_BYTES = 5 * 1024 * 1024;
export const MAX_AUDIO_MS = 25_000;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const MAX_PLAN_ASSIGNMENTS = 500;
export const MAX_SKIP_DATES = 500;

/** A publisher's recording of one unit. */
export const MAX_TRACK_SECONDS = 20 * 60;
export const MAX_TRACK_BYTES = 100 * 1024 * 1024;
