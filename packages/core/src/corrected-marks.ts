import type { AcceptedAnswerKey, ItemKey } from "./schemas";
import {
  FULL_MARKS,
  isAlternative,
  scoreAnswer,
  type GivenAnswer,
  type ScoredItem,
  type Verdict,
} from "./scoring";
import { isCardResponse, type ActivityType } from "./teaching";

/** An item's text, and all else that an answer to it may be right by. */
export type MarkableItem = ScoredItem & ItemKey;

/** Of equal marks, the first. */
export function bestMark<Mark extends Verdict>(first: Mark, ...others: Mark[]): Mark {
  const rankOf = ({ correct, score }: Verdict) => (correct ? 1000 : 0) + score;
  return others.reduce((best, mark) => (rankOf(mark) > rankOf(best) ? mark : best), first);
}

/** The texts that an answer is marked against: the present one, then any since corrected. */
export function textsOf({ accepted, formerTexts = [], ...text }: MarkableItem) {
  return [text, ...formerTexts.map((former) => ({ ...text, ...former }))] as const;
}

/** Where the student hears the English, other English is not right. */
function takesAlternatives(activityType: ActivityType): boolean {
  return activityType === "composition" || activityType === "vocab";
}

/** In composition an accepted answer is a model answer, so one close to it earns a score too. */
export function marksByAccepted(accepted: readonly AcceptedAnswerKey[], given: GivenAnswer) {
  const { activityType } = given;
  const [english, ...alternatives] = accepted.flatMap((model) =>
    model.activityType === activityType ? model.answer : [],
  );
  if (english === undefined) return [];
  const models = { english, blankWordIndexes: [], alternatives };
  if (activityType === "composition") return [scoreAnswer(models, given)];
  return isAlternative({ ...models, alternatives: [english, ...alternatives] }, given)
    ? [FULL_MARKS]
    : [];
}

/** The best mark that the item's text, its former texts or an accepted answer gives. */
export function markAnswer(item: MarkableItem, given: GivenAnswer): Verdict {
  const [text, ...formerTexts] = textsOf(item);
  const markAgainst = ({ alternatives, ...sentence }: typeof text) =>
    scoreAnswer(
      { alternatives: takesAlternatives(given.activityType) ? alternatives : [], ...sentence },
      given,
    );
  return bestMark(
    markAgainst(text),
    ...formerTexts.map(markAgainst),
    ...marksByAccepted(item.accepted ?? [], given),
  );
}

/** Only these can be accepted. A reading is passed for one student, and a card is not an answer. */
export function isTypedAnswer(given: GivenAnswer): boolean {
  return given.activityType !== "speaking" && !isCardResponse(given);
}

export function hasWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}
