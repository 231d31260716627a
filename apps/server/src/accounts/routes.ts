import { accountEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { endSession, refreshSession } from "./sessions";
import { signIn } from "./sign-in";

export const accountRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, accountEndpoints);

  serve("POST /auth/login", (request) => signIn(context, request.body, request.ip));

  serve("POST /auth/refresh", (request) => refreshSession(context, request.body.refreshToken));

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
