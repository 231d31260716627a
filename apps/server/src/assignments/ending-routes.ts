import { endingWorkEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { setExcused, setLaterDate } from "./adjust-homework";
import { setClosed } from "./change-assignment";

export const endingWorkRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, endingWorkEndpoints);
  serve("POST /assignments/:id/close", ({ user, params }) =>
    setClosed(context, user, params.id, true),
  );
  serve("DELETE /assignments/:id/close", ({ user, params }) =>
    setClosed(context, user, params.id, false),
  );
  serve("POST /assignments/:id/excuse", ({ user, params, body }) =>
    setExcused(context, user, { ...body, ...params }, true),
  );
  serve("DELETE /assignments/:id/excuse", ({ user, params, query }) =>
    setExcused(context, user, { ...query, ...params }, false),
  );
  serve("POST /assignments/:id/extend", ({ user, params, body }) =>
    setLaterDate(context, user, { ...body, ...params }, body.dueDate),
  );
  serve("DELETE /assignments/:id/extend", ({ user, params, query }) =>
    setLaterDate(context, user, { ...query, ...params }, null),
  );
};
