import { wordSet } from "../word-set";
import { isNumber } from "./numbers";
import { isDeterminer, placeOf, type Place } from "./place";

/** Each unit's names, the usual one first. A star stands where the plural has its s. */
const UNITS = new Map(
  Object.entries({
    mm: "millimeter*",
    cm: "centimeter*",
    m: "meter*",
    km: "kilometer*",
    cm2: "square centimeter*",
    m2: "square meter*",
    km2: "square kilometer*",
    m3: "cubic meter*",
    in: "inch*",
    ft: "foot*",
    yd: "yard*",
    mi: "mile*",
    mg: "milligram*",
    g: "gram*",
    kg: "kilogram*|kilo*",
    t: "ton*",
    oz: "ounce*",
    lb: "pound*",
    lbs: "pound*",
    ml: "milliliter*",
    l: "liter*",
    gal: "gallon*",
    tsp: "teaspoon*",
    tbsp: "tablespoon*",
    sec: "second*",
    secs: "second*",
    min: "minute*",
    mins: "minute*",
    h: "hour*",
    hr: "hour*",
    hrs: "hour*",
    yr: "year*",
    yrs: "year*",
    mph: "mile* per hour|mile* an hour|M P H",
    kph: "kilometer* per hour|kilometer* an hour",
    "km/h": "kilometer* per hour|kilometer* an hour",
    "m/s": "meter* per second|meter* a second",
    cal: "calorie*",
    kcal: "kilocalorie*|calorie*",
    kb: "kilobyte*",
    mb: "megabyte*",
    gb: "gigabyte*",
    kw: "kilowatt*",
    "%": "percent|per cent",
    "°": "degree*",
    "°c": "degree* Celsius|degree* centigrade|degree* C",
    "°f": "degree* Fahrenheit|degree* F",
    $: "dollar*",
    "£": "pound*",
    "€": "euro*|euro",
    "₩": "won",
    "¥": "yen|yuan",
    "¢": "cent*",
    p: "pence|P",
  }),
);
/** These are no other word, so they need no number before them. */
const UNMISTAKABLE = wordSet("cm km kg ml mph km/h % ° °c °f $ £ € ₩ ¥");
const SPEAKS_OF_ONE = wordSet("1 -1 one a an per");

function inflect(name: string, isPlural: boolean): string {
  if (!isPlural) return name.replace("*", "");
  return name.replace("foot*", "feet").replace("inch*", "inches").replace("*", "s");
}

/** A unit's names after the amount at this place: "3 kilometers", but "a 3 kilometer walk". */
export function unitNames(unit: string, amount: string, place?: Place): string[] {
  const names = UNITS.get(unit)?.split("|") ?? [];
  const singular = names.map((name) => inflect(name, false));
  const plural = names.map((name) => inflect(name, true));
  if (SPEAKS_OF_ONE.has(amount)) return singular;
  if (!place?.next || !isDeterminer(place.previous)) return plural;
  return /^an?$/.test(place.previous) ? [...singular, ...plural] : [...plural, ...singular];
}

/** Ways to say a unit that is a word of its own, as in `3 km`. */
export function units(place: Place): string[] {
  const { word, words, index, previous } = place;
  if (/^(-?\d+)?°$/.test(previous) && /^[cf]$/.test(word.key)) {
    return [word.key === "c" ? "Celsius" : "Fahrenheit"];
  }
  if (!UNITS.has(word.key) || !(isNumber(previous) || UNMISTAKABLE.has(word.key))) return [];
  // Standing apart, these are seldom units: "put 3 in it", "2 T-shirts", "9 p m".
  const isLength = /^(tall|long|wide|high|deep|thick)$/.test(words[index + 1]?.key ?? "");
  const isInches =
    word.key === "in" && (words[index - 2]?.key === "ft" || (isLength && word.gapAfter === ". "));
  if (/^(in|t|p)$/.test(word.key) && !isInches) return [];
  const beforeAmount = placeOf(words, index - 1)?.previous ?? "";
  // "twenty-one km" is plural, though it ends in "one".
  const amount = isNumber(beforeAmount) ? "" : previous;
  const previousOfBoth = word.gapBefore === "-" ? "a" : beforeAmount;
  return unitNames(word.key, amount, { ...place, previous: previousOfBoth });
}
