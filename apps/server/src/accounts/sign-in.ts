import type { Credentials, Session } from "@english-homework/core";
import pLimit from "p-limit";
import type { Context } from "../context";
import { ApiError, busy } from "../http/errors";
import { loginKeyOf } from "./login-key";
import { isCorrectPassword } from "./passwords";
import { isActive, selectAccounts, toProfile } from "./profiles";
import { accountInactive, startSession } from "./sessions";
import { signInThrottle } from "./throttle";

// Hashing shares Node's four threads with files and token checks, so it gets only half of them.
export const passwordChecks = pLimit(2);
export const MAX_WAITING_SIGN_INS = 500;
const BUSY_RETRY_SECONDS = 5;

export async function signIn(
  context: Context,
  { loginId, password }: Credentials,
  ip: string,
): Promise<Session> {
  const loginKey = loginKeyOf(loginId);
  const throttle = signInThrottle(context, loginKey, ip);
  await throttle.requireUnderCaps();
  if (passwordChecks.pendingCount >= MAX_WAITING_SIGN_INS) throw busy(BUSY_RETRY_SECONDS);

  const account = await passwordChecks(async () => {
    // Guesses that were sent together all passed the check above.
    await throttle.requireUnderCaps();
    const found = await selectAccounts(context.db)
      .select("users.passwordHash")
      .where("users.loginKey", "=", loginKey)
      .executeTakeFirst();
    if ((await isCorrectPassword(password, found?.passwordHash)) && found) return found;
    await throttle.countFailure();
    throw new ApiError(401, "wrong_credentials", "ID or password is incorrect");
  });
  if (!isActive(account)) throw accountInactive();
  return startSession(context, toProfile(account), account.passwordHash);
}
