import { amounts, cardinal, cardinals, inHalves } from "./numbers";
import { inTurn, type Phrase, type Place } from "./place";
import { unitNames } from "./units";

const SMALL_CHANGE = new Map([
  ["$", ["cent", "cents"]],
  ["€", ["cent", "cents"]],
  ["£", ["penny", "pence"]],
]);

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
