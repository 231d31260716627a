import { z } from "zod";
import { oneOf, requiredText } from "../sheets/cell-schemas";
import { MAX_NAME_LENGTH } from "../sheets/limits";
import { readBlankMarks } from "@english-homework/core";

/** Leaves a student room to type more than the sentence within the limit on an answer. */
const MAX_ITEM_LENGTH = 400;

const row = z
  .object({
    textbook: requiredText(MAX_NAME_LENGTH),
    unit: requiredText(MAX_NAME_LENGTH),
    type: oneOf(["word", "sentence"]),
    english: requiredText(MAX_ITEM_LENGTH).regex(
      /[a-z\d]/i,
      "has no English in it. Are english and translation swapped?",
    ),
    translation: requiredText(MAX_ITEM_LENGTH),
    audio: z.string(),
  })
  .transform((cells, context) => {
    if (cells.type === "word") return { ...cells, blankWordIndexes: [] };
    const sentence = readBlankMarks(cells.english);
    if ("english" in sentence) return { ...cells, ...sentence };
    context.addIssue(`english ${sentence.cause}`);
    return z.NEVER;
  });

export const textbookFormat = {
  required: ["textbook", "unit", "type", "english", "translation"],
  optional: ["audio"],
  row,
};

export type TextbookRow = z.output<typeof row> & { line: number };
