import {
  MAX_ALTERNATIVES,
  MAX_ITEM_LENGTH,
  MAX_NAME_LENGTH,
  readBlankMarks,
} from "@english-homework/core";
import { z } from "zod";
import { IN_SLASHES, ipaPhones } from "../../voice/pronounce/ipa";
import { oneOf, optionalText, requiredText } from "../spreadsheets/cell-schemas";

const alternatives = optionalText(MAX_ALTERNATIVES * MAX_ITEM_LENGTH)
  // Brackets come along when a sentence is copied from the cell beside it.
  .transform((cell) => cell.replace(/[[\]［］]/g, "").split(/[|｜]/))
  .transform((parts) => [...new Set(parts.map((part) => part.trim()).filter(Boolean))])
  .refine((list) => list.length <= MAX_ALTERNATIVES, `lists more than ${MAX_ALTERNATIVES}`)
  .refine(
    (list) => list.every((text) => text.length <= MAX_ITEM_LENGTH),
    `has one longer than ${MAX_ITEM_LENGTH} characters. Separate them with |`,
  )
  .refine((list) => list.every((text) => /[a-z\d]/i.test(text)), "has one with no English in it");

const sayAs = optionalText(MAX_ITEM_LENGTH)
  .refine(
    (cell) => [...cell.matchAll(IN_SLASHES)].every(([, ipa = ""]) => ipaPhones(ipa)),
    "has phonetics that can't be read. Write one word between each pair of slashes, as in /riːd/",
  )
  .refine(
    (cell) => !/(?![a-z])\p{L}/iu.test(cell.replace(IN_SLASHES, "").normalize("NFD")),
    "must be in English letters, with any phonetics between slashes, as in /riːd/",
  );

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
    alternatives,
    sayAs,
    audio: z.string(),
  })
  .transform((cells, context) => {
    if (cells.type === "word") return { ...cells, blankWordIndexes: [], signedBlanks: [] };
    const sentence = readBlankMarks(cells.english);
    if ("english" in sentence) return { ...cells, ...sentence };
    context.addIssue(`english ${sentence.cause}`);
    return z.NEVER;
  });

export const textbookFormat = {
  required: ["textbook", "unit", "type", "english", "translation"],
  optional: ["alternatives", "sayAs", "audio"],
  row,
};

export type TextbookRow = z.output<typeof row> & { line: number };
