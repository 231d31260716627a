import { isPractisingNow } from "@english-homework/core";
import { ScreenHeader } from "@/components/ui/screen-header";
import { home } from "@/constants/wording/classes";
import { dotted } from "@/constants/wording/common";
import { refreshClasses, useClassesStore } from "@/stores/classes-store";
import { useClockStore } from "@/stores/clock-store";
import type { LiveClass } from "@/types/classes";
import { formatDay } from "@/utils/dates";
import { LinkPill } from "./link-pill";

/** A student in two classes is one student. */
function countPractising(classes: LiveClass[], now: number): number {
  const students = classes.flatMap((each) => each.students);
  return new Set(
    students.filter((each) => isPractisingNow(each.lastAnswerAt, now)).map((each) => each.id),
  ).size;
}

export function ClassesHeader() {
  const { now, today } = useClockStore();
  const practising = useClassesStore((state) => countPractising(state.classes ?? [], now));
  const refreshing = useClassesStore((state) => state.refreshing);
  return (
    <ScreenHeader
      title={home.title}
      subtitle={dotted(formatDay(today), practising > 0 && home.practising(practising))}
      pill={<LinkPill />}
      onRefresh={refreshClasses}
      refreshing={refreshing}
    />
  );
}
