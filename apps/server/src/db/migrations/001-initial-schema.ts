import { sql, type Migration } from "kysely";

export function initialSchema(postgres: boolean): Migration {
  // Byte order, so that both databases sort alike whatever the server's locale.
  const text = postgres ? 'text collate "C"' : "text";
  const serial = postgres ? "bigserial primary key" : "integer primary key";
  const neverReused = postgres ? "" : "autoincrement";
  const clustered = postgres ? "" : "without rowid";

  const statements = `
    create table academies (
      id ${text} not null primary key,
      name ${text} not null,
      "timeZone" ${text} not null,
      active integer not null
    );

    create table users (
      id ${text} not null primary key,
      "academyId" ${text} not null references academies,
      "loginId" ${text} not null,
      "loginKey" ${text} not null unique,
      "displayName" ${text} not null,
      role ${text} not null,
      "passwordHash" ${text} not null,
      active integer not null,
      "deletionRequestedAt" ${text},
      "erasedAt" ${text},
      "createdAt" ${text} not null
    );
    create index users_by_academy on users ("academyId");

    create table sessions (
      id ${text} not null primary key,
      "userId" ${text} not null references users,
      "refreshTokenHash" ${text} not null unique,
      "expiresAt" ${text} not null
    );
    create index sessions_by_user on sessions ("userId");

    create table classes (
      id ${text} not null primary key,
      "academyId" ${text} not null references academies,
      name ${text} not null,
      "teacherId" ${text} references users,
      unique ("academyId", name)
    );
    create index classes_by_teacher on classes ("teacherId");

    create table enrolments (
      "classId" ${text} not null references classes,
      "studentId" ${text} not null references users,
      "leftAt" ${text},
      primary key ("classId", "studentId")
    ) ${clustered};
    create index enrolments_by_student on enrolments ("studentId");

    create table textbooks (
      id ${text} not null primary key,
      "academyId" ${text} not null references academies,
      title ${text} not null,
      unique ("academyId", title)
    );

    create table units (
      id ${text} not null primary key,
      "textbookId" ${text} not null references textbooks,
      position integer not null,
      title ${text} not null
    );
    create index units_by_textbook on units ("textbookId", position);

    create table items (
      id ${text} not null primary key,
      "unitId" ${text} not null references units,
      kind ${text} not null,
      position integer not null,
      english ${text} not null,
      translation ${text} not null,
      "blankWordIndexes" ${text} not null,
      "audioKey" ${text},
      retired integer not null
    );
    create index items_by_unit on items ("unitId", retired, kind);

    create table assignments (
      id ${text} not null primary key,
      "classId" ${text} not null references classes,
      "unitId" ${text} not null references units,
      title ${text} not null,
      "textbookTitle" ${text} not null,
      "activityTypes" ${text} not null,
      "wordIds" ${text} not null,
      "sentenceIds" ${text} not null,
      "dueDate" ${text} not null,
      "createdBy" ${text} not null references users,
      "createdAt" ${text} not null,
      "withdrawnAt" ${text}
    );
    create index assignments_by_class on assignments ("classId", "dueDate", "createdAt", id);

    create table homework (
      "studentId" ${text} not null references users,
      "assignmentId" ${text} not null references assignments,
      "classId" ${text} not null,
      "dueDate" ${text} not null,
      "finishedOn" ${text},
      "shownUntil" ${text} not null,
      primary key ("assignmentId", "studentId")
    ) ${clustered};
    create index homework_by_due_date on homework ("studentId", "dueDate", "assignmentId");
    create index homework_shown_to_student on homework ("studentId", "shownUntil");
    create index homework_shown_in_class
      on homework ("classId", "shownUntil", "studentId", "dueDate", "assignmentId");

    create table progress (
      "assignmentId" ${text} not null,
      "studentId" ${text} not null,
      "activityType" ${text} not null,
      "itemsDone" integer not null,
      "itemsTotal" integer not null,
      score integer,
      status ${text} not null,
      results ${text} not null,
      "wrongStreak" integer not null,
      late integer not null,
      revision integer not null,
      "updatedAt" ${text} not null,
      primary key ("assignmentId", "studentId", "activityType")
    );
    create index progress_by_student on progress ("studentId", "assignmentId");

    create table attempts (
      seq ${serial},
      id ${text} not null,
      "studentId" ${text} not null,
      "classId" ${text} not null,
      "assignmentId" ${text} not null,
      "activityType" ${text} not null,
      "itemId" ${text} not null,
      answer ${text} not null,
      takes ${text},
      correct integer not null,
      score integer not null,
      counted integer not null,
      "failedTakes" integer not null,
      "finishedScore" integer,
      "createdAt" ${text} not null,
      "receivedAt" ${text} not null,
      unique (id, "studentId")
    );
    create index attempts_by_student on attempts ("studentId", "classId", "createdAt");
    create index attempts_by_arrival on attempts ("assignmentId", "receivedAt", seq);
    create index attempts_missed on attempts ("assignmentId", "studentId")
      where counted = 1 and correct = 0;

    create table recordings (
      id ${text} not null primary key,
      "studentId" ${text} not null references users,
      "classId" ${text} not null references classes,
      "assignmentId" ${text} not null references assignments,
      "sentenceId" ${text} not null references items,
      "filePath" ${text} not null,
      "durationMs" integer not null,
      "autoScore" integer not null,
      status ${text} not null,
      comment ${text},
      "commentSeen" integer not null,
      "createdAt" ${text} not null,
      "reviewedAt" ${text}
    );
    create index recordings_by_student on recordings ("studentId", "createdAt", id);
    create index recordings_by_class on recordings ("classId", "createdAt", id);
    create index recordings_by_status on recordings ("classId", status, "createdAt", id);
    create index recordings_by_assignment on recordings ("assignmentId", "createdAt", id);
    create index recordings_unseen on recordings ("studentId", "commentSeen", status);

    create table secrets (name ${text} not null primary key, value ${text} not null);

    create table "signInFailures" (
      key ${text} not null primary key,
      count integer not null,
      "expiresAt" ${text} not null
    );
    create index sign_in_failures_by_expiry on "signInFailures" ("expiresAt");

    create table changes (seq ${serial} ${neverReused}, "userIds" ${text} not null)
  `.split(";");

  // Socket.IO's adapter passes through this table the events that are too large for NOTIFY.
  const attachments = `create unlogged table socket_io_attachments (
    id bigserial primary key, created_at timestamptz default now(), payload bytea
  )`;

  return {
    async up(db) {
      for (const statement of postgres ? [...statements, attachments] : statements) {
        await sql.raw(statement).execute(db);
      }
    },
  };
}
