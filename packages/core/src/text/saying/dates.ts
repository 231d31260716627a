import type { Word } from "../words";
import { cardinal, ordinals, years } from "./numbers";
import { inTurn, type Phrase, type Place } from "./place";

const MONTHS = `January February March April May June July August September October November
  December`.split(/\s+/);
const MONTH_BY_KEY = new Map([
  ["sept", "September"],
  ...MONTHS.flatMap((month) =>
    [month, month.slice(0, 3)].map((name) => [name.toLowerCase(), month] as const),
  ),
]);
const WITHIN_A_DATE = /^\.?\s*$/;

export const monthOf = (word?: Word): string | undefined => MONTH_BY_KEY.get(word?.key ?? "");

/** The day of the month that `5` or `5th` could be. */
export function dayOf(word?: Word): string | undefined {
  return /^(0?[1-9]|[12]\d|3[01])(?:st|nd|rd|th)?$/.exec(word?.key ?? "")?.[1];
}

const monthFirst = (month: string, day: string) => inTurn([month], ["", "the"], ordinals(day));
const dayFirst = (month: string, day: string) =>
  inTurn(["the", ""], ordinals(day), ["of"], [month]);

/** Ways to say a day that stands beside its month. */
export function days({ word, words, index, previous }: Place): string[] {
  const day = dayOf(word);
  if (!day) return [];
  const asWritten = /\d$/.test(word.key) ? [cardinal(Number(day))] : [];
  if (monthOf(words[index - 1]) && WITHIN_A_DATE.test(word.gapBefore)) {
    return [...inTurn(["", "the"], ordinals(day)), ...asWritten];
  }
  const hasOf = words[index + 1]?.key === "of";
  const month = words[index + (hasOf ? 2 : 1)];
  // In "all 5 may go" and "the 3 march on", they are verbs.
  const isVerb = /^(may|march)$/.test(month?.text ?? "") && !/^(on|the|is|it's)$/.test(previous);
  if (!monthOf(month) || !/^\s+$/.test(word.gapAfter)) return [];
  const articles = previous === "the" ? [""] : ["the", ""];
  const asDay = inTurn(articles, ordinals(day), hasOf ? [""] : ["of", ""]);
  return isVerb ? [...asWritten, ...asDay] : [...asDay, ...asWritten];
}

/** `May 5` is also "the fifth of May", and `5 May` is also "May fifth". */
export function reorderedDate({ word, words, index }: Place): Phrase | undefined {
  if (!WITHIN_A_DATE.test(word.gapAfter)) return undefined;
  const next = words[index + 1];
  const month = monthOf(word) ?? monthOf(next);
  const day = dayOf(word) ?? dayOf(next);
  if (!month || !day) return undefined;
  return { length: 2, ways: (monthOf(word) ? dayFirst : monthFirst)(month, day) };
}

/** Ways to say a date in figures: `5/12`, `12/25/2027`, or `2027-12-25` with the year first. */
export function datesInFigures(figures: string[]): string[] {
  const isYearFirst = figures[0]?.length === 4;
  const [first = "", second = "", year, ...others] = isYearFirst
    ? [...figures.slice(1), ...figures.slice(0, 1)]
    : figures;
  if (others.length > 0 || (year !== undefined && year.length !== 4)) return [];
  const orders = [[first, second], ...(isYearFirst ? [] : [[second, first]])];
  const dates = orders.flatMap(([monthNumber, day = ""]) => {
    const month = MONTHS[Number(monthNumber) - 1];
    return month && Number(day) <= 31 ? [...monthFirst(month, day), ...dayFirst(month, day)] : [];
  });
  return year ? inTurn(dates, years(year).slice(0, 2)) : dates;
}
