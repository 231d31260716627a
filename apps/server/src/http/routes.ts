import type { AccountRole, Profile } from "@english-homework/core";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Context } from "../context";

/** One subject's routes. */
export type Routes = FastifyPluginAsyncZod<{ context: Context }>;

declare module "fastify" {
  interface FastifyContextConfig {
    /** Left out, the route is open to any student or teacher. */
    access?: "public" | AccountRole;
    /** The handler reads the session in its own transaction, so a recent one is not read first. */
    checksSession?: boolean;
  }

  interface FastifyRequest {
    /** Set on the app's routes that are not public. */
    user: Profile;
    /** Set in its place on the console's. */
    admin: Pick<Profile, "id" | "academyId" | "loginId" | "displayName">;
    sessionId: string;
  }
}
