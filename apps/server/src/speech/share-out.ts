import { distance } from "fastest-levenshtein";

export const lettersOf = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

/** Divides the items, in order, into one run for each text, so that their letters agree best. */
export function shareOut<Item extends { text: string }>(items: Item[], texts: string[]): Item[][] {
  const [first, ...others] = texts;
  if (first === undefined) return [];
  if (others.length === 0) return [items];
  const spelt = (run: Item[]) => lettersOf(run.map(({ text }) => text).join(""));
  const [own, later] = [lettersOf(first), lettersOf(others.join(""))];
  const costs = Array.from(
    { length: items.length + 1 },
    (_, cut) =>
      distance(spelt(items.slice(0, cut)), own) + distance(spelt(items.slice(cut)), later),
  );
  const cut = costs.indexOf(Math.min(...costs));
  return [items.slice(0, cut), ...shareOut(items.slice(cut), others)];
}
