import type { Kysely } from "kysely";
import { changeSchema } from "./change-schema";

export const up = (db: Kysely<unknown>) =>
  changeSchema(
    db,
    ({ text }) => `
      create table "parentComments" (
        "studentId" ${text} not null references users,
        "classId" ${text} not null references classes,
        "firstDay" ${text} not null,
        "lastDay" ${text} not null,
        comment ${text} not null,
        "savedAt" ${text} not null,
        primary key ("studentId", "classId", "lastDay", "firstDay")
      );

      alter table recordings add column "reviewedBy" ${text} references users;
      create index recordings_by_reviewer on recordings ("reviewedBy", "reviewedAt")
        where "reviewedBy" is not null
    `,
  );
