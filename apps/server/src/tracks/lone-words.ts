import { hasHomophone } from "../speech/likeness";
import { SURELY_SPEECH } from "./confidence";
import type { Item, Track } from "./listen";
import { ITEM_NUMBER, lettersOf, type Run } from "./shortlist";

const MAX_WORD_SECONDS = 2;

export const isLoneWord = ({ parts }: Item) => parts.length === 1;

const isIn = (heard: string, { text, letters }: Item) =>
  lettersOf(heard) === letters || (!heard.includes(" ") && hasHomophone(text, heard));

export const isAnotherIn = (heard: string, item: Item, items: Item[]) =>
  !isIn(heard, item) && items.some((other) => isIn(heard, other));

/** Hears each short piece that is left over once more, for the lone words among `missing`. */
export async function findLoneWords(
  track: Track,
  items: Item[],
  missing: Item[],
  isFree: (run: Run) => boolean,
) {
  const found = new Map<Item, Run & { heard: string }>();
  const words = missing.filter(isLoneWord);
  for (const [at, { start, end, certainty, text }] of track.pieces.entries()) {
    if (found.size === words.length) break;
    const run = { first: at, last: at };
    const couldBeOne = end - start <= MAX_WORD_SECONDS && certainty >= SURELY_SPEECH;
    if (!couldBeOne || !isFree(run) || ITEM_NUMBER.test(text)) continue;
    const heard = await track.transcribeAsWord(run);
    for (const word of words) {
      if (found.has(word) || !isIn(heard, word) || isAnotherIn(text, word, items)) continue;
      found.set(word, { ...run, heard });
    }
  }
  return found;
}
