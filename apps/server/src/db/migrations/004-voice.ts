import type { Kysely } from "kysely";
import { changeSchema } from "./change-schema";

export function up(db: Kysely<unknown>): Promise<void> {
  return changeSchema(
    db,
    ({ text }) => `
      alter table items add column "sayAs" ${text};
      create table voices (id ${text} not null primary key);
      create index assignments_by_due_date on assignments ("dueDate", id) where "withdrawnAt" is null
    `,
  );
}
