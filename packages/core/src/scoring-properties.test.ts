import fc from "fast-check";
import { expect, it } from "vitest";
import {
  markDifferences,
  readBlankMarks,
  roundedPercent,
  scoreAnswer,
  scoreComposition,
  scoreDictation,
  scoreTake,
  spokenText,
} from "./index";

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 20270106, numRuns: 400 });
const FULL_MARKS = { score: 100, correct: true };

const number = fc.oneof(fc.nat(31), fc.nat(2100), fc.nat(10 ** 9));
const twoDigits = fc.nat(59).map((value) => String(value).padStart(2, "0"));
const figure = fc.oneof(
  number.map(String),
  number.map((value) => value.toLocaleString("en-US")),
  fc
    .tuple(fc.nat(24), fc.constantFrom(":", ".", "/", "-"), twoDigits)
    .map((parts) => parts.join("")),
);
const numeral = fc
  .tuple(fc.constantFrom("", "", "$", "₩", "£", "-"), figure)
  .chain(([sign, digits]) =>
    (sign ? fc.constant("") : fc.constantFrom("", "", "km", "%", "°C", "am", "s")).map(
      (unit) => sign + digits + unit,
    ),
  );
const plainWord = fc.constantFrom(..."I like tea the a cats we it run school".split(" "));
const trickyWord = fc.constantFrom(
  ..."It's don't she's not May Oct. Mr. Dr. St. U.S. a.m. e-mail Min-ho colour café parents' km million twenty one sb. 사과".split(
    " ",
  ),
);
const chunk = fc.oneof(plainWord, trickyWord, numeral);
const sentence = fc
  .array(fc.tuple(chunk, fc.constantFrom("", "", "", ",", "?")), { minLength: 1, maxLength: 10 })
  .map((words) => words.map((parts) => parts.join("")).join(" "));
const plainWords = fc.array(plainWord, { minLength: 1, maxLength: 12 });
const anyText = fc.string({ unit: "grapheme", maxLength: 40 });

it("a sentence matches itself and its own spoken form", () => {
  holds(sentence, (english) => {
    for (const answer of [english, english.toUpperCase(), spokenText(english).toLowerCase()]) {
      expect(scoreDictation(english, answer)).toEqual(FULL_MARKS);
      expect(scoreTake(english, answer)).toEqual(FULL_MARKS);
      expect(scoreComposition(english, answer).score).toBe(100);
    }
  });
});

it("a bracketed blank matches itself", () => {
  holds(sentence, chunk, sentence, (before, answer, after) => {
    const item = readBlankMarks(`${before} [${answer}] ${after}`);
    expect(scoreAnswer(item, { activityType: "fillBlank", answer })).toEqual(FULL_MARKS);
  });
});

it("adding a foreign word to a perfect answer lowers its score", () => {
  holds(sentence, fc.nat(), (english, place) => {
    const words = english.split(" ");
    const answer = words.toSpliced(place % (words.length + 1), 0, "zebra").join(" ");
    expect(scoreDictation(english, answer).score).toBeLessThan(100);
    expect(scoreComposition(english, answer).score).toBeLessThan(100);
  });
});

it("an answer with no added words scores the share of words that it has", () => {
  const fates = fc.infiniteStream(fc.constantFrom("kept", "kept", "missed", "replaced"));
  holds(plainWords, fates, (words, stream) => {
    const answer = words.flatMap(
      (word) => ({ kept: word, missed: [], replaced: "zebra" })[stream.next().value],
    );
    const kept = answer.filter((word) => word !== "zebra").length;
    expect(scoreDictation(words.join(" "), answer.join(" ")).score).toBe(
      roundedPercent(kept, words.length),
    );
  });
});

it("marking loses no character, and scores stay within 0 to 100", () => {
  holds(anyText, anyText, (english, answer) => {
    const { model, written } = markDifferences(
      { english, blankWordIndexes: [] },
      { activityType: "composition", answer },
    );
    expect([model, written].map((parts) => parts.map((part) => part.text).join(""))).toEqual([
      english,
      answer,
    ]);
    const { score } = scoreDictation(english, answer);
    expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
  });
});
