import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/hooks/use-online";
import { useOpenPlayer } from "@/hooks/use-open-player";
import { useNextActivity } from "@/hooks/use-today";
import { useOutboxStore } from "@/stores/homework-store";
import type { TodayPlan } from "@/utils/homework/today-plan";
import { dotted } from "@/utils/wording";
import { Celebration } from "./celebration";
import { ContinueButton } from "./continue-button";

function captionOf({ totals, overdueCount, today: dueToday }: TodayPlan, heldBack: number): string {
  if (totals.status === "done") {
    if (overdueCount > 0) return t`${{ assignments: overdueCount }} overdue still to finish`;
    return heldBack > 0
      ? plural(
          { answers: heldBack },
          {
            one: "# answer goes out when you are online",
            other: "# answers go out when you are online",
          },
        )
      : t`Well done! See you next time.`;
  }
  const left =
    dueToday.length > 0
      ? t`${{ items: totals.itemsTotal - totals.itemsDone }} left today`
      : t`Nothing new today`;
  return dotted(left, overdueCount > 0 && t`${{ assignments: overdueCount }} overdue`);
}

export function SummaryCard({ plan }: { plan: TodayPlan }) {
  const { itemsDone, itemsTotal, completion, status } = plan.totals;
  const online = useOnline();
  const heldBack = useOutboxStore((outbox) => (online ? 0 : outbox.waiting));
  const next = useNextActivity([...plan.today, ...plan.overdue]);
  const openPlayer = useOpenPlayer();
  const finished = status === "done";
  const workLeft = !finished || plan.overdueCount > 0;

  return (
    <Card className="gap-4" testID="summary">
      <View className="flex-row items-center gap-4">
        <View>
          <ProgressRing percent={completion} label={t`Homework done`} />
          {finished && <Celebration itemsDone={itemsDone} />}
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="heading" heading={2}>
            {finished
              ? t`All done for today`
              : t`${{ done: itemsDone }} of ${{ total: itemsTotal }} done`}
          </Text>
          <Text variant="caption">{captionOf(plan, heldBack)}</Text>
        </View>
      </View>
      {next && <ContinueButton activity={next} onOpen={openPlayer} />}
      {!next && workLeft && (
        <View className="flex-row items-center gap-2">
          <Icon
            name={online ? "mic-off-outline" : "cloud-offline-outline"}
            size={18}
            tone="warning"
          />
          <Text variant="label" tone="warning" className="flex-1">
            {online
              ? t`Only speaking is left. It needs the microphone.`
              : t`The rest needs a connection.`}
          </Text>
        </View>
      )}
    </Card>
  );
}
