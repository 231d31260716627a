import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/hooks/use-online";
import { useOutboxStore } from "@/stores/homework-store";
import { formatDay } from "@/utils/dates";
import { isFinished, type TodayPlan } from "@/utils/homework/today-plan";
import { DayCelebration } from "./celebration";

/** One is no run yet. */
const SHORTEST_STREAK = 2;

function headingOf({ today, overdue, overdueCount }: TodayPlan): string {
  if (overdueCount > 0)
    return today.length > 0 ? t`Today's homework is done` : t`Nothing new today`;
  return today.length + overdue.length > 0 ? t`All done for today` : t`No homework today`;
}

/** The next lesson's day, if all its homework is finished. */
function readyFor({ upcoming }: TodayPlan) {
  const day = upcoming[0]?.dueDate;
  return upcoming.filter(({ dueDate }) => dueDate === day).every(isFinished) ? day : undefined;
}

function captionOf(plan: TodayPlan, finished: boolean, heldBack: number, online: boolean) {
  const { overdueCount: assignments, toDo } = plan;
  const lesson = readyFor(plan);
  if (assignments > 0) return t`${assignments} overdue still to finish`;
  if (heldBack > 0) {
    return plural(
      { answers: heldBack },
      {
        one: "# answer goes out when you are online",
        other: "# answers go out when you are online",
      },
    );
  }
  if (lesson) return t`You are ready for ${{ day: formatDay(lesson) }}.`;
  if (finished) return toDo.length > 0 ? t`Well done!` : t`Well done! See you next time.`;
  if (!online) return t`Nothing new can arrive until you are online.`;
  return toDo.length > 0 ? undefined : t`Enjoy your day!`;
}

/** How the day stands once nothing is left for today. It is small when more work follows it. */
export function DayCard({ plan, streak }: { plan: TodayPlan; streak: number }) {
  const online = useOnline();
  const heldBack = useOutboxStore((outbox) => (online ? 0 : outbox.waiting));
  const { today, overdue, upcoming, overdueCount, toDo } = plan;
  const caughtUp = overdueCount === 0 ? overdue : [];
  const ahead = readyFor(plan) ? upcoming.filter(isFinished) : [];
  const done = [...today, ...caughtUp, ...ahead];
  const finished = done.length > 0;
  const alone = toDo.length === 0;
  const caption = captionOf(plan, finished, heldBack, online);

  return (
    <Card
      padded={alone}
      testID="day"
      className={`flex-row items-center ${alone ? "gap-4" : "gap-3 px-4 py-3"}`}
    >
      <View
        className={`items-center justify-center rounded-full ${alone ? "size-[72px]" : "size-[40px]"} ${finished ? "bg-done" : "bg-accent-tint"}`}
      >
        <Icon
          name={finished ? "checkmark" : overdueCount > 0 ? "hourglass-outline" : "sunny-outline"}
          size={alone ? 40 : 22}
          tone={finished ? "onBright" : "accent"}
        />
        {finished && <DayCelebration ids={done.map(({ id }) => id)} radius={alone ? 36 : 20} />}
      </View>
      <View className="flex-1 items-start gap-0.5">
        <Text variant={alone ? "heading" : "cardTitle"} heading={2} className="max-w-full">
          {headingOf(plan)}
        </Text>
        {caption && (
          <Text variant="caption" className="max-w-full">
            {caption}
          </Text>
        )}
        {finished && streak >= SHORTEST_STREAK && (
          <View className="mt-1 max-w-full flex-row">
            <Pill tone="accent" icon="flame" label={t`${streak} on time in a row`} />
          </View>
        )}
      </View>
    </Card>
  );
}
