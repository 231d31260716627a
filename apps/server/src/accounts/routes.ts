import { accountEndpoints } from "@english-homework/core/endpoints";
import { writeTransaction } from "../db/transactions";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { checkPasswordChange, storePassword } from "./change-password";
import { endSession, refreshSession } from "./sessions";
import { signIn, visitorOf } from "./sign-in";

export const accountRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, accountEndpoints);

  // A class shares one address, so a limit on that would let one child lock out the rest.
  const notByAddress = { config: { rateLimit: false as const } };

  serve(
    "POST /auth/login",
    (request, reply) => signIn(context, request.body, visitorOf(context, request, reply)),
    notByAddress,
  );

  serve(
    "POST /auth/refresh",
    ({ body }) => refreshSession(context, body.refreshToken),
    notByAddress,
  );

  serve("POST /auth/logout", async (request) => {
    await endSession(context.db, request.body.refreshToken);
    context.live.deliverChanges();
  });

  serve("GET /me", async (request) => request.user);

  serve("POST /account/password", async (request, reply) => {
    const visitor = visitorOf(context, request, reply);
    const change = await checkPasswordChange(context, request.user.loginId, request.body, visitor);
    await writeTransaction(context.db, (trx) => storePassword(trx, change, request.sessionId));
  });

  serve("POST /account/deletion-request", async ({ user }) => {
    await context.db
      .updateTable("users")
      .set({ deletionRequestedAt: context.now().toISOString() })
      .where("id", "=", user.id)
      .where("deletionRequestedAt", "is", null)
      .execute();
    return { ...user, deletionRequested: true };
  });
};
