import {
  BLANK_SEPARATOR,
  blankSpans,
  markDifferences,
  shouldBeSpeltOut,
  type ActivityType,
  type Differences,
} from "@english-homework/core";
import { useState } from "react";
import type { Item } from "@/types/homework";
import type { ItemViewProps } from "@/types/item-view";
import { markableOf } from "@/utils/homework/item-queue";
import { useSettled } from "./use-settled";

export type TypedAnswer = ReturnType<typeof useTypedAnswer>;

/** The fields of a typed item, from the first letter to the checked answer. */
export function useTypedAnswer(
  activityType: ActivityType,
  { item, draft, saveDraft, save, verdict, next, skip }: ItemViewProps<Item>,
) {
  const key = markableOf(item);
  const fieldCount = activityType === "fillBlank" ? blankSpans(key).length : 1;
  const [typed, setTyped] = useState(() =>
    Array.from({ length: fieldCount }, (_, index) => draft.typed?.[index] ?? ""),
  );
  const [sent, setSent] = useState<{ fields: string[]; differences: Differences }>();
  const [needsLetters, setNeedsLetters] = useState(false);
  const feedbackSeen = useSettled(sent !== undefined);
  const empty = typed.every((text) => text.trim() === "");

  async function check() {
    const given = { activityType, answer: typed.join(BLANK_SEPARATOR) };
    if (shouldBeSpeltOut(key, given)) return setNeedsLetters(true);
    if (!(await save({ answer: given.answer }))) return;
    const differences = markDifferences(key, given);
    // Of two quick calls the first is the one that is saved, so it is also the one that is shown.
    setSent((first) => first ?? { fields: typed, differences });
  }

  return {
    fields: sent?.fields ?? typed,
    empty,
    /** Digits were typed where the spelling of a number is asked for. */
    needsLetters,
    /** Given once the answer is on disk. */
    checked: sent && verdict && { ...verdict, ...sent.differences },
    check: () => void check(),
    next,
    skip,
    // A checked field ignores typing and stays editable, which keeps the keyboard up.
    type(index: number, text: string) {
      if (sent) return;
      const fields = typed.map((before, at) =>
        at === index ? text.replace(/\p{Cc}/gu, " ") : before,
      );
      setTyped(fields);
      setNeedsLetters(false);
      saveDraft({ typed: fields }).catch(console.warn);
    },
    /** Checks the answer, and goes on once its feedback has been on show for a moment. */
    enter() {
      if (feedbackSeen) next();
      else if (!sent && !empty) void check();
    },
  };
}
