import type { Homework, StudentProgress } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { EmptyState } from "@/components/shared/empty-state";
import { NoAccessState } from "@/components/shared/failure-state";
import { PendingState } from "@/components/shared/pending-state";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useApi } from "@/hooks/use-fetched";
import { useHomeworkItems } from "@/hooks/use-homework-items";
import { useSession } from "@/hooks/use-session";
import { useHomeworkRefresh } from "@/hooks/use-today";
import type { ApiError } from "@/services/api/api-error";
import { homeworkServices, useHomeworkStore } from "@/stores/homework-store";
import type { ActivityKey, Item } from "@/types/homework";
import { itemsOf } from "@/utils/homework/item-queue";
import { hasWorkLeft, isEnded } from "@/utils/homework/today-plan";

/** The screen that stands in for homework that cannot be shown. */
function StandIn({ children }: { children: ReactNode }) {
  return <Screen header={<ScreenHeader back title={t`Homework`} />}>{children}</Screen>;
}

/** Says why homework can't be worked on, and leads back. */
function Unavailable({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <StandIn>
      {children}
      <Button
        label={t`Back to Today`}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </StandIn>
  );
}

export function HomeworkGone({ error }: { error: ApiError }) {
  return (
    <Unavailable>
      {error.code === "homework_withdrawn" ? (
        <EmptyState
          icon="arrow-undo-outline"
          title={t`Your teacher withdrew this homework`}
          message={t`You don't need to do it.`}
        />
      ) : (
        <NoAccessState />
      )}
    </Unavailable>
  );
}

export const explainEnded = ({ excused }: Homework) =>
  excused ? t`Your teacher excused you from this homework` : t`Your teacher closed this homework`;

interface HomeworkGateProps {
  assignmentId: string;
  children: (homework: Homework) => ReactNode;
}

/** The server says what it is: past homework, work far ahead, or withdrawn. */
function OffTheList({ assignmentId: id, children }: HomeworkGateProps) {
  const { data, ...fetched } = useApi("GET /assignments/:id", { params: { id } });
  const { fetchLater } = homeworkServices(useSession()).work;
  // Only the list follows a student's answers, so unfinished work has to come onto it.
  const unfinished = data !== undefined && hasWorkLeft(data);
  useEffect(() => {
    if (unfinished) void fetchLater();
  }, [unfinished, fetchLater]);

  if (fetched.error?.kind === "noAccess") return <HomeworkGone error={fetched.error} />;
  if (data && !unfinished) return children(data);
  return (
    <StandIn>
      <PendingState {...fetched} />
    </StandIn>
  );
}

/** Follows one of the student's assignments, and says so if it can't be shown. */
export function HomeworkGate({ assignmentId, children }: HomeworkGateProps) {
  const listed = useHomeworkStore((state) => state.homework !== null);
  const homework = useHomeworkStore((state) =>
    state.homework?.find(({ id }) => id === assignmentId),
  );
  const { failure, ...retry } = useHomeworkRefresh();

  if (homework) return children(homework);
  if (listed) return <OffTheList assignmentId={assignmentId}>{children}</OffTheList>;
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
  /** Answers will count, which they can't once the homework is closed or excused. */
  forScore?: boolean;
  children: (open: OpenActivity) => ReactNode;
}

/** The same for one activity, together with its items. */
export function ActivityGate({
  assignmentId,
  activityType,
  forScore,
  children,
}: ActivityGateProps) {
  const { data, ...pending } = useHomeworkItems(assignmentId);
  const needless = (title: string) => (
    <Unavailable>
      <EmptyState icon="checkmark-done" title={title} message={t`You don't need to do it.`} />
    </Unavailable>
  );
  return (
    <HomeworkGate assignmentId={assignmentId}>
      {(homework) => {
        const activity = homework.activities.find((row) => row.activityType === activityType);
        if (forScore && isEnded(homework)) return needless(explainEnded(homework));
        if (homework.excusedActivities?.includes(activityType))
          return needless(t`Your teacher excused you from this activity`);
        if (activity && data)
          return children({ homework, activity, items: itemsOf(data, activityType) });
        return <StandIn>{activity ? <PendingState {...pending} /> : <NoAccessState />}</StandIn>;
      }}
    </HomeworkGate>
  );
}
