import { sql } from "kysely";
import { openContext, type Context } from "../../src/context";
import { readSettings } from "../../src/settings";
import { builders } from "./builders";

/** Opens a server's data from the test's own process. Its tokens outlast any test. */
async function openData(env: Record<string, string>) {
  const context = await openContext(readSettings({ ACCESS_TOKEN_SECONDS: "86400", ...env }));
  return { ...context, make: builders(context) };
}

export type OpenData = Awaited<ReturnType<typeof openData>>;

/** Closes the data again, so that a killed server's successor has to recover it by itself. */
export async function withData<Result>(
  env: Record<string, string>,
  work: (data: OpenData) => Promise<Result>,
): Promise<Result> {
  const data = await openData(env);
  return work(data).finally(data.close);
}

/** The server's own notes, which a refused request or the passing of time may change. */
const BOOKKEEPING = ["signInFailures", "changes", "serverFacts", "socket_io_attachments"];

/** Returns what lists every stored row and recording file, each as one line. */
export async function contentsReader({ db, files }: Context): Promise<() => Promise<string[]>> {
  const tables = await db.introspection.getTables();
  // Tests read this thousands of times, so it is one query and the database makes the lines.
  const selects = tables
    .filter(({ name }) => !BOOKKEEPING.includes(name))
    .map(({ name, columns }) => {
      // A null takes its label with it, and so differs from empty text.
      const cells = columns.map(({ name }) => sql`${sql.lit(` ${name}=`)} || ${sql.id(name)}`);
      return sql`select concat(${sql.lit(name)}, ${sql.join(cells)}) as line from ${sql.id(name)}`;
    });
  const query = sql<{ line: string }>`${sql.join(selects, sql` union all `)}`.compile(db);
  return async () => {
    const [paths, { rows }] = await Promise.all([
      files.list("recordings/"),
      db.executeQuery(query),
    ]);
    return [...paths, ...rows.map(({ line }) => line)].sort();
  };
}
