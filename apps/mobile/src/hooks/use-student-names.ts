import { fullName } from "@english-homework/core";
import { useShallow } from "zustand/react/shallow";
import { useClassesStore } from "@/stores/classes-store";

export type StudentNames = Partial<Record<string, string>>;

/** By student id, in one class or in all. It changes with the roster only, not with each answer. */
export function useStudentNames(classId?: string): StudentNames {
  return useClassesStore(
    useShallow(({ classes }) => {
      const students = (classes ?? []).flatMap((each) =>
        (classId ?? each.id) === each.id ? each.students : [],
      );
      return Object.fromEntries(students.map((student) => [student.id, fullName(student)]));
    }),
  );
}
