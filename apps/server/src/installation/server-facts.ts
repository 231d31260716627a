import type { Database } from "../db/database";
import type { Tables } from "../db/tables";

type FactName = Tables["serverFacts"]["name"];

export async function readFact(db: Database, name: FactName): Promise<string | undefined> {
  const fact = db.selectFrom("serverFacts").select("value").where("name", "=", name);
  return (await fact.executeTakeFirst())?.value;
}

export async function writeFact(db: Database, name: FactName, value: string): Promise<void> {
  await db
    .insertInto("serverFacts")
    .values({ name, value })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ value }))
    .execute();
}

/** When the last whole backup began, whether the server or its admin took it. */
export function lastBackupAt({ db }: { db: Database }): Promise<string | undefined> {
  return readFact(db, "lastBackupAt");
}
