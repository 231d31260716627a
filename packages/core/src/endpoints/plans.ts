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
    access: "teacher",
    body: rescheduleSchema,
    reply: z.array(assignmentSchema),
  },
} satisfies Endpoints;
