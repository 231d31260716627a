import { requireTeacherOf } from "../accounts/class-access";
import { loadHomeworkItems } from "../assignments/homework";
import type { Context } from "../context";
import { requireAssignment } from "./corrections";

/** The rows that the class has, which an import since may have replaced in the textbook. */
export async function listAssignedItems(context: Context, teacherId: string, assignmentId: string) {
  const assignment = await requireAssignment(context.db, assignmentId);
  await requireTeacherOf(context.db, assignment.classId, teacherId);
  return { title: assignment.title, ...(await loadHomeworkItems(context, assignment)) };
}
