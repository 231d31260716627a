import { describe, expect, it } from "vitest";
import {
  blankSegments,
  markDifferences,
  markExtraWords,
  markMissedWords,
  normalise,
  scoreAnswer,
  scoreComposition,
  scoreDictation,
  scoreFillBlank,
  scoreSpeaking,
  scoreTake,
} from "./index";

const marked = (segments) => segments.filter((part) => part.marked).map((part) => part.text);
const plain = (english) => ({ english, blankWordIndexes: [] });

describe("normalise", () => {
  it.each([
    ["  It’s   RAINING. ", "it's raining"],
    ["Really?!", "really"],
    ["Wait . ", "wait"],
    ["don´t", "don't"],
    ["“Hi,” she said.", '"hi," she said'],
    ["well\u2011known", "well-known"],
    ["ｂｕｓ\u200b", "bus"],
    ["Open\u00a0the\u00ad door.", "open the door"],
  ])("%j becomes %j", (text, expected) => expect(normalise(text)).toBe(expected));
});

describe("dictation", () => {
  it.each([
    ["It's raining.", "its raining", 50, false],
    ["It's raining.", "it's raining", 100, true],
    ["We aren't late.", "we aren’t late", 100, true],
    ["Yes, I do.", "yes i do", 100, true],
    ["Yes, I do.", "yes,i do", 100, true],
    ["It is a well\u2011known song.", "it is a well known song", 100, true],
    ["Open\u00a0the door.", "open the door", 100, true],
    ["Open the door.", "please open the big door", 33, false],
    ["Open the door.", "door the open", 33, false],
    ["Open the door.", "", 0, false],
    ["a b c d e f g h", "a", 13, false],
    ["a b c d e f g h i j", "a b c d e f g h i", 90, true],
  ])("%j answered %j scores %i", (reference, answer, score, correct) => {
    expect(scoreDictation(reference, answer)).toEqual({ score, correct });
  });

  it("applies the threshold to the rounded score", () => {
    const words = Array.from({ length: 29 }, (_, index) => `w${index}`);
    const verdict = scoreDictation(words.join(" "), words.slice(3).join(" "));
    expect(verdict).toEqual({ score: 90, correct: true });
  });
});

describe("numerals", () => {
  it.each([
    ["I am ten.", "I am 10.", 100],
    ["I am ten.", "I am 2.", 67],
    ["I am 21.", "I am twenty-one", 100],
    ["I am twenty-one.", "I am 21", 100],
    ["I am 21.", "I am twenty", 67],
    ["I am twenty.", "I am 21", 67],
    ["I have a hundred and five cards.", "I have 105 cards", 100],
    ["It costs 1,500 won.", "it costs one thousand five hundred won", 100],
    ["It costs 1,500 won.", "it costs 1500 won", 100],
    ["It is five dollars.", "It is $5.", 100],
    ["I was born in 2015.", "I was born in twenty fifteen", 100],
    ["I get up at seven thirty.", "I get up at 7:30.", 100],
    ["It is seven o'clock.", "It is 7:00", 100],
    ["It is May twenty-first.", "It is May 21st", 100],
    ["Add 2.5 cups.", "add two point five cups", 100],
  ])("%j read as %j scores %i", (reference, heard, score) => {
    expect(scoreTake(reference, heard).score).toBe(score);
  });
});

describe("fill-blank", () => {
  const sentence = { english: "Yes, by bus.", blankWordIndexes: [0, 2] };

  it("leaves punctuation outside the blanks", () => {
    expect(marked(blankSegments(sentence))).toEqual(["Yes", "bus"]);
    expect(scoreFillBlank(sentence, "yes\nｂｕｓ\u200b")).toEqual({ score: 100, correct: true });
  });

  it.each(["yes\ncar", "yes", "\nbus"])("gives 50 for %j", (answer) => {
    expect(scoreFillBlank(sentence, answer)).toEqual({ score: 50, correct: false });
  });

  it("marks only the blank that was missed", () => {
    expect(marked(markMissedWords(sentence, "fillBlank", ["yes\ncar"]))).toEqual(["bus"]);
  });
});

describe("composition", () => {
  it("is correct only on a normalised match", () => {
    expect(scoreComposition("Yes, I do.", "yes, i do")).toEqual({ score: 100, correct: true });
    expect(scoreComposition("Yes, I do.", "yes i do")).toEqual({ score: 100, correct: false });
  });

  it.each([
    ["yes i do", true],
    ["yes, i do", false],
    ["yes, i really do", false],
  ])("blames punctuation for %j: %s", (answer, expected) => {
    expect(
      markDifferences(plain("Yes, I do."), { activityType: "composition", answer }).onlyPunctuation,
    ).toBe(expected);
  });
});

describe("speaking and vocabulary", () => {
  it("scores speaking by its best take and counts the failed ones", () => {
    expect(scoreSpeaking("I am ten.", ["I", "I am 10", "I am 2", "I am ten"])).toEqual({
      score: 100,
      correct: true,
      bestTakeIndex: 1,
      failedTakes: 2,
    });
  });

  it.each([
    ["knew", 100],
    ["unknown", 0],
  ])("gives %j %i", (answer, score) => {
    expect(scoreAnswer(plain("kite"), { activityType: "vocab", answer }).score).toBe(score);
  });
});

describe("marking", () => {
  it("marks what any answer missed, and what one answer added", () => {
    const answers = ["how much is this apples", "how much are these"];
    const missed = markMissedWords(plain("How much are these apples?"), "dictation", answers);
    expect(marked(missed)).toEqual(["are", "these", "apples"]);
    expect(marked(markExtraWords("I like tea.", "I really like toe"))).toEqual(["really", "toe"]);
  });
});
