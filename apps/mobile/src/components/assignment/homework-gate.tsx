import type { Homework, StudentProgress } from "@english-homework/core";
import type { ReactNode } from "react";
import { FailureState, NoAccessState } from "@/components/shared/failure-state";
import { LoadingState } from "@/components/shared/loading-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { assignment } from "@/constants/wording/player";
import { useHomeworkItems } from "@/hooks/use-homework-items";
import { useHomeworkRefresh } from "@/hooks/use-today";
import { useHomeworkStore } from "@/stores/homework-store";
import type { ActivityKey, Item } from "@/types/homework";
import { itemsOf } from "@/utils/homework/item-queue";

/** The screen that stands in for homework that cannot be shown. */
export function StandIn({ children }: { children: ReactNode }) {
  return <Screen header={<ScreenHeader back title={assignment.title} />}>{children}</Screen>;
}

interface HomeworkGateProps {
  assignmentId: string;
  children: (homework: Homework) => ReactNode;
}

/** Follows one assignment on the student's list, and says so if it is not there. */
export function HomeworkGate({ assignmentId, children }: HomeworkGateProps) {
  const listed = useHomeworkStore((state) => state.homework !== null);
  const homework = useHomeworkStore((state) =>
    state.homework?.find(({ id }) => id === assignmentId),
  );
  const { failure, refresh, refreshing } = useHomeworkRefresh();
  if (homework) return children(homework);
  const unlisted = failure ? (
    <FailureState error={failure} onRetry={refresh} retrying={refreshing} />
  ) : (
    <LoadingState />
  );
  return <StandIn>{listed ? <NoAccessState /> : unlisted}</StandIn>;
}

export interface OpenActivity {
  homework: Homework;
  activity: StudentProgress;
  items: Item[];
}

interface ActivityGateProps extends ActivityKey {
  children: (open: OpenActivity) => ReactNode;
}

/** The same for one activity, together with its items. */
export function ActivityGate({ assignmentId, activityType, children }: ActivityGateProps) {
  const { data, error, refresh, refreshing } = useHomeworkItems(assignmentId);
  const withoutItems = error ? (
    <FailureState error={error} onRetry={refresh} retrying={refreshing} />
  ) : (
    <LoadingState />
  );
  return (
    <HomeworkGate assignmentId={assignmentId}>
      {(homework) => {
        const activity = homework.activities.find((row) => row.activityType === activityType);
        if (activity && data)
          return children({ homework, activity, items: itemsOf(data, activityType) });
        return <StandIn>{activity ? withoutItems : <NoAccessState />}</StandIn>;
      }}
    </HomeworkGate>
  );
}
