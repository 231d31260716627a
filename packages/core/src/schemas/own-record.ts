import { z } from "zod";
import { homeworkSchema } from "./assignments";
import { activityTypeSchema, daySchema, idSchema } from "./common";
import { progressSchema } from "./progress";

export const pastHomeworkSchema = homeworkSchema.extend({
  activities: z.array(progressSchema),
  leftClass: z.boolean().describe("Its scores remain, but it can no longer be opened."),
});
export type PastHomework = z.infer<typeof pastHomeworkSchema>;

export const streakSchema = z.object({
  onTimeInARow: z.int(),
  before: daySchema.describe("The academy's today. Only work due before it is counted."),
});
export type Streak = z.infer<typeof streakSchema>;

export const mistakeSchema = z.object({
  assignmentId: idSchema,
  activityType: activityTypeSchema,
  itemId: idSchema,
});
export type Mistake = z.infer<typeof mistakeSchema>;
