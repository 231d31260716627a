import { keyOf, wordSet } from "@english-homework/core";
import { pronunciationsOf } from "../../speech/dictionary";
import { guessPhones } from "../packaged/flite";
import { isKoreanName, koreanPhones } from "./korean";
import { phonesIn, phoneTable, type Phones } from "./phones";

/** Words that the dictionary lacks, or whose first reading there is not the one to teach. */
const PREFERRED = phoneTable(`miz: M IH1 Z, putting: P UH1 T IH0 NG, houses: HH AW1 Z IH0 Z
  bowing: B AW1 IH0 NG, monday: M AH1 N D EY2, tuesday: T UW1 Z D EY2, wednesday: W EH1 N Z D EY2
  thursday: TH ER1 Z D EY2, friday: F R AY1 D EY2, saturday: S AE1 T ER0 D EY2
  mondays: M AH1 N D EY2 Z, tuesdays: T UW1 Z D EY2 Z, wednesdays: W EH1 N Z D EY2 Z
  thursdays: TH ER1 Z D EY2 Z, fridays: F R AY1 D EY2 Z, saturdays: S AE1 T ER0 D EY2 Z
  every: EH1 V R IY0, everyone: EH1 V R IY0 W AH2 N, favorite: F EY1 V R IH0 T, in: IH1 N
  favourite: F EY1 V R IH0 T, and: AE1 N D, yours: Y AO1 R Z, hers: HH ER1 Z
  extraordinary: IH0 K S T R AO1 R D AH0 N EH2 R IY0, kilometres: K AH0 L AA1 M AH0 T ER0 Z
  reuse: R IY2 Y UW1 Z, arithmetic: AH0 R IH1 TH M AH0 T IH2 K, concrete: K AA1 N K R IY2 T
  prayer: P R EH1 R, wifi: W AY1 F AY2, fi: F AY1, taekwondo: T AY1 K W AA2 N D OW2, emoji: IH0 M OW1 JH IY0`);

/** In capitals these are initials, although the dictionary has a word of the same letters. */
const INITIALS = wordSet("ad ai cia er eu id la pe uk un usa ufo vip");
/** The same, but only on their own or after "the": "the US", but not "Help US!" */
const INITIALS_OR_WORDS = wordSet("it us who");
const MAX_UNKNOWN_INITIALS = 4;
const MIN_COMPOUND_PART = 4;

function listed(word: string): Phones | undefined {
  const [first] = pronunciationsOf(word);
  return PREFERRED.get(word) ?? (first ? phonesIn(first) : undefined);
}

const known = (word: string) => listed(word) ?? listed(keyOf(word));

export const spelled = (letters: string): Phones =>
  [...letters.toLowerCase()].flatMap((letter, index) =>
    (listed(`${letter}.`) ?? []).map((phone) =>
      index < letters.length - 1 ? phone.replace("1", "2") : phone,
    ),
  );

export function withS(phones: Phones): Phones {
  const last = phones.at(-1) ?? "";
  if (/^(S|Z|SH|ZH|CH|JH)$/.test(last)) return [...phones, "IH0", "Z"];
  return [...phones, /^(P|T|K|F|TH)$/.test(last) ? "S" : "Z"];
}

function withEd(phones: Phones): Phones {
  const last = phones.at(-1) ?? "";
  if (/^[TD]$/.test(last)) return [...phones, "IH0", "D"];
  return [...phones, /^(P|K|F|TH|S|SH|CH)$/.test(last) ? "T" : "D"];
}

const ENDINGS: [ending: RegExp, add: (stem: Phones) => Phones][] = [
  [/s$/, withS],
  [/e?d$/, withEd],
  [/ing$/, (stem) => [...stem, "IH0", "NG"]],
  [/ly$/, (stem) => [...stem, "L", "IY0"]],
  [/'ll$/, (stem) => [...stem, "AH0", "L"]],
];

/** A known word with an ending, or two known words joined. */
function derived(word: string): Phones | undefined {
  for (const [ending, add] of ENDINGS) {
    const stem = word.replace(ending, "");
    const phones = stem !== word && stem.length >= MIN_COMPOUND_PART && known(stem);
    if (phones) return add(phones);
  }
  for (let cut = MIN_COMPOUND_PART; cut <= word.length - MIN_COMPOUND_PART; cut++) {
    const head = known(word.slice(0, cut));
    const tail = head && known(word.slice(cut));
    if (tail) return [...head, ...tail.map((phone) => phone.replace("1", "2"))];
  }
  return undefined;
}

export interface Setting {
  /** The word before, in lower case. Empty at the start of a sentence. */
  previous: string;
  isAlone: boolean;
  /** Joined by a hyphen to a Korean word, as in Jeju-do. */
  followsKorean: boolean;
}

function isInitials(word: string, { previous, isAlone }: Setting): boolean {
  const lower = word.toLowerCase();
  if (!/^[A-Z]{2,}$/.test(word)) return false;
  if (INITIALS_OR_WORDS.has(lower)) return isAlone || previous === "the";
  return INITIALS.has(lower) || (word.length <= MAX_UNKNOWN_INITIALS && !known(lower));
}

/** Whether a word is read as Korean: it has that shape, and English has no claim to it. */
export function isKorean(word: string): boolean {
  const lower = word.toLowerCase();
  return koreanPhones(lower) !== undefined && (isKoreanName(word) || !known(lower));
}

/** How a word with only one pronunciation is said. */
export async function phonesOfWord(word: string, setting: Setting): Promise<Phones> {
  const lower = word.toLowerCase();
  const [, owner] = /^(.+)'s$/i.exec(word) ?? /^([A-Z]{2,})s$/.exec(word) ?? [];
  if (owner && (!known(lower) || isKorean(owner) || isInitials(owner, setting))) {
    return withS(await phonesOfWord(owner, setting));
  }
  if (isInitials(word, setting)) return spelled(word);
  const korean = setting.followsKorean || isKorean(word) ? koreanPhones(lower) : undefined;
  if (korean && (setting.followsKorean || /^[A-Z]/.test(word))) return korean;
  const phones = known(lower) ?? derived(lower) ?? korean;
  return phones ?? (/[aeiouy]/.test(lower) ? guessPhones(lower) : spelled(lower));
}
