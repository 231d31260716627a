import { createHmac } from "node:crypto";
import { normalizeIP } from "@fastify/rate-limit";
import type { Context } from "../context";
import { ApiError } from "../http/errors";

const WINDOW_MS = 5 * 60_000;

/**
 * Failures allowed in one window. A class shares an address and anyone can type a classmate's ID,
 * so only the pair of the two is capped tightly.
 */
export const FAILURE_CAPS = { accountAtAddress: 10, account: 100, address: 500 };

/** Counts failed sign-ins in the database, so that every process shares the counts. */
export function signInThrottle(context: Context, loginKey: string, ip: string) {
  const { db, now, signingSecret } = context;
  const address = normalizeIP(ip);
  // Hashed, because people type their password into the ID field.
  const keyOf = (...parts: (string | null)[]) =>
    createHmac("sha256", signingSecret).update(JSON.stringify(parts)).digest("base64url");
  const caps = new Map([
    [keyOf(loginKey, address), FAILURE_CAPS.accountAtAddress],
    [keyOf(loginKey, null), FAILURE_CAPS.account],
    [keyOf(null, address), FAILURE_CAPS.address],
  ]);

  return {
    async requireUnderCaps(): Promise<void> {
      const counts = await db
        .selectFrom("signInFailures")
        .selectAll()
        .where("key", "in", [...caps.keys()])
        .where("expiresAt", ">", now().toISOString())
        .orderBy("expiresAt", "desc")
        .execute();
      const full = counts.find(({ key, count }) => count >= (caps.get(key) ?? 0));
      if (!full) return;
      const seconds = Math.ceil((Date.parse(full.expiresAt) - now().getTime()) / 1000);
      throw new ApiError(429, "too_many_sign_ins", "Too many tries. Wait a few minutes", seconds);
    },

    async countFailure(): Promise<void> {
      const expiresAt = new Date(now().getTime() + WINDOW_MS).toISOString();
      const expired = db
        .selectFrom("signInFailures")
        .select("key")
        .where("expiresAt", "<=", now().toISOString())
        .forUpdate()
        .skipLocked();
      await db.deleteFrom("signInFailures").where("key", "in", expired).execute();
      await db
        .insertInto("signInFailures")
        .values([...caps.keys()].sort().map((key) => ({ key, count: 1, expiresAt })))
        .onConflict((conflict) =>
          conflict.column("key").doUpdateSet((row) => ({
            count: row("signInFailures.count", "+", 1),
          })),
        )
        .execute();
    },
  };
}
