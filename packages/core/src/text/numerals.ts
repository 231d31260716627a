const UNDER_TWENTY = (
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen " +
  "fifteen sixteen seventeen eighteen nineteen"
).split(" ");
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const SCALES = [
  [1e9, "billion"],
  [1e6, "million"],
  [1e3, "thousand"],
  [1e2, "hundred"],
] as const;
const IRREGULAR_ORDINALS: Record<string, string> = {
  one: "first",
  two: "second",
  three: "third",
  five: "fifth",
  eight: "eighth",
  nine: "ninth",
  twelve: "twelfth",
};
const SYMBOL_WORDS: Record<string, string[]> = {
  $: ["dollars", "dollar"],
  "£": ["pounds", "pound"],
  "€": ["euros", "euro"],
  "₩": ["won"],
  "%": ["percent"],
};
const MAX_NUMERAL_LENGTH = 15;

function cardinal(value: number, withAnd = false): string {
  const scale = SCALES.find(([size]) => value >= size);
  if (!scale) {
    if (value < 20) return `${UNDER_TWENTY[value]}`;
    return `${TENS[Math.floor(value / 10) - 2]}${value % 10 ? ` ${cardinal(value % 10)}` : ""}`;
  }
  const [size, name] = scale;
  const head = `${cardinal(Math.floor(value / size), withAnd)} ${name}`;
  const rest = value % size;
  if (rest === 0) return head;
  return `${head}${withAnd && rest < 100 ? " and" : ""} ${cardinal(rest, withAnd)}`;
}

function cardinals(value: number): string[] {
  const forms = [cardinal(value), cardinal(value, true)];
  return value < 100 ? forms : [...forms, ...forms.map((form) => form.replace(/^one /, "a "))];
}

function ordinal(words: string): string {
  return words.replace(
    /\w+$/,
    (last) => IRREGULAR_ORDINALS[last] ?? `${last.replace(/y$/, "ie")}th`,
  );
}

function digitByDigit(digits: string): string {
  return [...digits].map((digit) => cardinal(Number(digit))).join(" ");
}

/** Years, clock times and room numbers are said in two halves: 19 05, 7 30. */
function inHalves(first: number, second: number, whenRound: string): string {
  if (second === 0) return `${cardinal(first)} ${whenRound}`;
  return `${cardinal(first)} ${second < 10 ? "oh " : ""}${cardinal(second)}`;
}

function wholeNumber(digits: string): string[] {
  const value = Number(digits);
  if (digits.length < 3) return cardinals(value);
  const spelled = digitByDigit(digits);
  const forms = [...cardinals(value), spelled, spelled.replaceAll("zero", "oh")];
  if (digits.length > 4) return forms;
  return [...forms, inHalves(Math.floor(value / 100), value % 100, "hundred")];
}

function waysToSay(numeral: string): string[] {
  const [, digits, mark, rest = ""] = /^(\d+)(st|nd|rd|th|[.:])?(\d*)$/.exec(numeral) ?? [];
  if (!digits) return [];
  const value = Number(digits);
  if (!mark) return [digits, ...wholeNumber(digits)];
  if (mark === ".") return [`${cardinal(value)} point ${digitByDigit(rest)}`];
  if (mark !== ":") return rest ? [] : cardinals(value).map(ordinal);
  const time = inHalves(value, Number(rest), "o'clock");
  return Number(rest) === 0 ? [time, cardinal(value), `${value} o'clock`] : [time];
}

/** The runs of words that say a numeral. A sign beside it, as in $5 or 5%, may be said too. */
export function spellingsOf(key: string, signBefore = "", signAfter = ""): string[][] {
  if (!/^\d/.test(key) || key.length > MAX_NUMERAL_LENGTH) return [];
  const bare = waysToSay(key.replaceAll(",", ""));
  const units = SYMBOL_WORDS[signBefore] ?? SYMBOL_WORDS[signAfter] ?? [];
  const withUnit = units.flatMap((unit) => bare.map((form) => `${form} ${unit}`));
  return [...new Set([...bare, ...withUnit])].map((form) => form.split(" "));
}
