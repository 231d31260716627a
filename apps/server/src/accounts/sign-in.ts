import { setTimeout } from "node:timers/promises";
import type { Credentials, Session } from "@english-homework/core";
import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyReply, FastifyRequest } from "fastify";
import pLimit from "p-limit";
import type { Context } from "../context";
import { ApiError, busy } from "../http/errors";
import { deviceOf, type Device } from "./device-cookie";
import { loginKeyOf } from "./login-key";
import { isCorrectPassword } from "./passwords";
import { isActive, selectAccounts, toProfile } from "./profiles";
import { accountInactive, startSession } from "./sessions";
import { inTurnOf } from "./sign-in-queue";
import { signInThrottle } from "./throttle";

/** Two a second, for a source that is past its cap of failures. */
const SLOWED_TURN_MS = 500;

// Hashing shares Node's four threads with files and token checks, so it gets only half of them.
const passwordChecks = pLimit(2);

/** Who is typing a password, as far as a request can tell. */
export interface Visitor {
  address: string;
  device: Device;
  hasGone(): boolean;
}

export function visitorOf(context: Context, request: FastifyRequest, reply: FastifyReply): Visitor {
  return {
    address: normalizeIP(request.ip),
    device: deviceOf(context.signingSecret, request, reply),
    hasGone: () => reply.raw.destroyed,
  };
}

export async function signIn(
  context: Context,
  credentials: Credentials,
  visitor: Visitor,
): Promise<Session> {
  const account = await checkPassword(context, credentials, visitor);
  if (!isActive(account)) throw accountInactive();
  const session = await startSession(context, toProfile(account), account.passwordHash);
  visitor.device.remember(account.id);
  return session;
}

/** The account that the credentials open. Every check of a password goes through this throttle. */
export async function checkPassword(
  context: Context,
  { loginId, password }: Credentials,
  { address, device, hasGone }: Visitor,
) {
  const loginKey = loginKeyOf(loginId);
  const account = await selectAccounts(context.db)
    .select("users.passwordHash")
    .where("users.loginKey", "=", loginKey)
    .executeTakeFirst();

  const passwordHash = account?.passwordHash ?? "";
  const isKnownDevice = account !== undefined && device.hasSignedIn(account.id);
  const source = isKnownDevice ? `device ${device.id}` : address;
  const throttle = signInThrottle(context, { loginKey, passwordHash, source, isKnownDevice });
  await throttle.check();

  return inTurnOf(source, async () => {
    // Abandoned guesses would otherwise keep a classmate waiting for minutes.
    if (hasGone()) throw busy(1);
    // Guesses that were sent together all passed the check above.
    if ((await throttle.check()).isSourceSlowed) await setTimeout(SLOWED_TURN_MS);
    const isCorrect = await passwordChecks(() => isCorrectPassword(password, passwordHash));
    if (account && isCorrect) return account;
    await throttle.countFailure();
    throw new ApiError(401, "wrong_credentials", "ID or password is incorrect");
  });
}
