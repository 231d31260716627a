import { z } from "zod";
import { MAX_ALTERNATIVES, MAX_ANSWER_LENGTH, MAX_ITEM_LENGTH } from "../limits";
import { activityTypeSchema, idSchema, instantSchema, textSchema } from "./common";
import { quotedItemSchema, sentenceSchema, vocabWordSchema } from "./textbooks";

/** The answer that a teacher accepts, or keeps as wrong. */
export const judgedAnswerSchema = z.object({
  activityType: activityTypeSchema,
  itemId: idSchema,
  answer: textSchema(MAX_ANSWER_LENGTH),
});
export type JudgedAnswer = z.infer<typeof judgedAnswerSchema>;

export const correctionReceiptSchema = z.object({ id: idSchema });

export const acceptedAnswerSchema = z.object({
  id: idSchema,
  activityType: activityTypeSchema,
  item: quotedItemSchema,
  answer: z.string(),
  identity: z
    .string()
    .describe("The same for copies of one answer, accepted in several assignments."),
  acceptedBy: z.object({ id: idSchema, displayName: z.string() }),
  createdAt: instantSchema,
});
export type AcceptedAnswer = z.infer<typeof acceptedAnswerSchema>;

/** One answer, as any number of students gave it to one item. */
export const answerGroupSchema = z.object({
  answer: z.string(),
  studentIds: z.array(idSchema),
  assignmentIds: z.array(idSchema).describe("Those in which it was given."),
});
export type AnswerGroup = z.infer<typeof answerGroupSchema>;

export const flaggedAnswerSchema = answerGroupSchema.extend({ item: quotedItemSchema });
export type FlaggedAnswer = z.infer<typeof flaggedAnswerSchema>;

export const flaggedAnswersSchema = z.object({
  total: z.int().describe("How many are waiting, those past `limit` included."),
  answers: z.array(flaggedAnswerSchema).describe("Commonest first."),
});
export type FlaggedAnswers = z.infer<typeof flaggedAnswersSchema>;

export const assignedItemsSchema = z.object({
  title: z.string(),
  words: z.array(vocabWordSchema),
  sentences: z.array(sentenceSchema),
});

const itemTextSchema = textSchema(MAX_ITEM_LENGTH).trim().min(1);

export const itemChangeSchema = z.object({
  english: itemTextSchema.optional().describe("Without brackets, blanks follow their words."),
  translation: itemTextSchema.optional(),
  alternatives: z.array(itemTextSchema).max(MAX_ALTERNATIVES).optional(),
});
export type ItemChange = z.infer<typeof itemChangeSchema>;
