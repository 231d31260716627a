import pg from "pg";

export async function askPostgres<Row extends pg.QueryResultRow>(url: string, query: string) {
  const client = new pg.Client(url);
  await client.connect();
  const { rows } = await client.query<Row>(query).finally(() => client.end());
  return rows;
}
