import type { Kysely } from "kysely";
import { changeSchema } from "./change-schema";

export const up = (db: Kysely<unknown>) =>
  changeSchema(
    db,
    ({ text }) => `alter table assignments add column "vocabMode" ${text} not null default 'cards'`,
  );
