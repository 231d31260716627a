import type { Day } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import type { DateData } from "react-native-calendars";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useClockStore } from "@/stores/clock-store";
import { formatDay, formatMonth, weekdayNames } from "@/utils/dates";

// The library's own header and days are too small to tap, are not labelled for the web, and take
// "today" from the device's zone. It keeps the month and lays out the weeks.

interface MonthHeaderProps {
  month: { getFullYear(): number; getMonth(): number };
  addMonth: (count: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  // These begin with Monday, but a Korean calendar begins with Sunday.
  const names = weekdayNames();
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton icon="chevron-back" label={t`Previous month`} onPress={() => addMonth(-1)} />
        <Text variant="cardTitle" aria-live="polite" className="flex-1 text-center">
          {formatMonth(new Date(month.getFullYear(), month.getMonth()))}
        </Text>
        <IconButton icon="chevron-forward" label={t`Next month`} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {[...names.slice(-1), ...names.slice(0, -1)].map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  date?: DateData;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, marking, onPress }: DayCellProps) {
  const today = useClockStore((clock) => clock.today);
  if (!date) return null;
  const selected = marking?.selected === true;
  const isToday = date.dateString === today;
  const name = formatDay(date.dateString);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={isToday ? t`${{ day: name }}, today` : name}
      onPress={() => onPress?.(date)}
      className="min-h-touch w-full items-center justify-center rounded-full"
    >
      <View
        className={`h-[36px] w-[36px] items-center justify-center rounded-full ${selected ? "border-2 border-info bg-info-tint" : isToday ? "border border-outline" : ""}`}
      >
        <Text
          variant="label"
          maxFontSizeMultiplier={1.5}
          weight={selected || isToday ? "bold" : "medium"}
          tone={selected ? "info" : date.dateString < today ? "secondary" : "default"}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const NO_PADDING = { paddingLeft: 0, paddingRight: 0 };

export interface DayPickerProps {
  value: Day;
  onChange: (day: Day) => void;
}

export function MonthCalendar({ value, onChange }: DayPickerProps) {
  return (
    <Calendar
      current={value}
      firstDay={0}
      hideExtraDays
      markedDates={{ [value]: { selected: true } }}
      onDayPress={(date) => onChange(date.dateString)}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      theme={THEME}
      style={NO_PADDING}
    />
  );
}
