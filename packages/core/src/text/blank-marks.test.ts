import { expect, test } from "vitest";
import { readBlankMarks, writeBlankMarks } from "./blank-marks";

test.each([
  ["I [like] tea.", "I like tea.", [1]],
  ["[Yes], by [bus].", "Yes, by bus.", [0, 2]],
  ["I like [ice cream.]", "I like ice cream.", [2, 3]],
  ["I [ like ] tea.", "I like tea.", [1]],
  ["I like [ tea ].", "I like tea.", [2]],
  ["Wait - ［it's］ here.", "Wait - it's here.", [2]],
  ["Where is the station?", "Where is the station?", [3]],
  ["Would Elizabeth like these?", "Would Elizabeth like these?", [2]],
  ["7.", "7.", [0]],
  ["2 p.m.", "2 p.m.", [0]],
  ["Ms. Johnson", "Ms. Johnson", [1]],
  ["Mrs. Kim is in the U.S.", "Mrs. Kim is in the U.S.", [2]],
  ["J. K. Rowling", "J. K. Rowling", [2]],
  ["Elizabeth: Oh!", "Elizabeth: Oh!", [1]],
  ["It is [$5].", "It is $5.", [2], [2]],
  ["It is $[5].", "It is $5.", [2]],
  ["My [parents’] car is [50%] off.", "My parents’ car is 50% off.", [1, 4], [1, 4]],
  ["Say ['cats'] now.", "Say 'cats' now.", [1]],
])("%s", (marked, english, blankWordIndexes, signedBlanks = []) => {
  const sentence = { english, blankWordIndexes, signedBlanks };
  expect(readBlankMarks(marked)).toEqual(sentence);
  expect(readBlankMarks(writeBlankMarks(sentence))).toEqual(sentence);
});

test.each([
  ["I [like tea.", "without its partner"],
  ["I [[like]] tea.", "without its partner"],
  ["I [] tea.", "no word in it"],
  ["I ____ tea.", "no word in it"],
  ["I walk[ed] home.", "[walked]"],
])("%s is refused", (marked, cause) => {
  expect(readBlankMarks(marked).cause).toContain(cause);
});
