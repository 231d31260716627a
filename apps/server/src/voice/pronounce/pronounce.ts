import { sayText, splitWords, wordSet, type Span } from "@english-homework/core";
import type { Utterance } from "../../textbooks/utterance";
import { heteronymOf } from "./heteronyms";
import { IN_SLASHES, ipaPhones } from "./ipa";
import { isKorean, phonesOfWord, spelled } from "./lexicon";
import { isVowel, phonesIn, type Phones } from "./phones";
import { senseInSentence, senseOnCard, tagWords } from "./senses";

export interface SpokenWord {
  text: string;
  phones: Phones;
  /** The punctuation that a listener hears after it. */
  pause: "" | "," | "." | "?" | "!";
}

interface Token extends Span, Omit<SpokenWord, "phones"> {
  /** Set where the text itself settles the sound. */
  phones: Phones | undefined;
  isHyphenated: boolean;
}

const PART_OF_SPEECH =
  /\s*(\((n|v|vi|vt|a|adj|adv|prep|conj|pron|noun|verb|adjective|adverb)\.?\)|(?<=\w )(n|v|adj|adv)\.$)/gi;

/** Said without stress, except at the end of a phrase. */
const WEAK = wordSet(`a am an and are as at but by can for from had has have he her him his i in is
  it its me my of on or our she than the their them to us was we were will with you your`);

/** With no stress at all, these are swallowed or heard as another word. */
const LIGHT = wordSet("i on our us");

function pauseIn(gap: string): SpokenWord["pause"] {
  const ending = (["?", "!", "."] as const).find((mark) => gap.includes(mark));
  return ending ?? (/[,;:()—–]|\s-|-\s/.test(gap) ? "," : "");
}

function tokensOf(text: string): Token[] {
  return sayText(text).flatMap(({ start, end, written, ways: [way = ""], gapAfter }) => {
    const words = way.match(/[a-z]+(?:'[a-z]+)*,?/gi) ?? [];
    const isRewritten = way.toLowerCase() !== written.toLowerCase();
    return words.map((word, index) => ({
      start,
      end,
      text: word.replace(",", ""),
      phones: isRewritten && /^[A-Z]$/.test(word) ? spelled(word) : undefined,
      pause: pauseIn(index === words.length - 1 ? gapAfter : word),
      isHyphenated: gapAfter === "-",
    }));
  });
}

/** A `sayAs` is ordinary text, in which any word may be given as /phonetics/. */
function tokensOfSayAs(sayAs: string): Token[] {
  const given = [...sayAs.matchAll(IN_SLASHES)];
  return tokensOf(sayAs.replace(IN_SLASHES, (match) => "x".repeat(match.length))).map((token) => {
    const [, ipa] = given.find(({ index }) => index === token.start) ?? [];
    return ipa ? { ...token, phones: ipaPhones(ipa) } : token;
  });
}

/** "A" is the letter in "Plan A" and "I got an A", and the article in "A dog" and "I AM A BOY". */
function isLetterA(sentence: Token[], index: number): boolean {
  const { text, pause, isHyphenated } = sentence[index] ?? {};
  if (text?.toLowerCase() !== "a") return false;
  const isShouted = /^[A-Z']{2,}$/.test(sentence[index + 1]?.text ?? "");
  const isLast = pause !== "" || index === sentence.length - 1;
  return text === "A" ? isLast || isHyphenated || (index > 0 && !isShouted) : sentence.length === 1;
}

async function pronounceSentence(sentence: Token[], meaning: string | undefined) {
  const words = sentence.map(({ text }) => text.toLowerCase());
  const isAlone = sentence.length === 1;
  const needsTags = !isAlone && words.some((word) => heteronymOf(word));
  const tagged = needsTags ? await tagWords(sentence.map(({ text }) => text)) : [];

  function phonesAt({ text, phones }: Token, index: number): Phones | Promise<Phones> {
    const [word, before] = [text.toLowerCase(), sentence[index - 1]];
    if (phones) return phones;
    if (isLetterA(sentence, index)) return spelled(word);
    const heteronym = heteronymOf(word);
    if (heteronym) {
      const { usually } = heteronym;
      return heteronym[
        isAlone
          ? senseOnCard(word, meaning ?? "", usually)
          : senseInSentence(tagged, index, usually)
      ];
    }
    if (text === "Polish" && (index > 0 || isAlone)) return phonesIn("P OW1 L IH0 SH");
    const followsKorean = before?.isHyphenated === true && isKorean(before.text);
    return phonesOfWord(text, { previous: words[index - 1] ?? "", isAlone, followsKorean });
  }

  const spoken = [];
  for (const [index, token] of sentence.entries()) {
    spoken.push({ ...token, phones: await phonesAt(token, index) });
  }
  return spoken;
}

function sentencesOf(tokens: Token[]): Token[][] {
  const sentences: Token[][] = [[]];
  for (const token of tokens) {
    sentences.at(-1)?.push(token);
    if (/[.?!]/.test(token.pause)) sentences.push([]);
  }
  return sentences;
}

function inConnectedSpeech(word: SpokenWord, next: SpokenWord | undefined): SpokenWord {
  const text = word.text.toLowerCase();
  const isInitials = word.phones.filter(isVowel).length > 1 && text !== "our";
  if (!next || word.pause || !WEAK.has(text) || isInitials || word.phones[0] === "EY1") return word;
  const beforeVowel = isVowel(next.phones[0]);
  if (text === "the" && beforeVowel) return { ...word, phones: ["DH", "IY0"] };
  if (text === "to" && !beforeVowel) return { ...word, phones: ["T", "AH0"] };
  return {
    ...word,
    phones: word.phones.map((phone) => phone.replace("1", LIGHT.has(text) ? "2" : "0")),
  };
}

/** The sounds of an utterance. Every voice says these, so all say the same words. */
export async function pronounce(utterance: Utterance): Promise<SpokenWord[]> {
  const { sayAs, meaning, wordIndex } = utterance;
  const labels = meaning === undefined ? [] : (utterance.text.match(PART_OF_SPEECH) ?? []);
  const text = labels.length > 0 ? utterance.text.replace(PART_OF_SPEECH, "") : utterance.text;
  const hint = meaning === undefined ? undefined : `${labels.join("")} ${meaning}`.trim();

  const written = tokensOf(text);
  const given = sayAs ? tokensOfSayAs(sayAs) : written;
  // One word can be taken from a `sayAs` only if its words pair off with the text's.
  const tokens = wordIndex === undefined || given.length === written.length ? given : written;
  let spoken: SpokenWord[] = [];
  for (const sentence of sentencesOf(tokens)) {
    spoken.push(...(await pronounceSentence(sentence, hint)));
  }
  if (wordIndex !== undefined) {
    const { start = -1 } = splitWords(text)[wordIndex] ?? {};
    const isWanted = (token?: Span) => token && token.start <= start && start < token.end;
    spoken = spoken.flatMap((word, at) => (isWanted(written[at]) ? { ...word, pause: "" } : []));
  }
  return spoken
    .filter(({ phones }) => phones.length > 0)
    .map(({ text, phones, pause }, at, all) =>
      inConnectedSpeech({ text, phones, pause }, all[at + 1]),
    );
}
