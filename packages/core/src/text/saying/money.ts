import { amounts, cardinal, cardinals, inHalves } from "./numbers";
import { inTurn, placeOf, type Phrase, type Place } from "./place";
import { unitNames } from "./units";

const SMALL_CHANGE = new Map([
  ["$", ["cent", "cents"]],
  ["€", ["cent", "cents"]],
  ["£", ["penny", "pence"]],
]);

const DOLLAR_COUNTRIES = new Map(
  Object.entries({
    US: "U S",
    A: "Australian",
    AU: "Australian",
    C: "Canadian",
    CA: "Canadian",
    NZ: "New Zealand",
    HK: "Hong Kong",
    S: "Singapore",
  }),
);

/** Korean keyboards type the won sign as a backslash. */
export const currencyOf = (sign: string): string | undefined =>
  /^[$£€₩¥]$/.exec(sign === "\\" ? "₩" : sign)?.[0];

export function money(currency: string, figure: string, place: Place): string[] {
  const inFull = (amount: string) =>
    inTurn(amount === "1" ? ["one", "a"] : amounts(amount), unitNames(currency, amount, place));
  const [, whole, change] = /^(\d{1,12})\.(\d\d)$/.exec(figure) ?? [];
  const coins = SMALL_CHANGE.get(currency);
  if (!whole || !coins) return inFull(figure);
  const count = Number(change);
  if (count === 0) return [...inFull(whole), ...inFull(figure)];

  const inCoins = `${cardinal(count)} ${coins[count === 1 ? 0 : 1]}`;
  if (Number(whole) === 0) return [inCoins, ...inFull(figure)];
  return [
    ...inTurn(inFull(whole), [`and ${inCoins}`, inCoins, cardinal(count)]),
    ...(count < 10 ? inHalves(Number(whole), count) : inTurn(cardinals(whole), [cardinal(count)])),
    ...inFull(figure),
  ];
}

/** In `$5 million`, the currency is said last. */
export function largeSum({ word, next, ...place }: Place): Phrase | undefined {
  if (!/^(thousand|[mb]illion|trillion)$/.test(next)) return undefined;
  const currency = currencyOf(word.key.charAt(0));
  const figure = word.key.slice(1);
  if (!currency || !/^\d+(\.\d+)?$/.test(figure)) return undefined;
  const after = place.words[place.index + 2]?.key ?? "";
  const names = unitNames(currency, "", { ...place, word, next: after });
  return {
    length: 2,
    ways: inTurn(figure === "1" ? ["one", "a"] : amounts(figure), [next], names),
  };
}

/** In `US$5`, the country is said after the amount. */
export function countrysDollars({ word, words, index }: Place): Phrase | undefined {
  const country = DOLLAR_COUNTRIES.get(word.text);
  const sum = placeOf(words, index + 1);
  const figure = /^\$(\d+(?:\.\d+)?)$/.exec(sum?.word.key ?? "")?.[1];
  if (!country || !sum || !figure || word.gapAfter !== "") return undefined;
  const { length, ways } = largeSum(sum) ?? { length: 1, ways: money("$", figure, sum) };
  return {
    length: length + 1,
    ways: [...ways.map((way) => way.replace("dollar", `${country} dollar`)), ...ways],
  };
}
