const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const APOSTROPHES = /[‘’‚‛ʼ′´`]/g;
const DOUBLE_QUOTES = /[“”„‟″]/g;
const DASHES = /[\p{Pd}−]/gu;
const NOTHING_TO_FOLD = /^[\w' ,.!?-]*$/;

/** Gives text that looks the same the same characters, in lower case. */
export function foldLookalikes(text: string): string {
  if (NOTHING_TO_FOLD.test(text)) return text.toLowerCase();
  // Quotes go first, because NFKC would split ´ into a space and an accent.
  return text
    .replace(INVISIBLE, "")
    .replace(APOSTROPHES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .normalize("NFKC")
    .replace(APOSTROPHES, "'")
    .replace(DASHES, "-")
    .toLowerCase();
}

export function normalise(text: string): string {
  return foldLookalikes(text)
    .replace(/\s+/g, " ")
    .replace(/[.!? ]+$/, "")
    .trim();
}
