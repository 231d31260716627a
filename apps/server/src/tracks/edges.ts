// Finds just where an item begins and ends, given a run of pieces that is like it.
import { sumOf } from "@english-homework/core";
import { distance } from "fastest-levenshtein";
import { partsOf } from "../speech/sentence-parts";
import { SPARE_LETTERS, type Evidence } from "./confidence";
import { atEdges, differencesOf, hasMore } from "./differences";
import { total, type Item, type Place, type Track } from "./listen";
import { couldBeOneItem, isPhrase, ITEM_NUMBER, lettersOf, type Run } from "./shortlist";

const EDGES = ["first", "last"] as const;
const OUTWARDS = { first: -1, last: 1 };
/** Where an item's first or last words weren't heard, so many more pieces are tried for them. */
const PIECES_BEYOND = 3;
const WORTH_WIDENING = 1;
/** Words that are less likely than this are probably not in a place. */
const HOPELESS = -5;

const moved = ({ first, last }: Run, edge: keyof Run, outwards: number): Run => {
  const run = { first, last };
  return { ...run, [edge]: run[edge] + outwards * OUTWARDS[edge] };
};

/** A run's piece at one end, and so many more outside it. */
const beyondOf = (run: Run, edge: keyof Run, count: number) =>
  moved({ first: run[edge], last: run[edge] }, edge, count);

/** Takes in or leaves out a piece at either end, for as long as that fits the item better. */
export async function settle(track: Track, item: Item, run: Run): Promise<Place> {
  let best = await track.weigh(item, run);
  for (const edge of EDGES) {
    for (const outwards of [-1, 1]) {
      for (;;) {
        const next = moved(best, edge, outwards);
        if (!couldBeOneItem(track.pieces, next)) break;
        // Even a perfect hearing could not make up for its cost.
        if (-track.costOf(next, item.letters) <= best.score) break;
        const place = await track.weigh(item, next);
        if (place.score <= best.score) break;
        best = place;
      }
    }
  }
  return best;
}

/** Short pieces are often misheard alone, so `settle` may have left an item's end outside. */
async function widen(track: Track, item: Item, place: Place, edge: keyof Run): Promise<Place> {
  let best = place;
  for (let count = 1; count <= PIECES_BEYOND; count++) {
    const wider = moved(place, edge, count);
    const beyond = beyondOf(place, edge, count);
    if (!isPhrase(track.pieces, beyond) || !couldBeOneItem(track.pieces, wider)) break;
    const tried = await track.weigh(item, wider);
    if (total(tried.logProbabilities) > total(best.logProbabilities) + WORTH_WIDENING) best = tried;
  }
  return best;
}

type Examined = Place & Evidence;

/** Hears a place with no hint, and sheds pieces that then turn out to be something else. */
async function hearWhole(track: Track, item: Item, place: Place): Promise<Examined> {
  const { first, last, hearing, logProbabilities } = place;
  const pieces = track.pieces.slice(first, last + 1);
  const heard = (first === last && pieces[0]?.text) || (await hearing.transcribe());
  const differences = differencesOf(item.text, item.parts, heard);
  const edges = atEdges(differences, item.parts);
  for (const edge of first < last ? EDGES : []) {
    const { text = "", letters = "" } = track.pieces[place[edge]] ?? {};
    // A last "do" is often heard as "two", but never as a numeral.
    const isSuspect = /\d/.test(text) || (edge === "first" && edges.first);
    const isNumber = isSuspect && ITEM_NUMBER.test(text) && !item.letters.includes(letters);
    if (isNumber || (edges[edge] && hasMore(edges[edge], SPARE_LETTERS.clear))) {
      return hearWhole(track, item, await track.weigh(item, moved(place, edge, -1)));
    }
  }

  const mayBeCutOff = EDGES.some((edge) => {
    const { wanted = "", heard = "", from = 0, to = 0 } = edges[edge] ?? {};
    const beyond = beyondOf(place, edge, 1);
    return (
      lettersOf(heard).length < lettersOf(wanted).length &&
      Math.min(...logProbabilities.slice(from, to)) < HOPELESS &&
      isPhrase(track.pieces, beyond) &&
      !ITEM_NUMBER.test(track.pieces[beyond[edge]]?.text ?? "")
    );
  });
  const own = await hearing.follow(partsOf(heard).map(({ text }) => text));
  const ending = edges.last ? await hearing.endsAfter(item.parts.map(({ text }) => text)) : 0;
  return {
    ...place,
    heard,
    differences,
    mayBeCutOff,
    likelihoods: [...logProbabilities, ending],
    ofHeard: sumOf(own, (word) => word.logProbability),
    certainty: Math.max(...pieces.map((piece) => piece.certainty)),
  };
}

/** The evidence for an item at a place, once its edges are where the transcript puts them. */
export async function examine(track: Track, item: Item, candidate: Place): Promise<Examined> {
  const examined = await hearWhole(track, item, candidate);
  const { differences, logProbabilities } = examined;
  if (total(logProbabilities) < HOPELESS * item.parts.length) return examined;
  let place: Place = examined;
  for (const edge of EDGES) {
    if (atEdges(differences, item.parts)[edge]) place = await widen(track, item, place, edge);
  }
  if (place === examined) return examined;
  const wider = await hearWhole(track, item, place);
  const offBy = ({ heard }: Examined) => distance(lettersOf(heard), item.letters);
  return offBy(wider) <= offBy(examined) ? wider : examined;
}
