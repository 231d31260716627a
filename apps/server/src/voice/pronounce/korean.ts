import { wordSet } from "@english-homework/core";
import { anyOf, isVowel, phoneTable, type Phones } from "./phones";

const CONSONANTS = phoneTable(`kk: K, tt: T, pp: P, ss: S, jj: JH, ch: CH, sh: SH, g: G, k: K, n: N
  d: D, t: T, r: R, l: L, m: M, b: B, p: P, s: S, j: JH, h: HH`);
const VOWELS = phoneTable(`a: AA2, ae: EH2, e: EH2, eo: AH2, eu: UH2, i: IY2, ee: IY2, o: OW2
  u: UW2, oo: UW2, oe: W EH2, ui: W IY2, ya: Y AA2, yae: Y EH2, ye: Y EH2, yeo: Y AH2, you: Y AH2
  yo: Y OW2, yu: Y UW2, yoo: Y UW2, wa: W AA2, wae: W EH2, we: W EH2, wi: W IY2, wo: W AH2
  woo: W UW2`);
const SOUNDS = new Map([...CONSONANTS, ...VOWELS, ["ng", ["NG"]]]);

const SYLLABLES = new RegExp(
  `^(?:(?:${anyOf(CONSONANTS)})?(?:${anyOf(VOWELS)})(?:ng|[ktpnml])?)+$`,
);
/** Before a vowel, `ng` is two sounds: han-geul. */
const SOUND = new RegExp(`ng(?![aeiouyw])|${anyOf(CONSONANTS)}|${anyOf(VOWELS)}`, "g");
/** Longer than any real word, and short enough for the pattern's backtracking. */
const MAX_LETTERS = 24;

/** Names that the dictionary has too, with an English reading. */
const NAMES =
  wordSet(`bae bo dae eun gi ha hae halla hana hye hyeon hyun ja jae jeju jeong ji jo jong joo jun
  kyung mi na seo seong seung si tae yeon yu yuri`);

export const isKoreanName = (word: string) => /^[A-Z]/.test(word) && NAMES.has(word.toLowerCase());

/** Romanised Korean as an English speaker says it, or nothing for a word of another shape. */
export function koreanPhones(word: string): Phones | undefined {
  if (word.length > MAX_LETTERS || !SYLLABLES.test(word)) return undefined;
  const sounds = (word.match(SOUND) ?? []).flatMap((letters) => SOUNDS.get(letters) ?? []);
  const first = sounds.findIndex(isVowel);
  return sounds
    .map((sound, index) => {
      const [next, afterNext] = [sounds[index + 1], sounds[index + 2]];
      const isClosed = next !== undefined && !isVowel(next) && !isVowel(afterNext);
      // English has no word that ends in a short e, and shortens an i before a final consonant.
      const said = sound === "EH2" && !next ? "EY2" : sound === "IY2" && isClosed ? "IH2" : sound;
      return index === first ? said.replace("2", "1") : said;
    })
    .filter((sound, index, all) => sound !== all[index - 1]);
}
