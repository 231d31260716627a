import { z } from "zod";
import { MAX_ANSWER_LENGTH, MAX_ATTEMPTS_PER_BATCH, MAX_ID_LENGTH } from "../limits";
import { REJECTIONS } from "../rejections";
import { SPEAKING_TAKES } from "../teaching";
import { activityTypeSchema, idSchema, instantSchema, textSchema } from "./common";
import { studentProgressSchema } from "./progress";

const answerSchema = textSchema(MAX_ANSWER_LENGTH);

export const attemptSchema = z.object({
  id: idSchema,
  assignmentId: idSchema,
  activityType: activityTypeSchema,
  itemId: idSchema,
  answer: answerSchema,
  recognisedText: answerSchema.nullish(),
  takes: z.array(answerSchema).max(SPEAKING_TAKES).nullish(),
  recordedAt: instantSchema
    .optional()
    .describe("When the best take was made, if before `createdAt`."),
  createdAt: instantSchema,
});
export type Attempt = z.infer<typeof attemptSchema>;

const malformedAttemptSchema = z
  .looseObject({ id: z.string().max(MAX_ID_LENGTH) })
  .describe("A malformed attempt is rejected by itself, so that those behind it go on.");

/** `POST /attempts` */
export const attemptBatchSchema = z.object({
  attempts: z.array(z.union([attemptSchema, malformedAttemptSchema])).max(MAX_ATTEMPTS_PER_BATCH),
  sentAt: instantSchema
    .optional()
    .describe("The sender's time, by the clock that stamped the attempts."),
});

export const attemptOutcomeSchema = z.object({
  id: z.string(),
  status: z.enum(["accepted", "duplicate", "rejected"]),
  code: z
    .string()
    .optional()
    .describe(`Why it was rejected: ${Object.keys(REJECTIONS).join(", ")}.`),
  reason: z.string().optional().describe("The same in English."),
});
export type AttemptOutcome = z.infer<typeof attemptOutcomeSchema>;

export const attemptReceiptSchema = z.object({
  results: z.array(attemptOutcomeSchema),
  progress: z.array(studentProgressSchema).describe("Each row that the batch concerns."),
});
export type AttemptReceipt = z.infer<typeof attemptReceiptSchema>;
