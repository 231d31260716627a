import type { Profile } from "@english-homework/core";
import type { InferResult } from "kysely";
import type { Database } from "../db/database";
import { ApiError } from "../http/errors";

/** Who acts, and in which time zone. */
export type Actor = Pick<Profile, "id" | "timeZone">;

export function selectAccounts(db: Database) {
  return db
    .selectFrom("users")
    .innerJoin("academies", "academies.id", "users.academyId")
    .select([
      "users.id",
      "users.loginId",
      "users.displayName",
      "users.role",
      "users.academyId",
      "users.deletionRequestedAt",
      "users.active",
      "academies.name as academyName",
      "academies.timeZone",
      "academies.active as academyActive",
    ]);
}

type Account = InferResult<ReturnType<typeof selectAccounts>>[number];

export function isActive(account: Account): boolean {
  return account.active === 1 && account.academyActive === 1;
}

/** Every way into the app passes through here, so this is where console accounts are turned away. */
export function toProfile(account: Account): Profile {
  const { id, loginId, displayName, role, academyId, academyName, timeZone } = account;
  if (role === "admin") {
    throw new ApiError(403, "console_account", "This account is for the console, at /admin");
  }
  const deletionRequested = account.deletionRequestedAt !== null;
  return { id, loginId, displayName, role, academyId, academyName, timeZone, deletionRequested };
}

export async function loadProfile(db: Database, userId: string): Promise<Profile> {
  return toProfile(
    await selectAccounts(db).where("users.id", "=", userId).executeTakeFirstOrThrow(),
  );
}
