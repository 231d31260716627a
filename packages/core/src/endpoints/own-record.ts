import { z } from "zod";
import { mistakeSchema, pageQuerySchema, pastHomeworkSchema, streakSchema } from "../schemas";
import type { Endpoints } from "./endpoint";

export const ownRecordEndpoints = {
  "GET /me/past-homework": {
    summary: "The student's finished, closed and excused homework, by due date",
    access: "student",
    query: pageQuerySchema,
    reply: z.array(pastHomeworkSchema),
  },
  "GET /me/mistakes": {
    summary: "Items that the student got wrong lately and has not got right since",
    description: "Up to 10, from the last 30 days.",
    access: "student",
    reply: z.array(mistakeSchema),
  },
  "GET /me/streak": {
    summary: "How many assignments in a row the student finished on time",
    description: "Counts those due before today.",
    access: "student",
    reply: streakSchema,
  },
} satisfies Endpoints;
