import { expect, it } from "vitest";
import { meaningChooser, scoreAnswer } from "./index";

const isRight = (vocabMode, english, answer, alternatives = []) =>
  scoreAnswer(
    { english, translation: "색, 색깔", blankWordIndexes: [], vocabMode, alternatives },
    { activityType: "vocab", answer },
  ).correct;

it.each([
  ["choose", "colour", "색, 색깔", true],
  ["choose", "colour", "색", false],
  ["choose", "colour", "knew", false],
  ["spell", "colour", " Color ", true],
  ["spell", "colour", "colur", false],
  ["spell", "colour", "colour color", false],
  ["spell", "colour", "knew", false],
  ["spell", "colour", "", false],
  ["spell", "thirteen", "13", false],
  ["spell", "T-shirt", "t shirt", true],
  ["spell", "be good at ~", "be good at", true],
  ["spell", "listen (to)", "listen", true],
  ["spell", "listen (to)", "listen to", true],
  ["spell", "fall/autumn", "autumn", true],
  ["spell", "unknown", "unknown", true],
  ["cards", "colour", "colour", false],
])("%s: %j answered %j is %s", (mode, english, answer, expected) => {
  expect(isRight(mode, english, answer)).toBe(expected);
});

it("takes the book's alternatives as spellings", () => {
  expect(isRight("spell", "bike", "bicycle", ["bicycle"])).toBe(true);
});

it("offers no wrong meaning that the word has, or that another choice has", () => {
  const textbook = [
    ["big", "큰, 커다란"],
    ["large", "(형) 큰"],
    ["huge", "① 거대한 ② 커다란"],
    ["Big", "중요한"],
    ["important", "adj. 중요한; 소중한"],
    ["look after", "~을 돌보다"],
    ["care for", "돌보다"],
    ["rain", "비"],
    ["tea", "차"],
    ["bus", "버스"],
  ].map(([english, translation]) => ({ english, translation }));
  const choices = meaningChooser(textbook)(textbook[0], textbook);
  expect(choices).toEqual(["~을 돌보다", "비", "차", "큰, 커다란"]);
});
