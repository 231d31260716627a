import { totalsOf, type Homework } from "@english-homework/core";
import { Pill } from "@/components/ui/pill";
import { card } from "@/constants/wording/today";
import { useClockStore } from "@/stores/clock-store";
import { formatRelativeDay, formatShortDay } from "@/utils/dates";

export function DuePill({ homework }: { homework: Homework }) {
  const today = useClockStore((clock) => clock.today);
  const { dueDate, activities } = homework;
  const { status, late } = totalsOf(activities);
  if (status === "done") {
    return (
      <Pill
        icon="checkmark"
        tone={late ? "warning" : "done"}
        label={late ? card.doneLate : card.done}
      />
    );
  }
  if (dueDate < today) return <Pill tone="danger" label={card.overdue(formatShortDay(dueDate))} />;
  if (dueDate === today) return <Pill tone="accent" label={card.dueToday} />;
  return <Pill tone="info" label={formatRelativeDay(dueDate, today)} />;
}
