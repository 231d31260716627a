import { reportEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { loadSpeakingNotes } from "./speaking-notes";
import { loadStudentReport } from "./student-report";

export const reportRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, reportEndpoints);
  serve("GET /students/:id/report", ({ user, params, query }) =>
    loadStudentReport(context, user, params.id, query),
  );
  serve("GET /students/:id/speaking", ({ user, params }) =>
    loadSpeakingNotes(context, user, params.id),
  );
};
