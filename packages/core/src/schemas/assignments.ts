import { z } from "zod";
import { ACTIVITY_TYPES } from "../teaching";
import { activityTypeSchema, daySchema, idSchema, instantSchema, scoreSchema } from "./common";
import { studentProgressSchema } from "./progress";
import { sentenceSchema, vocabWordSchema } from "./textbooks";

/** `POST /assignments` */
export const newAssignmentSchema = z.object({
  id: idSchema.optional(),
  classId: idSchema,
  unitId: idSchema,
  activityTypes: z.array(activityTypeSchema).min(1).max(ACTIVITY_TYPES.length),
  dueDate: daySchema,
});
export type NewAssignment = z.infer<typeof newAssignmentSchema>;

/** `PATCH /assignments/:id`. `DELETE /assignments/:id` withdraws it. */
export const assignmentChangeSchema = z.object({ dueDate: daySchema });

/** The reply to both, and an entry of `GET /classes/:id/assignments`. */
export const assignmentSchema = newAssignmentSchema.extend({
  id: idSchema,
  title: z.string(),
  textbookTitle: z.string(),
  createdBy: idSchema,
  createdAt: instantSchema,
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** `GET /assignments`. Without `due`, both lists come in one reply. */
export const homeworkQuerySchema = z.object({ due: z.enum(["today", "upcoming"]).optional() });

/** An assignment with one student's progress on each of its activities. */
export const homeworkSchema = assignmentSchema.extend({
  className: z.string(),
  overdue: z.boolean().describe("Past its due date and unfinished."),
  itemsDone: z.int(),
  itemsTotal: z.int(),
  latestScore: scoreSchema.nullable(),
  activities: z.array(studentProgressSchema),
});
export type Homework = z.infer<typeof homeworkSchema>;

/** `GET /assignments/:id`. The items never change once assigned. */
export const homeworkDetailSchema = homeworkSchema.extend({
  sentences: z.array(sentenceSchema),
  words: z.array(vocabWordSchema),
});
export type HomeworkDetail = z.infer<typeof homeworkDetailSchema>;
