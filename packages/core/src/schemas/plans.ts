import { z } from "zod";
import { WEEKDAYS } from "../lessons";
import { MAX_PLAN_ASSIGNMENTS, MAX_SKIP_DATES } from "../limits";
import { assignmentChoicesSchema, assignmentSchema } from "./assignments";
import { daySchema, idSchema, nearDaySchema } from "./common";
import { quotedItemSchema } from "./textbooks";

const weekdaysSchema = z
  .array(z.int().min(1).max(WEEKDAYS.length))
  .min(1)
  .max(WEEKDAYS.length)
  .describe("From 1, Monday, to 7.");
const idsSchema = z.array(idSchema).min(1).max(MAX_PLAN_ASSIGNMENTS);

/** `POST /plans`. Each class gets the units in order, one for each lesson day. */
export const newPlanSchema = assignmentChoicesSchema.extend({
  id: idSchema.optional(),
  classIds: idsSchema,
  unitIds: idsSchema,
  firstDate: nearDaySchema.describe(
    "The first unit is due on the first lesson day from this date.",
  ),
  weekdays: weekdaysSchema,
  skipDates: z.array(daySchema).max(MAX_SKIP_DATES).optional(),
});
export type NewPlan = z.infer<typeof newPlanSchema>;

export const planSchema = z.object({
  id: idSchema,
  weekdays: weekdaysSchema,
  skipDates: z.array(daySchema),
});
export type Plan = z.infer<typeof planSchema>;

/** `GET /classes/:id/plans`. Withdrawn assignments are left out. */
export const classPlansSchema = z.object({
  units: z
    .array(z.object({ unitId: idSchema, dueDate: daySchema }))
    .describe("Each unit that the class has been given, with its latest due date."),
  last: assignmentSchema.nullable().describe("The one assigned last, or the last of its plan."),
  weekdays: weekdaysSchema.nullable().describe("Those of the latest plan with several units."),
  upcoming: z.array(assignmentSchema).describe("Due today or later, earliest first."),
  plans: z.array(planSchema).describe("The plans that `upcoming` refers to."),
});
export type ClassPlans = z.infer<typeof classPlansSchema>;

/** `PATCH /classes/:id/assignments`. Values are absolute, so repeating it changes nothing. */
export const rescheduleSchema = z.object({
  changes: z
    .array(
      z.object({ id: idSchema, dueDate: daySchema.optional(), withdrawn: z.boolean().optional() }),
    )
    .min(1)
    .max(MAX_PLAN_ASSIGNMENTS),
});
export type AssignmentChange = z.infer<typeof rescheduleSchema>["changes"][number];

/** `GET /units/:id` */
export const unitPreviewSchema = z.object({
  words: z.array(quotedItemSchema),
  sentences: z.array(quotedItemSchema),
});
export type UnitPreview = z.infer<typeof unitPreviewSchema>;
