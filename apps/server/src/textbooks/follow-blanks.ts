import { blankSpans, type BlankedSentence } from "@english-homework/core";

const wordsIn = (english: string) =>
  english.split(/\s+/).map((chunk) => chunk.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ""));

/** 1 for the same word. Another word may still be its correction, the more so the more alike. */
function likeness(a: string, b: string): number {
  if (a === b) return 1;
  if (!a || !b) return 0;
  const shared = [...new Set(a)].filter((letter) => b.includes(letter)).length;
  return 0.1 + (0.5 * shared) / new Set(a + b).size;
}

/** For each old word, its place among the new ones in the likeliest pairing that keeps order. */
function pairUp(before: string[], after: string[]): Map<number, number> {
  const width = after.length + 1;
  const totals = new Float64Array((before.length + 1) * width);
  const best = (from: number, to: number) => totals[from * width + to] ?? 0;
  const ifPaired = (from: number, to: number) =>
    likeness(before[from] ?? "", after[to] ?? "") + best(from + 1, to + 1);
  for (let from = before.length - 1; from >= 0; from--) {
    for (let to = after.length - 1; to >= 0; to--) {
      totals[from * width + to] = Math.max(
        ifPaired(from, to),
        best(from + 1, to),
        best(from, to + 1),
      );
    }
  }

  const pairs = new Map<number, number>();
  for (let from = 0, to = 0; from < before.length && to < after.length;) {
    if (best(from, to) === ifPaired(from, to)) pairs.set(from++, to++);
    else if (best(from, to) === best(from + 1, to)) from++;
    else to++;
  }
  return pairs;
}

/** Puts each blank on its word in the new English. One whose word is gone is left out. */
export function followBlanks(
  sentence: BlankedSentence,
  english: string,
): Required<BlankedSentence> {
  const before = wordsIn(sentence.english);
  const after = wordsIn(english);
  const pairs = pairUp(before, after);
  const taken = new Set([...pairs].flatMap(([from, to]) => (before[from] === after[to] ? to : [])));

  function placeOf(from: number): number | undefined {
    const paired = pairs.get(from);
    if (paired !== undefined && after[paired] === before[from]) return paired;
    const movedTo = after.findIndex((word, to) => word === before[from] && !taken.has(to));
    if (movedTo < 0) return paired;
    taken.add(movedTo);
    return movedTo;
  }
  const places = new Map(sentence.blankWordIndexes.map((from) => [from, placeOf(from)]));
  const follow = (indexes: number[] = []) =>
    [...new Set(indexes.flatMap((from) => places.get(from) ?? []))]
      .filter((place) => blankSpans({ english, blankWordIndexes: [place] }).length > 0)
      .sort((a, b) => a - b);
  return {
    english,
    blankWordIndexes: follow(sentence.blankWordIndexes),
    signedBlanks: follow(sentence.signedBlanks),
  };
}
