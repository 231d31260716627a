import { z } from "zod";
import {
  assignmentChangeSchema,
  assignmentSchema,
  homeworkDetailSchema,
  homeworkQuerySchema,
  homeworkSchema,
  newAssignmentSchema,
} from "../schemas";
import type { Endpoints } from "./endpoint";

export const assignmentEndpoints = {
  "GET /assignments": {
    summary: "The student's homework: due today, overdue and upcoming",
    access: "student",
    query: homeworkQuerySchema,
    reply: z.array(homeworkSchema),
  },
  "GET /assignments/:id": {
    summary: "One piece of homework with its words and sentences",
    access: "student",
    reply: homeworkDetailSchema,
  },
  "POST /assignments": {
    summary: "Assign a unit to a class",
    access: "teacher",
    body: newAssignmentSchema,
    reply: assignmentSchema,
  },
  "PATCH /assignments/:id": {
    summary: "Change the due date",
    access: "teacher",
    body: assignmentChangeSchema,
    reply: assignmentSchema,
  },
  "DELETE /assignments/:id": {
    summary: "Withdraw an assignment, keeping its attempts",
    access: "teacher",
    reply: assignmentSchema,
  },
  "POST /assignments/:id/restore": {
    summary: "Undo a withdrawal",
    access: "teacher",
    reply: assignmentSchema,
  },
} satisfies Endpoints;
