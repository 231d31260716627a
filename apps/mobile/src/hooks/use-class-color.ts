import { useShallow } from "zustand/react/shallow";
import { classColor } from "@/constants/theme";
import { useClassesStore } from "@/stores/classes-store";
import { distinctClassColors } from "@/utils/classes/class-colors";

/** The colour of one of the teacher's classes, which none of the others has. */
export function useClassColor(classId: string): string {
  const ids = useClassesStore(useShallow(({ classes = [] }) => classes.map(({ id }) => id)));
  return distinctClassColors(ids).get(classId) ?? classColor(classId);
}
