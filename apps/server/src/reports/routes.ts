import { ownRecordEndpoints, reportEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { listMistakes } from "./own-mistakes";
import { saveParentComment } from "./parent-comments";
import { loadParentReports } from "./parent-reports";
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

  serve("GET /classes/:id/parent-reports", ({ user, params, query }) =>
    loadParentReports(context, user, params.id, query),
  );

  serve("PUT /classes/:id/parent-reports/:studentId", ({ user, params: { id, studentId }, body }) =>
    saveParentComment(context, user.id, { classId: id, studentId }, body),
  );
};
