import type { Database } from "../db/database";

/** Corrections to one unit take turns. Take this lock before any on assignments or homework. */
export async function lockUnit(trx: Database, unitId: string): Promise<void> {
  await trx.selectFrom("units").select("id").where("id", "=", unitId).forNoKeyUpdate().execute();
}

/** Has every server and phone read the unit's items again before it trusts its copy. */
export async function raiseKeyVersion(trx: Database, unitId: string): Promise<number> {
  const { keyVersion } = await trx
    .updateTable("units")
    .set((unit) => ({ keyVersion: unit("keyVersion", "+", 1) }))
    .where("id", "=", unitId)
    .returning("keyVersion")
    .executeTakeFirstOrThrow();
  return keyVersion;
}
