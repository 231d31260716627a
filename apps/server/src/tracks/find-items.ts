import { distance } from "fastest-levenshtein";
import type { Moonshine } from "../speech/moonshine";
import { partsOf } from "../speech/sentence-parts";
import { isConvincing, speechOf, type Evidence } from "./confidence";
import { examine, settle } from "./edges";
import { listenTo, type Item, type Place } from "./listen";
import { findLoneWords, isAnotherIn, isLoneWord } from "./lone-words";
import type { Interval, Piece } from "./pieces";
import {
  ITEM_NUMBER,
  lettersOf,
  mostAlike,
  overlaps,
  phrasesOf,
  runsOfLength,
  type Run,
} from "./shortlist";

const PLACES_TRIED = 3;
/** Another item is weighed against a place unless its letters are this much further off. */
const RIVAL_LETTERS = 2;

export interface Found extends Interval {
  /** What the recogniser makes of the clip with no hint. */
  heard: string;
}

/** Where each text is said in a track, for those that are found with confidence. */
export async function findItems(
  hear: Moonshine,
  samples: Float32Array,
  pieces: Piece[],
  texts: string[],
): Promise<Map<string, Found>> {
  const track = await listenTo(hear, samples, pieces);
  const inOrder = texts.map((text) => ({ text, letters: lettersOf(text), parts: partsOf(text) }));
  // Longest first, so that a word is not cut out of a sentence that pauses around it.
  const items = inOrder.toSorted((a, b) => b.letters.length - a.letters.length);
  const found = new Map<Item, Run & Evidence>();
  const isFree = (run: Run, letters?: string) =>
    [...found].every(([item, taken]) => item.letters === letters || !overlaps(taken, run));

  /** "Sheep" must not get the clip of "ship", even where "ship" is said twice. */
  async function fitsAnotherBetter(item: Item, place: Place, heard: string): Promise<boolean> {
    const offBy = ({ letters }: Item) => distance(heard, letters);
    for (const rival of items) {
      if (rival.letters === item.letters || offBy(rival) > offBy(item) + RIVAL_LETTERS) continue;
      if ((await track.weigh(rival, place, place.hearing)).score > place.score) return true;
    }
    return false;
  }

  async function takeIfRight(item: Item, candidate: Place): Promise<void> {
    const { hearing, ...place } = await examine(track, item, candidate);
    if (!isFree(place, item.letters) || !isConvincing(item, place, "unclear")) return;
    if (await fitsAnotherBetter(item, { ...place, hearing }, lettersOf(place.heard))) return;
    if (isLoneWord(item) && isAnotherIn(await track.transcribeAsWord(place), item, items)) return;
    // Without its hearing, which is large.
    found.set(item, place);
  }

  for (const item of items) {
    const runs = runsOfLength(track.pieces, item.letters.length);
    const free = runs.filter((run) => isFree(run, item.letters));
    for (const run of mostAlike(free, item.letters, PLACES_TRIED)) {
      if (!found.has(item)) await takeIfRight(item, await settle(track, item, run));
    }
  }

  // The pieces of a halting sentence make little sense alone, so what is left is heard in phrases.
  const phrases = [];
  for (const run of found.size < items.length ? phrasesOf(track.pieces, isFree) : []) {
    if (run.last === run.first) continue;
    phrases.push({ ...run, letters: lettersOf(await track.transcribe(run)) });
  }
  for (const item of items) {
    for (const run of mostAlike(phrases, item.letters, PLACES_TRIED)) {
      if (!found.has(item)) await takeIfRight(item, await track.weigh(item, run));
    }
  }

  // A transcript can be too far off to point to its item, but most tracks follow the book's order.
  const isUnexplained = (run: Run) =>
    isFree(run) &&
    track.pieces.slice(run.first, run.last + 1).every(({ text }) => !ITEM_NUMBER.test(text));
  for (const [at, item] of inOrder.entries()) {
    const placesOf = (some: Item[]) => some.flatMap((other) => found.get(other) ?? []);
    const after = placesOf(inOrder.slice(0, at)).at(-1)?.last ?? -1;
    const before = placesOf(inOrder.slice(at + 1)).at(0)?.first ?? Infinity;
    const between = (run: Run) => run.first > after && run.last < before && isUnexplained(run);
    for (const run of phrasesOf(track.pieces, between).slice(0, PLACES_TRIED)) {
      if (!found.has(item)) await takeIfRight(item, await settle(track, item, run));
    }
  }

  // Only now is it known how much benefit of the doubt these speakers need.
  const speech = speechOf([...found]);
  for (const [item, evidence] of found) {
    if (!isConvincing(item, evidence, speech)) found.delete(item);
  }
  const missing = items.filter((item) => !found.has(item));
  const places = [...found, ...(await findLoneWords(track, items, missing, isFree))];
  return new Map(
    places.map(([{ text }, place]) => [text, { ...track.intervalOf(place), heard: place.heard }]),
  );
}
