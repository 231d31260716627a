import { randomUUID } from "node:crypto";
import { groupBy } from "@english-homework/core";
import type { Database } from "../../db/database";
import { nameKey } from "../spreadsheets/cell-text";
import type { Problems } from "../spreadsheets/problems";
import type { Person } from "./plan-people";

export interface ClassPlan {
  id: string;
  name: string;
  isNew: boolean;
  hasTeacher: boolean;
  newTeacher: Person | undefined;
  joinerIds: string[];
}

/** A roster only adds: someone missing from the file stays in their class. */
export async function planClasses(
  db: Database,
  academyId: string,
  people: Person[],
  problems: Problems,
): Promise<ClassPlan[]> {
  const classes = db.selectFrom("classes").where("academyId", "=", academyId);
  const stored = groupBy(await classes.selectAll().execute(), ({ name }) => nameKey(name));
  const enrolments = await classes
    .innerJoin("enrolments", "enrolments.classId", "classes.id")
    .select(["classId", "studentId"])
    .where("leftAt", "is", null)
    .execute();
  const enrolled = new Set(enrolments.map(({ classId, studentId }) => classId + studentId));

  const seats = people
    .flatMap((person) => person.rows.filter((row) => row.class).map((row) => ({ ...row, person })))
    .sort((a, b) => a.line - b.line);

  return [...groupBy(seats, (seat) => nameKey(seat.class))].map(([key, members]) => {
    const existing = stored.get(key)?.[0];
    const { id, name } = existing ?? { id: randomUUID(), name: members[0].class };
    if (existing?.archivedAt) {
      problems.add(members[0].line, `${name} is archived. Restore or rename it in the console`);
    }
    const [teacher, ...others] = members.filter((member) => member.role === "teacher");
    for (const other of others) {
      if (!teacher || other.person === teacher.person) continue;
      problems.add(other.line, `a class has one teacher, and ${name}'s is on line ${teacher.line}`);
    }
    const studentIds = members.flatMap(({ role, person }) => (role === "student" ? person.id : []));
    return {
      id,
      name,
      isNew: !existing,
      hasTeacher: Boolean(teacher ?? existing?.teacherId),
      newTeacher: teacher?.person.id === existing?.teacherId ? undefined : teacher?.person,
      joinerIds: [...new Set(studentIds)].filter((studentId) => !enrolled.has(id + studentId)),
    };
  });
}
