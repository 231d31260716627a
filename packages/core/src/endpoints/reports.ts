import { pageQuerySchema, studentReportSchema } from "../schemas";
import type { Endpoints } from "./endpoint";

export const reportEndpoints = {
  "GET /students/:id/report": {
    summary: "One student's scores, wrong items, hard sentences and trend",
    access: "teacher",
    query: pageQuerySchema,
    reply: studentReportSchema,
  },
} satisfies Endpoints;
