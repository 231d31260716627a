import { assignmentEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { changeDueDate, setWithdrawn } from "./change-assignment";
import { createAssignment } from "./create-assignment";
import { listHomework, loadHomeworkDetail } from "./homework";

export const assignmentRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, assignmentEndpoints);
  serve("GET /assignments", ({ user, query }) => listHomework(context, user, query));
  serve("GET /assignments/:id", ({ user, params }) => loadHomeworkDetail(context, user, params.id));
  serve("POST /assignments", ({ user, body }) => createAssignment(context, user, body));
  serve("PATCH /assignments/:id", ({ user, params, body }) =>
    changeDueDate(context, user, params.id, body.dueDate),
  );
  serve("DELETE /assignments/:id", ({ user, params }) =>
    setWithdrawn(context, user, params.id, true),
  );
  serve("POST /assignments/:id/restore", ({ user, params }) =>
    setWithdrawn(context, user, params.id, false),
  );
};
