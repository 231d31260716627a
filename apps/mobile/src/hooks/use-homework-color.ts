import { classColor } from "@/constants/theme";
import { useHomeworkStore } from "@/stores/homework-store";
import { distinctClassColors } from "@/utils/classes/class-colors";

/** The colour of one of the student's classes, which no other class on Today has. */
export const useHomeworkColor = (classId: string): string =>
  useHomeworkStore(({ homework }) => {
    const classIds = new Set(homework?.map((one) => one.classId));
    return distinctClassColors([...classIds]).get(classId) ?? classColor(classId);
  });
