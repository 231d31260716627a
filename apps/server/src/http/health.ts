import { statfs } from "node:fs/promises";
import { setTimeout } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { Context } from "../context";
import { DISK_FAULT_MESSAGES, diskFaultOf, type DiskFault } from "../db/faults";
import { ApiError } from "./errors";

const DATABASE_TIMEOUT_MS = 3_000;
/** How long a failed write counts. Phones send again well within it while the fault lasts. */
const FAULT_MEMORY_MS = 30_000;
const LEAST_FREE_BYTES = 2 ** 20;

/** Added to the root, so that it sees every route's failures. */
export function serveHealth(app: FastifyInstance, { db, settings }: Context): void {
  let lastFailure: { fault: DiskFault; at: number } | undefined;
  app.addHook("onError", (_request, _reply, error, done) => {
    const fault = diskFaultOf(error);
    if (fault) lastFailure = { fault, at: Date.now() };
    done();
  });

  async function diskFault(): Promise<DiskFault | undefined> {
    if (lastFailure && Date.now() - lastFailure.at < FAULT_MEMORY_MS) return lastFailure.fault;
    if (settings.databaseUrl && settings.s3) return undefined;
    const { bavail, bsize } = await statfs(settings.dataDir);
    return bavail * bsize < LEAST_FREE_BYTES ? "full" : undefined;
  }

  app.get(
    "/health",
    {
      config: { access: "public", rateLimit: false },
      logLevel: settings.logLevel === "info" ? "warn" : undefined,
      schema: {
        summary: "Whether the server can read and store",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      const reachable = await Promise.race([
        db.selectFrom("secrets").select("name").limit(1).execute(),
        setTimeout(DATABASE_TIMEOUT_MS, false, { ref: false }),
      ]).catch(() => false);
      if (!reachable) throw new ApiError(503, "unavailable", "The database cannot be reached");
      const fault = await diskFault();
      if (fault) throw new ApiError(503, "unavailable", DISK_FAULT_MESSAGES[fault]);
      return { status: "ok" };
    },
  );
}
