import { weekdayNames } from "@/utils/dates";
import { formatList } from "@/utils/wording";

/** `Mon, Wed, Fri` */
export const formatWeekdays = (weekdays: readonly number[]): string =>
  formatList(weekdayNames().filter((_, index) => weekdays.includes(index + 1)));
