import { BLANK_SEPARATOR, isCardResponse, type ActivityType } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { formatList } from "@/utils/wording";

/** A wrong answer as a teacher reads it. Fill-blank answers are quoted blank by blank. */
export function quoteAnswer(activityType: ActivityType, answer: string): string {
  if (isCardResponse({ activityType, answer })) return t`Didn't know at first`;
  if (answer.trim() === "") return t`No answer`;
  const parts = activityType === "fillBlank" ? answer.split(BLANK_SEPARATOR) : [answer];
  return formatList(parts.map((part) => t`“${{ answer: part.trim() || "…" }}”`));
}
