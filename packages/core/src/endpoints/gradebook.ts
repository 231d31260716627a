import { gradebookQuerySchema, gradebookSchema, studentWorkSchema } from "../schemas";
import type { Endpoints } from "./endpoint";

export const gradebookEndpoints = {
  "GET /classes/:id/gradebook": {
    summary: "A class's students by its assignments, for a range of due dates",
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
