import { createHash, randomBytes, randomUUID } from "node:crypto";
import type { Profile, Session } from "@english-homework/core";
import type { Expression } from "kysely";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { prepared } from "../db/prepared";
import { writeTransaction } from "../db/transactions";
import { ApiError, unauthorised } from "../http/errors";
import { recordChange } from "../events/changes";
import { signAccessToken } from "./access-tokens";
import { requireAnyAcademy } from "./empty-server";
import { isActive, selectAccounts, toProfile } from "./profiles";

/** A session ends after this long without a refresh. */
const IDLE_SESSION_MS = 60 * 86_400_000;
/** So that a screen left open overnight writes nothing. */
const RENEW_AFTER_MS = 86_400_000;
/** For one account. Past it, the one that has been idle longest ends. */
const MAX_SESSIONS = 200;

export const accountInactive = () =>
  new ApiError(403, "account_inactive", "Account inactive, contact your academy");

/** An erased account's sessions stay on record, so that its phones learn to remove its data. */
const accountErased = () =>
  new ApiError(403, "account_erased", "Account inactive, contact your academy");

const hashOf = (refreshToken: string) => createHash("sha256").update(refreshToken).digest("hex");
const expiryFrom = (now: Date) => new Date(now.getTime() + IDLE_SESSION_MS).toISOString();

function selectSessions(db: Database) {
  return selectAccounts(db)
    .innerJoin("sessions", "sessions.userId", "users.id")
    .select(["sessions.id as sessionId", "sessions.expiresAt", "users.erasedAt"]);
}

const findSession = prepared<{ id: string }>()((db, slot) =>
  selectSessions(db).where("sessions.id", "=", slot("id")),
);

export type OpenSession = Awaited<ReturnType<typeof requireSession>>;

/** Reads the session, account and academy afresh, so that a change applies to the next request. */
export async function requireSession({ db, now }: Pick<Context, "db" | "now">, id?: string) {
  const session = id && (await findSession(db, { id })).rows[0];
  if (!session) await requireAnyAcademy(db);
  if (session && session.erasedAt !== null) throw accountErased();
  if (!session || !isActive(session) || session.expiresAt <= now().toISOString()) {
    throw unauthorised();
  }
  return session;
}

/** The sessions that `requireSession` would let in at that time. */
export function selectOpenSessions(db: Database, time: string | Expression<string>) {
  return selectSessions(db)
    .clearSelect()
    .select("sessions.id")
    .where("sessions.expiresAt", ">", time)
    .where("users.active", "=", 1)
    .where("users.erasedAt", "is", null)
    .where("academies.active", "=", 1);
}

export async function validSessionIds({ db, now }: Context, ids: string[]): Promise<Set<string>> {
  const open = selectOpenSessions(db, now().toISOString()).where("sessions.id", "in", ids);
  return new Set((await open.execute()).map(({ id }) => id));
}

export async function startSession(
  context: Context,
  user: Profile,
  passwordHash?: string,
): Promise<Session> {
  const { sessionId, refreshToken } = await storeSession(context, user.id, passwordHash);
  return { accessToken: await signAccessToken(context, sessionId), refreshToken, user };
}

/** `passwordHash`, when given, must still be the user's: a reset during sign-in wins. */
export async function storeSession(context: Context, userId: string, passwordHash?: string) {
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString("base64url");
  const now = context.now();
  await writeTransaction(context.db, async (trx) => {
    const current = await trx
      .selectFrom("users")
      .select("passwordHash")
      .where("id", "=", userId)
      .forShare()
      .executeTakeFirstOrThrow();
    if (passwordHash && passwordHash !== current.passwordHash) throw unauthorised();
    const latest = trx
      .selectFrom("sessions")
      .select("id")
      .where("userId", "=", userId)
      .where("expiresAt", ">", now.toISOString())
      .orderBy("expiresAt", "desc")
      .limit(MAX_SESSIONS - 1);
    await trx
      .deleteFrom("sessions")
      .where("userId", "=", userId)
      .where("id", "not in", latest)
      .execute();
    await trx
      .insertInto("sessions")
      .values({
        id,
        userId,
        refreshTokenHash: hashOf(refreshToken),
        expiresAt: expiryFrom(now),
      })
      .execute();
  });
  return { sessionId: id, refreshToken };
}

/** The refresh token stays the same, so a refresh whose reply was lost can be repeated. */
export async function refreshSession(context: Context, refreshToken: string): Promise<Session> {
  const now = context.now();
  const session = await selectSessions(context.db)
    .where("sessions.refreshTokenHash", "=", hashOf(refreshToken))
    .executeTakeFirst();
  if (!session) await requireAnyAcademy(context.db);
  if (session?.erasedAt) throw accountErased();
  if (!session || session.expiresAt <= now.toISOString()) throw unauthorised();
  if (!isActive(session)) throw accountInactive();
  if (Date.parse(expiryFrom(now)) - Date.parse(session.expiresAt) > RENEW_AFTER_MS) {
    await context.db
      .updateTable("sessions")
      .set({ expiresAt: expiryFrom(now) })
      .where("id", "=", session.sessionId)
      .execute();
  }
  const accessToken = await signAccessToken(context, session.sessionId);
  return { accessToken, refreshToken, user: toProfile(session) };
}

export function endSession(db: Database, refreshToken: string): Promise<void> {
  return deleteSessions(db, "refreshTokenHash", hashOf(refreshToken));
}

export function revokeSession(db: Database, sessionId: string): Promise<void> {
  return deleteSessions(db, "id", sessionId);
}

/** Signs the user out everywhere, open sockets included. */
export function revokeSessions(db: Database, userId: string): Promise<void> {
  return deleteSessions(db, "userId", userId);
}

function deleteSessions(db: Database, column: "id" | "userId" | "refreshTokenHash", value: string) {
  return writeTransaction(db, async (trx) => {
    const ended = await trx
      .deleteFrom("sessions")
      .where(column, "=", value)
      .returning("userId")
      .execute();
    await recordChange(trx, [ended[0]?.userId ?? null]);
  });
}
