import { planEndpoints } from "@english-homework/core/endpoints";
import { reschedule } from "../assignments/change-assignment";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { loadClassPlans } from "./class-plans";
import { createPlan } from "./create-plan";
import { previewUnit } from "./unit-preview";

export const planRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, planEndpoints);
  serve("GET /units/:id", ({ user, params }) => previewUnit(context.db, user.academyId, params.id));
  serve("POST /plans", ({ user, body }) => createPlan(context, user, body));
  serve("GET /classes/:id/plans", ({ user, params }) => loadClassPlans(context, user, params.id));
  serve("PATCH /classes/:id/assignments", ({ user, params, body }) =>
    reschedule(context, user, params.id, body.changes),
  );
};
