import type { Word } from "@english-homework/core";
import { compareParts, type ComparedPart } from "./compare-parts";
import { featuresFor, type Features } from "./features";
import { isInDictionary } from "./likeness";
import type { Listening, PartEvidence } from "./listener";
import { tokensOf } from "./tokens";

/** Two or more syllables of romanised Korean. A last `e` is more likely English, as in "bike". */
const ROMANISED =
  /^(?:(?:[cs]h|[bdghjklmnprst])?[wy]?(?:ae|eo|eu|[aeiou])(?:ng|[klmnpt])?){2,}(?<!e)$/i;
const RARE_PRIOR = -14;

export interface ExaminedPart extends ComparedPart, PartEvidence {
  /** A name or loanword that the model can't be expected to write, however well it is said. */
  isForeign: boolean;
  features: Features;
}

export interface Examined {
  parts: ExaminedPart[];
  added: Word[][];
}

/** The dictionary has a few Korean words, such as "kimchi", that the model has hardly met. */
function isForeign({ inWords, prior }: ComparedPart & PartEvidence): boolean {
  if (!isInDictionary(inWords)) return true;
  return prior <= RARE_PRIOR && tokensOf(inWords).length > 1 && ROMANISED.test(inWords);
}

/** Everything about a take that its words are judged on. It must have had speech. */
export function examine(sentence: string, { transcript, evidence }: Listening): Examined {
  const { parts, added } = compareParts(sentence, transcript);
  const known = parts.map((part, at) => {
    const word = { logProbability: -Infinity, prior: 0, entropy: 0, ...part, ...evidence[at] };
    return { ...word, isForeign: isForeign(word) };
  });
  const judged = known.filter((part) => !part.isForeign);
  const featuresOf = featuresFor(judged, sentence, transcript);
  return { added, parts: known.map((part) => ({ ...part, features: featuresOf(part) })) };
}
