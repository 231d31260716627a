import type pg from "pg";

export interface NamedStatement {
  name: string;
  text: string;
  /** Text, numbers and nulls, as our columns are. */
  values: unknown[];
}

interface Column {
  name: string;
  parse: (text: string) => unknown;
}

type Result = Pick<pg.QueryResult<object>, "command" | "rowCount" | "rows">;

/** For each connection, the statements that it has prepared, with their columns. */
const preparedBy = new WeakMap<pg.ClientBase, Map<string, Column[]>>();

/**
 * Runs statements in one round trip, and gives the last one's result. The first to fail skips the
 * rest. Left to `pg`, each would be answered in a packet of its own, and described every time.
 */
export function runBatch(client: pg.ClientBase, statements: NamedStatement[]): Promise<Result> {
  const prepared = preparedBy.get(client) ?? new Map<string, Column[]>();
  preparedBy.set(client, prepared);
  let answered = 0;
  const currentName = () => statements[answered]?.name ?? "";
  let rows: object[] = [];
  let result: Result;

  return new Promise((resolve, reject) => {
    // A "submittable", as `pg-cursor` is: the client hands it the connection, and then each reply.
    client.query({
      submit: (connection: pg.Connection) => send(connection, statements, new Set(prepared.keys())),
      handleRowDescription({ fields }: { fields: pg.FieldDef[] }) {
        prepared.set(
          currentName(),
          fields.map(({ name, dataTypeID }) => ({ name, parse: client.getTypeParser(dataTypeID) })),
        );
      },
      handleDataRow({ fields }: { fields: (string | null)[] }) {
        rows.push(toRow(prepared.get(currentName()) ?? [], fields));
      },
      handleCommandComplete({ text }: { text: string }) {
        if (!prepared.has(currentName())) prepared.set(currentName(), []);
        const [command = "", ...counts] = text.split(" ");
        result = { command, rowCount: Number(counts.at(-1) ?? 0), rows };
        rows = [];
        answered += 1;
      },
      handleReadyForQuery: () => resolve(result),
      handleError: reject,
    });
  });
}

function send(connection: pg.Connection, statements: NamedStatement[], prepared: Set<string>) {
  connection.stream.cork();
  for (const { name, text, values } of statements) {
    if (!prepared.has(name)) {
      prepared.add(name);
      // A batch that failed may have left it prepared.
      connection.close({ type: "S", name }, true);
      connection.parse({ name, text, types: [] }, true);
      connection.describe({ type: "S", name }, true);
    }
    const texts = values.map((value) => value?.toString() ?? null);
    connection.bind({ statement: name, values: texts }, true);
    connection.execute(null, true);
  }
  connection.sync();
  connection.stream.uncork();
}

function toRow(columns: Column[], texts: (string | null)[]) {
  const row: Record<string, unknown> = {};
  columns.forEach(({ name, parse }, index) => {
    const text = texts[index] ?? null;
    row[name] = text === null ? null : parse(text);
  });
  return row;
}
