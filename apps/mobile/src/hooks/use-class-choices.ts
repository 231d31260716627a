import { useShallow } from "zustand/react/shallow";
import { useClassesStore } from "@/stores/classes-store";

interface ClassChoice {
  id: string;
  name: string;
  size: number;
}

/** The teacher's classes without their figures, so that an arriving answer redraws no form. */
export function useClassChoices(): ClassChoice[] {
  const ids = useClassesStore(useShallow(({ classes = [] }) => classes.map((each) => each.id)));
  const names = useClassesStore(useShallow(({ classes = [] }) => classes.map((each) => each.name)));
  const sizes = useClassesStore(
    useShallow(({ classes = [] }) => classes.map((each) => each.students.length)),
  );
  return ids.map((id, index) => ({ id, name: names[index] ?? "", size: sizes[index] ?? 0 }));
}
