import { hasAnyAcademy } from "../../accounts/empty-server";
import type { Database } from "../../db/database";
import { AdminError } from "../admin-error";

/** A mistyped setting opens an empty database, where "nothing to do" would pass for success. */
export async function requireData(db: Database): Promise<void> {
  if (await hasAnyAcademy(db)) return;
  throw new AdminError("There is no academy in this data. Check DATA_DIR and DATABASE_URL.");
}
