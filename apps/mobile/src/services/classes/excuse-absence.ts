import type { Api } from "@/services/api/api";
import type { DayRange } from "@/utils/day-ranges";
import { isUnfinished } from "@/utils/gradebook/outcomes";

/**
 * Excuses a student from all that they haven't finished of a class's homework for these days.
 * It can be repeated after a failure.
 */
export async function excuseAbsence(api: Api, classId: string, studentId: string, days: DayRange) {
  const { students } = await api.call("GET /classes/:id/gradebook", {
    params: { id: classId },
    query: { ...days, studentIds: studentId },
  });
  const ids = students
    .flatMap(({ cells }) => cells)
    .filter(({ outcome }) => isUnfinished(outcome))
    .map(({ assignmentId }) => assignmentId);
  for (const id of ids) {
    await api.call("POST /assignments/:id/excuse", { params: { id }, body: { studentId } });
  }
  async function undo() {
    for (const id of ids) {
      await api.call("DELETE /assignments/:id/excuse", { params: { id }, query: { studentId } });
    }
  }
  return { assignments: ids.length, undo };
}
