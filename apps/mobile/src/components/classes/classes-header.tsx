import { isPractisingNow } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { ScreenHeader } from "@/components/ui/screen-header";
import { refreshClasses, useClassesStore } from "@/stores/classes-store";
import { useClockStore } from "@/stores/clock-store";
import type { LiveClass } from "@/types/classes";
import { formatDay } from "@/utils/dates";
import { dotted } from "@/utils/wording";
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
      title={t`Classes`}
      subtitle={dotted(
        formatDay(today),
        practising > 0 && t`${{ students: practising }} practising now`,
      )}
      pill={<LinkPill />}
      onRefresh={refreshClasses}
      refreshing={refreshing}
    />
  );
}
