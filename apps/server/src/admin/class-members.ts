import { enrol, unenrol } from "../classes/roster";
import { addCoTeacher, removeCoTeacher, setTeacher } from "../classes/teachers";
import type { Context } from "../context";
import { Refusal } from "./admin-error";
import { loggedTransaction, type Admin } from "./admin-log";
import { requireOpenClass } from "./classes";
import { describePerson, requirePerson } from "./people";

interface Students {
  classId: string;
  studentIds: string[];
  /** For joiners who have missed today's lesson: their homework starts tomorrow. */
  skipToday?: boolean | undefined;
}

interface Teacher {
  classId: string;
  teacherId: string;
}

// The operations on students return how many were changed, and those on a teacher whether any was.

export function enrolStudents(context: Context, admin: Admin, change: Students) {
  const { classId, studentIds, skipToday } = change;
  return loggedTransaction(context, admin, async (trx, log) => {
    const { name: className } = await requireOpenClass(trx, admin, classId);
    let joined = 0;
    for (const studentId of studentIds) {
      await requirePerson(trx, admin, studentId, "student");
      if (!(await enrol(trx, { classId, studentId, skipToday }, context.now()))) continue;
      await log("student_enrolled", { personId: studentId, className });
      joined += 1;
    }
    return joined;
  });
}

export function removeStudents(context: Context, admin: Admin, { classId, studentIds }: Students) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const { name: className } = await requireOpenClass(trx, admin, classId);
    let left = 0;
    for (const studentId of studentIds) {
      await requirePerson(trx, admin, studentId, "student");
      if (!(await unenrol(trx, { classId, studentId }, context.now()))) continue;
      await log("student_removed", { personId: studentId, className });
      left += 1;
    }
    return left;
  });
}

/** Moves them from `classId`. Repeating a move changes nothing. */
export function moveStudents(
  context: Context,
  admin: Admin,
  { classId, toClassId, studentIds, skipToday }: Students & { toClassId: string },
) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const { name: formerName } = await requireOpenClass(trx, admin, classId);
    const { name: className } = await requireOpenClass(trx, admin, toClassId);
    if (classId === toClassId) throw new Refusal("same_class", "Name two different classes.");
    let moved = 0;
    for (const studentId of studentIds) {
      const student = await requirePerson(trx, admin, studentId, "student");
      const left = await unenrol(trx, { classId, studentId }, context.now());
      const joined = await enrol(trx, { classId: toClassId, studentId, skipToday }, context.now());
      if (joined && !left) {
        const message = `${describePerson(student)} is not in ${formerName}.`;
        throw new Refusal("not_in_class", message, { name: student.displayName });
      }
      if (!left) continue;
      await log("student_moved", { personId: studentId, className, formerName });
      moved += 1;
    }
    return moved;
  });
}

/** The former lead teacher loses the class. */
export function setLeadTeacher(context: Context, admin: Admin, { classId, teacherId }: Teacher) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const { name: className } = await requireOpenClass(trx, admin, classId);
    await requirePerson(trx, admin, teacherId, "teacher");
    const changed = await setTeacher(trx, classId, teacherId);
    if (changed) await log("lead_teacher_set", { personId: teacherId, className });
    return changed;
  });
}

export function addTeacher(context: Context, admin: Admin, { classId, teacherId }: Teacher) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const { name: className } = await requireOpenClass(trx, admin, classId);
    await requirePerson(trx, admin, teacherId, "teacher");
    const changed = await addCoTeacher(trx, classId, teacherId);
    if (changed) await log("co_teacher_added", { personId: teacherId, className });
    return changed;
  });
}

export function removeTeacher(context: Context, admin: Admin, { classId, teacherId }: Teacher) {
  return loggedTransaction(context, admin, async (trx, log) => {
    const { name: className, teacherId: leadId } = await requireOpenClass(trx, admin, classId);
    const teacher = await requirePerson(trx, admin, teacherId, "teacher");
    if (teacherId === leadId) {
      const who = describePerson(teacher);
      throw new Refusal(
        "lead_teacher",
        `${who} leads ${className}. Name another with set-teacher.`,
      );
    }
    const changed = await removeCoTeacher(trx, classId, teacherId);
    if (changed) await log("co_teacher_removed", { personId: teacherId, className });
    return changed;
  });
}
