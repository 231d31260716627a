import { gradebookEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { loadGradebook } from "./gradebook";
import { loadStudentWork } from "./student-work";

export const gradebookRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, gradebookEndpoints);
  serve("GET /classes/:id/gradebook", ({ user, params, query }) =>
    loadGradebook(context, user, params.id, query),
  );
  serve("GET /assignments/:id/students/:studentId", ({ user, params: { id, studentId } }) =>
    loadStudentWork(context, user, { assignmentId: id, studentId }),
  );
};
