import type { StudentWork } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { DayPicker } from "@/components/assign/day-picker";
import { Banner } from "@/components/ui/banner";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import type { Allowances } from "@/hooks/use-allowances";
import { formatDay } from "@/utils/dates";

/** Excuses the student from the whole assignment or gives them a later date, and takes either back. */
export function WorkAllowances({
  work,
  allowances,
}: {
  work: StudentWork;
  allowances: Allowances;
}) {
  const { excused, closed, dueDate, classDueDate } = work;
  const { busy, setExcused, setLaterDate } = allowances;
  const [picker, setPicker] = useState<{ tooEarly?: boolean }>();
  const hasLaterDate = dueDate !== classDueDate;
  const classDay = formatDay(classDueDate);
  return (
    <>
      <RowGroup title={t`For this student only`}>
        <Row
          icon={excused ? "arrow-undo-outline" : "person-remove-outline"}
          label={excused ? t`Bring back this homework` : t`Excuse from this homework`}
          detail={excused ? undefined : t`It leaves their Today and counts in no figure.`}
          disabled={busy}
          onPress={() => setExcused(!excused)}
        />
        {!excused && (
          <Row
            icon="calendar-outline"
            label={hasLaterDate ? t`Later date` : t`Give a later date`}
            value={hasLaterDate ? formatDay(dueDate) : undefined}
            detail={
              closed ? t`It is closed, so they can do no more until you reopen it.` : undefined
            }
            disabled={busy}
            onPress={() => setPicker({})}
          />
        )}
        {!excused && hasLaterDate && (
          <Row
            icon="arrow-undo-outline"
            label={t`Back to the class's date`}
            value={classDay}
            disabled={busy}
            onPress={() => setLaterDate(classDueDate)}
          />
        )}
      </RowGroup>
      <Sheet
        visible={picker !== undefined}
        title={t`Give a later date`}
        onClose={() => setPicker(undefined)}
      >
        {picker?.tooEarly && (
          <Banner message={t`Choose a day after the class's date, ${classDay}.`} />
        )}
        <DayPicker
          value={dueDate}
          onChange={(day) => {
            if (day <= classDueDate) return setPicker({ tooEarly: true });
            setPicker(undefined);
            setLaterDate(day);
          }}
        />
      </Sheet>
    </>
  );
}
