import { WEEKDAYS } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatWeekdays } from "@/utils/planning/weekdays";
import { toggled } from "@/utils/toggled";
import { Field } from "./field";

/** How most academies' classes meet, for a class whose days are not known yet. */
const COMMON_WEEKS = [
  [1, 3, 5],
  [2, 4],
];

interface WeekdaysFieldProps {
  value: number[];
  error?: string | false;
  onChange: (weekdays: number[]) => void;
}

export function WeekdaysField({ value, error, onChange }: WeekdaysFieldProps) {
  return (
    <Field title={t`Lesson days`} error={error}>
      <View className="flex-row gap-0.5">
        {WEEKDAYS.map((weekday) => {
          const selected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={selected}
              onPress={() => onChange(toggled(value, weekday))}
              className={`min-h-touch flex-1 items-center justify-center rounded-xl border ${selected ? "border-info bg-info-tint" : "border-track bg-chip"}`}
            >
              <Text
                variant="label"
                weight={selected ? "bold" : "medium"}
                tone={selected ? "info" : "secondary"}
                maxFontSizeMultiplier={1.2}
                className="web:text-[length:min(0.875rem,4.5vw)]"
              >
                {formatWeekdays([weekday])}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {value.length === 0 && (
        <View className="flex-row flex-wrap gap-2">
          {COMMON_WEEKS.map((weekdays) => (
            <Button
              key={weekdays.join()}
              variant="secondary"
              compact
              className="grow"
              label={formatWeekdays(weekdays)}
              onPress={() => onChange(weekdays)}
            />
          ))}
        </View>
      )}
    </Field>
  );
}
