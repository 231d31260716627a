import type { Role } from "@english-homework/core";
import type { Database } from "../db/database";
import { describeAccount, requireUnerasedAccount } from "./accounts";
import { AdminError } from "./admin-error";
import { nameKey } from "./sheets/cell-text";

/** Finds an account of the given role, and a class of that account's own academy. */
export async function requireMember(db: Database, loginId: string, role: Role, className: string) {
  const account = await requireUnerasedAccount(db, loginId);
  const who = describeAccount(account);
  if (account.role !== role) throw new AdminError(`${who} is a ${account.role}, not a ${role}.`);

  const classes = await db
    .selectFrom("classes")
    .select(["id", "name"])
    .where("academyId", "=", account.academyId)
    .orderBy("name")
    .execute();
  const found = classes.find(({ name }) => nameKey(name) === nameKey(className));
  if (found) return { userId: account.id, who, classId: found.id, className: found.name };
  throw new AdminError(
    `The academy ${account.academyId} has no class "${className}". A roster import adds classes. ` +
      `It has: ${classes.map(({ name }) => name).join(", ") || "none"}.`,
  );
}
