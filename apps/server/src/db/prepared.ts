import {
  sql,
  type Compilable,
  type CompiledQuery,
  type QueryResult,
  type RawBuilder,
} from "kysely";
import { isPostgres, type Database } from "./database";
import { keepPrepared } from "./postgres";

class Slot<Values> {
  constructor(readonly name: keyof Values) {}
}

type SlotFor<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

/**
 * For the few queries that run on every answer: built, compiled and planned once, and then run
 * with new values. `prepared<{ id: string }>()((db, slot) => ....where("id", "=", slot("id")))`
 */
export function prepared<Values>() {
  return <Row>(build: (db: Database, slot: SlotFor<Values>) => Compilable<Row>) => {
    const byDialect = new Map<boolean, CompiledQuery<Row>>();

    function compile(db: Database): CompiledQuery<Row> {
      const query = build(db, (name) => sql`${new Slot<Values>(name)}`).compile();
      byDialect.set(isPostgres(db), query);
      keepPrepared(query.sql);
      return query;
    }

    return (db: Database, values: Values): Promise<QueryResult<Row>> => {
      const query = byDialect.get(isPostgres(db)) ?? compile(db);
      const parameters = query.parameters.map((parameter) =>
        parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
      );
      return db.executeQuery<Row>({ ...query, parameters });
    };
  };
}
