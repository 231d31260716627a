import { totalsOf, type PastHomework } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { Pill } from "@/components/ui/pill";
import { useClockStore } from "@/stores/clock-store";
import { formatRelativeDay, formatShortDay } from "@/utils/dates";

export function DuePill({ homework }: { homework: Omit<PastHomework, "leftClass"> }) {
  const today = useClockStore((clock) => clock.today);
  const { dueDate, activities } = homework;
  const { status, late } = totalsOf(activities);
  if (homework.excused) return <Pill label={t`Excused`} />;
  if (status === "done") {
    return (
      <Pill
        icon="checkmark"
        tone={late ? "warning" : "done"}
        label={late ? t`Done late` : t`Done`}
      />
    );
  }
  if (homework.closed) return <Pill label={t`Closed`} />;
  if (dueDate < today)
    return <Pill tone="danger" label={t`Overdue · ${{ day: formatShortDay(dueDate) }}`} />;
  if (dueDate === today) return <Pill tone="accent" label={t`Due today`} />;
  return <Pill tone="info" label={formatRelativeDay(dueDate, today)} />;
}
