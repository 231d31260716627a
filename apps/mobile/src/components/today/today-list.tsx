import { EmptyState } from "@/components/shared/empty-state";
import { Card } from "@/components/ui/card";
import { common } from "@/constants/wording/common";
import { today } from "@/constants/wording/today";
import { useOnline } from "@/hooks/use-online";
import { isFinished, type TodayPlan } from "@/utils/homework/today-plan";
import { CommentsRow } from "./comments-row";
import { DueTodaySection, OverdueSection, UpcomingSection } from "./homework-sections";
import { SummaryCard } from "./summary-card";

function NoHomework({ canStartEarly }: { canStartEarly: boolean }) {
  const advice = canStartEarly ? today.startEarly : today.restDay;
  return (
    <Card padded={false}>
      <EmptyState
        icon="sunny-outline"
        tone="accent"
        title={common.noHomeworkToday}
        message={useOnline() ? advice : today.noneSaved}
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
