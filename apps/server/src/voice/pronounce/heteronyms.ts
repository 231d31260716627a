import { wordSet } from "@english-homework/core";
import { pronunciationsOf } from "../../speech/dictionary";
import { withS } from "./lexicon";
import { isVowel, phonesIn, phoneTable, type Phones } from "./phones";

/** A word whose sound depends on its sense. */
export interface Heteronym {
  verb: Phones;
  other: Phones;
  /** The sense that a learner meets first, for when nothing says which is meant. */
  usually: "verb" | "other";
}

const VERBS = phoneTable(`live: L IH1 V, lives: L IH1 V Z, wind: W AY1 N D, tear: T EH1 R
  lead: L IY1 D, bow: B AW1, wound: W AW1 N D, dove: D OW1 V, sow: S OW1, mouth: M AW1 DH
  house: HH AW1 Z, read: R IY1 D, reread: R IY2 R IY1 D, misread: M IH2 S R IY1 D
  resume: R IH0 Z UW1 M, present: P R IH0 Z EH1 N T, record: R IH0 K AO1 R D, used: Y UW1 Z D`);
const OTHERS = phoneTable(`live: L AY1 V, lives: L AY1 V Z, wind: W IH1 N D, tear: T IH1 R
  lead: L EH1 D, bow: B OW1, wound: W UW1 N D, dove: D AH1 V, sow: S AW1, mouth: M AW1 TH
  house: HH AW1 S, read: R EH1 D, reread: R IY2 R EH1 D, misread: M IH2 S R EH1 D
  resume: R EH1 Z AH0 M EY2, used: Y UW1 S T`);

const USUALLY_VERBS = wordSet(`abuse advocate approximate associate close combine compress conduct
  construct convert coordinate decrease delegate digest discharge duplicate elaborate escort estimate
  excuse exploit export extract graduate implant import increase insert insult lead live lives misread
  permit produce protest read rebound recall refuse reject reread resume rewrite separate sow suspect
  tear transfer transplant transport upgrade use used`);
const USUALLY_OTHERS = wordSet(`addict address alternate appropriate attribute bow combat compound
  conflict console content contest contract contrast convict defect deliberate desert discount dove
  house impact intimate moderate mouth object perfect present progress project rebel record refill
  refund subject survey update wind wound`);

/** A verb is stressed later than its noun, or ends in a full "-ate" or a voiced s. */
function verbness(phones: Phones): number {
  const stressed = phones.filter(isVowel).findIndex((vowel) => vowel.endsWith("1"));
  return 2 * stressed + Number(/EY\d T$|Z$/.test(phones.join(" ")));
}

function listedHeteronym(word: string): Heteronym | undefined {
  if (!USUALLY_VERBS.has(word) && !USUALLY_OTHERS.has(word)) return undefined;
  const readings = pronunciationsOf(word).map(phonesIn);
  const best = (sign: number) => readings.toSorted((a, b) => sign * (verbness(a) - verbness(b)))[0];
  return {
    verb: VERBS.get(word) ?? best(-1) ?? [],
    other: OTHERS.get(word) ?? best(1) ?? [],
    usually: USUALLY_VERBS.has(word) ? "verb" : "other",
  };
}

/** With an s, each of these has only one sound. */
const ONE_SOUND = wordSet("closes houses leads mouths reads rereads wounds doves");

export function heteronymOf(word: string): Heteronym | undefined {
  const listed = listedHeteronym(word);
  if (listed || !word.endsWith("s") || ONE_SOUND.has(word)) return listed;
  const stem = listedHeteronym(word.slice(0, -1));
  return stem && { ...stem, verb: withS(stem.verb), other: withS(stem.other) };
}
