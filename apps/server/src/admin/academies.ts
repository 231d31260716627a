import { idSchema } from "@english-homework/core/schemas";
import type { Database } from "../db/database";
import { flag, type AcademiesTable } from "../db/tables";
import { AdminError } from "./admin-error";
import { cellValue, oneLine } from "./sheets/cell-text";
import { MAX_NAME_LENGTH } from "./sheets/limits";

export async function addAcademy(db: Database, given: Omit<AcademiesTable, "active">) {
  const { id } = given;
  const name = oneLine(cellValue(given.name));
  // The id becomes part of storage keys.
  if (!idSchema.safeParse(id).success || !/^\w[\w.-]*$/.test(id)) {
    throw new AdminError(`"${id}" can't be an id. Use letters, digits, - and _, as in sunrise-2.`);
  }
  if (!name || name.length > MAX_NAME_LENGTH) {
    throw new AdminError(`--name needs 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  return db
    .insertInto("academies")
    .values({ id, name, timeZone: checkedTimeZone(given.timeZone), active: 1 })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new AdminError(`The academy "${id}" already exists.`));
}

/** Abbreviations are refused: to `Intl`, BST is Bangladesh and EST has no summer time. */
export function checkedTimeZone(zone: string): string {
  try {
    const { timeZone } = new Intl.DateTimeFormat("en", { timeZone: zone }).resolvedOptions();
    if (zone.includes("/") || timeZone === "UTC") return timeZone;
  } catch {
    // Refused below.
  }
  throw new AdminError(`"${zone}" is not an IANA time zone, such as Asia/Seoul or Europe/Berlin.`);
}

/** Inside a transaction, this also makes imports into one academy take turns. */
export async function requireAcademy(db: Database, id: string): Promise<AcademiesTable> {
  const academy = await db
    .selectFrom("academies")
    .selectAll()
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (academy) return academy;
  const others = await db.selectFrom("academies").select("id").orderBy("id").limit(20).execute();
  const hint = others.length
    ? `There is: ${others.map((other) => other.id).join(", ")}.`
    : "Add it with add-academy, or check DATA_DIR and DATABASE_URL.";
  throw new AdminError(`There is no academy "${id}". ${hint}`);
}

export async function setAcademyActive(db: Database, id: string, active: boolean) {
  const academy = await requireAcademy(db, id);
  await db
    .updateTable("academies")
    .set({ active: flag(active) })
    .where("id", "=", id)
    .execute();
  return academy;
}
