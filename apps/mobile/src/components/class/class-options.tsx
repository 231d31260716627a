import type { Assignment } from "@english-homework/core";
import { useState } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { classOptions } from "@/constants/wording/classes";
import { useOpenAssign } from "@/hooks/use-open-assign";
import { exportClass } from "@/services/classes/export-class";
import { showToast } from "@/stores/toast-store";
import type { Figures, LiveClass } from "@/types/classes";
import { formatDay } from "@/utils/dates";
import { DueDateSheet, WithdrawDialog } from "./assignment-dialogs";

type Open = { kind: "menu" } | { kind: "dueDate" | "withdraw"; assignment: Assignment };

interface ClassOptionsProps {
  liveClass: LiveClass;
  figures: Figures | undefined;
  scopeTitle: string;
  onWithdrawn: (assignmentId: string) => void;
}

export function ClassOptions({ liveClass, figures, scopeTitle, onWithdrawn }: ClassOptionsProps) {
  const [open, setOpen] = useState<Open>();
  const openAssign = useOpenAssign(liveClass.id);
  const close = () => setOpen(undefined);

  function exportCsv(shown: Figures) {
    close();
    exportClass(liveClass, shown, scopeTitle).catch(() =>
      showToast(classOptions.exportFailed, "danger"),
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={classOptions.open}
        onPress={() => setOpen({ kind: "menu" })}
      />
      {open?.kind === "menu" && (
        <Sheet visible title={classOptions.open} onClose={close}>
          <RowGroup>
            {figures && figures.assignments.length > 0 && (
              <Row
                icon="download-outline"
                label={classOptions.exportCsv}
                detail={scopeTitle}
                onPress={() => exportCsv(figures)}
              />
            )}
            <Row
              icon="add-circle-outline"
              label={classOptions.assign}
              onPress={() => {
                close();
                openAssign();
              }}
            />
          </RowGroup>
          {figures?.assignments.map((assignment) => (
            <RowGroup key={assignment.id} title={assignment.title}>
              <Row
                icon="calendar-outline"
                label={classOptions.changeDueDate}
                value={formatDay(assignment.dueDate)}
                onPress={() => setOpen({ kind: "dueDate", assignment })}
              />
              <Row
                icon="trash-outline"
                tone="danger"
                label={classOptions.withdraw}
                onPress={() => setOpen({ kind: "withdraw", assignment })}
              />
            </RowGroup>
          ))}
        </Sheet>
      )}
      {open?.kind === "dueDate" && <DueDateSheet assignment={open.assignment} onClose={close} />}
      {open?.kind === "withdraw" && (
        <WithdrawDialog
          assignment={open.assignment}
          onClose={close}
          onWithdrawn={() => {
            close();
            onWithdrawn(open.assignment.id);
          }}
        />
      )}
    </>
  );
}
