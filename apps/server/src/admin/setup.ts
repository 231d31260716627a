import { timingSafeEqual } from "node:crypto";
import type { Setup } from "@english-homework/core";
import { sql } from "kysely";
import { hasAnyAcademy } from "../accounts/empty-server";
import { keyedHash } from "../accounts/keyed-hash";
import type { Context } from "../context";
import { isPostgres } from "../db/database";
import { writeTransaction } from "../db/transactions";
import { addAcademy } from "./academies";
import { Refusal } from "./admin-error";
import { addPerson, newPassword } from "./people";

const LINK_LIFE_MS = 3_600_000;

function tokenFor({ signingSecret }: Context, expiresAt: number): string {
  return `${expiresAt}.${keyedHash(signingSecret, "setup", String(expiresAt))}`;
}

/** Lets its holder claim this server within the hour, for as long as it has no academy. */
export function setupPath(context: Context): string {
  return `/admin/setup#${tokenFor(context, context.now().getTime() + LINK_LIFE_MS)}`;
}

function isValid(context: Context, token: string): boolean {
  const expiresAt = Number(token.split(".")[0]);
  const [given, expected] = [Buffer.from(token), Buffer.from(tokenFor(context, expiresAt))];
  const isSigned = given.length === expected.length && timingSafeEqual(given, expected);
  return isSigned && expiresAt > context.now().getTime();
}

/** `Sunrise English` becomes `sunrise-english`. Commands name the academy by it. */
function academyIdFor(name: string): string {
  const words = name
    .normalize("NFKD")
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return words?.join("-").slice(0, 40) ?? "academy";
}

/** Creates the first academy, and returns its first console account. */
export async function claimServer(context: Context, given: Setup) {
  const lapsed = new Refusal("setup_lapsed", "This link has lapsed, or has been used.");
  if (!isValid(context, given.token) || (await hasAnyAcademy(context.db))) throw lapsed;
  const secret = await newPassword("admin", given.password);
  const admin = { academyId: academyIdFor(given.academyName), id: null };

  return writeTransaction(context.db, async (db) => {
    if (isPostgres(db)) await sql`lock table academies in exclusive mode`.execute(db);
    if (await hasAnyAcademy(db)) throw lapsed;
    const { academyName: name, timeZone, loginId, displayName } = given;
    await addAcademy({ ...context, db }, admin, { name, timeZone });
    const first = { loginId, displayName, role: "admin" } as const;
    const account = await addPerson({ ...context, db }, admin, first, secret);
    // Both changes were this person's, made before they had an account to sign them with.
    await db.updateTable("adminLog").set({ adminId: account.id }).execute();
    return account;
  });
}
