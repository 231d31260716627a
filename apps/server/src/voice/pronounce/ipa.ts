import { anyOf, isVowel, phoneTable, type Phones } from "./phones";

/** The symbols of learners' dictionaries, British and American. */
const SYMBOLS = phoneTable(`i: IY0, ɪ: IH0, e: EH0, ɛ: EH0, æ: AE0, a: AE0, ɑ: AA0, ɒ: AA0, ɔ: AO0
  ʊ: UH0, u: UW0, ʌ: AH0, ə: AH0, ɜ: ER0, ɜr: ER0, ɝ: ER0, ɚ: ER0, o: OW0, eɪ: EY0, ei: EY0
  aɪ: AY0, ai: AY0, ɔɪ: OY0, ɔi: OY0, aʊ: AW0, au: AW0, oʊ: OW0, ou: OW0, əʊ: OW0, p: P, b: B, t: T
  d: D, k: K, g: G, ɡ: G, f: F, v: V, θ: TH, ð: DH, s: S, z: Z, ʃ: SH, ʒ: ZH, tʃ: CH, ʧ: CH, dʒ: JH
  ʤ: JH, h: HH, m: M, n: N, ŋ: NG, l: L, r: R, ɹ: R, w: W, j: Y`);
const STRESS = new Map(Object.entries({ ˈ: "1", "'": "1", ˌ: "2" }));
const SYMBOL = new RegExp(`${anyOf(SYMBOLS)}|${anyOf(STRESS)}|.`, "gu");
export const IN_SLASHES = /\/([^/]+)\//g;
const LENGTH_AND_BREAKS = /[ː:.\s]/g;

/** Reads a word in the phonetic alphabet. Nothing if it has a symbol that English does not use. */
export function ipaPhones(written: string): Phones | undefined {
  const phones: Phones = [];
  // With no mark, the first syllable is the stressed one.
  let stress = /[ˈ']/.test(written) ? "0" : "1";
  for (const symbol of written.replace(LENGTH_AND_BREAKS, "").match(SYMBOL) ?? []) {
    const [phone] = SYMBOLS.get(symbol) ?? [];
    const mark = STRESS.get(symbol);
    if (!phone && !mark) return undefined;
    if (phone) phones.push(phone.replace("0", stress));
    stress = mark ?? (isVowel(phone) ? "0" : stress);
  }
  return phones.some(isVowel) ? phones : undefined;
}
