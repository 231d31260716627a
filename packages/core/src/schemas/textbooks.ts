import { z } from "zod";
import { VOCAB_MODES } from "../teaching";
import { activityTypeSchema, idSchema } from "./common";

export const vocabModeSchema = z.enum(VOCAB_MODES);

const textFields = {
  english: z.string(),
  blankWordIndexes: z.array(z.int()),
  signedBlanks: z.array(z.int()).optional().describe("The blanks that hide a sign too."),
};
const alternativesSchema = z.array(z.string()).optional().describe("Other right English.");

const formerTextSchema = z.object({
  ...textFields,
  alternatives: alternativesSchema,
  translation: z.string().optional(),
});
export type FormerText = z.infer<typeof formerTextSchema>;

const acceptedAnswerKeySchema = z.object({ activityType: activityTypeSchema, answer: z.string() });
export type AcceptedAnswerKey = z.infer<typeof acceptedAnswerKeySchema>;

/** What an answer may be right by, besides the item's text. Empty lists are left out. */
const itemKeySchema = z.object({
  alternatives: alternativesSchema,
  formerTexts: z.array(formerTextSchema).optional().describe("Corrected since it was assigned."),
  accepted: z.array(acceptedAnswerKeySchema).optional(),
});
export type ItemKey = z.infer<typeof itemKeySchema>;

const itemFields = {
  id: idSchema,
  unitId: idSchema,
  audioPath: z.string().describe("Where the clip is served. It changes when the clip does."),
  ...itemKeySchema.shape,
};

export const sentenceSchema = z.object({ ...itemFields, ...textFields, translation: z.string() });
export type Sentence = z.infer<typeof sentenceSchema>;

export const vocabWordSchema = z.object({
  ...itemFields,
  term: z.string(),
  meaning: z.string(),
  vocabMode: vocabModeSchema.optional().describe("How the assignment asks it. Left out for cards."),
  choices: z.array(z.string()).optional().describe("For `choose`: its meaning among wrong ones."),
});
export type VocabWord = z.infer<typeof vocabWordSchema>;

/** A word or a sentence, as teachers' views quote it. */
export const quotedItemSchema = sentenceSchema.pick({
  id: true,
  english: true,
  translation: true,
  blankWordIndexes: true,
  signedBlanks: true,
});
export type QuotedItem = z.infer<typeof quotedItemSchema>;

export const clipQuerySchema = z.object({
  for: z
    .literal("later")
    .optional()
    .describe("Nobody is waiting to hear it. A clip that can't be made soon gets 503 busy."),
});

export const wordParamsSchema = z.object({
  id: idSchema,
  index: z.coerce.number().int().min(0).describe("Among the words that a score counts, from 0."),
});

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
