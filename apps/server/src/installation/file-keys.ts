import type { Database } from "../db/database";

/** The clips and recordings that rows point at. Synthesised audio is made again when needed. */
export async function fileKeysOf(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom("items")
    .select("audioKey as key")
    .where("audioKey", "is not", null)
    .union(db.selectFrom("recordings").select("filePath as key"))
    .execute();
  return rows.flatMap(({ key }) => key ?? []);
}
