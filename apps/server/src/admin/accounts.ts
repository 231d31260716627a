import { revokeSessions } from "../accounts/sessions";
import type { Context } from "../context";
import { flag } from "../db/tables";
import { recordChange, recordPersonChange } from "../events/changes";
import { Refusal } from "./admin-error";
import { loggedTransaction, type Admin } from "./admin-log";
import { newPassword, requirePerson } from "./people";

/** So that an academy can't shut itself out of the console. */
export function refuseOwnAccount(admin: Admin, personId: string): void {
  if (personId !== admin.id) return;
  throw new Refusal("own_account", "This can't be done to your own account.");
}

export function setAccountActive(
  context: Context,
  admin: Admin,
  personId: string,
  active: boolean,
) {
  return loggedTransaction(context, admin, async (trx, log) => {
    refuseOwnAccount(admin, personId);
    const person = await requirePerson(trx, admin, personId);
    if (person.active === flag(active)) return;
    await trx
      .updateTable("users")
      .set({ active: flag(active) })
      .where("id", "=", personId)
      .execute();
    // A disabled account keeps its sessions, so that the app can say why. Enabling ends them.
    if (active) await revokeSessions(trx, personId);
    await recordPersonChange(trx, personId);
    await log(active ? "person_enabled" : "person_disabled", { personId });
  });
}

/** Returns the new password, and signs the person out everywhere. */
export async function resetPassword(context: Context, admin: Admin, personId: string) {
  refuseOwnAccount(admin, personId);
  const { role } = await requirePerson(context.db, admin, personId);
  const { password, passwordHash } = await newPassword(role);
  return loggedTransaction(context, admin, async (trx, log) => {
    await requirePerson(trx, admin, personId);
    await trx.updateTable("users").set({ passwordHash }).where("id", "=", personId).execute();
    await revokeSessions(trx, personId);
    await log("password_reset", { personId });
    return password;
  });
}

/** False when the person had not asked to be erased. */
export function cancelDeletion(context: Context, admin: Admin, personId: string) {
  return loggedTransaction(context, admin, async (trx, log) => {
    if (!(await requirePerson(trx, admin, personId)).deletionRequestedAt) return false;
    await trx
      .updateTable("users")
      .set({ deletionRequestedAt: null })
      .where("id", "=", personId)
      .execute();
    await recordChange(trx, [personId]);
    await log("deletion_cancelled", { personId });
    return true;
  });
}
