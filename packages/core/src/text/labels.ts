import { wordSet } from "./word-set";

const SENTENCE_START = String.raw`(^\s*|[.!?/]["')]?\s*|\n\s*|\s(?=[A-Z]\d?\s?:))`;
const LABEL = new RegExp(
  String.raw`${SENTENCE_START}(?:([A-Z]\d?)\s?:(?=\s*\S)|((?:(?:Mrs?|Ms|Dr)\.? )?[A-Z][a-z]+(?:-[A-Za-z]+)?):(?=\s*["'A-Z]))`,
  "g",
);

/** These open a sentence with a colon, and are part of it. */
const NOT_SPEAKERS = wordSet(`address age answer attention caution danger date example first hint
  listen look name note notice place price question remember rule second step subject time tip title
  warning`);

/** The speakers named in a line of dialogue, as in `A: Hello. B: Hi.`, in lower case. */
export function labelsIn(text: string): string[] {
  if (!text.includes(":")) return [];
  return [...text.matchAll(LABEL)]
    .map(([, , letter, name]) => (letter ?? name ?? "").toLowerCase())
    .filter((label) => !NOT_SPEAKERS.has(label));
}

/** Puts spaces over the speakers' labels, so that everything else keeps its place. */
export function withoutLabels(text: string, speakers: readonly string[]): string {
  if (speakers.length === 0) return text;
  const names = speakers.join("|").replaceAll(".", "\\.?");
  return text.replace(new RegExp(String.raw`\b(?:${names})\s?:`, "gi"), (label) =>
    " ".repeat(label.length),
  );
}
