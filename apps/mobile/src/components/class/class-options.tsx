import type { Assignment } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
  AssignmentActions,
  AssignmentQuestion,
  type Question,
} from "@/components/planned/assignment-actions";
import { AssignmentSheet } from "@/components/planned/assignment-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useOpenAssign } from "@/hooks/use-open-assign";
import { useClockStore } from "@/stores/clock-store";
import type { Figures, LiveClass } from "@/types/classes";
import { describeAssignment } from "@/utils/classes/scope-names";
import { ExportRow } from "./export-row";

type Open = { kind: "menu" } | { kind: "actions" | Question; assignment: Assignment };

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
  const only = assignments.length === 1 ? assignments[0] : undefined;
  const describe = (assignment: Assignment) => describeAssignment(assignment, assignments, clock);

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
          {only && (
            <AssignmentActions
              isOnShow
              assignment={only}
              title={only.title}
              detail={describe(only)}
              onAsk={(kind) => setOpen({ kind, assignment: only })}
              onClose={close}
            />
          )}
          {assignments.length > 1 && (
            <RowGroup title={t`Assignments`}>
              {assignments.map((assignment) => (
                <Row
                  key={assignment.id}
                  label={assignment.title}
                  detail={describe(assignment)}
                  onPress={() => setOpen({ kind: "actions", assignment })}
                />
              ))}
            </RowGroup>
          )}
        </Sheet>
      )}
      {open?.kind === "actions" && (
        <AssignmentSheet assignment={open.assignment} among={assignments} onClose={close} />
      )}
      {open && open.kind !== "menu" && open.kind !== "actions" && (
        <AssignmentQuestion
          question={open.kind}
          assignment={open.assignment}
          detail={describe(open.assignment)}
          onClose={close}
          onWithdrawn={() => onWithdrawn(open.assignment.id)}
        />
      )}
    </>
  );
}
