import { addDays, type StudentWork } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { Row, RowGroup } from "@/components/ui/row-group";
import type { Allowances } from "@/hooks/use-allowances";
import { formatDay } from "@/utils/dates";
import { LaterDayRow } from "./later-day-row";

/** Excuses the student from the whole assignment or gives them a later date, and takes either back. */
export function WorkAllowances({
  work,
  allowances,
}: {
  work: StudentWork;
  allowances: Allowances;
}) {
  const { excused, closed, dueDate, classDueDate } = work;
  const { busy, setExcused, excuseUntil, setLaterDate } = allowances;
  const hasLaterDate = dueDate !== classDueDate;
  const classDay = formatDay(classDueDate);
  return (
    <RowGroup title={t`For this student only`}>
      <Row
        icon={excused ? "arrow-undo-outline" : "person-remove-outline"}
        label={excused ? t`Bring back this homework` : t`Excuse from this homework`}
        detail={excused ? undefined : t`It leaves their Today and counts in no figure.`}
        disabled={busy}
        onPress={() => setExcused(!excused)}
      />
      <LaterDayRow
        earliest={classDueDate}
        tooEarlyMessage={t`Choose ${classDay} or a later day.`}
        disabled={busy}
        icon="calendar-clear-outline"
        label={t`Excuse an absence`}
        detail={t`All unfinished homework from ${classDay} to a day that you choose.`}
        sheetTitle={t`Last day to excuse`}
        day={classDueDate}
        onChoose={excuseUntil}
      />
      {!excused && (
        <LaterDayRow
          earliest={addDays(classDueDate, 1)}
          tooEarlyMessage={t`Choose a day after the class's date, ${classDay}.`}
          disabled={busy}
          icon="calendar-outline"
          label={hasLaterDate ? t`Later date` : t`Give a later date`}
          value={hasLaterDate ? formatDay(dueDate) : undefined}
          detail={closed ? t`It is closed, so they can do no more until you reopen it.` : undefined}
          sheetTitle={t`Give a later date`}
          day={dueDate}
          onChoose={setLaterDate}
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
  );
}
