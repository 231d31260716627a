import type { Assignment } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState, type ReactNode } from "react";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useClockStore } from "@/stores/clock-store";
import { describeAssignment } from "@/utils/classes/scope-names";
import { dotted } from "@/utils/wording";
import { AssignmentActions, AssignmentQuestion, type Question } from "./assignment-actions";

interface AssignmentSheetProps {
  assignment: Assignment;
  /** The list that it was chosen from, in which it may have a twin. */
  among: Assignment[];
  onClose: () => void;
  /** More actions, above its own. */
  children?: ReactNode;
}

export function AssignmentSheet({ assignment, among, onClose, children }: AssignmentSheetProps) {
  const [question, setQuestion] = useState<Question>();
  const detail = useClockStore((clock) => describeAssignment(assignment, among, clock));
  if (question) return <AssignmentQuestion {...{ question, assignment, detail, onClose }} />;
  return (
    <Sheet visible title={assignment.title} onClose={onClose}>
      <Text variant="caption" className="-mt-2">
        {dotted(detail, assignment.closed && t`Closed`)}
      </Text>
      {children}
      <AssignmentActions
        assignment={assignment}
        title={children ? t`This assignment` : undefined}
        onAsk={setQuestion}
        onClose={onClose}
      />
    </Sheet>
  );
}
