import { gradebookQuerySchema, gradebookSchema, studentWorkSchema } from "../schemas";
import type { Endpoints } from "./endpoint";

export const gradebookEndpoints = {
  "GET /classes/:id/gradebook": {
    summary: "A class's students by its assignments, for a range of due dates",
    description:
      "Up to 1,000 assignments. A cell's `outcome` is `missed` when it is unfinished, and overdue or closed. `studentIds=a,b` gives only those rows.",
    access: "teacher",
    query: gradebookQuerySchema,
    reply: gradebookSchema,
  },
  "GET /assignments/:id/students/:studentId": {
    summary: "One student's work on one assignment",
    access: "teacher",
    reply: studentWorkSchema,
  },
} satisfies Endpoints;
