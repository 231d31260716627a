import { z } from "zod";
import { homeworkSchema } from "./assignments";
import { activityTypeSchema, daySchema, idSchema, instantSchema, scoreSchema } from "./common";
import { progressSchema } from "./progress";
import { quotedItemSchema } from "./textbooks";

export const reportAssignmentSchema = homeworkSchema.extend({
  activities: z.array(progressSchema),
  score: scoreSchema.nullable().describe("The mean of its finished activities."),
  late: z.boolean(),
});
export type ReportAssignment = z.infer<typeof reportAssignmentSchema>;

export const wrongItemSchema = z.object({
  id: idSchema,
  assignmentId: idSchema,
  activityType: activityTypeSchema,
  item: quotedItemSchema,
  answer: z.string(),
  score: scoreSchema,
  flagged: z.boolean().describe("A composition that differs from the model answer."),
  createdAt: instantSchema,
});
export type WrongItem = z.infer<typeof wrongItemSchema>;

export const hardSentenceSchema = z.object({
  sentenceId: idSchema,
  english: z.string(),
  averageScore: scoreSchema,
  failedTakes: z.int(),
});
export type HardSentence = z.infer<typeof hardSentenceSchema>;

export const trendPointSchema = z.object({ date: daySchema, score: scoreSchema });
export type TrendPoint = z.infer<typeof trendPointSchema>;

/** `GET /students/:id/report`. `limit` and `before` page its assignments. */
export const studentReportSchema = z.object({
  student: z.object({ id: idSchema, displayName: z.string() }),
  assignments: z.array(reportAssignmentSchema),
  wrongItems: z.array(wrongItemSchema),
  hardSentences: z.array(hardSentenceSchema),
  trend: z.array(trendPointSchema).describe("Oldest first."),
});
export type StudentReport = z.infer<typeof studentReportSchema>;
