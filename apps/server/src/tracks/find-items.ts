import { distance } from "fastest-levenshtein";
import type { Moonshine } from "../speech/moonshine";
import { partsOf } from "../speech/sentence-parts";
import { isConvincing } from "./confidence";
import { listenTo, type Item, type Place } from "./listen";
import type { Interval, Piece } from "./pieces";
import { lettersOf, mostAlike, overlaps, phrasesOf, runsOfLength, type Run } from "./shortlist";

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
  // Longest first, so that a word is not cut out of a sentence that pauses around it.
  const items = texts
    .map((text) => ({ text, letters: lettersOf(text), parts: partsOf(text) }))
    .sort((a, b) => b.letters.length - a.letters.length);
  const found = new Map<string, Found>();
  const taken: (Run & Pick<Item, "letters">)[] = [];
  const isFree = (run: Run, letters?: string) =>
    taken.every((other) => other.letters === letters || !overlaps(other, run));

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
    const { place, evidence } = await track.examine(item, candidate);
    const { heard } = evidence;
    if (!isFree(place, item.letters) || !isConvincing(item.text, item.parts, evidence)) return;
    if (await fitsAnotherBetter(item, place, lettersOf(heard))) return;
    found.set(item.text, { ...track.intervalOf(place), heard });
    taken.push({ first: place.first, last: place.last, letters: item.letters });
  }

  for (const item of items) {
    const runs = runsOfLength(track.pieces, item.letters.length);
    const free = runs.filter((run) => isFree(run, item.letters));
    for (const run of mostAlike(free, item.letters, PLACES_TRIED)) {
      if (!found.has(item.text)) await takeIfRight(item, await track.settle(item, run));
    }
  }
  if (found.size === items.length) return found;

  // The pieces of a halting sentence make little sense alone, so what is left is heard in phrases.
  const phrases = [];
  for (const run of phrasesOf(track.pieces, isFree)) {
    phrases.push({ ...run, letters: lettersOf(await track.transcribe(run)) });
  }
  for (const item of items) {
    for (const run of mostAlike(phrases, item.letters, PLACES_TRIED)) {
      if (!found.has(item.text)) await takeIfRight(item, await track.weigh(item, run));
    }
  }
  return found;
}
