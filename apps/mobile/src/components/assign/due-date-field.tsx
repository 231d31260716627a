import type { Day } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Banner } from "@/components/ui/banner";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useClockStore } from "@/stores/clock-store";
import { formatDay, formatRelativeDay } from "@/utils/dates";
import { DayPicker } from "./day-picker";
import { Field } from "./field";

interface DueDateFieldProps {
  title: string;
  value: Day;
  onChange: (day: Day) => void;
}

export function DueDateField({ title, value, onChange }: DueDateFieldProps) {
  const today = useClockStore((clock) => clock.today);
  const [choosing, setChoosing] = useState(false);
  return (
    <Field title={title}>
      <RowGroup>
        <Row
          icon="calendar-outline"
          label={formatDay(value)}
          value={formatRelativeDay(value, today)}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      {value < today && (
        <Banner message={t`This date has passed, so the homework will show as overdue.`} />
      )}
      <Sheet visible={choosing} title={title} onClose={() => setChoosing(false)}>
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
