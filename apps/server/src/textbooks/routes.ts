import { textbookEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { listTextbooks } from "./list-textbooks";

export const textbookRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, textbookEndpoints);
  serve("GET /textbooks", (request) => listTextbooks(context.db, request.user.academyId));
};
