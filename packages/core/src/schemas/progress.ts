import { z } from "zod";
import { activityTypeSchema, idSchema, instantSchema, scoreSchema } from "./common";

export const progressStatusSchema = z.enum(["notStarted", "inProgress", "done"]);
export type ProgressStatus = z.infer<typeof progressStatusSchema>;

export const progressSchema = z.object({
  id: z.string(),
  studentId: idSchema,
  assignmentId: idSchema,
  activityType: activityTypeSchema,
  itemsDone: z.int(),
  itemsTotal: z.int(),
  score: scoreSchema.nullable().describe("Null until the activity is done."),
  status: progressStatusSchema,
  updatedAt: instantSchema.describe("The last answer's time, or the assignment's before any."),
  late: z.boolean(),
  revision: z.int().describe("Rises with each change of the row."),
  wrongStreak: z.int().describe("How many of the latest counted answers in a row were wrong."),
});
export type Progress = z.infer<typeof progressSchema>;

export const itemResultSchema = z.object({
  itemId: idSchema,
  score: scoreSchema,
  correct: z.boolean(),
  done: z.boolean().describe("False only for a word that is not known yet."),
  accepted: z
    .object({ answer: z.string().optional() })
    .optional()
    .describe("Present when it is right because a teacher said so. A reading has no `answer`."),
});
export type ItemResult = z.infer<typeof itemResultSchema>;

/** Progress with each answered item's counted result. Also the reply to `PUT /progress/:id`. */
export const studentProgressSchema = progressSchema.extend({ results: z.array(itemResultSchema) });
export type StudentProgress = z.infer<typeof studentProgressSchema>;
