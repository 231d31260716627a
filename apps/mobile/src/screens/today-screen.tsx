import { t } from "@lingui/core/macro";
import { FailureBanner, FailureState } from "@/components/shared/failure-state";
import { SyncPill } from "@/components/today/sync-pill";
import { TodayList } from "@/components/today/today-list";
import { TodaySkeleton } from "@/components/today/today-skeleton";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useResumeAtStart } from "@/hooks/use-open-player";
import { useProfile } from "@/hooks/use-session";
import { useHomeworkRefresh, useTodayPlan } from "@/hooks/use-today";
import { useClockStore } from "@/stores/clock-store";
import { formatDay } from "@/utils/dates";
import { dotted } from "@/utils/wording";

export function TodayScreen() {
  const { displayName } = useProfile();
  const day = useClockStore((clock) => clock.today);
  const plan = useTodayPlan();
  const { failure, refreshing, refresh } = useHomeworkRefresh();
  useResumeAtStart();

  // With a list to work from, being offline is the pill's news and no error.
  const alarming = failure && failure.kind !== "offline";
  return (
    <Screen
      onRefresh={refresh}
      refreshing={refreshing}
      header={
        <ScreenHeader
          title={t`Today`}
          subtitle={dotted(displayName, formatDay(day))}
          pill={<SyncPill />}
          onRefresh={refresh}
          refreshing={refreshing}
        />
      }
    >
      {plan && alarming && <FailureBanner error={failure} onRetry={refresh} />}
      {plan && <TodayList plan={plan} />}
      {!plan && failure && <FailureState error={failure} onRetry={refresh} retrying={refreshing} />}
      {!plan && !failure && <TodaySkeleton />}
    </Screen>
  );
}
