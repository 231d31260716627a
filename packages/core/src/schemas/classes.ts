import { z } from "zod";
import { assignmentSchema, ownShareSchema } from "./assignments";
import {
  activityTypeSchema,
  daySchema,
  englishNameSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  scoreSchema,
} from "./common";
import { answerGroupSchema } from "./corrections";
import { progressSchema } from "./progress";
import { quotedItemSchema } from "./textbooks";

export const classAssignmentSchema = assignmentSchema.extend({
  activities: z.array(z.object({ activityType: activityTypeSchema, itemsTotal: z.int() })),
  studentIds: z.array(idSchema).describe("The enrolled students who are to do this assignment."),
  adjustments: z
    .array(ownShareSchema.extend({ studentId: idSchema }))
    .optional()
    .describe("The enrolled students who are excused or have a later date, if any are."),
});
export type ClassAssignment = z.infer<typeof classAssignmentSchema>;

/**
 * `GET /classes/:id/progress`: what a class's figures are worked out from. In the overdue scope,
 * `studentIds` holds only those who still see the assignment on Today.
 */
export const classProgressSchema = z.object({
  assignments: z.array(classAssignmentSchema),
  progress: z.array(progressSchema).describe("Started activities only."),
});
export type ClassProgress = z.infer<typeof classProgressSchema>;

export const classStudentSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  englishName: englishNameSchema,
  completion: scoreSchema.nullable(),
  overdueAssignmentIds: z.array(idSchema),
  lastAnswerAt: instantSchema.nullable().describe("In this class, practice included."),
});
export type ClassStudent = z.infer<typeof classStudentSchema>;

/** An entry of `GET /classes`. */
export const classOverviewSchema = z.object({
  id: idSchema,
  name: z.string(),
  day: daySchema.describe("The academy's date that the figures are for."),
  completion: scoreSchema.nullable(),
  students: z.array(classStudentSchema),
  today: classProgressSchema,
  next: classProgressSchema
    .optional()
    .describe("With nothing due today, the next day's homework, if there is any."),
});
export type ClassOverview = z.infer<typeof classOverviewSchema>;

export const scopeQuerySchema = z.object({
  scope: idSchema
    .default("today")
    .describe(
      "`today`, `next` (the first later day with homework), `overdue` or an assignment's id.",
    ),
});

/** `GET /classes/:id/assignments`. Without `due`, all of them, latest first. */
export const classAssignmentsQuerySchema = pageQuerySchema.extend({
  due: z
    .enum(["upcoming", "past"])
    .optional()
    .describe("`upcoming` runs on from today, and `past` back from yesterday."),
});
export type ClassAssignmentsQuery = z.infer<typeof classAssignmentsQuerySchema>;

/** An entry of `GET /classes/:id/missed`, worst first. Only counted answers are included. */
export const missedItemSchema = z.object({
  activityType: activityTypeSchema,
  item: quotedItemSchema,
  answeredCount: z.int().describe("Students, however often the item was assigned to them."),
  wrongCount: z.int(),
  wrongAnswers: z.array(answerGroupSchema),
});
export type MissedItem = z.infer<typeof missedItemSchema>;

/** `GET /classes/:id/activity` */
export const feedQuerySchema = scopeQuerySchema.extend(pageQuerySchema.shape);

/** The feed runs from the latest arrival back. An activity's last answer also has a `finished` entry. */
export const feedEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(["answer", "finished", "recording"]),
  studentId: idSchema,
  assignmentId: idSchema,
  activityType: activityTypeSchema,
  item: quotedItemSchema,
  answer: z.string(),
  correct: z.boolean(),
  score: scoreSchema.describe("The activity's score when finished, otherwise the item's."),
  practice: z.boolean(),
  accepted: z.boolean().optional().describe("Right because a teacher said so."),
  unheard: z.boolean().optional().describe("A speaking score for no take that the server heard."),
  doneAt: instantSchema,
  receivedAt: instantSchema,
});
export type FeedEntry = z.infer<typeof feedEntrySchema>;
