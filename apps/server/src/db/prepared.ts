import {
  sql,
  type Compilable,
  type CompiledQuery,
  type QueryResult,
  type RawBuilder,
} from "kysely";
import { isPostgres, type Database } from "./database";
import { keepPrepared } from "./postgres-pipeline";

class Slot<Values> {
  constructor(readonly name: keyof Values) {}
}

export type SlotFor<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

type Build<Values, Row> = (db: Database, slot: SlotFor<Values>) => Compilable<Row>;

/**
 * For the few queries that run on every answer: built, compiled and planned once, and then run
 * with new values. `prepared<{ id: string }>()((db, slot) => ....where("id", "=", slot("id")))`
 */
export function prepared<Values>() {
  return <Row>(build: Build<Values, Row>) => runnerOf(build, false);
}

/**
 * The same for a write or a lock whose result isn't needed. In a PostgreSQL transaction it is not
 * waited for: if it fails, the next query or the commit does.
 */
export function preparedWrite<Values>(
  build: Build<Values, unknown>,
): (db: Database, values: Values) => Promise<unknown> {
  return runnerOf(build, true);
}

function runnerOf<Values, Row>(build: Build<Values, Row>, isUnread: boolean) {
  const byDialect = new Map<boolean, CompiledQuery<Row>>();

  function compile(db: Database): CompiledQuery<Row> {
    const query = build(db, (name) => sql`${new Slot<Values>(name)}`).compile();
    byDialect.set(isPostgres(db), query);
    keepPrepared(query.sql, isUnread);
    return query;
  }

  return (db: Database, values: Values): Promise<QueryResult<Row>> => {
    const query = byDialect.get(isPostgres(db)) ?? compile(db);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
    );
    return db.executeQuery<Row>({ ...query, parameters });
  };
}
