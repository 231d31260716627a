import { sumOf } from "@english-homework/core";
import { distance } from "fastest-levenshtein";
import type { Hearing, Moonshine } from "../speech/moonshine";
import { partsOf, type SentencePart } from "../speech/sentence-parts";
import { edgeWithMore, isConvincing, type Evidence } from "./confidence";
import { samplesIn, type Interval, type Piece } from "./pieces";
import {
  couldBeOneItem,
  lettersIn,
  lettersOf,
  MAX_RUN_SECONDS,
  overlaps,
  shortlist,
  type HeardPiece,
  type Run,
} from "./shortlist";

const PLACES_TRIED = 3;
/** One word that the model can't write, such as a name, must not outweigh all the others. */
const LEAST_LOG_PROBABILITY = -12;
/** What a letter that the pieces' transcripts lack, add or change costs, in log-probability. */
const LETTER_COST = 0.8;
/** And each second, so that a sound beside the item is not taken in by chance. */
const SECOND_COST = 2;
/** In anything less like speech, the recogniser would invent words. */
const WORTH_TRANSCRIBING = 0.9;
/** Another item is weighed against a place unless its letters are this much further off. */
const RIVAL_LETTERS = 2;

interface Item {
  text: string;
  letters: string;
  parts: SentencePart[];
}

interface Place extends Run {
  /** For each of the item's parts. */
  logProbabilities: number[];
  score: number;
  hearing: Hearing;
}

export interface Found extends Interval {
  /** What the recogniser makes of the clip with no hint. */
  heard: string;
}

const total = (logProbabilities: number[]) =>
  sumOf(logProbabilities, (value) => Math.max(LEAST_LOG_PROBABILITY, value));

/** Where each text is said in a track, for those that are found with confidence. */
export async function findItems(
  hear: Moonshine,
  samples: Float32Array,
  intervals: Piece[],
  texts: string[],
): Promise<Map<string, Found>> {
  const hearPart = (interval: Interval) => hear(samplesIn(samples, interval).slice());
  const pieces: HeardPiece[] = [];
  for (const interval of intervals) {
    const { start, end, certainty } = interval;
    const isWorthIt = certainty >= WORTH_TRANSCRIBING && end - start <= MAX_RUN_SECONDS;
    const text = isWorthIt ? await (await hearPart(interval)).transcribe() : "";
    pieces.push({ ...interval, text, letters: lettersOf(text) });
  }
  const intervalOf = ({ first, last }: Run): Interval => ({
    start: pieces[first]?.start ?? 0,
    end: pieces[last]?.end ?? 0,
  });

  function costOf(run: Run, letters: string): number {
    const { start, end } = intervalOf(run);
    return LETTER_COST * distance(lettersIn(pieces, run), letters) + SECOND_COST * (end - start);
  }

  async function weigh({ parts, letters }: Item, run: Run, heard?: Hearing): Promise<Place> {
    const hearing = heard ?? (await hearPart(intervalOf(run)));
    // The model may prefer `25` or `twenty-five`.
    const wordings = [parts.map(({ text }) => text)];
    if (parts.some(({ text, inWords }) => text !== inWords)) {
      wordings.push(parts.map(({ inWords }) => inWords));
    }
    let logProbabilities: number[] = [];
    for (const words of wordings) {
      const values = (await hearing.follow(words)).map(({ logProbability }) => logProbability);
      logProbabilities = values.map((value, at) => Math.max(value, logProbabilities[at] ?? value));
    }
    const score = total(logProbabilities) - costOf(run, letters);
    return { first: run.first, last: run.last, logProbabilities, score, hearing };
  }

  /** Takes in or leaves out a piece at either end, for as long as that fits the item better. */
  async function settle(item: Item, run: Run): Promise<Place> {
    let best = await weigh(item, run);
    for (const [edge, step] of [
      ["first", 1],
      ["first", -1],
      ["last", -1],
      ["last", 1],
    ] as const) {
      for (;;) {
        const moved = { first: best.first, last: best.last, [edge]: best[edge] + step };
        if (!couldBeOneItem(pieces, moved)) break;
        // Even a perfect hearing could not make up for its cost.
        if (-costOf(moved, item.letters) <= best.score) break;
        const place = await weigh(item, moved);
        if (place.score <= best.score) break;
        best = place;
      }
    }
    return best;
  }

  /** Hears a place with no hint, and sheds pieces that then turn out to be something else. */
  async function examine(item: Item, place: Place): Promise<{ place: Place; evidence: Evidence }> {
    const { first, last, hearing, logProbabilities } = place;
    const heard = (first === last && pieces[first]?.text) || (await hearing.transcribe());
    const edge = first < last && edgeWithMore(item.text, heard);
    if (edge) {
      const shorter = edge === "first" ? { first: first + 1, last } : { first, last: last - 1 };
      return examine(item, await weigh(item, shorter));
    }
    const own = await hearing.follow(partsOf(heard).map(({ text }) => text));
    const ofHeard = sumOf(own, (word) => word.logProbability);
    const certainty = Math.max(...pieces.slice(first, last + 1).map((piece) => piece.certainty));
    return { place, evidence: { logProbabilities, heard, ofHeard, certainty } };
  }

  const items = texts.map((text) => ({ text, letters: lettersOf(text), parts: partsOf(text) }));

  /** "Sheep" must not get the clip of "ship", even where "ship" is said twice. */
  async function fitsAnotherBetter(item: Item, place: Place, heard: string): Promise<boolean> {
    const offBy = ({ letters }: Item) => distance(lettersOf(heard), letters);
    for (const rival of items) {
      if (rival.letters === item.letters || offBy(rival) > offBy(item) + RIVAL_LETTERS) continue;
      if ((await weigh(rival, place, place.hearing)).score > place.score) return true;
    }
    return false;
  }

  const found = new Map<string, Found>();
  const taken: (Run & { letters: string })[] = [];
  // Longest first, so that a word is not cut out of a sentence that pauses around it.
  for (const item of items.toSorted((a, b) => b.letters.length - a.letters.length)) {
    const isFree = (run: Run) =>
      taken.every((other) => other.letters === item.letters || !overlaps(other, run));
    for (const run of shortlist(pieces, item.letters, isFree, PLACES_TRIED)) {
      const { place, evidence } = await examine(item, await settle(item, run));
      const { heard } = evidence;
      if (!isFree(place) || !isConvincing(item.text, item.parts, evidence)) continue;
      if (await fitsAnotherBetter(item, place, heard)) continue;
      found.set(item.text, { ...intervalOf(place), heard });
      taken.push({ first: place.first, last: place.last, letters: item.letters });
      break;
    }
  }
  return found;
}
