import type { Kysely } from "kysely";
import { changeSchema } from "./change-schema";

export const up = (db: Kysely<unknown>) =>
  changeSchema(
    db,
    ({ text }) => `
    alter table units add column "keyVersion" integer not null default 0;
    alter table items add column alternatives ${text} not null default '[]';
    alter table items add column "signedBlanks" ${text} not null default '[]';
    alter table items add column "originId" ${text};
    create index assignments_by_unit on assignments ("unitId");

    alter table attempts add column "uncorrectedScore" integer;
    alter table attempts add column "uncorrectedCorrect" integer;
    alter table attempts add column "toldRight" integer not null default 0;
    alter table attempts add column "whileClosed" integer not null default 0;
    alter table attempts add column finishing integer not null default 0;
    update attempts set finishing = 1 where "finishedScore" is not null;
    alter table attempts drop column "finishedScore";

    create table corrections (
      id ${text} not null primary key,
      kind ${text} not null,
      "academyId" ${text} not null references academies,
      "unitId" ${text} not null references units,
      "assignmentId" ${text} not null references assignments,
      "activityType" ${text} not null,
      "itemId" ${text} not null references items,
      answer ${text} not null,
      "studentId" ${text} references users,
      "teacherId" ${text} not null references users,
      "createdAt" ${text} not null
    );
    create index corrections_by_academy on corrections ("academyId", kind, "createdAt", id);
    create index corrections_by_unit on corrections ("unitId", kind);
    create index corrections_by_assignment on corrections ("assignmentId", kind, "itemId");

    create table "itemEdits" (
      "unitId" ${text} not null references units,
      "keyVersion" integer not null,
      "itemId" ${text} not null references items,
      "textBefore" ${text} not null,
      "textAfter" ${text} not null,
      "editedBy" ${text} not null,
      "editedAt" ${text} not null,
      primary key ("unitId", "keyVersion", "itemId")
    )
  `,
  );
