import type { Kysely } from "kysely";
import { changeSchema } from "./change-schema";

export const up = (db: Kysely<unknown>) =>
  changeSchema(
    db,
    ({ text, clustered }) => `
    create table "heardTakes" (
      "studentId" ${text} not null references users,
      "sentenceId" ${text} not null references items,
      "audioDigest" ${text} not null,
      "textDigest" ${text} not null,
      score integer not null,
      "heardAt" ${text} not null,
      primary key ("studentId", "sentenceId", "audioDigest")
    ) ${clustered};

    alter table attempts add column unheard integer not null default 0;
    alter table recordings add column unheard integer not null default 0;
    alter table assignments add column "takesKnownFrom" ${text};
    update assignments set "takesKnownFrom" = '${new Date().toISOString()}'
  `,
  );
