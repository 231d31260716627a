import { t } from "@lingui/core/macro";
import { EmptyState } from "@/components/shared/empty-state";
import { Card } from "@/components/ui/card";
import { useOnline } from "@/hooks/use-online";
import { isFinished, type TodayPlan } from "@/utils/homework/today-plan";
import { CommentsRow } from "./comments-row";
import { DueTodaySection, OverdueSection, UpcomingSection } from "./homework-sections";
import { SummaryCard } from "./summary-card";

function NoHomework({ canStartEarly }: { canStartEarly: boolean }) {
  const advice = canStartEarly ? t`You can start the next one early.` : t`Enjoy your day!`;
  return (
    <Card padded={false}>
      <EmptyState
        icon="sunny-outline"
        tone="accent"
        title={t`No homework today`}
        message={useOnline() ? advice : t`Nothing new can arrive until you are online.`}
      />
    </Card>
  );
}

export function TodayList({ plan }: { plan: TodayPlan }) {
  return (
    <>
      {plan.today.length + plan.overdue.length > 0 ? (
        <SummaryCard plan={plan} />
      ) : (
        <NoHomework canStartEarly={!plan.upcoming.every(isFinished)} />
      )}
      <CommentsRow />
      <DueTodaySection list={plan.today} />
      <OverdueSection list={plan.overdue} unfinished={plan.overdueCount > 0} />
      <UpcomingSection list={plan.upcoming} />
    </>
  );
}
