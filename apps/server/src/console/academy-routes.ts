import { consoleAcademyEndpoints } from "@english-homework/core/endpoints";
import { checkPasswordChange, storePassword } from "../accounts/change-password";
import { revokeSession } from "../accounts/sessions";
import { visitorOf } from "../accounts/sign-in";
import { changeAcademy } from "../admin/academies";
import { loggedTransaction } from "../admin/admin-log";
import { findPeople } from "../admin/find-people";
import { loadOverview } from "../admin/overview";
import { publicAddressOf } from "../admin/public-address";
import { readLog } from "../admin/read-log";
import { claimServer } from "../admin/setup";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { untrustedProxyOf } from "../http/untrusted-proxy";
import { signInToConsole, startConsoleSession } from "./sign-in";

export const academyRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, consoleAcademyEndpoints);
  const { db, settings } = context;

  serve("POST /admin/api/setup", async ({ body }) =>
    startConsoleSession(context, await claimServer(context, body)),
  );

  serve(
    "POST /admin/api/login",
    (request, reply) => signInToConsole(context, request.body, visitorOf(context, request, reply)),
    // The desk shares its address with the classes. The sign-in throttle limits this route.
    { config: { rateLimit: false } },
  );

  serve("POST /admin/api/logout", ({ sessionId }) => revokeSession(db, sessionId));

  serve("GET /admin/api/me", async ({ admin }) => {
    const academy = await db
      .selectFrom("academies")
      .selectAll()
      .where("id", "=", admin.academyId)
      .executeTakeFirstOrThrow();
    const { total } = await findPeople(db, admin, { status: "deletionRequested", limit: 0 });
    const address = publicAddressOf(academy, settings);
    return { ...admin, academy: { ...academy, address }, deletionRequests: total };
  });

  serve("POST /admin/api/password", async (request, reply) => {
    const { admin, body, sessionId } = request;
    const visitor = visitorOf(context, request, reply);
    const change = await checkPasswordChange(context, admin.loginId, body, visitor);
    await loggedTransaction(context, admin, async (trx, log) => {
      await storePassword(trx, change, sessionId);
      await log("password_changed", { personId: admin.id });
    });
  });

  serve("PUT /admin/api/academy", ({ admin, body }) => changeAcademy(context, admin, body));

  serve("GET /admin/api/overview", async (request) => ({
    ...(await loadOverview(context, request.admin)),
    untrustedProxy: untrustedProxyOf(request),
  }));

  serve("GET /admin/api/log", ({ admin, query }) => readLog(db, admin, query));
};
