import {
  credentialsSchema,
  profileSchema,
  refreshRequestSchema,
  sessionSchema,
} from "@english-homework/core/schemas";
import { noContent, type Routes } from "../http/routes";
import { endSession, refreshSession } from "./sessions";
import { signIn } from "./sign-in";

export const accountRoutes: Routes = async (app, { context }) => {
  const config = { access: "public" } as const;

  app.post(
    "/auth/login",
    {
      config,
      schema: { summary: "Sign in", body: credentialsSchema, response: { 200: sessionSchema } },
    },
    (request) => signIn(context, request.body, request.ip),
  );

  app.post(
    "/auth/refresh",
    {
      config,
      schema: {
        summary: "Get a new access token",
        body: refreshRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => refreshSession(context, request.body.refreshToken),
  );

  app.post(
    "/auth/logout",
    { config, schema: { summary: "Sign out", body: refreshRequestSchema, response: noContent } },
    async (request, reply) => {
      await endSession(context.db, request.body.refreshToken);
      context.live.deliverChanges();
      reply.code(204);
    },
  );

  app.get(
    "/me",
    { schema: { summary: "The signed-in user", response: { 200: profileSchema } } },
    async (request) => request.user,
  );

  app.post(
    "/account/deletion-request",
    {
      schema: {
        summary: "Ask the academy to delete the account",
        response: { 200: profileSchema },
      },
    },
    async ({ user }) => {
      await context.db
        .updateTable("users")
        .set({ deletionRequestedAt: context.now().toISOString() })
        .where("id", "=", user.id)
        .where("deletionRequestedAt", "is", null)
        .execute();
      return { ...user, deletionRequested: true };
    },
  );
};
