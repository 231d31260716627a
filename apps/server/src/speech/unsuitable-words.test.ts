import { scoreTake } from "@english-homework/core";
import { expect, test } from "vitest";
import { hideUnsuitable } from "./unsuitable-words";

test.each([
  ["I have a fork.", "I have a fuck.", "I have a …."],
  ["Wash the sheet.", "Wash the SHIT!", "Wash the …!"],
  ["It's OK.", "It's so gay.", "It's so …."],
  ["Go to the beach.", "Go to the bitches", "Go to the …"],
  ["You are a student.", "You are a stupid, ugly idiot", "You are a …, … …"],
  ["It is six.", "It is sex-sex", "It is …-…"],
  ["I sat down.", "I motherfucking down", "I … down"],
  ["I have a fork.", "I have a f***", "I have a …"],
  ["I have a fork.", "I have a f**k", "I have a …"],
  ["Sit down.", "Idiot: sit down", "…: sit down"],
  ["It is white.", "It is white trash", "It is white …"],
  ["The cat is fat.", "The fat cat sucked", "The fat cat …"],
])("reading %s, %s is shown as %s, for the same score", (sentence, heard, shown) => {
  expect(hideUnsuitable(heard, sentence)).toBe(shown);
  expect(scoreTake(sentence, shown)).toEqual(scoreTake(sentence, heard));
});

test.each([
  ["The Ugly Duckling is by a lake.", "the ugly duckling is by a lake"],
  ["Dick has a pussy cat.", "Dick has a pussy cat"],
  ["I like green tea.", "I like black banana, class, grass, hello and shells."],
])("reading %s, %s is left alone", (sentence, heard) => {
  expect(hideUnsuitable(heard, sentence)).toBe(heard);
});
