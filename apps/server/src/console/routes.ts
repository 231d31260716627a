import { Refusal } from "../admin/admin-error";
import { notFound } from "../http/errors";
import type { Routes } from "../http/routes";
import { BUILT_FILE_ROUTE, serveBuiltFiles } from "../http/web-app";
import { academyRoutes } from "./academy-routes";
import { classRoutes } from "./class-routes";
import { importRoutes } from "./import-routes";
import { peopleRoutes } from "./people-routes";
import { statusOf } from "./refusals";
import { textbookRoutes } from "./textbook-routes";

const API_ROUTES: Routes[] = [
  academyRoutes,
  peopleRoutes,
  classRoutes,
  importRoutes,
  textbookRoutes,
];

/** The console's page and files at /admin, and its routes at /admin/api. */
export const consoleRoutes: Routes = async (app, { context }) => {
  app.setErrorHandler((error, _, reply) => {
    if (!(error instanceof Refusal)) throw error;
    const { code, message, particulars } = error;
    return reply.code(statusOf(error)).send({ code, message, particulars });
  });
  for (const routes of API_ROUTES) await app.register(routes, { context });

  await serveBuiltFiles(app, context.settings.consoleDir, /^assets/);
  app.get("/admin", BUILT_FILE_ROUTE, (_, reply) => reply.sendFile("index.html"));
  app.get<{ Params: { "*": string } }>("/admin/*", BUILT_FILE_ROUTE, ({ params }, reply) => {
    const path = params["*"];
    if (path.startsWith("api/")) throw notFound();
    return reply.sendFile(path.startsWith("assets/") ? path : "index.html");
  });
};
