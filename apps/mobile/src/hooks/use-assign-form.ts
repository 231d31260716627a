import {
  ACTIVITY_TYPES,
  type ActivityType,
  type Assignment,
  type Day,
  type Textbook,
} from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useForm, useWatch, type FieldErrors } from "react-hook-form";
import { failureMessage } from "@/services/api/api-error";
import { newId } from "@/services/ids";
import { useClockStore } from "@/stores/clock-store";
import { assignable } from "@/utils/classes/unit-items";
import { useClassChoices } from "./use-class-choices";
import { useSession } from "./use-session";

interface AssignFields {
  classId: string;
  textbookId: string;
  unitId: string;
  activityTypes: ActivityType[];
  /** Empty stands for the academy's today, which moves on at midnight. */
  dueDate: Day;
}

const BLANK: AssignFields = {
  classId: "",
  textbookId: "",
  unitId: "",
  activityTypes: [...ACTIVITY_TYPES],
  dueDate: "",
};

/** The one with this id, or the only one there is. */
function chosen<Item extends { id: string }>(items: Item[], id: string): Item | undefined {
  return items.length === 1 ? items[0] : items.find((item) => item.id === id);
}

export function useAssignForm(
  textbooks: Textbook[],
  onAssigned: (assignment: Assignment, className: string) => void,
) {
  const { api, live } = useSession();
  const today = useClockStore((clock) => clock.today);
  const classes = useClassChoices();
  // Sending the same choices again, by a double tap or after a lost reply, repeats their id.
  const [ids] = useState(() => new Map<string, string>());

  function resolve(fields: AssignFields) {
    const textbook = chosen(textbooks, fields.textbookId);
    const unit = chosen(textbook?.units ?? [], fields.unitId);
    const activityTypes = assignable(unit, fields.activityTypes);
    return {
      forClass: chosen(classes, fields.classId),
      textbook,
      unit,
      activityTypes,
      dueDate: fields.dueDate || today,
    };
  }

  const form = useForm<AssignFields>({
    defaultValues: BLANK,
    resolver(values) {
      const { forClass, textbook, unit, activityTypes } = resolve(values);
      const missing = (message: string) => ({ type: "required", message });
      const errors: FieldErrors<AssignFields> = {
        ...(!forClass && { classId: missing(t`Choose a class`) }),
        ...(!unit && { unitId: missing(textbook ? t`Choose a unit` : t`Choose a textbook`) }),
        ...(activityTypes.length === 0 && {
          activityTypes: missing(t`Choose at least one activity`),
        }),
      };
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });
  const choices = resolve({ ...BLANK, ...useWatch({ control: form.control }) });

  async function send(fields: AssignFields) {
    const { forClass, unit, activityTypes, dueDate } = resolve(fields);
    if (!forClass || !unit) return;
    const request = { classId: forClass.id, unitId: unit.id, activityTypes, dueDate };
    const id = ids.get(JSON.stringify(request)) ?? newId();
    ids.set(JSON.stringify(request), id);

    await api.call("POST /assignments", { body: { id, ...request } }).then(
      (assignment) => {
        ids.clear();
        form.reset({ ...BLANK, textbookId: fields.textbookId });
        live.catchUp();
        onAssigned(assignment, forClass.name);
      },
      (failure: unknown) => form.setError("root", { message: failureMessage(failure) }),
    );
  }

  return { form, classes, choices, submit: form.handleSubmit(send) };
}
