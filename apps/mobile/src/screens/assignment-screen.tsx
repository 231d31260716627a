import { AssignmentDetail } from "@/components/assignment/assignment-detail";
import { HomeworkGate } from "@/components/assignment/homework-gate";
import type { StackProps } from "@/types/navigation";

export function AssignmentScreen({ route }: StackProps<"Assignment">) {
  return (
    <HomeworkGate assignmentId={route.params.assignmentId}>
      {(homework) => <AssignmentDetail homework={homework} />}
    </HomeworkGate>
  );
}
