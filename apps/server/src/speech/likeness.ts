// How alike words sound, by the dictionary where it has them and otherwise by their spelling.
import { sayText, splitWords } from "@english-homework/core";
import { pronunciationsOf } from "./dictionary";

const wordsSaidIn = (text: string) =>
  sayText(text).flatMap(({ ways: [way = ""] }) => splitWords(way).map(({ key }) => key));

const unstressed = (word: string) => pronunciationsOf(word).map((way) => way.replace(/\d/g, ""));

export const isInDictionary = (text: string) =>
  wordsSaidIn(text).every((word) => pronunciationsOf(word).length > 0);

/** Whether `heard` has a word that is pronounced just as `word` is, as "one" is for "won". */
export function hasHomophone(word: string, heard: string): boolean {
  const ways = unstressed(word.toLowerCase());
  return wordsSaidIn(heard).some((other) => unstressed(other).some((way) => ways.includes(way)));
}

type Rules = [RegExp, string][];

// Both give the same rough sounds: three vowels, and consonants that learners and models confuse.
const PHONEMES: Rules = [
  [/\b(IY|IH|EY|EH)\b/g, "i"],
  [/\b(UW|UH|OW|AO|OY)\b/g, "o"],
  [/\b(AA|AE|AH|AW|AY|ER)\b/g, "a"],
  [/\b(HH|W|Y)\b/g, ""],
  [/\b(CH|JH|SH|ZH)\b/g, "j"],
  [/\b(TH|DH)\b/g, "t"],
  [/\bNG\b/g, "n"],
];
const SPELLING: Rules = [
  [/eo/g, "a"],
  [/ae|e/g, "i"],
  [/u/g, "o"],
  [/[cs]h|zh/g, "j"],
  [/ng/g, "n"],
  [/ph/g, "p"],
  [/x/g, "ks"],
  [/y\b/g, "i"],
  [/[hwy]/g, ""],
];
const CONSONANTS: Rules = [
  [/[^a-z]/g, ""],
  [/[bfv]/g, "p"],
  [/[cgq]/g, "k"],
  [/d/g, "t"],
  [/m/g, "n"],
  [/r/g, "l"],
  [/z/g, "s"],
  [/(.)\1+/g, "$1"],
];

const rewrite = (text: string, rules: Rules) =>
  rules.reduce((result, [pattern, sound]) => result.replace(pattern, sound), text);

function roughSoundsOf(text: string): string {
  const words = wordsSaidIn(text).map((word) => {
    const [phonemes] = unstressed(word);
    return phonemes ? rewrite(phonemes, PHONEMES).toLowerCase() : rewrite(word, SPELLING);
  });
  return rewrite(words.join(""), CONSONANTS);
}

const NEAR_SOUNDS = ["aio", "js", "jt"];
const ADDED_SOUND = 0.5;

function costOfHearing(sound: string, as: string): number {
  if (sound === as) return 0;
  return NEAR_SOUNDS.some((near) => near.includes(sound) && near.includes(as)) ? 0.5 : 1;
}

/** From 0, where `heard` has something just like the word, as "Geo" is like "Jiho", to 1. */
export function soundsMissed(word: string, heard: string): number {
  const [wanted, given] = [[...roughSoundsOf(word)], [...roughSoundsOf(heard)]];
  // An edit distance in which the word may start and end anywhere.
  let costs = new Array<number>(given.length + 1).fill(0);
  for (const [row, sound] of wanted.entries()) {
    const above = costs;
    costs = [row + 1];
    for (const [at, other] of given.entries()) {
      const [diagonal = 0, leftOut = 0, added = 0] = [above[at], above[at + 1], costs[at]];
      costs.push(
        Math.min(diagonal + costOfHearing(sound, other), leftOut + 1, added + ADDED_SOUND),
      );
    }
  }
  return wanted.length > 0 ? Math.min(...costs) / wanted.length : 1;
}
