import { ActivityResult } from "@/components/assignment/activity-result";
import { ActivityGate } from "@/components/assignment/homework-gate";
import type { StackProps } from "@/types/navigation";

export function ResultScreen({ route, navigation }: StackProps<"Result">) {
  return (
    <ActivityGate {...route.params}>
      {(open) => (
        <ActivityResult
          {...open}
          onPlay={(place) => navigation.replace("Player", place)}
          onLeave={() =>
            navigation.popTo("Assignment", { assignmentId: route.params.assignmentId })
          }
        />
      )}
    </ActivityGate>
  );
}
