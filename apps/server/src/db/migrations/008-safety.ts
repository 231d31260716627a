import type { Kysely } from "kysely";
import { changeSchema } from "./change-schema";

// 0.1.0 could leave an erasure half done, so each earlier one is gone over once more.
export const up = (db: Kysely<unknown>) =>
  changeSchema(
    db,
    ({ text, clustered }) => `
      create table "serverFacts" (name ${text} primary key, value ${text} not null);

      alter table users add column "erasedLoginHash" ${text};
      create table "unfinishedErasures" (
        "userId" ${text} primary key references users (id),
        remains ${text} not null
      );
      insert into "unfinishedErasures" select id, 'copies' from users where "erasedAt" is not null;

      create table allowances (
        "studentId" ${text} not null references users (id),
        kind ${text} not null,
        day ${text} not null,
        "usedBytes" integer not null,
        primary key ("studentId", kind)
      ) ${clustered}
    `,
  );
