import { todaySectionOf, type Homework, type StudentProgress } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { EmptyState } from "@/components/shared/empty-state";
import { NoAccessState } from "@/components/shared/failure-state";
import { PendingState } from "@/components/shared/pending-state";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useHomeworkItems } from "@/hooks/use-homework-items";
import { useHomeworkRefresh } from "@/hooks/use-today";
import { useClockStore } from "@/stores/clock-store";
import { useHomeworkStore } from "@/stores/homework-store";
import type { ActivityKey, Item } from "@/types/homework";
import { itemsOf } from "@/utils/homework/item-queue";

/** The screen that stands in for homework that cannot be shown. */
function StandIn({ children }: { children: ReactNode }) {
  return <Screen header={<ScreenHeader back title={t`Homework`} />}>{children}</Screen>;
}

/** For homework that is off the list. Finished work leaves it at midnight, which is no refusal. */
export function HomeworkGone({ lastSeen }: { lastSeen?: Homework }) {
  const navigation = useNavigation();
  const over = useClockStore(
    ({ today, timeZone }) => lastSeen && todaySectionOf(lastSeen, today, timeZone) === null,
  );
  return (
    <StandIn>
      {over ? (
        <EmptyState
          icon="checkmark-done"
          tone="done"
          title={t`This homework is finished`}
          message={t`Well done! Its day is over, so it has left your list.`}
        />
      ) : (
        <NoAccessState />
      )}
      <Button
        label={t`Back to Today`}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </StandIn>
  );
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
  const { failure, ...retry } = useHomeworkRefresh();
  const [lastSeen, setLastSeen] = useState(homework);
  if (homework && homework !== lastSeen) setLastSeen(homework);

  if (homework) return children(homework);
  if (listed) return <HomeworkGone lastSeen={lastSeen} />;
  return (
    <StandIn>
      <PendingState error={failure} {...retry} />
    </StandIn>
  );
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
  const { data, ...pending } = useHomeworkItems(assignmentId);
  return (
    <HomeworkGate assignmentId={assignmentId}>
      {(homework) => {
        const activity = homework.activities.find((row) => row.activityType === activityType);
        if (activity && data)
          return children({ homework, activity, items: itemsOf(data, activityType) });
        return <StandIn>{activity ? <PendingState {...pending} /> : <NoAccessState />}</StandIn>;
      }}
    </HomeworkGate>
  );
}
