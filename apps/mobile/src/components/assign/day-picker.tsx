import { LazyPart } from "@/components/shared/lazy-part";
import type { DayPickerProps } from "./month-calendar";

const loadCalendar = () => import("./month-calendar");

export function DayPicker(props: DayPickerProps) {
  return (
    <LazyPart load={loadCalendar}>{({ MonthCalendar }) => <MonthCalendar {...props} />}</LazyPart>
  );
}
