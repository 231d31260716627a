import { speakersOf, wordSet, type ItemKind } from "@english-homework/core";

const BETWEEN_SENTENCES = /(?<=[.?!]["'”’\]]?) ?[/／] (?=["'“‘[(]?[A-Z])/;
const IN_PARENTHESES = /(?<=^| )[(（]([A-Za-z[\]'’ ]+)[)）](?=$|[ .,?!])/g;
const MAX_OPTIONAL = 3;

/** Words that a sentence can do without. Others, as in `like (love)`, may mean something else. */
const OPTIONAL = wordSet(`a all also always am an are at be been can did do does ever for from had
  has have in is it just later me much now of often on please should so some sometimes still that
  the then there to today too up very was were when where which who whom why will with you`);
const SUBJECTS = wordSet("i you he she it we they this that there let's");

const isOptional = (words: string) =>
  words
    .toLowerCase()
    .replace(/[[\]]/g, "")
    .trim()
    .split(" ")
    .every((word) => OPTIONAL.has(word) || /^[a-z]{3,}ly$/.test(word));

/** With all its optional words first, and then without each choice of them. */
function withAndWithout(sentence: string): string[] {
  const optional = [...sentence.matchAll(IN_PARENTHESES)]
    .filter(([, words = ""]) => isOptional(words))
    .slice(0, MAX_OPTIONAL);
  return optional.reduceRight(
    (ways, { 0: whole, 1: words = "", index }) =>
      ways.flatMap((way) => {
        const [before, after] = [way.slice(0, index), way.slice(index + whole.length)];
        const without = before
          ? before.trimEnd() + after
          : capitalised(after.replace(/^[, ]+/, ""));
        return [before + words.trim() + after, without];
      }),
    [sentence],
  );
}

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** The sentences that a teacher's `A. / B.` and `(that)` stand for. The first is the model. */
export function readingsOf(english: string): string[] {
  // Between two speakers, a slash only ends a turn.
  const isDialogue = new Set(speakersOf(english)).size > 1;
  return (isDialogue ? [english] : english.split(BETWEEN_SENTENCES)).flatMap(withAndWithout);
}

/** What a text can only be. `New York` and `i like tea` could be either. */
export function evidentKind(english: string): ItemKind | undefined {
  const words = english.split(" ");
  if (/[?!]["'”’\])]?$/.test(english)) return "sentence";
  if (/\.["'”’\])]?$/.test(english)) {
    return words.length > 1 && /^\W*[A-Z\d]/.test(english) ? "sentence" : undefined;
  }
  if (words.length === 1) return "word";
  const isPhrase = words.length <= 3 && /^[a-z~][^[]*$/.test(english);
  return isPhrase && !SUBJECTS.has(words[0] ?? "") ? "word" : undefined;
}

/** An example's natural blank is the word that it is an example of, as it stands there. */
export function withWordAsBlank(example: string, word: string): string {
  if (/[[［]/.test(example) || !/^[a-z]+(?: [a-z]+)*$/i.test(word)) return example;
  const ending = word.length > 2 ? "(?:s|es|d|ed|ing)?" : "";
  return example.replace(new RegExp(`(?<=^| )${word}${ending}(?=[,.?!]*(?: |$))`, "i"), "[$&]");
}

const LIST_MARK = /^(?:\d{1,3}[.)] |\(\d{1,3}\) ?|[①-⑳•] ?)(?=["'“‘[(]?[A-Za-z])/;
const PHONETICS = / ?[[/](?=[^[\]/]*[əæǽɑɔʌɛɜɪʊθðʃʒŋːˈˌ])[^[\]/]+[\]/]$/;
const PART_OF_SPEECH = / \((?:n|v|vi|vt|adj|adv|prep|conj|pron|phr|[명동형부])\.?\)$/;

/** Without the number, phonetics and part of speech that a book prints beside the English. */
export function withoutLabels(english: string): string {
  return [LIST_MARK, PART_OF_SPEECH, PHONETICS, PART_OF_SPEECH].reduce(
    (text, label) => text.replace(label, "") || text,
    english,
  );
}
