import type { Assignment } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { Banner } from "@/components/ui/banner";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useUndoableChange } from "@/hooks/use-undoable-change";
import type { Api } from "@/services/api/api";
import { formatDay } from "@/utils/dates";
import { dotted } from "@/utils/wording";
import { StudentPicker } from "./student-picker";

interface AssignmentSheetProps {
  assignment: Assignment;
  onClose: () => void;
  /** More actions, above its own. */
  children?: ReactNode;
}

/** Closes or reopens one assignment, and leads to its students' work. */
export function AssignmentSheet({ assignment, onClose, children }: AssignmentSheetProps) {
  const { id, classId, title, textbookTitle, dueDate, closed } = assignment;
  const navigation = useNavigation();
  const { send, busy, error } = useUndoableChange(onClose);
  const [picking, setPicking] = useState(false);
  if (picking) return <StudentPicker assignment={assignment} onClose={onClose} />;

  const close = (api: Api) => api.call("POST /assignments/:id/close", { params: { id } });
  const reopen = (api: Api) => api.call("DELETE /assignments/:id/close", { params: { id } });
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Text variant="caption" className="-mt-2">
        {dotted(textbookTitle, t`Due ${{ day: formatDay(dueDate) }}`, closed && t`Closed`)}
      </Text>
      {children}
      <RowGroup title={children ? t`This assignment` : undefined}>
        <Row
          icon="pulse-outline"
          label={t`See the class's progress`}
          onPress={() => {
            onClose();
            const params = {
              screen: "Class",
              params: { classId, scope: id },
              initial: false,
              pop: true,
            } as const;
            navigation.navigate("Tabs", { screen: "Classes", params }, { pop: true });
          }}
        />
        <Row
          icon="person-remove-outline"
          label={t`Excuse a student, or give more time`}
          onPress={() => setPicking(true)}
        />
        <Row
          icon={closed ? "lock-open-outline" : "lock-closed-outline"}
          label={closed ? t`Reopen for everyone` : t`Close for everyone`}
          detail={
            closed ? t`Unfinished work returns to Today.` : t`It leaves Today and keeps its scores.`
          }
          busy={busy}
          onPress={() =>
            send(
              closed
                ? { change: reopen, undo: close, confirmation: t`${title} reopened` }
                : { change: close, undo: reopen, confirmation: t`${title} closed` },
            )
          }
        />
      </RowGroup>
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
