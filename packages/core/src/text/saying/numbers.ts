import { toCardinal, toOrdinal } from "n2words/en-US";
import { wordSet } from "../word-set";
import { inTurn } from "./place";

/** Longer runs of digits are codes, and are said one digit at a time. */
const MOST_DIGITS = 15;
const DIGITS = Array.from({ length: 10 }, (_, digit) => toCardinal(digit));
const NUMBER_WORDS =
  wordSet(`${DIGITS.join(" ")} ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand
  million billion trillion`);
const ORDINAL_WORDS = wordSet(`first second third fourth fifth sixth seventh eighth ninth tenth
  eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth
  twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth hundredth`);
const PARTS: Record<number, string[] | undefined> = { 2: ["half"], 4: ["quarter", "fourth"] };

export const isNumber = (key: string): boolean =>
  /^-?\d[\d.:/]*$/.test(key) || NUMBER_WORDS.has(key);

export const isNumberWord = (key: string): boolean =>
  NUMBER_WORDS.has(key) || ORDINAL_WORDS.has(key);

const UNDER_A_HUNDRED: string[] = [];

/** Most numbers in a textbook are small, and each is spelt many times. */
export const cardinal = (value: number): string =>
  value < 100 ? (UNDER_A_HUNDRED[value] ??= toCardinal(value)) : toCardinal(value);

export function digitByDigit(digits: string): string[] {
  const said = [...digits].map((digit) => DIGITS[Number(digit)]).join(" ");
  return [said, said.replaceAll("zero", "oh"), said.replace(/\b(\w+) \1\b/g, "double $1")];
}

export function cardinals(digits: string): string[] {
  if (digits.length > MOST_DIGITS) return digitByDigit(digits);
  const value = Number(digits);
  if (value < 100) return [cardinal(value)];
  const ways = [cardinal(value), toCardinal(value, { and: true })];
  const inHundreds = value > 1000 && value < 10_000 && value % 100 === 0 && value % 1000 !== 0;
  return [
    ...new Set([...ways, ...ways.map((way) => way.replace(/^one /, "a "))]),
    ...(inHundreds ? [`${cardinal(value / 100)} hundred`] : []),
  ];
}

export function ordinals(digits: string): string[] {
  const value = Number(digits);
  if (value === 0 || digits.length > MOST_DIGITS) return [];
  const said = toOrdinal(value);
  if (value < 100) return [said];
  return [said, said.replace(/hundred /, "hundred and "), said.replace(/^one /, "")];
}

/** Years, clock times and room numbers are said in two halves: 19 05, 7 30. */
export function inHalves(first: number, second: number): string[] {
  if (second === 0) return [`${cardinal(first)} hundred`];
  const gaps = second < 10 ? ["oh", "o", "zero"] : [""];
  return inTurn([cardinal(first)], gaps, [cardinal(second)]);
}

export function years(digits: string): string[] {
  const value = Number(digits);
  const halves = value % 1000 === 0 ? [] : inHalves(Math.floor(value / 100), value % 100);
  return value % 1000 < 10 ? [...cardinals(digits), ...halves] : [...halves, ...cardinals(digits)];
}

/** A whole number or a decimal, as a quantity. */
export function amounts(figure: string): string[] {
  const [whole = "", ...decimals] = figure.split(".");
  if (decimals.length === 0) return cardinals(whole);
  const wholes = Number(whole) === 0 ? ["zero", "oh", "nought", ""] : cardinals(whole);
  const sayings = decimals.map(digitByDigit);
  const tails = [0, 1].map((way) => sayings.map((said) => `point ${said[way]}`).join(" "));
  const isHalf = Number(whole) > 0 && decimals.join() === "5";
  return inTurn(wholes, isHalf ? [...tails, "and a half"] : tails);
}

export function fractions(above: number, below: number): string[] {
  const parts = PARTS[below] ?? ordinals(String(below)).slice(0, 1);
  const over = inTurn([cardinal(above)], ["over", "out of"], [cardinal(below)]);
  if (above > 1) {
    const plurals = parts.map((part) => `${part.replace(/f$/, "ve")}s`);
    return [...inTurn([cardinal(above)], plurals), ...over];
  }
  const article = below === 8 ? "an" : "a";
  return [...inTurn(["one", article], parts), ...(below === 2 ? parts : []), ...over];
}
