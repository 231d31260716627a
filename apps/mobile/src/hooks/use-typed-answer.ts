import { BLANK_SEPARATOR, type Sentence } from "@english-homework/core";
import { useState } from "react";
import type { ItemViewProps } from "@/types/item-view";

export type TypedAnswer = ReturnType<typeof useTypedAnswer>;

/** The fields of a typed item, from the first letter to the checked answer. */
export function useTypedAnswer(
  { draft, saveDraft, save, next }: ItemViewProps<Sentence>,
  fieldCount = 1,
) {
  const [typed, setTyped] = useState(() =>
    Array.from({ length: fieldCount }, (_, index) => draft.typed?.[index] ?? ""),
  );
  const [sent, setSent] = useState<string[]>();
  const empty = typed.every((text) => text.trim() === "");

  async function check() {
    // Of two quick calls the first is the one that is saved, so it is also the one that is shown.
    if (await save({ answer: typed.join(BLANK_SEPARATOR) })) setSent((first) => first ?? typed);
  }

  return {
    fields: sent ?? typed,
    empty,
    /** The answer, once it is on disk. */
    checked: sent?.join(BLANK_SEPARATOR),
    check: () => void check(),
    next,
    // A checked field ignores typing and stays editable, which keeps the keyboard up.
    type(index: number, text: string) {
      if (sent) return;
      const fields = typed.map((before, at) =>
        at === index ? text.replace(/\p{Cc}/gu, " ") : before,
      );
      setTyped(fields);
      saveDraft({ typed: fields }).catch(console.warn);
    },
    /** Checks the answer, and the second time goes on. */
    enter() {
      if (sent) next();
      else if (!empty) void check();
    },
  };
}
