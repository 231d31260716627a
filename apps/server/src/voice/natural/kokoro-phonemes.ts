import { isVowel, phoneTable } from "../pronounce/phones";
import type { SpokenWord } from "../pronounce/pronounce";

/** The symbols that Kokoro was trained on. Capitals are its diphthongs. */
const SYMBOLS = phoneTable(`AA: ɑ, AE: æ, AH: ʌ, AH0: ə, AO: ɔ, AW: W, AY: I, EH: ɛ, ER: ɜɹ, ER0: əɹ
  EY: A, IH: ɪ, IY: i, OW: O, OY: Y, UH: ʊ, UW: u, B: b, CH: ʧ, D: d, DH: ð, F: f, G: ɡ, HH: h, JH: ʤ
  K: k, L: l, M: m, N: n, NG: ŋ, P: p, R: ɹ, S: s, SH: ʃ, T: t, TH: θ, V: v, W: w, Y: j, Z: z, ZH: ʒ`);
const STRESS_MARKS = ["", "ˈ", "ˌ"];
/** Weak words that it knows by another vowel than the dictionary's. */
const WEAK_FORMS = new Map(Object.entries({ ə: "ɐ", æn: "ɐn", æm: "ɐm", əv: "ʌv", wɑz: "wʌz" }));

function symbolsOf({ phones }: SpokenWord): string {
  const symbols = phones.map((phone, index) => {
    const [before, after, last] = [phones[index - 1], phones[index + 1], phones[index + 2]];
    // The quick American t of "water", which "button" does not have.
    const isFlap = phone === "T" && (isVowel(before) || before === "R") && after?.endsWith("0");
    if (isFlap && last !== "N") return "T";
    const [symbol = ""] = SYMBOLS.get(phone) ?? SYMBOLS.get(phone.replace(/\d/, "")) ?? [];
    return (STRESS_MARKS[Number(phone.at(-1))] ?? "") + symbol;
  });
  return WEAK_FORMS.get(symbols.join("")) ?? symbols.join("");
}

export const kokoroPhonemes = (words: SpokenWord[]): string =>
  words.map((word) => symbolsOf(word) + word.pause).join(" ");
