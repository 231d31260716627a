import type { Assignment } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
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
      showToast(t`The file could not be exported. Try again.`, "danger"),
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t`Class options`}
        onPress={() => setOpen({ kind: "menu" })}
      />
      {open?.kind === "menu" && (
        <Sheet visible title={t`Class options`} onClose={close}>
          <RowGroup>
            {figures && figures.assignments.length > 0 && (
              <Row
                icon="download-outline"
                label={t`Export as CSV`}
                detail={scopeTitle}
                onPress={() => exportCsv(figures)}
              />
            )}
            <Row
              icon="add-circle-outline"
              label={t`Assign homework`}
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
                label={t`Change due date`}
                value={formatDay(assignment.dueDate)}
                onPress={() => setOpen({ kind: "dueDate", assignment })}
              />
              <Row
                icon="trash-outline"
                tone="danger"
                label={t`Withdraw`}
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
