import {
  MAX_PLAN_ASSIGNMENTS,
  type Assignment,
  type NewPlan,
  type Textbook,
} from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { Api } from "@/services/api/api";
import { failureMessage, toApiError } from "@/services/api/api-error";
import { newId } from "@/services/ids";
import { useClockStore } from "@/stores/clock-store";
import {
  BLANK_FIELDS,
  pinned,
  resolveChoices,
  toPlan,
  type AssignFields,
  type PlanChoices,
} from "@/utils/planning/plan-choices";
import { repeatsOf } from "@/utils/planning/unit-items";
import { useClassChoices } from "./use-class-choices";
import { useClassPlans } from "./use-class-plans";
import { useSession } from "./use-session";

type Problems = Partial<Record<keyof AssignFields, string | false>>;

function problemsWith(classIds: string[], lostClass: boolean, choices: PlanChoices): Problems {
  const { textbook, units, activityTypes, timetable } = choices;
  return {
    classIds: lostClass
      ? t`A class that you chose is no longer yours. Choose again.`
      : classIds.length === 0 && t`Choose a class`,
    unitId: units.length === 0 && (textbook ? t`Choose a unit` : t`Choose a textbook`),
    lastUnitId:
      classIds.length * units.length > MAX_PLAN_ASSIGNMENTS &&
      t`One plan makes up to ${{ most: MAX_PLAN_ASSIGNMENTS }} assignments. Choose fewer classes or units.`,
    weekdays: timetable.weekdays.length === 0 && t`Choose the lesson days`,
    activityTypes: activityTypes.length === 0 && t`Choose at least one activity`,
  };
}

/** Sending the same plan again, by a double tap or after a lost reply, repeats its id. */
async function sendPlan(api: Api, plan: NewPlan, ids: Map<string, string>): Promise<Assignment[]> {
  const key = JSON.stringify(plan);
  const id = ids.get(key) ?? newId();
  ids.set(key, id);
  return api.call("POST /plans", { body: { id, ...plan } }).catch((failure: unknown) => {
    if (toApiError(failure).code !== "already_withdrawn") throw failure;
    // The first try arrived and was withdrawn since, so this one is meant as a new plan.
    ids.delete(key);
    return sendPlan(api, plan, ids);
  });
}

export function useAssignForm(
  textbooks: Textbook[],
  onAssigned: (assignments: Assignment[], classNames: string[]) => void,
) {
  const { api, live } = useSession();
  const today = useClockStore((clock) => clock.today);
  const classes = useClassChoices();
  const [ids] = useState(() => new Map<string, string>());
  const [usualTextbookId, setUsualTextbookId] = useState<string>();
  // An only class is ticked in the fields, so that no other can take its place unnoticed.
  const blank = {
    ...BLANK_FIELDS,
    classIds: classes.length === 1 ? classes.map(({ id }) => id) : [],
  };

  const form = useForm<AssignFields>({ defaultValues: blank });
  const fields = { ...BLANK_FIELDS, ...useWatch({ control: form.control }) };
  const chosen = fields.classIds.flatMap((id) => classes.filter((each) => each.id === id));
  const { planned, fetchAgain } = useClassPlans(chosen);
  const history = planned.find(({ plans }) => plans?.last)?.plans;
  const choices = resolveChoices(fields, { textbooks, usualTextbookId, history, today });
  const lostClass = chosen.length < fields.classIds.length;
  const problems = problemsWith(fields.classIds, lostClass, choices);
  const repeats = repeatsOf(choices.units, planned);

  async function assign() {
    const plan = toPlan(fields.classIds, choices);
    form.setValues(pinned(fields, choices));
    // A repeat that the form had not heard of yet is shown first, and takes a second press.
    const isRetry = ids.has(JSON.stringify(plan));
    if (!isRetry && repeatsOf(choices.units, await fetchAgain()).length > repeats.length) return;

    const assignments = await sendPlan(api, plan, ids);
    const given = chosen.filter(({ id }) => assignments.some(({ classId }) => classId === id));
    ids.clear();
    form.reset(blank);
    setUsualTextbookId(choices.textbook?.id);
    live.catchUp();
    onAssigned(
      assignments,
      given.map(({ name }) => name),
    );
  }

  const submit = form.handleSubmit(async () => {
    if (Object.values(problems).some(Boolean)) return;
    await assign().catch((failure: unknown) =>
      form.setError("root", { message: failureMessage(failure) }),
    );
  });

  function choose(changes: Partial<AssignFields>) {
    form.clearErrors("root");
    form.setValues(changes);
  }

  return {
    form,
    fields,
    classes,
    chosen,
    planned,
    choices,
    repeats,
    problems,
    lostClass,
    choose,
    submit,
  };
}

export type AssignFormState = ReturnType<typeof useAssignForm>;
