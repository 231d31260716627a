import { z } from "zod";
import { ACTIVITY_TYPES } from "../teaching";
import { activityTypeSchema, daySchema, idSchema, instantSchema, scoreSchema } from "./common";
import { studentProgressSchema } from "./progress";
import { sentenceSchema, vocabModeSchema, vocabWordSchema } from "./textbooks";

/** How a unit is practised, whether it is assigned alone or in a plan. */
export const assignmentChoicesSchema = z.object({
  activityTypes: z.array(activityTypeSchema).min(1).max(ACTIVITY_TYPES.length),
  vocabMode: vocabModeSchema.optional().describe("How vocabulary is asked. The default is cards."),
});
export type AssignmentChoices = z.infer<typeof assignmentChoicesSchema>;

/** `POST /assignments` */
export const newAssignmentSchema = assignmentChoicesSchema.extend({
  id: idSchema.optional(),
  classId: idSchema,
  unitId: idSchema,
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
  planId: idSchema.nullable(),
  closed: z.boolean().describe("Off Today for everyone, with its scores kept."),
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** `POST /assignments/:id/excuse`, and the query of its `DELETE`. */
export const excusalSchema = z.object({
  studentId: idSchema,
  activityType: activityTypeSchema.optional().describe("Left out, the whole assignment."),
});
export type Excusal = z.infer<typeof excusalSchema>;

/** `POST /assignments/:id/extend` */
export const laterDateSchema = z.object({ studentId: idSchema, dueDate: daySchema });

/** How one student's share of an assignment can differ from the class's. */
export const ownShareSchema = z.object({
  dueDate: daySchema.describe("The student's own, which may be later than the class's."),
  excused: z.boolean().describe("From the whole assignment."),
  excusedActivities: z.array(activityTypeSchema).optional().describe("Left out when none is."),
});

/** `GET /assignments`. Without `due`, both lists come in one reply. */
export const homeworkQuerySchema = z.object({
  due: z.enum(["today", "upcoming"]).optional(),
  days: z.coerce
    .number()
    .int()
    .min(0)
    .max(366)
    .optional()
    .describe("Of the work due over this many days ahead, gives only the first day's."),
});
export type HomeworkQuery = z.infer<typeof homeworkQuerySchema>;

/** An assignment with one student's progress on each of its activities. */
export const homeworkSchema = assignmentSchema.extend({
  ...ownShareSchema.shape,
  className: z.string(),
  keyVersion: z.int().optional().describe("Changes when its items do, by a correction."),
  overdue: z.boolean().describe("Past its due date, and still to be done."),
  itemsDone: z.int(),
  itemsTotal: z.int(),
  latestScore: scoreSchema.nullable(),
  activities: z.array(studentProgressSchema).describe("Excused ones are left out."),
});
export type Homework = z.infer<typeof homeworkSchema>;

/** `GET /assignments/:id`. Only a correction changes the items once they are assigned. */
export const homeworkDetailSchema = homeworkSchema.extend({
  sentences: z.array(sentenceSchema),
  words: z.array(vocabWordSchema),
});
export type HomeworkDetail = z.infer<typeof homeworkDetailSchema>;
