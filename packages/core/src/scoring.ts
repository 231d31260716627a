import { roundedPercent } from "./percent";
import {
  DICTATION_PASS_SCORE,
  SPEAKING_PASS_SCORE,
  VOCAB_KNEW,
  type ActivityType,
} from "./teaching";
import { alignWords, type Alignment } from "./text/align";
import { BLANK_SEPARATOR, blankSpans, type BlankedSentence } from "./text/blanks";
import { normalise } from "./text/normalise";
import { markSpans, type Segment } from "./text/segments";

export interface Verdict {
  score: number;
  correct: boolean;
}

export interface GivenAnswer {
  activityType: ActivityType;
  answer: string;
  takes?: string[] | null;
}

function wordAccuracy({ matchedCount, reference }: Alignment): number {
  return roundedPercent(matchedCount, reference.length);
}

function passingAt(passScore: number, reference: string, answer: string): Verdict {
  const score = wordAccuracy(alignWords(reference, answer));
  return { score, correct: score >= passScore };
}

export function isSameText(a: string, b: string): boolean {
  return normalise(a) === normalise(b);
}

function checkBlanks(sentence: BlankedSentence, answer: string) {
  const given = answer.split(BLANK_SEPARATOR);
  return blankSpans(sentence).map((span, index) => ({
    ...span,
    matched: isSameText(sentence.english.slice(span.start, span.end), given[index] ?? ""),
  }));
}

export function scoreVocab(answer: string): Verdict {
  const correct = answer === VOCAB_KNEW;
  return { score: correct ? 100 : 0, correct };
}

export function scoreFillBlank(sentence: BlankedSentence, answer: string): Verdict {
  const blanks = checkBlanks(sentence, answer);
  const right = blanks.filter((blank) => blank.matched).length;
  return { score: roundedPercent(right, blanks.length), correct: right === blanks.length };
}

export function scoreDictation(reference: string, answer: string): Verdict {
  return passingAt(DICTATION_PASS_SCORE, reference, answer);
}

export function scoreComposition(reference: string, answer: string): Verdict {
  if (isSameText(reference, answer)) return { score: 100, correct: true };
  return { score: wordAccuracy(alignWords(reference, answer)), correct: false };
}

export function scoreTake(reference: string, recognisedText: string): Verdict {
  return passingAt(SPEAKING_PASS_SCORE, reference, recognisedText);
}

/** Scored by the best take; of equal takes, the earliest. */
export function scoreSpeaking(reference: string, takes: string[]) {
  const verdicts = takes.map((take) => scoreTake(reference, take));
  const score = Math.max(0, ...verdicts.map((verdict) => verdict.score));
  return {
    score,
    correct: verdicts.some((verdict) => verdict.correct),
    bestTakeIndex: verdicts.findIndex((verdict) => verdict.score === score),
    failedTakes: verdicts.filter((verdict) => !verdict.correct).length,
  };
}

/** What an attempt at a speaking item carries: every take, and the best one as its answer. */
export function speakingAnswer(reference: string, takes: string[]) {
  const best = takes[scoreSpeaking(reference, takes).bestTakeIndex] ?? "";
  return { answer: best, recognisedText: best, takes };
}

export function takesOf({ answer, takes }: GivenAnswer): string[] {
  return takes?.length ? takes : [answer];
}

/** Scores any activity's answer. For vocabulary the item is not read. */
export function scoreAnswer(item: BlankedSentence, given: GivenAnswer): Verdict {
  switch (given.activityType) {
    case "vocab":
      return scoreVocab(given.answer);
    case "fillBlank":
      return scoreFillBlank(item, given.answer);
    case "dictation":
      return scoreDictation(item.english, given.answer);
    case "composition":
      return scoreComposition(item.english, given.answer);
    case "speaking": {
      const { score, correct } = scoreSpeaking(item.english, takesOf(given));
      return { score, correct };
    }
  }
}

/** True when the words are the model answer's own, so only punctuation is left to blame. */
export function differsOnlyInPunctuation(reference: string, answer: string): boolean {
  const alignment = alignWords(reference, answer);
  const keysOf = (words: Alignment["answer"]) => words.map((word) => word.key).join(" ");
  return !isSameText(reference, answer) && keysOf(alignment.reference) === keysOf(alignment.answer);
}

/** The model answer, with each word marked that any of the answers missed. */
export function markMissedWords(
  item: BlankedSentence,
  activityType: ActivityType,
  answers: string[],
): Segment[] {
  if (activityType === "vocab") return markSpans(item.english, []);
  const checks = answers.map((answer) =>
    activityType === "fillBlank"
      ? checkBlanks(item, answer)
      : alignWords(item.english, answer).reference,
  );
  const missed = checks[0]?.filter((_, index) => checks.some((words) => !words[index]?.matched));
  return markSpans(item.english, missed ?? []);
}

/** The student's answer, with its wrong and extra words marked. */
export function markExtraWords(reference: string, answer: string): Segment[] {
  const extra = alignWords(reference, answer).answer.filter((word) => !word.matched);
  return markSpans(answer, extra);
}
