import { writeBlankMarks } from "@english-homework/core";
import type { Database } from "../../db/database";
import type { UsersTable } from "../../db/tables";
import { textOf } from "../../textbooks/item-text";
import { writeCsv } from "../spreadsheets/write-csv";

function withStatus<Row extends Pick<UsersTable, "active" | "erasedAt">>(row: Row) {
  return { ...row, status: row.erasedAt ? "erased" : row.active ? "active" : "disabled" };
}

/** A roster: one row per person and class. It names lead teachers only, as an import expects. */
async function listUsers(db: Database, academyId: string) {
  const rows = await db
    .selectFrom("users")
    .leftJoin("enrolments", (join) =>
      join.onRef("studentId", "=", "users.id").on("leftAt", "is", null),
    )
    .leftJoin("classes as attended", "attended.id", "enrolments.classId")
    .leftJoin("classes as taught", (join) =>
      join.onRef("taught.teacherId", "=", "users.id").on("taught.archivedAt", "is", null),
    )
    .select(["loginId", "displayName as name", "role", "active", "erasedAt"])
    .select(({ fn }) => fn.coalesce("attended.name", "taught.name").as("class"))
    .where("users.academyId", "=", academyId)
    .where("role", "!=", "admin")
    .orderBy("loginKey")
    .orderBy("class")
    .execute();
  return writeCsv(["loginId", "name", "role", "class", "status"], rows.map(withStatus));
}

async function listClasses(db: Database, academyId: string) {
  const rows = await db
    .selectFrom("classes")
    .leftJoin("users", "users.id", "classes.teacherId")
    .select(["classes.name as class", "loginId as teacher", "displayName as teacherName"])
    .select(({ selectFrom, fn }) =>
      selectFrom("enrolments")
        .select(fn.countAll().as("count"))
        .whereRef("classId", "=", "classes.id")
        .where("leftAt", "is", null)
        .as("students"),
    )
    .where("classes.academyId", "=", academyId)
    .where("archivedAt", "is", null)
    .orderBy("classes.name")
    .execute();
  return writeCsv(["class", "teacher", "teacherName", "students"], rows);
}

async function listCoTeachers(db: Database, academyId: string) {
  const rows = await db
    .selectFrom("coTeachers")
    .innerJoin("classes", "classes.id", "coTeachers.classId")
    .innerJoin("users", "users.id", "coTeachers.teacherId")
    .select(["classes.name as class", "loginId", "displayName as name"])
    .where("classes.academyId", "=", academyId)
    .where("archivedAt", "is", null)
    .orderBy("classes.name")
    .orderBy("loginKey")
    .execute();
  return writeCsv(["class", "loginId", "name"], rows);
}

async function listAdmins(db: Database, academyId: string) {
  const rows = await db
    .selectFrom("users")
    .select(["loginId", "displayName as name", "active", "erasedAt"])
    .where((user) => user.and({ academyId, role: "admin" }))
    .orderBy("loginKey")
    .execute();
  return writeCsv(["loginId", "name", "status"], rows.map(withStatus));
}

function selectItems(db: Database, academyId: string) {
  return db
    .selectFrom("textbooks")
    .innerJoin("units", "units.textbookId", "textbooks.id")
    .innerJoin("items", "items.unitId", "units.id")
    .select(["textbooks.title as textbook", "units.title as unit"])
    .where("academyId", "=", academyId)
    .where("retired", "=", 0)
    .orderBy("textbooks.title")
    .orderBy("units.position");
}

async function listUnits(db: Database, academyId: string) {
  const rows = await selectItems(db, academyId)
    .select(({ fn }) => [
      "units.position as order",
      fn.countAll().filterWhere("kind", "=", "word").as("words"),
      fn.countAll().filterWhere("kind", "=", "sentence").as("sentences"),
    ])
    .groupBy(["textbooks.id", "units.id"])
    .execute();
  return writeCsv(["textbook", "order", "unit", "words", "sentences"], rows);
}

/** A textbook file, with the blanks marked. */
async function listItems(db: Database, academyId: string) {
  const rows = await selectItems(db, academyId)
    .selectAll("items")
    .orderBy("items.position")
    .execute();
  return writeCsv(
    ["textbook", "unit", "type", "english", "translation", "alternatives", "sayAs"],
    rows.map((row) => ({
      ...row,
      type: row.kind,
      english: writeBlankMarks(textOf(row)),
      alternatives: textOf(row).alternatives.join(" | "),
    })),
  );
}

export const ACADEMY_LISTS = {
  users: listUsers,
  classes: listClasses,
  units: listUnits,
  items: listItems,
  "co-teachers": listCoTeachers,
  admins: listAdmins,
};

export async function listAcademies(db: Database) {
  const rows = await db.selectFrom("academies").selectAll().orderBy("id").execute();
  return writeCsv(
    ["id", "name", "timeZone", "status"],
    rows.map((row) => ({ ...row, status: row.active ? "active" : "inactive" })),
  );
}

/** Those not yet erased, oldest first. */
export async function listDeletionRequests(db: Database, academyId?: string) {
  const rows = await db
    .selectFrom("users")
    .select(["loginId", "displayName as name", "role", "academyId as academy"])
    .select("deletionRequestedAt as requestedAt")
    .where("deletionRequestedAt", "is not", null)
    .where("erasedAt", "is", null)
    .where(({ and }) => and(academyId ? { academyId } : {}))
    .orderBy("deletionRequestedAt")
    .orderBy("loginKey")
    .execute();
  return writeCsv(["loginId", "name", "role", "academy", "requestedAt"], rows);
}
