import type { Day } from "@english-homework/core";
import { useState } from "react";
import { Banner } from "@/components/ui/banner";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { assign } from "@/constants/wording/assign";
import { useClockStore } from "@/stores/clock-store";
import { formatDay, formatRelativeDay } from "@/utils/dates";
import { DayPicker } from "./day-picker";
import { Field } from "./field";

export function DueDateField({ value, onChange }: { value: Day; onChange: (day: Day) => void }) {
  const today = useClockStore((clock) => clock.today);
  const [choosing, setChoosing] = useState(false);
  return (
    <Field title={assign.dueDate}>
      <RowGroup>
        <Row
          icon="calendar-outline"
          label={formatDay(value)}
          value={formatRelativeDay(value, today)}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      {value < today && <Banner message={assign.pastDate} />}
      <Sheet visible={choosing} title={assign.dueDate} onClose={() => setChoosing(false)}>
        <DayPicker
          value={value}
          onChange={(day) => {
            setChoosing(false);
            onChange(day);
          }}
        />
      </Sheet>
    </Field>
  );
}
