import type { Assignment } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import {
  DueDateDialog,
  WithdrawDialog,
  type AssignmentDialogProps,
} from "@/components/class/assignment-dialogs";
import { Banner } from "@/components/ui/banner";
import { Row, RowGroup } from "@/components/ui/row-group";
import { useUndoableChange } from "@/hooks/use-undoable-change";
import type { Api } from "@/services/api/api";
import { StudentPicker } from "./student-picker";

/** An action that has more to ask. */
export type Question = "student" | "dueDate" | "withdraw";

interface AssignmentActionsProps {
  assignment: Assignment;
  title?: string;
  detail?: string;
  /** The class's progress on it is already on show. */
  isOnShow?: boolean;
  onAsk: (question: Question) => void;
  onClose: () => void;
}

/** All that a teacher can do with one assignment, the same from every screen. */
export function AssignmentActions(props: AssignmentActionsProps) {
  const { assignment, isOnShow, onAsk, onClose } = props;
  const { id, classId, title, closed } = assignment;
  const navigation = useNavigation();
  const { send, busy, error } = useUndoableChange(onClose);
  const close = (api: Api) => api.call("POST /assignments/:id/close", { params: { id } });
  const reopen = (api: Api) => api.call("DELETE /assignments/:id/close", { params: { id } });

  function showProgress() {
    onClose();
    const params = {
      screen: "Class",
      params: { classId, scope: id },
      initial: false,
      pop: true,
    } as const;
    navigation.navigate("Tabs", { screen: "Classes", params }, { pop: true });
  }

  return (
    <>
      <RowGroup title={props.title} detail={props.detail}>
        {!isOnShow && (
          <Row icon="pulse-outline" label={t`See the class's progress`} onPress={showProgress} />
        )}
        <Row
          icon="person-remove-outline"
          label={t`Excuse a student, or give more time`}
          onPress={() => onAsk("student")}
        />
        <Row icon="calendar-outline" label={t`Change due date`} onPress={() => onAsk("dueDate")} />
        <Row
          icon="build-outline"
          label={t`Fix the textbook`}
          onPress={() => {
            onClose();
            navigation.navigate("FixTextbook", { assignmentId: id });
          }}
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
        <Row
          icon="trash-outline"
          tone="danger"
          label={t`Withdraw`}
          onPress={() => onAsk("withdraw")}
        />
      </RowGroup>
      {error ? <Banner tone="danger" message={error} /> : null}
    </>
  );
}

export function AssignmentQuestion({
  question,
  onWithdrawn,
  ...dialog
}: AssignmentDialogProps & { question: Question; onWithdrawn?: () => void }) {
  if (question === "student") return <StudentPicker {...dialog} />;
  if (question === "dueDate") return <DueDateDialog {...dialog} />;
  return <WithdrawDialog {...dialog} onWithdrawn={onWithdrawn} />;
}
