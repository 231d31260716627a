import type { Profile, Role } from "@english-homework/core";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Context } from "../context";

/** One subject's routes. */
export type Routes = FastifyPluginAsyncZod<{ context: Context }>;

declare module "fastify" {
  interface FastifyContextConfig {
    /** Left out, the route is open to any signed-in user. */
    access?: "public" | Role;
  }

  interface FastifyRequest {
    /** Not set on public routes. */
    user: Profile;
  }
}
