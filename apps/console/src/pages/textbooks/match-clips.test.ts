import { expect, test } from "vitest";
import { matchClips } from "./match-clips";

const items = ["apple", "I [like] tea.", "7"].map((english, at) => ({ id: `i${at}`, english }));

test.each([
  [
    ["02_I like tea.mp3", "Apple.MP3", "pear.mp3"],
    ["i1", "i0", ""],
  ],
  [
    ["track 10.mp3", "track 9.mp3", "track 1.mp3"],
    ["i0", "i1", "i2"],
  ],
  [
    ["track 1.mp3", "track 2.mp3"],
    ["", ""],
  ],
  [
    ["apple.m4a", "apple.mp3"],
    ["i0", ""],
  ],
])("%j", (names, itemIds) => {
  const files = names.map((name) => new File([], name));
  expect(matchClips(files, items).map(({ itemId }) => itemId)).toEqual(itemIds);
});
