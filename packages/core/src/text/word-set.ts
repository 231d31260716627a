const wordsOf = (list: string) => list.trim().split(/\s+/);

/** A set from words separated by spaces. */
export const wordSet = (list: string): ReadonlySet<string> => new Set(wordsOf(list));

/** Groups separated by spaces, each of words separated by slashes. */
export const wordGroups = (list: string): string[][] =>
  wordsOf(list).map((group) => group.split("/"));

/** Gives every word of a group the group's first. */
export const firstOfGroups = (list: string): [word: string, first: string][] =>
  wordGroups(list).flatMap(([first = "", ...others]) =>
    others.map((word): [string, string] => [word, first]),
  );
