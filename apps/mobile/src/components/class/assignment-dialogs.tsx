import type { Assignment } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { DayPicker } from "@/components/assign/day-picker";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useChange } from "@/hooks/use-change";
import { useSession } from "@/hooks/use-session";
import { useClockStore } from "@/stores/clock-store";
import { showToast, showUndoToast } from "@/stores/toast-store";
import { formatDay } from "@/utils/dates";
import { dotted } from "@/utils/wording";

export interface AssignmentDialogProps {
  assignment: Assignment;
  /** Tells it from others of the same title. */
  detail: string;
  onClose: () => void;
}

export function DueDateDialog({ assignment, detail, onClose }: AssignmentDialogProps) {
  const today = useClockStore((clock) => clock.today);
  const [dueDate, setDueDate] = useState(assignment.dueDate);
  const { busy, error, send } = useChange();
  const unchanged = dueDate === assignment.dueDate;
  const day = formatDay(dueDate);

  function move() {
    const input = { params: { id: assignment.id }, body: { dueDate } };
    send(
      (api) => api.call("PATCH /assignments/:id", input),
      () => {
        onClose();
        showToast(t`Now due ${day}`);
      },
    );
  }

  return (
    <Sheet visible title={t`Change due date`} onClose={onClose}>
      <Text variant="caption">{dotted(assignment.title, detail)}</Text>
      <DayPicker value={dueDate} onChange={setDueDate} />
      {!unchanged && dueDate < today && (
        <Banner message={t`This date has passed, so the homework will show as overdue.`} />
      )}
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={unchanged ? t`Choose another day` : t`Move to ${day}`}
        disabled={unchanged}
        busy={busy}
        onPress={move}
      />
    </Sheet>
  );
}

export function WithdrawDialog({
  assignment,
  detail,
  onClose,
  onWithdrawn,
}: AssignmentDialogProps & { onWithdrawn?: () => void }) {
  const { api, live } = useSession();
  const { busy, error, send } = useChange();
  const params = { id: assignment.id };
  const restore = () => api.call("POST /assignments/:id/restore", { params }).then(live.catchUp);

  function withdraw() {
    send(
      () => api.call("DELETE /assignments/:id", { params }),
      () => {
        onClose();
        onWithdrawn?.();
        showUndoToast(t`Homework withdrawn`, restore);
      },
    );
  }

  const effect = t`It disappears from your students' lists. The answers they have given are kept.`;
  return (
    <ConfirmDialog
      visible
      title={t`Withdraw ${{ title: assignment.title }}?`}
      message={`${detail}\n\n${effect}`}
      confirmLabel={t`Withdraw`}
      cancelLabel={t`Keep it`}
      busy={busy}
      error={error}
      onCancel={onClose}
      onConfirm={withdraw}
    />
  );
}
