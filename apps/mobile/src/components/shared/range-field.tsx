import { t } from "@lingui/core/macro";
import { useState } from "react";
import { DayPicker } from "@/components/assign/day-picker";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useTextScale } from "@/hooks/use-text-scale";
import { useClockStore } from "@/stores/clock-store";
import { formatDayRange, formatDayWithYear, formatShortDay } from "@/utils/dates";
import { usualRanges, withEnd, type DayRange } from "@/utils/day-ranges";

/** Beyond this, a name with its dates would take most of a small screen. */
const LARGE_TEXT = 1.3;

const describe = ({ from, to }: DayRange) => formatDayRange(from, to).join(" – ");
/** A usual range is recent, so it needs no years. */
const describeUsual = ({ from, to }: DayRange) =>
  [from, to].map((day) => formatShortDay(day)).join(" – ");

/** A range of dates: one of the usual ones, or any two days. */
export function RangeField({
  value,
  onChange,
}: {
  value: DayRange;
  onChange: (range: DayRange) => void;
}) {
  const ranges = usualRanges(useClockStore((clock) => clock.today));
  const current = ranges.find(({ from, to }) => from === value.from && to === value.to);
  const hasRoom = useTextScale() <= LARGE_TEXT;
  const [open, setOpen] = useState<"ranges" | keyof DayRange>();
  const close = () => setOpen(undefined);
  const endNames = { from: t`First day`, to: t`Last day` };
  return (
    <>
      <RowGroup>
        <Row
          icon="calendar-outline"
          label={current?.name ?? describe(value)}
          value={current && hasRoom ? describeUsual(current) : undefined}
          onPress={() => setOpen("ranges")}
        />
      </RowGroup>
      {open === "ranges" && (
        <Sheet visible title={t`Dates`} onClose={close}>
          <RowGroup>
            {ranges.map((range) => (
              <Row
                key={range.name}
                label={range.name}
                detail={describeUsual(range)}
                selected={range === current}
                onPress={() => {
                  close();
                  onChange({ from: range.from, to: range.to });
                }}
              />
            ))}
          </RowGroup>
          <RowGroup>
            {(["from", "to"] as const).map((end) => (
              <Row
                key={end}
                label={endNames[end]}
                value={formatDayWithYear(value[end])}
                onPress={() => setOpen(end)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {open && open !== "ranges" && (
        <Sheet visible title={endNames[open]} onClose={() => setOpen("ranges")}>
          <DayPicker
            value={value[open]}
            onChange={(day) => {
              setOpen("ranges");
              onChange(withEnd(value, open, day));
            }}
          />
        </Sheet>
      )}
    </>
  );
}
