import { z } from "zod";
import { OUTCOMES } from "../record";
import { assignmentSchema, homeworkSchema } from "./assignments";
import { daySchema, englishNameSchema, idSchema, scoreSchema, textSchema } from "./common";
import { progressSchema } from "./progress";
import { wrongItemSchema } from "./reports";

const MAX_ID_LIST_LENGTH = 8000;

/** What `recordOf` gives. Excused work counts in none of it. */
export const recordSchema = z.object({
  assigned: z.int(),
  finished: z.int(),
  onTime: z.int(),
  completion: scoreSchema.nullable().describe("Items done of all items, rounded down."),
  onTimeShare: scoreSchema.nullable().describe("Of the work that is finished, overdue or closed."),
  averageScore: scoreSchema.nullable().describe("The mean of all finished activities."),
});
export type StudentRecord = z.infer<typeof recordSchema>;

export const gradebookQuerySchema = z
  .object({
    from: daySchema.optional(),
    to: daySchema.optional(),
    studentIds: textSchema(MAX_ID_LIST_LENGTH)
      .optional()
      .describe("Joined by commas. Gives only these students' rows."),
  })
  .refine(({ from, to }) => !from || !to || from <= to, "`from` is after `to`");
export type GradebookQuery = z.infer<typeof gradebookQuerySchema>;

export const gradebookCellSchema = z.object({
  assignmentId: idSchema,
  outcome: z.enum(OUTCOMES),
  score: scoreSchema.nullable().describe("The mean of its finished activities."),
  completion: scoreSchema.nullable(),
});
export type GradebookCell = z.infer<typeof gradebookCellSchema>;

export const gradebookRowSchema = recordSchema.extend({
  id: idSchema,
  loginId: z.string(),
  displayName: z.string(),
  englishName: englishNameSchema,
  leftOn: daySchema.nullable(),
  cells: z.array(gradebookCellSchema).describe("One for each assignment that was theirs."),
});
export type GradebookRow = z.infer<typeof gradebookRowSchema>;

/** `GET /classes/:id/gradebook` */
export const gradebookSchema = z.object({
  assignments: z.array(assignmentSchema).describe("Due within the range, earliest first."),
  students: z.array(gradebookRowSchema),
});
export type Gradebook = z.infer<typeof gradebookSchema>;

/** `GET /assignments/:id/students/:studentId`: what a cell of the gradebook opens. */
export const studentWorkSchema = homeworkSchema.extend({
  student: z.object({
    id: idSchema,
    displayName: z.string(),
    englishName: englishNameSchema,
    left: z.boolean(),
  }),
  classDueDate: daySchema.describe("`dueDate` is the student's own, which may be later."),
  activities: z.array(progressSchema),
  wrongItems: z.array(wrongItemSchema).describe("Counted answers only, in order."),
});
export type StudentWork = z.infer<typeof studentWorkSchema>;
