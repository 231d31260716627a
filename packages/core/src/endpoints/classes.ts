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
    access: "teacher",
    reply: z.array(classOverviewSchema),
  },
  "GET /classes/:id/assignments": {
    summary: "A class's assignments, by due date",
    access: "teacher",
    query: classAssignmentsQuerySchema,
    reply: z.array(assignmentSchema),
  },
  "GET /classes/:id/progress": {
    summary: "Who was given what, and how far each has come",
    access: "teacher",
    query: scopeQuerySchema,
    reply: classProgressSchema,
  },
  "GET /classes/:id/missed": {
    summary: "The items that the class got wrong, worst first",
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
