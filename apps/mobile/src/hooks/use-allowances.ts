import { fullName, type ActivityType, type Day, type StudentWork } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useEffect } from "react";
import type { Api } from "@/services/api/api";
import { excuseAbsence } from "@/services/classes/excuse-absence";
import { showToast } from "@/stores/toast-store";
import { formatDay } from "@/utils/dates";
import { activityName, dotted } from "@/utils/wording";
import { useUndoableChange } from "./use-undoable-change";

export type Allowances = ReturnType<typeof useAllowances>;

/** What a teacher can allow one student on one assignment. */
export function useAllowances({ id, classId, student, dueDate, classDueDate }: StudentWork) {
  const { send, busy, error } = useUndoableChange();
  const params = { id };
  const studentId = student.id;
  const name = fullName(student);

  useEffect(() => {
    if (error) showToast(error, "danger");
  }, [error]);

  const excusing = (excused: boolean, activityType?: ActivityType) => (api: Api) =>
    excused
      ? api.call("POST /assignments/:id/excuse", { params, body: { studentId, activityType } })
      : api.call("DELETE /assignments/:id/excuse", { params, query: { studentId, activityType } });
  const dating = (day: Day) => (api: Api) =>
    day === classDueDate
      ? api.call("DELETE /assignments/:id/extend", { params, query: { studentId } })
      : api.call("POST /assignments/:id/extend", { params, body: { studentId, dueDate: day } });

  return {
    busy,
    /** From one activity, or without one from the whole assignment. */
    setExcused: (excused: boolean, activityType?: ActivityType) =>
      send({
        change: excusing(excused, activityType),
        undo: excusing(!excused, activityType),
        confirmation: dotted(
          excused ? t`${name} is excused` : t`${name} is no longer excused`,
          activityType && activityName(activityType),
        ),
      }),
    excuseUntil: (day: Day) =>
      send({
        change: (api) => excuseAbsence(api, classId, studentId, { from: classDueDate, to: day }),
        undo: (_, { undo }) => undo(),
        confirmation: ({ assignments }) =>
          plural(assignments, {
            0: `${name} has no unfinished homework on those days`,
            one: `${name} is excused from # assignment`,
            other: `${name} is excused from # assignments`,
          }),
      }),
    setLaterDate: (day: Day) =>
      send({
        change: dating(day),
        undo: dating(dueDate),
        confirmation: t`Now due ${{ day: formatDay(day) }} for ${name}`,
      }),
  };
}
