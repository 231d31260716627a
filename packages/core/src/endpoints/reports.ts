import { pageQuerySchema, speakingNotesSchema, studentReportSchema } from "../schemas";
import type { Endpoints } from "./endpoint";

export const reportEndpoints = {
  "GET /students/:id/report": {
    summary: "One student's scores, wrong items, hard sentences and trend",
    access: "teacher",
    query: pageQuerySchema,
    reply: studentReportSchema,
  },
  "GET /students/:id/speaking": {
    summary: "The words that a student keeps missing, and scores for takes that were never heard",
    access: "teacher",
    reply: speakingNotesSchema,
  },
} satisfies Endpoints;
