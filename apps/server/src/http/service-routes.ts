import { setTimeout } from "node:timers/promises";
import { z } from "zod";
import { ApiError } from "./errors";
import type { Routes } from "./routes";

const HEALTH_TIMEOUT_MS = 3_000;

export const serviceRoutes: Routes = async (app, { context }) => {
  app.get(
    "/health",
    {
      config: { access: "public", rateLimit: false },
      logLevel: context.settings.logLevel === "info" ? "warn" : undefined,
      schema: {
        summary: "Whether the server and its database are ready",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      const reachable = await Promise.race([
        context.db.selectFrom("secrets").select("name").limit(1).execute(),
        setTimeout(HEALTH_TIMEOUT_MS, false, { ref: false }),
      ]).catch(() => false);
      if (!reachable) throw new ApiError(503, "unavailable", "The database cannot be reached");
      return { status: "ok" as const };
    },
  );

  app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, () =>
    app.swagger(),
  );
};
