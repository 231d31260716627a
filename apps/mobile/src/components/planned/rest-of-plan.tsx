import {
  nextLesson,
  type Assignment,
  type AssignmentChange,
  type Plan,
} from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { Banner } from "@/components/ui/banner";
import { Row, RowGroup } from "@/components/ui/row-group";
import { useUndoableChange } from "@/hooks/use-undoable-change";
import type { Api } from "@/services/api/api";
import { formatDay } from "@/utils/dates";

interface RestOfPlanProps {
  plan: Plan;
  /** One lesson of the plan, and all that follow it. */
  rest: Assignment[];
  onDone: () => void;
}

export function RestOfPlan({ plan, rest, onDone }: RestOfPlanProps) {
  const { send, busy, error } = useUndoableChange(onDone);
  const [first] = rest;
  if (!first) return null;
  const lessons = rest.length;
  const changeAll = (change: (one: Assignment) => Omit<AssignmentChange, "id">) => (api: Api) =>
    api.call("PATCH /classes/:id/assignments", {
      params: { id: first.classId },
      body: { changes: rest.map((one) => ({ id: one.id, ...change(one) })) },
    });

  const shift = () =>
    send({
      change: changeAll(({ dueDate }) => ({ dueDate: nextLesson(dueDate, plan) })),
      undo: changeAll(({ dueDate }) => ({ dueDate })),
      confirmation: plural(lessons, { one: "# lesson shifted", other: "# lessons shifted" }),
    });
  const withdraw = () =>
    send({
      change: changeAll(() => ({ withdrawn: true })),
      undo: changeAll(() => ({ withdrawn: false })),
      confirmation: plural(lessons, { one: "# lesson withdrawn", other: "# lessons withdrawn" }),
    });

  return (
    <>
      <RowGroup
        title={plural(lessons, { one: "The plan's last lesson", other: "# lessons from here on" })}
      >
        <Row
          icon="arrow-forward-outline"
          label={t`Shift the rest by one lesson`}
          detail={t`This one moves to ${{ day: formatDay(nextLesson(first.dueDate, plan)) }}.`}
          disabled={busy}
          onPress={shift}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          label={t`Withdraw the rest`}
          disabled={busy}
          onPress={withdraw}
        />
      </RowGroup>
      {error ? <Banner tone="danger" message={error} /> : null}
    </>
  );
}
