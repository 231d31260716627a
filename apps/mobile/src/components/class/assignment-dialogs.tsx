import type { Assignment } from "@english-homework/core";
import { useState } from "react";
import { DayPicker } from "@/components/assign/day-picker";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { classOptions, scopes } from "@/constants/wording/classes";
import { dotted } from "@/constants/wording/common";
import { useAssignmentChange } from "@/hooks/use-assignment-change";
import { deleteAssignment, patchDueDate } from "@/services/classes/teacher-api";
import { formatDay } from "@/utils/dates";

interface DialogProps {
  assignment: Assignment;
  onClose: () => void;
}

export function DueDateSheet({ assignment, onClose }: DialogProps) {
  const [day, setDay] = useState(assignment.dueDate);
  const { busy, error, send } = useAssignmentChange(onClose);
  const unchanged = day === assignment.dueDate;
  return (
    <Sheet visible title={classOptions.changeDueDate} onClose={onClose}>
      <Text variant="caption">
        {dotted(assignment.title, scopes.due(formatDay(assignment.dueDate)))}
      </Text>
      <DayPicker value={day} onChange={setDay} />
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={unchanged ? classOptions.chooseDueDate : classOptions.saveDueDate(formatDay(day))}
        disabled={unchanged}
        busy={busy}
        onPress={() =>
          send((api) => patchDueDate(api, assignment.id, day), classOptions.moved(formatDay(day)))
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
  const { busy, error, send } = useAssignmentChange(onWithdrawn);
  return (
    <ConfirmDialog
      visible
      title={classOptions.withdrawTitle(assignment.title)}
      message={classOptions.withdrawMessage}
      confirmLabel={classOptions.withdraw}
      busy={busy}
      error={error}
      onCancel={onClose}
      onConfirm={() => send((api) => deleteAssignment(api, assignment.id), classOptions.withdrawn)}
    />
  );
}
