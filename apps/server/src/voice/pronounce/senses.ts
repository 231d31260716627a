import { wordSet } from "@english-homework/core";
import type { Heteronym } from "./heteronyms";

type Sense = Heteronym["usually"];

/** A word of a sentence in lower case, with the tagger's names for it, such as `PastTense`. */
export interface Tagged {
  word: string;
  tags: ReadonlySet<string>;
}

/** Tags one sentence. The tagger is large, so it loads only when a word needs it. */
export async function tagWords(words: string[]): Promise<Tagged[]> {
  const { default: nlp } = await import("compromise/two");
  // It splits a contraction in two, and gives the second half no text.
  const terms = nlp(words.join(" "))
    .termList()
    .filter(({ text }) => text !== "");
  return words.map((word, index) => ({
    word: word.toLowerCase(),
    tags: terms[index]?.tags ?? new Set(),
  }));
}

const ADVERBS = wordSet("not never ever already just always often also really usually still even");
const SUBJECTS = wordSet("i you we they he she");
const BEFORE_A_VERB = wordSet(`to please let's can can't cannot could couldn't will won't would
  wouldn't shall should shouldn't may might must mustn't do don't does doesn't did didn't`);
const BEFORE_A_NOUN = wordSet("a an the my your his our their its no every some any of");
const OBJECTS = wordSet("me us him them it my your his her our their the a an");
const BE = wordSet("am is are was were be been being isn't aren't wasn't weren't get gets got");
const KEEPS_NEAR = wordSet("come comes came stay stays stayed sit sits sat stand keep so very too");
const HAVE = /^(have|has|had|having)(n't)?$|'ve$|^(he|she|it|who)'s$/;
const PAST_TIME =
  /\b(yesterday|ago|last (night|week|weekend|month|year|time|\w+day|summer|winter|spring|fall))\b/;

function surroundingsOf(sentence: Tagged[], index: number) {
  const earlier = sentence.slice(0, index).filter(({ word }) => !ADVERBS.has(word));
  return {
    earlier,
    previous: earlier.at(-1)?.word ?? "",
    next: sentence[index + 1]?.word ?? "",
    text: sentence.map(({ word }) => word).join(" "),
  };
}

/** The nearest helping verb decides, as in "Did you read" and "Have you read". Then the time does. */
function isPastOfRead(sentence: Tagged[], index: number): boolean {
  const { earlier, previous, text } = surroundingsOf(sentence, index);
  if (previous === sentence[index]?.word || BE.has(previous)) return true;
  for (const { word, tags } of earlier.toReversed()) {
    if (BEFORE_A_VERB.has(word) || /'(ll|d)$|^(lets?|made|helped)$/.test(word)) return false;
    if (HAVE.test(word)) return true;
    if (tags.has("PastTense")) return true;
    if (tags.has("Verb") && !tags.has("Gerund")) return PAST_TIME.test(text);
  }
  const subject = earlier.at(-1);
  if (!subject) return false;
  // In the present tense it would be "she reads".
  const isOnePerson = /^(he|she|who)$/.test(previous) || subject.tags.has("Singular");
  const isJoined = earlier.some(({ word }) => word === "and");
  const hasPastVerb = sentence.slice(index + 1).some(({ tags }) => tags.has("PastTense"));
  return (isOnePerson && !isJoined) || hasPastVerb || PAST_TIME.test(text);
}

/** Which sense a word has in its sentence. */
export function senseInSentence(sentence: Tagged[], index: number, usually: Sense): Sense {
  const { word = "", tags } = sentence[index] ?? {};
  const { earlier, previous, next, text } = surroundingsOf(sentence, index);
  const verbIf = (isVerb: boolean) => (isVerb ? "verb" : "other");

  if (word.endsWith("read")) return verbIf(!isPastOfRead(sentence, index));
  if (word === "used") return verbIf(next !== "to" || isPassiveUse(sentence, index));
  // Only the metal is said "led". The noun in "take the lead" sounds like the verb.
  if (word === "lead") return verbIf(!/\b(of lead|pencils?|metals?|pipes?|poison\w*)\b/.test(text));
  if (word === "bow" && /\b(take|took|deep|polite) (a )?bow\b/.test(text)) return "verb";
  if (word === "wound") return verbIf(SUBJECTS.has(previous) || /^(up|around)$/.test(next));

  const isCounted = earlier.at(-1)?.tags.has("Value") ?? false;
  if (BEFORE_A_NOUN.has(previous) || BE.has(previous) || isCounted) return "other";
  if (SUBJECTS.has(previous) || (!previous && OBJECTS.has(next))) return "verb";
  if (BEFORE_A_VERB.has(previous) && (usually === "verb" || OBJECTS.has(next))) return "verb";
  const meansNear = /^(to|by)$/.test(next) || (KEEPS_NEAR.has(previous) && !OBJECTS.has(next));
  if (next === "of" || (word === "close" && meansNear)) return "other";
  if (earlier.at(-1)?.tags.has("Plural") && !word.endsWith("s")) return "verb";
  if (tags?.has("Verb")) return usually === "verb" || OBJECTS.has(next) || !next ? "verb" : usually;
  return tags?.has("Noun") || tags?.has("Adjective") ? "other" : usually;
}

/** "It is used to cut paper", against "I used to swim" and "I am used to it". */
function isPassiveUse(sentence: Tagged[], index: number): boolean {
  const { previous } = surroundingsOf(sentence, index);
  const afterTo = sentence[index + 2];
  const isHabit = !afterTo || OBJECTS.has(afterTo.word) || afterTo.word.endsWith("ing");
  const followsBe = /^(is|are|was|were|be|been)$|'(s|re)$/.test(previous);
  return followsBe && !isHabit && !afterTo.tags.has("Adjective") && !afterTo.tags.has("Plural");
}

const VERB_LABEL = /(^|[\s([])(v[it]?\b\.?|verb\b|동사|[동자타][\])])|^to /i;
const OTHER_LABEL = /(^|[\s([])((n|a|adj|adv)[.\])]|noun\b|adjective\b|명사|형용사|[명형부][\])])/i;
const PAST_MEANING = /과거|읽었|\bpast\b/i;

/** Which sense a word card means, by its part of speech or else by its first Korean meaning. */
export function senseOnCard(word: string, meaning: string, usually: Sense): Sense {
  if (word.endsWith("read")) return PAST_MEANING.test(meaning) ? "other" : "verb";
  if (word === "lead") return /납|연필심|metal/.test(meaning) ? "other" : "verb";
  if (word === "wound") return /감[았다]|\bwind\b/.test(meaning) ? "verb" : "other";
  if (word === "used") return "verb";
  if (VERB_LABEL.test(meaning)) return "verb";
  if (OTHER_LABEL.test(meaning)) return "other";
  const [first = ""] = meaning.replace(/\(.*?\)/g, "").split(/[,;/]/);
  if (!/\p{Script=Hangul}/u.test(first)) return usually;
  if (word === "close" && /가깝|친/.test(first)) return "other";
  if (word === "bow" && /절|인사/.test(first)) return "verb";
  // A Korean verb is listed in the form that ends in 다.
  return /다\P{L}*$/u.test(first) ? "verb" : "other";
}
