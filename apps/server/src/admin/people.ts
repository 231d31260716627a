import { randomUUID } from "node:crypto";
import { fullName, MAX_LOGIN_ID_LENGTH, type AccountRole } from "@english-homework/core";
import { loginKeyOf } from "../accounts/login-key";
import { hashPassword } from "../accounts/passwords";
import type { Context } from "../context";
import type { Database } from "../db/database";
import type { UsersTable } from "../db/tables";
import { recordPersonChange } from "../events/changes";
import { requireAcademy } from "./academies";
import { Refusal } from "./admin-error";
import { loggedTransaction, type Admin } from "./admin-log";
import { generatePassword } from "./generate-password";
import { checkedName, cleanText } from "./names";

interface Names {
  displayName: string;
  englishName?: string | undefined;
}

export interface NewPerson extends Names {
  loginId: string;
  role: AccountRole;
}

export function describePerson({ displayName, loginId }: UsersTable): string {
  return `${displayName} (${loginId})`;
}

/** Someone of the admin's own academy, or what is left of them after an erasure. */
export function requireAccount(db: Database, { academyId }: Admin, id: string) {
  return db
    .selectFrom("users")
    .selectAll()
    .where((user) => user.and({ id, academyId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal("no_such_person", "There is no such person."));
}

export async function requirePerson(db: Database, admin: Admin, id: string, role?: AccountRole) {
  const person = await requireAccount(db, admin, id);
  if (person.erasedAt) {
    throw new Refusal("person_erased", `${person.loginId} was erased, and can't be used again.`);
  }
  if (role && person.role !== role) {
    const actual = person.role === "admin" ? "console account" : person.role;
    throw new Refusal("wrong_role", `${describePerson(person)} is a ${actual}, not a ${role}.`);
  }
  return person;
}

function checkedNames({ displayName, englishName = "" }: Names) {
  return {
    displayName: checkedName(displayName),
    englishName: cleanText(englishName) ? checkedName(englishName) : null,
  };
}

/** Hashing is slow, so it comes before the transaction that stores the result. */
export async function newPassword(role: AccountRole, password = generatePassword(role)) {
  return { password, passwordHash: await hashPassword(password) };
}

export function addPerson(
  context: Context,
  admin: Admin,
  given: NewPerson,
  { passwordHash }: { passwordHash: string },
): Promise<UsersTable> {
  return loggedTransaction(context, admin, async (trx, log) => {
    const { id: academyId } = await requireAcademy(trx, admin);
    const loginId = cleanText(given.loginId);
    if (!loginId || loginId.length > MAX_LOGIN_ID_LENGTH) {
      throw new Refusal("bad_login_id", `An ID needs 1 to ${MAX_LOGIN_ID_LENGTH} characters.`);
    }
    const person = await trx
      .insertInto("users")
      .values({
        id: randomUUID(),
        academyId,
        loginId,
        loginKey: loginKeyOf(loginId),
        ...checkedNames(given),
        role: given.role,
        passwordHash,
        active: 1,
        createdAt: context.now().toISOString(),
      })
      .onConflict((conflict) => conflict.column("loginKey").doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!person) throw await refuseTakenId(trx, academyId, loginId);
    await log("person_added", { personId: person.id, role: person.role });
    return person;
  });
}

async function refuseTakenId(db: Database, academyId: string, loginId: string) {
  const holder = await db
    .selectFrom("users")
    .select(["academyId", "displayName as name"])
    .where("loginKey", "=", loginKeyOf(loginId))
    .executeTakeFirstOrThrow();
  if (holder.academyId === academyId) {
    const { name } = holder;
    return new Refusal("login_id_taken", `${name} already has the ID ${loginId}.`, { name });
  }
  const suggestion = `${academyId}-${loginId}`;
  const message = `The ID ${loginId} belongs to another academy. Add a prefix, as in ${suggestion}.`;
  return new Refusal("login_id_elsewhere", message, { suggestion });
}

export function renamePerson(context: Context, admin: Admin, personId: string, given: Names) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const person = await requirePerson(trx, admin, personId);
    const names = checkedNames(given);
    const { displayName, englishName } = person;
    if (names.displayName === displayName && names.englishName === englishName) return;
    await trx.updateTable("users").set(names).where("id", "=", personId).execute();
    await recordPersonChange(trx, personId);
    await log("person_renamed", { personId, formerName: fullName(person) });
  });
}
