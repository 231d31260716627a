import {
  idParamsSchema,
  pageQuerySchema,
  studentReportSchema,
} from "@english-homework/core/schemas";
import type { Routes } from "../http/routes";
import { loadStudentReport } from "./student-report";

export const reportRoutes: Routes = async (app, { context }) => {
  app.get(
    "/students/:id/report",
    {
      config: { access: "teacher" },
      schema: {
        summary: "One student's scores, wrong items, hard sentences and trend",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: studentReportSchema },
      },
    },
    ({ user, params, query }) => loadStudentReport(context, user, params.id, query),
  );
};
