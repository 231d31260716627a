import {
  parentCommentSchema,
  parentReportsQuerySchema,
  parentReportsSchema,
  reportQuerySchema,
  speakingNotesSchema,
  studentReportSchema,
} from "../schemas";
import type { Endpoints } from "./endpoint";

export const reportEndpoints = {
  "GET /students/:id/report": {
    summary: "One student's scores, wrong items, hard sentences and trend",
    access: "teacher",
    query: reportQuerySchema,
    reply: studentReportSchema,
  },
  "GET /students/:id/speaking": {
    summary: "The words that a student keeps missing, and scores for takes that were never heard",
    access: "teacher",
    reply: speakingNotesSchema,
  },
  "GET /classes/:id/parent-reports": {
    summary: "What goes on each child's page for parents",
    access: "teacher",
    query: parentReportsQuerySchema,
    reply: parentReportsSchema,
  },
  "PUT /classes/:id/parent-reports/:studentId": {
    summary: "Save the comment to a child's parents for a range of days",
    access: "teacher",
    body: parentCommentSchema,
  },
} satisfies Endpoints;
