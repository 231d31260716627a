import { groupBy, type ManagedClass } from "@english-homework/core";
import type { Database } from "../db/database";
import type { Admin } from "./admin-log";
import { selectClasses } from "./classes";
import { NAME_COLUMNS } from "./find-people";

/** Every class of the academy, archived ones included, with its teachers. */
export async function listClasses(db: Database, admin: Admin): Promise<ManagedClass[]> {
  const teachers = db
    .selectFrom("users")
    .select(NAME_COLUMNS)
    .where((user) => user.and({ academyId: admin.academyId, role: "teacher" }))
    .orderBy("displayName");
  const [classes, staff, coTeachers] = await Promise.all([
    selectClasses(db, admin)
      .select(({ selectFrom, fn }) =>
        selectFrom("enrolments")
          .innerJoin("users", "users.id", "enrolments.studentId")
          .select(fn.countAll<number>().as("count"))
          .where("active", "=", 1)
          .whereRef("classId", "=", "classes.id")
          .where("leftAt", "is", null)
          .as("studentCount"),
      )
      .execute(),
    teachers.execute(),
    teachers
      .innerJoin("coTeachers", "coTeachers.teacherId", "users.id")
      .select("classId")
      .execute(),
  ]);
  const staffById = new Map(staff.map((teacher) => [teacher.id, teacher]));
  const coTeachersOf = groupBy(coTeachers, ({ classId }) => classId);
  return classes.map(({ id, name, archivedAt, studentCount, teacherId }) => ({
    id,
    name,
    archived: archivedAt !== null,
    studentCount: studentCount ?? 0,
    leadTeacher: staffById.get(teacherId ?? "") ?? null,
    coTeachers: coTeachersOf.get(id) ?? [],
  }));
}
