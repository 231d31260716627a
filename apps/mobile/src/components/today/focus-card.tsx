import { totalsOf, type Day } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { useOpenPlayer } from "@/hooks/use-open-player";
import { useCanStart } from "@/hooks/use-today";
import { formatDay, formatRelativeDay } from "@/utils/dates";
import { nextActivity, type Focus, type TodayPlan } from "@/utils/homework/today-plan";
import { dotted } from "@/utils/wording";
import { ContinueButton } from "./continue-button";
import { WhyBlocked } from "./why-blocked";

function describeDue(dueDate: Day, today: Day): string {
  return dotted(t`Due ${{ day: formatDay(dueDate) }}`, formatRelativeDay(dueDate, today));
}

/** Today's main card: the most urgent work, how far it has got, and one button to go on. */
export function FocusCard({ plan, focus }: { plan: TodayPlan; focus: Focus }) {
  const canStart = useCanStart();
  const openPlayer = useOpenPlayer();
  const { section, homework } = focus;
  const {
    itemsDone: done,
    itemsTotal: total,
    completion,
  } = totalsOf(homework.flatMap(({ activities }) => activities));
  const { overdueCount: assignments, toDo, day } = plan;
  const [next] = toDo.flatMap((work) => nextActivity(work.homework, canStart) ?? []);
  const nextHomework = toDo
    .flatMap((work) => work.homework)
    .find(({ id }) => id === next?.assignmentId);

  return (
    <Card className="gap-4" testID="summary">
      <View className="flex-row items-center gap-4">
        <ProgressRing percent={completion} label={t`Homework done`} />
        <View className="flex-1 gap-0.5">
          {section !== "today" && (
            <Text variant="small" weight="bold" tone={section === "upcoming" ? "info" : "warning"}>
              {section === "upcoming" ? t`Next homework` : t`Catch up`}
            </Text>
          )}
          <Text variant="heading" heading={2}>{t`${done} of ${total} done`}</Text>
          <Text variant="caption">
            {section === "today"
              ? dotted(
                  t`${{ items: total - done }} left today`,
                  assignments > 0 && t`${assignments} overdue`,
                )
              : describeDue(homework[0]?.dueDate ?? day, day)}
          </Text>
        </View>
      </View>
      {!homework.some((one) => one === nextHomework) && <WhyBlocked />}
      {next && <ContinueButton activity={next} title={nextHomework?.title} onOpen={openPlayer} />}
    </Card>
  );
}
