import { expect, test } from "vitest";
import { partsOf } from "../speech/sentence-parts";
import { isConvincing, speechOf } from "./confidence";
import { differencesOf } from "./differences";
import { lettersOf } from "./shortlist";

function hearing(text, heard, likelihoods = [], ofHeard = 0) {
  const parts = partsOf(text);
  const differences = differencesOf(text, parts, heard);
  const evidence = { heard, likelihoods, ofHeard, differences, certainty: 1 };
  return [{ letters: lettersOf(text), parts }, evidence];
}

// The last likelihood is that of the speech ending there.
test.each([
  ["always", "It is 25.", "It is twenty-five.", [0, 0, -3, 0]],
  ["always", "Eight one six nine.", "8169", [-1.9, 0, 0, 0, 0]],
  ["always", "This is Jiho.", "This is Geo.", [0, 0, -16, 0]],
  ["always", "pear", "Pair.", [-8, 0]],
  ["always", "desk", "Dask", [-2, 0]],
  ["in unclear speech", "They talk a lot.", "They took a lot.", [0, -7, 0, 0, 0]],
  ["in unclear speech", "I like the month.", "I like the months.", [0, 0, 0, 0, -8]],
  ["never", "I like apples.", "I don't like apples.", [0, -12, 0, 0]],
  ["never", "It is a very good one.", "It is a good one.", [0, 0, 0, -9, -2, 0, 0]],
  ["never", "I like green tea.", "I like black tea.", [0, 0, -12, 0, 0]],
  ["never", "I leave home.", "Number seven: leave home.", [-8, -4, 0, 0]],
  ["never", "It is a new day.", "It is a new thing. Number 14.", [0, 0, 0, 0, -1, 0]],
  ["never", "Thank you.", "Thank you very much.", [0, 0, -1]],
  ["never", "This is Jiho.", "This is Minsu.", [0, 0, -18, 0]],
  ["never", "track", "Truck.", [-1, 0]],
  ["never", "Go on.", "", [-1, -1, 0]],
])("%s, %s is taken where the model heard %j", (when, text, heard, likelihoods) => {
  const isTakenIn = (speech) => isConvincing(...hearing(text, heard, likelihoods), speech);
  expect([isTakenIn("clear"), isTakenIn("unclear")]).toEqual([when === "always", when !== "never"]);
});

test("speech is unclear when the model doubts its own transcripts of plain sentences", () => {
  const doubted = (text) => hearing(text, text, [], -1);
  const sure = hearing("We like rain.", "We like rain.");
  expect(speechOf([sure, doubted("It is cold."), doubted("Sit down.")])).toBe("unclear");
  expect(speechOf([sure, doubted("It is cold."), doubted("Hi, Jiho."), doubted("cat")])).toBe(
    "clear",
  );
});
