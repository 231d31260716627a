import { z } from "zod";
import {
  assignmentSchema,
  classPlansSchema,
  newPlanSchema,
  rescheduleSchema,
  unitPreviewSchema,
} from "../schemas";
import type { Endpoints } from "./endpoint";

export const planEndpoints = {
  "GET /units/:id": {
    summary: "A unit's words and sentences",
    access: "teacher",
    reply: unitPreviewSchema,
  },
  "POST /plans": {
    summary: "Assign a run of units to one or several classes, all or nothing",
    description:
      "Each class gets the units in order, one for each lesson day from `firstDate` on, up to 500 assignments. Weekdays run from 1, Monday, to 7. Repeating a plan's `id` returns its assignments that are not withdrawn; with no `id`, it assigns again.",
    access: "teacher",
    body: newPlanSchema,
    reply: z.array(assignmentSchema),
  },
  "GET /classes/:id/plans": {
    summary: "The units that a class has had, and what is planned for it",
    access: "teacher",
    reply: classPlansSchema,
  },
  "PATCH /classes/:id/assignments": {
    summary: "Move, withdraw or restore several assignments, all or nothing",
    description: "Takes up to 500.",
    access: "teacher",
    body: rescheduleSchema,
    reply: z.array(assignmentSchema),
  },
} satisfies Endpoints;
