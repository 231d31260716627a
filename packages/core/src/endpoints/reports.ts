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
    description:
      "Covers the classes in which this teacher teaches the student, and those that the student has left. A range is at most two years. Without one, `assignments` pages back to the first, and the rest looks at 180 days. `wrongItems` are the latest 30 in the teacher's own classes, without practice, and `hardSentences` at most 10. `trend` is the mean score of the activities finished on each day.",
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
