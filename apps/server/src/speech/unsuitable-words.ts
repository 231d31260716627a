import { splitWords } from "@english-homework/core";
import { cuss } from "cuss";
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";

/**
 * `cuss` rates from 0 to 2 how surely a word is meant to offend, and most of its zeros are words
 * like "banana". These are its zeros, and the taunts that it lacks, which a child should not meet.
 */
const UNKIND_IN_A_CLASSROOM = `aroused bisexual bra breast butt colored erect escort fat fool freak
  gay harem hate hell heterosexual imbecile jerk jew jugs kill lesbian lingerie naked niger
  niggardly panties pervert poop rump snigger tampon transexual transsexual ugly urinate urine
  virgin`.split(/\s+/);

const listed = new Set([
  ...Object.keys(cuss).filter((entry) => cuss[entry] !== 0),
  ...UNKIND_IN_A_CLASSROOM,
]);
const HIDDEN_WORD = "…";
const LONGEST_PHRASE = 4;
/** Finds the worst words inside others, and however they are spelt. */
const patterns = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** The model learnt from subtitles, which write some words so. */
const STARRED = /(?<!\p{L})\p{L}+\*[\p{L}*]*/gu;
const ENDINGS = ["", "s", "es", "'s", "d", "ed", "ing", "ish"];

/** A word before a colon is shown too, though marking takes it for a speaker's label. */
const everyWordOf = (text: string) => splitWords(text, []);

function isListed(phrase: string): boolean {
  return ENDINGS.some(
    (ending) => phrase.endsWith(ending) && listed.has(phrase.slice(0, -ending.length || undefined)),
  );
}

/**
 * A transcript that a child may be shown: each obscene, sexual or insulting word is hidden, unless
 * the sentence has it. No score changes, since only the sentence's words earn any.
 */
export function hideUnsuitable(heard: string, sentence: string): string {
  const own = new Set(everyWordOf(sentence).map(({ key }) => key));
  const transcript = heard.replace(STARRED, (word) =>
    everyWordOf(word).some(({ key }) => own.has(key)) ? word : HIDDEN_WORD,
  );
  const words = everyWordOf(transcript);
  const hasPattern = patterns.hasMatch(transcript);
  const unsuitable = new Set<number>();
  for (const [at, { start, end }] of words.entries()) {
    if (hasPattern && patterns.hasMatch(transcript.slice(start, end))) unsuitable.add(at);
    for (let length = 1; length <= LONGEST_PHRASE; length++) {
      const phrase = words.slice(at, at + length).map((word) => word.key);
      if (isListed(phrase.join(" "))) phrase.forEach((_, offset) => unsuitable.add(at + offset));
    }
  }
  return words.reduceRight(
    (text, { key, start, end }, at) =>
      unsuitable.has(at) && !own.has(key)
        ? text.slice(0, start) + HIDDEN_WORD + text.slice(end)
        : text,
    transcript,
  );
}
