import type { Kysely } from "kysely";
import { changeSchema } from "./change-schema";

export const up = (db: Kysely<unknown>) =>
  changeSchema(
    db,
    ({ text, serial, clustered }) => `
      alter table academies add column "publicUrl" ${text};
      alter table users add column "englishName" ${text};
      alter table classes add column "archivedAt" ${text};

      create table "coTeachers" (
        "classId" ${text} not null references classes,
        "teacherId" ${text} not null references users,
        primary key ("classId", "teacherId")
      ) ${clustered};
      create index co_teachers_by_teacher on "coTeachers" ("teacherId");

      create table "adminLog" (
        seq ${serial},
        "academyId" ${text} not null references academies,
        at ${text} not null,
        "adminId" ${text} references users,
        "systemUser" ${text},
        action ${text} not null,
        "personId" ${text} references users,
        particulars ${text} not null
      );
      create index admin_log_by_academy on "adminLog" ("academyId", seq);
      create index admin_log_by_person on "adminLog" ("personId");

      create table imports (
        id ${text} not null primary key,
        "academyId" ${text} not null references academies,
        "adminId" ${text} references users,
        "systemUser" ${text},
        at ${text} not null,
        state ${text} not null
      );
      create table "importSteps" (
        seq ${serial},
        "importId" ${text} not null references imports,
        step ${text} not null
      );
      create index import_steps_in_order on "importSteps" ("importId", seq)
    `,
  );
