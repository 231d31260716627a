import { z } from "zod";
import {
  assignmentSchema,
  classAssignmentsQuerySchema,
  classOverviewSchema,
  classProgressSchema,
  feedEntrySchema,
  feedQuerySchema,
  missedItemSchema,
  scopeQuerySchema,
} from "../schemas";
import type { Endpoints } from "./endpoint";

export const classEndpoints = {
  "GET /classes": {
    summary: "The teacher's classes with today's figures",
    description: "A class with nothing due today has the next homework's figures as `next`.",
    access: "teacher",
    reply: z.array(classOverviewSchema),
  },
  "GET /classes/:id/assignments": {
    summary: "A class's assignments, by due date",
    description: "`due=upcoming` and `due=past` start at today.",
    access: "teacher",
    query: classAssignmentsQuerySchema,
    reply: z.array(assignmentSchema),
  },
  "GET /classes/:id/progress": {
    summary: "Who was given what, and how far each has come",
    description:
      "Only started activities have a row. Students who are excused or have a later date are in `adjustments`.",
    access: "teacher",
    query: scopeQuerySchema,
    reply: classProgressSchema,
  },
  "GET /classes/:id/missed": {
    summary: "The items that the class got wrong, worst first",
    description:
      "Up to 50, with the wrong answers grouped. `overdue` looks at the latest 12 such assignments.",
    access: "teacher",
    query: scopeQuerySchema,
    reply: z.array(missedItemSchema),
  },
  "GET /classes/:id/activity": {
    summary: "Answers, finished activities and recordings, latest first",
    access: "teacher",
    query: feedQuerySchema,
    reply: z.array(feedEntrySchema),
  },
} satisfies Endpoints;
