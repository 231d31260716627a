import { groupBy } from "@english-homework/core";
import { sql } from "kysely";
import type { Database } from "../../db/database";
import type { Tables } from "../../db/tables";

/** These last minutes, or describe one server. Any other is copied, so none can be forgotten. */
const NOT_COPIED: (keyof Tables)[] = ["signInFailures", "changes", "serverFacts"];

export interface CopiedTable {
  table: string;
  /** The columns of its primary key. */
  key: string[];
  /** Its key is one integer, which PostgreSQL may take from a sequence. */
  numbered: boolean;
}

/** Reads the tables from a SQLite database's own schema. Each comes after those that it refers to. */
export async function copiedTables(sqlite: Database): Promise<CopiedTable[]> {
  const names = (await sqlite.introspection.getTables())
    .filter(({ name, isView }) => !isView && !NOT_COPIED.some((skipped) => skipped === name))
    .map(({ name }) => name);
  const { rows: references } = await sql<{ child: string; parent: string }>`
    select name as child, "table" as parent
    from sqlite_schema, pragma_foreign_key_list(name) where type = 'table'
  `.execute(sqlite);
  const parentsOf = groupBy(references, ({ child }) => child);

  const seen = new Set<string>();
  function afterParents(table: string): string[] {
    if (seen.has(table)) return [];
    seen.add(table);
    return [...(parentsOf.get(table) ?? []).flatMap(({ parent }) => afterParents(parent)), table];
  }
  return Promise.all(names.flatMap(afterParents).map((table) => describe(sqlite, table)));
}

async function describe(sqlite: Database, table: string): Promise<CopiedTable> {
  const { rows: key } = await sql<{ name: string; type: string }>`
    select name, lower(type) as type from pragma_table_info(${table}) where pk > 0 order by pk
  `.execute(sqlite);
  if (key.length === 0) throw new Error(`The table ${table} needs a primary key to be copied`);
  const numbered = key.length === 1 && key[0]?.type === "integer";
  return { table, key: key.map(({ name }) => name), numbered };
}
