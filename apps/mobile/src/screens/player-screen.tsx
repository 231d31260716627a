import type { StudentProgress } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { ActivityGate } from "@/components/assignment/homework-gate";
import { ActivityPlayer } from "@/components/player/activity-player";
import { runKeyOf } from "@/stores/draft-store";
import { showToast } from "@/stores/toast-store";
import type { StackProps } from "@/types/navigation";

export function PlayerScreen({ route, navigation }: StackProps<"Player">) {
  const place = route.params;
  const { assignmentId, activityType } = place;

  function end({ status, results }: StudentProgress) {
    if (status !== "done") {
      if (!place.practiceItemIds) showToast(t`What you skipped is waiting for you here.`);
      return navigation.popTo("Assignment", { assignmentId });
    }
    if (place.practiceItemIds) {
      showToast(
        t`Practice finished: ${{ right: results.filter(({ correct }) => correct).length }} of ${{ total: results.length }} right`,
      );
    }
    navigation.replace("Result", { assignmentId, activityType });
  }

  return (
    <ActivityGate
      assignmentId={assignmentId}
      activityType={activityType}
      forScore={!place.practiceItemIds}
    >
      {(open) => <ActivityPlayer key={runKeyOf(place)} place={place} {...open} onEnd={end} />}
    </ActivityGate>
  );
}
