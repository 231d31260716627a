import type { Credentials, Session } from "@english-homework/core";
import type { Context } from "../context";
import { ApiError } from "../http/errors";
import { loginKeyOf } from "./login-key";
import { isCorrectPassword } from "./passwords";
import { isActive, selectAccounts, toProfile } from "./profiles";
import { accountInactive, startSession } from "./sessions";
import { signInThrottle } from "./throttle";

export async function signIn(
  context: Context,
  { loginId, password }: Credentials,
  ip: string,
): Promise<Session> {
  const loginKey = loginKeyOf(loginId);
  const throttle = signInThrottle(context, loginKey, ip);
  await throttle.requireUnderCaps();

  const account = await selectAccounts(context.db)
    .select("users.passwordHash")
    .where("users.loginKey", "=", loginKey)
    .executeTakeFirst();
  const correct = await isCorrectPassword(password, account?.passwordHash);
  // Guesses sent together all passed the first check. Those past the cap must learn nothing.
  await throttle.requireUnderCaps();
  if (!account || !correct) {
    await throttle.countFailure();
    throw new ApiError(401, "wrong_credentials", "ID or password is incorrect");
  }
  if (!isActive(account)) throw accountInactive();
  return startSession(context, toProfile(account), account.passwordHash);
}
