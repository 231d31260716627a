import type { FastifyInstance } from "fastify";
import type { Context } from "../../context";
import { isPostgres } from "../../db/database";
import { dropAbandonedImports, untilImported } from "./finish-imports";

const LOOK_EVERY_MS = 5000;

/** Keeps teachers and the console from seeing half an import, and finishes interrupted ones. */
export function holdStaffDuringImports(app: FastifyInstance, context: Context): void {
  let waiting: Promise<void> | undefined;
  const imported = () => (waiting ??= untilImported(context).finally(() => (waiting = undefined)));
  const tidy = () => imported().then(() => dropAbandonedImports(context));

  // On PostgreSQL an import is one transaction, so only a restored backup can hold half of one.
  if (isPostgres(context.db)) return void app.addHook("onReady", tidy);

  app.addHook("preHandler", ({ user, admin }, _, done) => {
    if (admin || user?.role === "teacher") imported().then(() => done(), done);
    else done();
  });
  // A database that is down is reported by every request.
  const timer = setInterval(() => void tidy().catch(() => undefined), LOOK_EVERY_MS).unref();
  app.addHook("onClose", async () => clearInterval(timer));
}
