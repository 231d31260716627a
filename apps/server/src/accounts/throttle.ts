import type { Context } from "../context";
import { ApiError } from "../http/errors";
import { keyedHash } from "./keyed-hash";

const WINDOW_MS = 5 * 60_000;

/** Failures in one window. The first two then refuse that account; the last only slows a source. */
export const FAILURE_CAPS = { accountAtSource: 10, account: 100, source: 500 };

export interface SignInTry {
  loginKey: string;
  /** Counts belong to the password that was being guessed, so a new one starts without any. */
  passwordHash: string;
  /** A device on which the account has signed in before, or else the caller's address. */
  source: string;
  isKnownDevice: boolean;
}

/** Counts failed sign-ins in the database, so that every process shares the counts. */
export function signInThrottle({ db, now, signingSecret }: Context, attempt: SignInTry) {
  const { loginKey, passwordHash, source, isKnownDevice } = attempt;
  // Hashed, because people type their password into the ID field.
  const keyOf = (...parts: string[]) => keyedHash(signingSecret, "failures", ...parts);
  const sourceKey = keyOf(source);
  const caps = new Map([
    [keyOf(loginKey, passwordHash, source), FAILURE_CAPS.accountAtSource],
    // Counted apart, so that no stranger's failure counts against the account's own devices.
    [keyOf(loginKey, passwordHash, isKnownDevice ? "known" : "unknown"), FAILURE_CAPS.account],
    [sourceKey, FAILURE_CAPS.source],
  ]);

  return {
    /** Refuses a guess past the account's caps, and says whether the source is past its own. */
    async check(): Promise<{ isSourceSlowed: boolean }> {
      const counts = await db
        .selectFrom("signInFailures")
        .selectAll()
        .where("key", "in", [...caps.keys()])
        .where("expiresAt", ">", now().toISOString())
        .orderBy("expiresAt", "desc")
        .execute();
      const full = counts.filter(({ key, count }) => count >= (caps.get(key) ?? 0));
      const refusing = full.find(({ key }) => key !== sourceKey);
      if (!refusing) return { isSourceSlowed: full.length > 0 };
      const seconds = Math.ceil((Date.parse(refusing.expiresAt) - now().getTime()) / 1000);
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
