import { requireTeacherOf } from "../accounts/class-access";
import { loadHomeworkItems } from "../assignments/homework";
import type { Database } from "../db/database";
import { requireAssignment } from "./corrections";

/** The rows that the class has, which an import since may have replaced in the textbook. */
export async function listAssignedItems(db: Database, teacherId: string, assignmentId: string) {
  const assignment = await requireAssignment(db, assignmentId);
  await requireTeacherOf(db, assignment.classId, teacherId);
  return { title: assignment.title, ...(await loadHomeworkItems(db, assignment)) };
}
