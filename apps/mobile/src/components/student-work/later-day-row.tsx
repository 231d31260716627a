import type { Day } from "@english-homework/core";
import { useState, type ComponentProps } from "react";
import { DayPicker } from "@/components/assign/day-picker";
import { Banner } from "@/components/ui/banner";
import { Row } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";

interface LaterDayRowProps extends ComponentProps<typeof Row> {
  sheetTitle: string;
  day: Day;
  earliest: Day;
  tooEarlyMessage: string;
  onChoose: (day: Day) => void;
}

/** A row that opens a calendar. */
export function LaterDayRow(props: LaterDayRowProps) {
  const { sheetTitle, day, earliest, tooEarlyMessage, onChoose, ...row } = props;
  const [picker, setPicker] = useState<{ tooEarly?: boolean }>();
  return (
    <>
      <Row {...row} onPress={() => setPicker({})} />
      <Sheet visible={picker !== undefined} title={sheetTitle} onClose={() => setPicker(undefined)}>
        {picker?.tooEarly && <Banner message={tooEarlyMessage} />}
        <DayPicker
          value={day}
          onChange={(chosen) => {
            if (chosen < earliest) return setPicker({ tooEarly: true });
            setPicker(undefined);
            onChoose(chosen);
          }}
        />
      </Sheet>
    </>
  );
}
