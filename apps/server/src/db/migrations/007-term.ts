import type { Kysely } from "kysely";
import { changeSchema } from "./change-schema";

export function up(db: Kysely<unknown>): Promise<void> {
  return changeSchema(
    db,
    ({ text }) => `
      create table plans (
        id ${text} not null primary key,
        "createdBy" ${text} not null references users,
        choices ${text} not null
      );

      alter table assignments add column "planId" ${text} references plans;
      alter table assignments add column "closedAt" ${text};
      create index assignments_by_plan on assignments ("planId") where "planId" is not null;

      alter table homework add column "extendedTo" ${text};
      alter table homework add column excused integer not null default 0;
      alter table homework add column "excusedActivities" ${text} not null default '[]';
      create index homework_due_in_class on homework ("classId", "dueDate")
    `,
  );
}
