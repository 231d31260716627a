import type { Credentials } from "@english-homework/core";
import { signAccessToken } from "../accounts/access-tokens";
import { isActive } from "../accounts/profiles";
import { accountInactive, storeSession } from "../accounts/sessions";
import { checkPassword, type Visitor } from "../accounts/sign-in";
import type { Context } from "../context";
import { ApiError } from "../http/errors";

/** One working day. A desk's computer is shared, so its sign-in is never refreshed. */
const SESSION_SECONDS = 12 * 3600;

export async function startConsoleSession(
  context: Context,
  { id, passwordHash }: { id: string; passwordHash: string },
) {
  const { sessionId } = await storeSession(context, id, passwordHash);
  return { accessToken: await signAccessToken(context, sessionId, SESSION_SECONDS) };
}

export async function signInToConsole(context: Context, given: Credentials, visitor: Visitor) {
  const account = await checkPassword(context, given, visitor);
  if (account.role !== "admin") {
    throw new ApiError(403, "app_account", "This account is for the app, not the console");
  }
  if (!isActive(account)) throw accountInactive();
  const session = await startConsoleSession(context, account);
  visitor.device.remember(account.id);
  return session;
}
