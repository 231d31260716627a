import { accountEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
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
