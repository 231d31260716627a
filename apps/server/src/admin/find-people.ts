import { groupBy, type AccountRole, type PageQuery, type Person } from "@english-homework/core";
import type { Database } from "../db/database";
import { Refusal } from "./admin-error";
import type { Admin } from "./admin-log";
import { nameKey } from "./spreadsheets/cell-text";

export const NAME_COLUMNS = [
  "users.id",
  "users.loginId",
  "users.displayName",
  "users.englishName",
] as const;

interface Filters extends PageQuery {
  search?: string | undefined;
  role?: AccountRole | undefined;
  status?: "active" | "disabled" | "deletionRequested" | undefined;
}

function selectPeople(db: Database, { academyId }: Admin) {
  return db
    .selectFrom("users")
    .select([...NAME_COLUMNS, "role", "active", "deletionRequestedAt"])
    .where("academyId", "=", academyId)
    .where("erasedAt", "is", null)
    .orderBy(({ fn }) => fn("lower", ["displayName"]))
    .orderBy("loginKey");
}

type Row = Omit<Person, "active" | "classes"> & { active: number };

async function withClasses(db: Database, rows: Row[]): Promise<Person[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const open = db.selectFrom("classes").select(["id", "name"]).where("archivedAt", "is", null);
  const seats = await open
    .innerJoin("enrolments", "enrolments.classId", "classes.id")
    .select("studentId as personId")
    .where("studentId", "in", ids)
    .where("leftAt", "is", null)
    .unionAll(
      open
        .select("teacherId as personId")
        .where("teacherId", "in", ids)
        .$narrowType<{ personId: string }>(),
    )
    .unionAll(
      open
        .innerJoin("coTeachers", "coTeachers.classId", "classes.id")
        .select("coTeachers.teacherId as personId")
        .where("coTeachers.teacherId", "in", ids),
    )
    .orderBy("name")
    .execute();
  const classesOf = groupBy(seats, ({ personId }) => personId);
  return rows.map((row) => ({
    ...row,
    active: row.active === 1,
    classes: classesOf.get(row.id) ?? [],
  }));
}

/** `Min-ah`, `min ah` and `MINAH` find each other. */
const searchKey = (text: string) => nameKey(text).replace(/[ -]/g, "");

/** Names are matched here, because the two databases fold letter case differently. */
export async function findPeople(db: Database, admin: Admin, filters: Filters) {
  const { search = "", role, status, limit, before } = filters;
  let query = selectPeople(db, admin);
  if (role) query = query.where("role", "=", role);
  if (status === "deletionRequested") query = query.where("deletionRequestedAt", "is not", null);
  else if (status) query = query.where("active", "=", status === "active" ? 1 : 0);

  const wanted = searchKey(search);
  const found = (await query.execute()).filter(
    ({ loginId, displayName, englishName }) =>
      !wanted || searchKey([loginId, displayName, englishName].join("\0")).includes(wanted),
  );
  const start = found.findIndex(({ id }) => id === before) + 1;
  if (before && start === 0) return { total: found.length, people: [] };
  return { total: found.length, people: await withClasses(db, found.slice(start, start + limit)) };
}

export async function loadPerson(db: Database, admin: Admin, id: string): Promise<Person> {
  const [person] = await withClasses(
    db,
    await selectPeople(db, admin).where("id", "=", id).execute(),
  );
  if (!person) throw new Refusal("no_such_person", "There is no such person.");
  return person;
}

export async function listStudents(db: Database, admin: Admin, classId: string) {
  const enrolled = db
    .selectFrom("enrolments")
    .select("studentId")
    .where("classId", "=", classId)
    .where("leftAt", "is", null);
  return withClasses(db, await selectPeople(db, admin).where("id", "in", enrolled).execute());
}
