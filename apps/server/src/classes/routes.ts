import { academyDay } from "@english-homework/core";
import { classEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { requireTeacherOf } from "../accounts/class-access";
import { serving } from "../http/serving";
import { listClassAssignments } from "./class-assignments";
import { loadClassProgress } from "./class-progress";
import { listFeed } from "./feed";
import { listMissedItems } from "./missed-items";
import { listClasses } from "./overview";
import { openScope } from "./scope";

export const classRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, classEndpoints);
  const { db } = context;

  serve("GET /classes", ({ user }) => listClasses(context, user));

  serve("GET /classes/:id/assignments", async ({ user, params, query }) => {
    await requireTeacherOf(db, params.id, user.id);
    return listClassAssignments(db, params.id, academyDay(context.now(), user.timeZone), query);
  });

  serve("GET /classes/:id/progress", async ({ user, params, query }) =>
    loadClassProgress(db, await openScope(context, user, params.id, query.scope)),
  );

  serve("GET /classes/:id/missed", async ({ user, params, query }) =>
    listMissedItems(db, await openScope(context, user, params.id, query.scope)),
  );

  serve("GET /classes/:id/activity", async ({ user, params, query }) =>
    listFeed(db, await openScope(context, user, params.id, query.scope), query),
  );
};
