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
import { showToast } from "@/stores/toast-store";
import { formatDay } from "@/utils/dates";
import { dotted } from "@/utils/wording";

interface DialogProps {
  assignment: Assignment;
  onClose: () => void;
}

export function DueDateSheet({ assignment, onClose }: DialogProps) {
  const [day, setDay] = useState(assignment.dueDate);
  const { busy, error, send } = useChange();
  const params = { id: assignment.id };
  const unchanged = day === assignment.dueDate;
  return (
    <Sheet visible title={t`Change due date`} onClose={onClose}>
      <Text variant="caption">
        {dotted(assignment.title, t`Due ${{ day: formatDay(assignment.dueDate) }}`)}
      </Text>
      <DayPicker value={day} onChange={setDay} />
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={unchanged ? t`Choose another day` : t`Move to ${{ day: formatDay(day) }}`}
        disabled={unchanged}
        busy={busy}
        onPress={() =>
          send(
            (api) => api.call("PATCH /assignments/:id", { params, body: { dueDate: day } }),
            () => {
              onClose();
              showToast(t`Now due ${{ day: formatDay(day) }}`);
            },
          )
        }
      />
    </Sheet>
  );
}

export function WithdrawDialog({
  assignment,
  onClose,
  onWithdrawn,
}: DialogProps & { onWithdrawn: () => void }) {
  const { busy, error, send } = useChange();
  const params = { id: assignment.id };
  return (
    <ConfirmDialog
      visible
      title={t`Withdraw ${{ title: assignment.title }}?`}
      message={t`It disappears from your students' lists. The answers they have given are kept.`}
      confirmLabel={t`Withdraw`}
      busy={busy}
      error={error}
      onCancel={onClose}
      onConfirm={() =>
        send(
          (api) => api.call("DELETE /assignments/:id", { params }),
          () => {
            onWithdrawn();
            showToast(t`Homework withdrawn`);
          },
        )
      }
    />
  );
}
