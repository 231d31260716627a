import { BLANK_SEPARATOR, type ActivityType } from "@english-homework/core";
import { answers } from "@/constants/wording/classes";

/** A wrong answer as a teacher reads it. Fill-blank answers are quoted blank by blank. */
export function quoteAnswer(activityType: ActivityType, answer: string): string {
  if (activityType === "vocab") return answers.unknownWord;
  if (answer.trim() === "") return answers.blank;
  const parts = activityType === "fillBlank" ? answer.split(BLANK_SEPARATOR) : [answer];
  return parts.map((part) => answers.quoted(part.trim() || "…")).join(", ");
}
