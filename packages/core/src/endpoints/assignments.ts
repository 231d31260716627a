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
    description:
      "`due=today` includes overdue work. `days` gives what is due within that many, and the first day's homework after them. `dueDate` is the student's own, and `activities` leaves out the `excusedActivities`.",
    access: "student",
    query: homeworkQuerySchema,
    reply: z.array(homeworkSchema),
  },
  "GET /assignments/:id": {
    summary: "One piece of homework with its words and sentences",
    description:
      "Excused and closed work is off the list, but can still be opened and answered. Fetch it again when its `keyVersion` changes.",
    access: "student",
    reply: homeworkDetailSchema,
  },
  "POST /assignments": {
    summary: "Assign a unit to a class",
    description: "Repeating an `id` returns the first one.",
    access: "teacher",
    body: newAssignmentSchema,
    reply: assignmentSchema,
  },
  "PATCH /assignments/:id": {
    summary: "Change the due date",
    description:
      "Recomputes `late`. A date from today on gives the assignment to everyone now in the class.",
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
