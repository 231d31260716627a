import { wordSet } from "../word-set";
import { dayOf, monthOf } from "./dates";
import { cardinal, cardinals, isNumber, ordinals } from "./numbers";
import { isCapitalised, isSentenceOpener, letterByLetter, type Place } from "./place";

const table = (entries: Record<string, string>) =>
  new Map(Object.entries(entries).map(([key, ways]) => [key, ways.split("|")]));

/** These are read the same wherever they stand. */
const ALWAYS = table({
  mr: "mister",
  mrs: "missus|missis",
  ms: "miz",
  mt: "mount",
  prof: "professor",
  capt: "captain",
  jr: "junior",
  sr: "senior",
  rd: "road",
  ave: "avenue",
  blvd: "boulevard",
  dept: "department",
  approx: "approximately",
  etc: "et cetera|etcetera",
  eg: "for example|E G",
  ie: "that is|I E",
  vs: "versus",
  pp: "pages",
  pm: "P M",
  sb: "somebody|someone",
  "sb's": "somebody's|someone's",
  sth: "something",
  tue: "Tuesday",
  tues: "Tuesday",
  thu: "Thursday",
  thur: "Thursday",
  thurs: "Thursday",
  fri: "Friday",
  "&": "and",
  "+": "plus|and",
  "=": "equals|is|is equal to",
  "@": "at",
  "×": "times|multiplied by|by",
  "÷": "divided by",
});
/** With their stops these are not initials. */
const WITH_STOPS = table({
  "s.o": "someone|somebody",
  "s.b": "somebody|someone",
  "s.t": "something",
});
const BEFORE_A_NUMBER = table({
  no: "number",
  p: "page",
  ch: "chapter",
  vol: "volume",
  apt: "apartment",
});
/** Each is also a word or a name, so it is a day only where a day is expected. */
const WEEKDAYS = table({ mon: "Monday", wed: "Wednesday", sat: "Saturday", sun: "Sunday" });
const BEFORE_A_WEEKDAY = wordSet("on every next last this from to until");
const BEFORE_OR_AFTER_A_NAME = table({ dr: "doctor|drive", st: "saint|street" });
const ROMAN = "II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI".split(" ");
const WEB_ENDINGS = wordSet("com net org edu gov co kr uk");

function titleOrStreet([title = "", street = ""]: string[], place: Place): string[] {
  const { word, words, index, previous } = place;
  const before = previous ? words[index - 1] : undefined;
  const opensSentence = index === 1 || /[.!?"]/.test(before?.gapBefore ?? "");
  const leadsName = /^\.?\s*$/.test(word.gapAfter) && isCapitalised(words[index + 1]);
  if (/^\d/.test(previous) || (isCapitalised(before) && !opensSentence)) {
    if (!leadsName) return [street];
    return isSentenceOpener(words[index + 1]) ? [street, title] : [title, street];
  }
  if (leadsName) return [title];
  return word.key === "dr" ? [title, street] : [street, title];
}

function calendarNames({ word, words, index, previous }: Place): string[] {
  const hasStop = word.gapAfter.startsWith(".");
  const [before, after] = [words[index - 1], words[index + 1]];
  const month = monthOf(word);
  if (month && month.toLowerCase() !== word.key) {
    const isDated = dayOf(before) ?? /^\d/.test(after?.key ?? "");
    const isAlsoAName = /^(jan|mar|jun)$/.test(word.key);
    return !isAlsoAName || isDated || (hasStop && previous === "in") ? [month] : [];
  }
  const isExpected = BEFORE_A_WEEKDAY.has(previous) || monthOf(after) !== undefined;
  return (hasStop && isCapitalised(word) && isExpected && WEEKDAYS.get(word.key)) || [];
}

function romanNumerals({ word, words, index, previous }: Place): string[] {
  const value = ROMAN.indexOf(word.text) + 2;
  if (value < 2 || word.text.length < 2 || !previous || !isCapitalised(words[index - 1])) return [];
  const ways = [`the ${ordinals(String(value))[0]}`, cardinal(value)];
  return /^(war|part|chapter|unit|act|book|level)$/.test(previous) ? ways.reverse() : ways;
}

/** Ways to say a title, a symbol, initials or any other short form. */
export function abbreviations(place: Place): string[] {
  const { word, words, index, previous, next } = place;
  const { key, text } = word;
  const known = ALWAYS.get(key) ?? WITH_STOPS.get(text);
  if (known) return known;
  const either = BEFORE_OR_AFTER_A_NAME.get(key);
  if (either) return titleOrStreet(either, place);
  if (key === "okay") return ["okay", "O K"];
  const isMorning = key === "am" && isNumber(previous) && !(text === "Am" && next === "i");
  if (text.includes(".") || isMorning) return [letterByLetter(text)];
  if (key === "x" && isNumber(previous) && isNumber(next)) return ["times", "by"];
  if (/^\.\s?\d/.test(word.gapAfter + words[index + 1]?.key) && BEFORE_A_NUMBER.has(key)) {
    return BEFORE_A_NUMBER.get(key) ?? [];
  }
  if (word.gapBefore === "." && (WEB_ENDINGS.has(text) || words[index - 1]?.key === "www")) {
    return [`dot ${text}`];
  }
  const [, letters, digits] = /^([a-z]+)(\d+)$/i.exec(text) ?? [];
  if (letters && digits) return cardinals(digits).map((number) => `${letters} ${number}`);
  return [...calendarNames(place), ...romanNumerals(place)];
}
