import { wordSet } from "../word-set";
import { datesInFigures, dayOf, days, monthOf } from "./dates";
import { currencyOf, money } from "./money";
import { amounts, cardinals, digitByDigit, fractions, inHalves, ordinals, years } from "./numbers";
import { inTurn, isDeterminer, letterByLetter, type Phrase, type Place } from "./place";
import { times } from "./times";
import { unitNames } from "./units";

const NUMERAL = /^(-?)([$£€₩¥#\\]?)(\d+(?:[.:/]\d+)*)(.*)$/;
const AFTER_A_TIME = /^([ap]\.?m|o'clock)$/;
const BEFORE_A_YEAR = wordSet("in since until till from to year of by before after around and");
const BEFORE_A_CODE = wordSet("call dial code extension flight");
const BEFORE_A_ROOM = wordSet("room bus apartment route gate");
const SCALES = new Map(Object.entries({ k: "thousand", m: "million", bn: "billion" }));
const PHONE_NUMBER = /^(\d{1,4}-){2,}\d{3,4}$|^\d{3}-\d{4}$/;

function partsOf(key: string) {
  const [, minus, sign = "", figure, suffix = ""] = NUMERAL.exec(key) ?? [];
  if (!figure) return undefined;
  return { minus, sign, figure, suffix, currency: currencyOf(sign) ?? currencyOf(suffix) };
}

/** What two numerals must share to be the same. `$12.50`, `12:50` and `1250` can all be "twelve fifty". */
export function valueOf(key: string): string | undefined {
  const parts = partsOf(key);
  if (!parts || /\/|[a-z]{3}/.test(key)) return undefined;
  const { figure, suffix, currency = "" } = parts;
  if (suffix === "¢") return `${Number(figure) / 100}$`;
  return `${parseFloat(figure.replace(":", "."))}${suffix.startsWith("°") ? suffix : currency}`;
}

/** The numbers that hyphens join to this one, itself included. */
function hyphenatedRun({ words, index }: Place): string[] {
  const isJoined = (at: number) =>
    words[at]?.gapAfter === "-" && /^\d+$/.test(`${words[at]?.key}${words[at + 1]?.key}`);
  let [first, last] = [index, index];
  while (index - first < 4 && isJoined(first - 1)) first--;
  while (last - index < 4 && isJoined(last)) last++;
  return words.slice(first, last + 1).map((word) => word.key);
}

function isYear({ word, words, index, previous, next }: Place): boolean {
  if (!/^(1\d|20)\d\d$/.test(word.text)) return false;
  const isInDate =
    monthOf(words[index - 1]) ?? (dayOf(words[index - 1]) && monthOf(words[index - 2]));
  const isCount = /^(won|yen|people|km|kg|m)$|[^sa]s$/.test(next) && !/^(is|his)$/.test(next);
  return (
    Boolean(isInDate) || (!isCount && (BEFORE_A_YEAR.has(previous) || Number(word.text) > 1400))
  );
}

function wholeNumbers(digits: string, place: Place): string[] {
  const { word, previous } = place;
  const counted = cardinals(digits);
  if (digits === "0") return [...counted, "oh", "nought"];
  // After "the" or "my", a hundred needs no "one".
  if (isDeterminer(previous)) counted.push(...counted.map((way) => way.replace(/^one (?=.)/, "")));
  if (word.text.includes(",")) return counted;

  const spelled = digitByDigit(digits);
  const isCode =
    digits.startsWith("0") ||
    PHONE_NUMBER.test(hyphenatedRun(place).join("-")) ||
    (digits.length > 2 && BEFORE_A_CODE.has(previous));
  const value = Number(digits);
  const hasHalves = /^[1-9]\d{2,3}$/.test(digits) && value % 100 !== 0;
  const halves = hasHalves ? inHalves(Math.floor(value / 100), value % 100) : [];
  if (isCode) return [...spelled, ...counted, ...halves];
  if (digits.length < 3) return counted;
  if (isYear(place)) return years(digits);
  if (BEFORE_A_ROOM.has(previous)) return [...halves, ...counted, ...spelled];
  return value % 100 === 0 ? counted : [...counted, ...halves, ...spelled];
}

function withSlashes(figures: string[], place: Place): string[] {
  const { words, index, previous } = place;
  // Only whole numbers make a fraction or a date.
  if (figures.some((figure) => /\D/.test(figure))) {
    return [figures.map((figure) => bareFigures(figure, place, "")[0]).join(" ")];
  }
  const [above = 0, below = 0] = figures.map(Number);
  const isEverydayFraction = figures.length === 2 && above < below && below <= 4;
  const dates = isEverydayFraction && previous !== "on" ? [] : datesInFigures(figures);
  const inOrder = figures.map((figure) => cardinals(figure)[0]).join(" ");
  if (figures.length > 2 || above === 0 || above >= below || below > 1000)
    return [...dates, inOrder];
  const parts = fractions(above, below);
  if (/^\d+$/.test(words[index - 1]?.key ?? "") && previous) {
    return [...inTurn(["and"], above === 1 ? [...parts].sort() : parts), ...parts];
  }
  return previous === "on" ? [...dates, ...parts] : [...parts, ...dates];
}

function bareFigures(figure: string, place: Place, follower: string): string[] {
  if (figure.includes("/")) return withSlashes(figure.split("/"), place);
  const isQualified = AFTER_A_TIME.test(follower);
  const asTime = times(figure, isQualified);
  if (figure.includes(":")) {
    const sides = figure.split(":").map((side) => amounts(side)[0]);
    return asTime.length > 0 ? asTime : [sides.join(" to "), sides.join(" ")];
  }
  if (!figure.includes(".")) return wholeNumbers(figure, place);
  const isTime = isQualified || place.previous === "at";
  return isTime ? [...asTime, ...amounts(figure)] : [...amounts(figure), ...asTime];
}

/** `5'6"` is a height. After any other number, the apostrophe is silent. */
function withApostrophe(figure: string, rest: string, place: Place): string[] {
  if (!/^\d$/.test(figure) || !/^(\d|1[01])$/.test(rest)) {
    return inTurn(bareFigures(figure, place, ""), [rest]);
  }
  return inTurn(cardinals(figure), ["foot", "feet", ""], cardinals(rest), [
    "",
    ...unitNames("in", rest),
  ]);
}

function withSuffix(figure: string, suffix: string, place: Place): string[] {
  const isWhole = /^\d+$/.test(figure);
  if (isWhole && /^(st|nd|rd|th)$/.test(suffix)) {
    const said = ordinals(figure);
    // "1th" is a mistake, not a way to write "first".
    return said[0]?.endsWith(suffix) ? said : [];
  }
  if (isWhole && /^\d{1,3}0'?s$/.test(figure + suffix)) {
    const decades = figure.length === 4 ? years(figure) : cardinals(figure);
    return decades.map((decade) => `${decade.replace(/y$/, "ie")}s`);
  }
  if (suffix.startsWith("'")) return withApostrophe(figure, suffix.slice(1), place);
  const names =
    place.word.text.endsWith("G") && suffix === "g" ? [] : unitNames(suffix, figure, place);
  if (names.length === 0) {
    const said = /^([ap]\.?m|[a-z])$/.test(suffix) ? letterByLetter(suffix) : suffix;
    return inTurn(bareFigures(figure, place, suffix), [said]);
  }
  // The scale of a temperature often goes unsaid.
  if (/^°./.test(suffix)) names.push(...unitNames("°", figure, place));
  return inTurn(/[:/]/.test(figure) ? bareFigures(figure, place, "") : amounts(figure), names);
}

/** What the mark between two numbers says: `3-5` is "three to five". */
function linkBefore(place: Place): string[] {
  const { word, words, index } = place;
  if (!/^ ?[-~] ?$/.test(word.gapBefore) || !partsOf(words[index - 1]?.key ?? "")) return [""];
  if (words.slice(index, index + 6).some(({ key }) => key === "=")) return ["minus"];
  const run = hyphenatedRun(place);
  return run.length > 2 || PHONE_NUMBER.test(run.join("-")) ? [""] : ["to", ""];
}

/** Ways to say a word written in figures, with whatever sign or unit it carries. */
export function numerals(place: Place): string[] {
  const parts = partsOf(place.word.key);
  if (!parts) return [];
  const { minus, sign, figure, suffix, currency } = parts;
  let ways = days(place);
  if (currency && /^[\d.]+$/.test(figure)) {
    const scale = SCALES.get(suffix);
    ways = scale
      ? inTurn(amounts(figure), [scale], unitNames(currency, "", place))
      : inTurn(money(currency, figure, place), [sign ? suffix.replace(/^'/, "") : ""]);
  } else if (ways.length === 0) {
    ways = suffix ? withSuffix(figure, suffix, place) : bareFigures(figure, place, place.next);
  }
  if (sign === "#") ways = inTurn(["number"], ways);
  if (minus) ways = [...inTurn(["minus", "negative"], ways), ...inTurn(ways, ["below zero"])];
  return inTurn(linkBefore(place), ways);
}

/** `2027-05-05`, whose three numbers are three words. */
export function hyphenatedDate(place: Place): Phrase | undefined {
  if (!/^\d{4}$/.test(place.word.key) || place.word.gapBefore === "-") return undefined;
  const run = hyphenatedRun(place);
  const ways = run.length === 3 ? datesInFigures(run) : [];
  return ways.length > 0 ? { length: 3, ways } : undefined;
}
