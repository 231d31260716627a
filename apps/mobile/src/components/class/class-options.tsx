import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { AssignmentSheet } from "@/components/planned/assignment-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useOpenAssign } from "@/hooks/use-open-assign";
import { useClockStore } from "@/stores/clock-store";
import type { Figures, LiveClass } from "@/types/classes";
import { describeAssignment } from "@/utils/classes/scope-names";
import { DueDateDialog, WithdrawDialog, type AssignmentDialogProps } from "./assignment-dialogs";
import { ExportRow } from "./export-row";

type Open =
  | { kind: "menu" }
  | ({ kind: "dueDate" | "end" | "withdraw" } & Omit<AssignmentDialogProps, "onClose">);

interface ClassOptionsProps {
  liveClass: LiveClass;
  figures: Figures | undefined;
  staleSince: number | undefined;
  scopeTitle: string;
  onWithdrawn: (assignmentId: string) => void;
}

/** What can be done with the class, and with each of the assignments on show. */
export function ClassOptions({ figures, onWithdrawn, ...shown }: ClassOptionsProps) {
  const [open, setOpen] = useState<Open>();
  const clock = useClockStore();
  const navigation = useNavigation();
  const openAssign = useOpenAssign(shown.liveClass.id);
  const close = () => setOpen(undefined);
  const assignments = figures?.assignments ?? [];

  function go(screen: "Gradebook" | "ParentReports" | "Planned") {
    close();
    navigation.navigate(screen, { classId: shown.liveClass.id });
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
            <Row icon="grid-outline" label={t`Gradebook`} onPress={() => go("Gradebook")} />
            <Row
              icon="calendar-outline"
              label={t`Planned homework`}
              onPress={() => go("Planned")}
            />
            <Row
              icon="document-text-outline"
              label={t`Parent reports`}
              onPress={() => go("ParentReports")}
            />
            {figures && assignments.length > 0 && (
              <ExportRow {...shown} figures={figures} onPress={close} />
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
          {assignments.map((assignment) => {
            const detail = describeAssignment(assignment, assignments, clock);
            return (
              <RowGroup key={assignment.id} title={assignment.title} detail={detail}>
                <Row
                  icon="calendar-outline"
                  label={t`Change due date`}
                  onPress={() => setOpen({ kind: "dueDate", assignment, detail })}
                />
                <Row
                  icon="build-outline"
                  label={t`Fix the textbook`}
                  onPress={() => {
                    close();
                    navigation.navigate("FixTextbook", { assignmentId: assignment.id });
                  }}
                />
                <Row
                  icon="lock-closed-outline"
                  label={assignment.closed ? t`Excuse or reopen` : t`Excuse or close`}
                  onPress={() => setOpen({ kind: "end", assignment, detail })}
                />
                <Row
                  icon="trash-outline"
                  tone="danger"
                  label={t`Withdraw`}
                  onPress={() => setOpen({ kind: "withdraw", assignment, detail })}
                />
              </RowGroup>
            );
          })}
        </Sheet>
      )}
      {open?.kind === "dueDate" && <DueDateDialog {...open} onClose={close} />}
      {open?.kind === "end" && <AssignmentSheet assignment={open.assignment} onClose={close} />}
      {open?.kind === "withdraw" && (
        <WithdrawDialog
          {...open}
          onClose={close}
          onWithdrawn={() => onWithdrawn(open.assignment.id)}
        />
      )}
    </>
  );
}
