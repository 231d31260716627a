import type { Database } from "../db/database";
import { ApiError } from "../http/errors";

export async function hasAnyAcademy(db: Database): Promise<boolean> {
  return Boolean(await db.selectFrom("academies").select("id").limit(1).executeTakeFirst());
}

/** A server that was started on the wrong data must not tell phones that their sign-in is over. */
export async function requireAnyAcademy(db: Database): Promise<void> {
  if (await hasAnyAcademy(db)) return;
  throw new ApiError(503, "unavailable", "This server has no academy yet", 60);
}
