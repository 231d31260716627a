import { z } from "zod";
import { idSchema } from "./common";

const itemFields = {
  id: idSchema,
  unitId: idSchema,
  audioPath: z.string().describe("Where the clip is served. It changes when the clip does."),
};

export const sentenceSchema = z.object({
  ...itemFields,
  english: z.string(),
  translation: z.string(),
  blankWordIndexes: z.array(z.int()),
});
export type Sentence = z.infer<typeof sentenceSchema>;

export const vocabWordSchema = z.object({ ...itemFields, term: z.string(), meaning: z.string() });
export type VocabWord = z.infer<typeof vocabWordSchema>;

/** A word or a sentence, as teachers' views quote it. */
export const quotedItemSchema = sentenceSchema.pick({
  id: true,
  english: true,
  translation: true,
  blankWordIndexes: true,
});
export type QuotedItem = z.infer<typeof quotedItemSchema>;

export const unitSchema = z.object({
  id: idSchema,
  order: z.int(),
  title: z.string(),
  wordCount: z.int(),
  sentenceCount: z.int(),
});
export type Unit = z.infer<typeof unitSchema>;

/** An entry of `GET /textbooks`. */
export const textbookSchema = z.object({
  id: idSchema,
  title: z.string(),
  units: z.array(unitSchema),
});
export type Textbook = z.infer<typeof textbookSchema>;
