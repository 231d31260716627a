import { ownRecordEndpoints, reportEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { listMistakes } from "./own-mistakes";
import { listPastHomework, loadStreak } from "./past-homework";
import { loadSpeakingNotes } from "./speaking-notes";
import { loadStudentReport } from "./student-report";

export const reportRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, { ...reportEndpoints, ...ownRecordEndpoints });
  serve("GET /me/past-homework", ({ user, query }) => listPastHomework(context, user, query));
  serve("GET /me/mistakes", ({ user }) => listMistakes(context, user));
  serve("GET /me/streak", ({ user }) => loadStreak(context, user));
  serve("GET /students/:id/report", ({ user, params, query }) =>
    loadStudentReport(context, user, params.id, query),
  );
  serve("GET /students/:id/speaking", ({ user, params }) =>
    loadSpeakingNotes(context, user, params.id),
  );
};
