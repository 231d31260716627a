import { compareText, weekdayOf, type Day } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { formatDay } from "@/utils/dates";
import type { PlanChoices } from "@/utils/planning/plan-choices";
import { toggled } from "@/utils/toggled";
import { Field } from "./field";

/** Each lesson day with its unit. Unticking a day moves its unit, and the rest, to the next. */
export function PlanDates({
  units,
  dueDates,
  firstDate,
  timetable: { weekdays, skipDates },
  onChange,
}: PlanChoices & { onChange: (skipDates: Day[]) => void }) {
  const last = dueDates.at(-1);
  if (!last) return null;
  const skipped = skipDates.filter(
    (day) => day >= firstDate && day < last && weekdays.includes(weekdayOf(day)),
  );
  return (
    <Field title={t`Due dates`}>
      <Text variant="caption" className="ml-1">
        {t`Untick a day to skip it for a holiday.`}
      </Text>
      <RowGroup>
        {[...dueDates, ...skipped].sort(compareText).map((day) => {
          const unit = units[dueDates.indexOf(day)];
          return (
            <Row
              key={day}
              role="checkbox"
              label={formatDay(day)}
              value={unit?.title ?? t`Skipped`}
              tone={unit ? undefined : "secondary"}
              selected={unit !== undefined}
              onPress={() => onChange(toggled(skipDates, day))}
            />
          );
        })}
      </RowGroup>
    </Field>
  );
}
