import type { PasswordChange } from "@english-homework/core";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { recordChange } from "../events/changes";
import { ApiError, unauthorised } from "../http/errors";
import { hashPassword } from "./passwords";
import { checkPassword, type Visitor } from "./sign-in";

/** Does the slow part, under the sign-in throttle. `storePassword` then makes the change. */
export async function checkPasswordChange(
  context: Context,
  loginId: string,
  { currentPassword: password, newPassword }: PasswordChange,
  visitor: Visitor,
) {
  // The caller is signed in, so no failure by a stranger at the same address counts against them.
  const device = { ...visitor.device, id: `of ${loginId}`, hasSignedIn: () => true };
  const known = { ...visitor, device };
  const account = await checkPassword(context, { loginId, password }, known).catch((error) => {
    if (!(error instanceof ApiError && error.code === "wrong_credentials")) throw error;
    // A 401 would tell the caller that its session is over.
    throw new ApiError(403, "wrong_password", "The current password is incorrect");
  });
  const passwordHash = await hashPassword(newPassword);
  return { userId: account.id, formerHash: account.passwordHash, passwordHash };
}

/** Ends every other session. A reset that came in between wins. */
export async function storePassword(
  trx: Database,
  { userId, formerHash, passwordHash }: Awaited<ReturnType<typeof checkPasswordChange>>,
  ownSessionId: string,
): Promise<void> {
  await trx
    .updateTable("users")
    .set({ passwordHash })
    .where((user) => user.and({ id: userId, passwordHash: formerHash }))
    .returning("id")
    .executeTakeFirstOrThrow(unauthorised);
  await trx
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "!=", ownSessionId)
    .execute();
  await recordChange(trx, [userId]);
}
