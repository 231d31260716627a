import { totalsOf, type Homework } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Span, Text } from "@/components/ui/text";
import { useHomeworkColor } from "@/hooks/use-homework-color";
import { useOnline } from "@/hooks/use-online";
import { haptics } from "@/services/haptics";
import { useClockStore } from "@/stores/clock-store";
import { useDownloadStore } from "@/stores/homework-store";
import { formatShortDay } from "@/utils/dates";
import { dotted, formatFraction, NONE } from "@/utils/wording";
import { ActivityMarks } from "./activity-marks";
import { DuePill } from "./due-pill";

function Note({
  icon,
  text,
}: {
  icon: "cloud-download-outline" | "calendar-outline";
  text: string;
}) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} tone="secondary" />
      <Text variant="small" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function DownloadNote({ id, upcoming }: { id: string; upcoming: boolean }) {
  const complete = useDownloadStore((state) => state.complete.has(id));
  const underWay = useDownloadStore((state) => state.underWay.has(id));
  const withItems = useDownloadStore((state) => state.withItems.has(id));
  const online = useOnline();
  // Later homework is not downloaded yet, and with a connection it opens all the same.
  if (complete || (online && upcoming && !underWay && !withItems)) return null;
  const missing = withItems ? t`Some sounds not downloaded` : t`Not downloaded`;
  return <Note icon="cloud-download-outline" text={underWay ? t`Downloading` : missing} />;
}

export function HomeworkCard({ homework }: { homework: Homework }) {
  const { id, title, textbookTitle, className, classId, dueDate, activities } = homework;
  const navigation = useNavigation();
  const today = useClockStore((clock) => clock.today);
  const { itemsDone, itemsTotal, latestScore, status } = totalsOf(activities);
  const finished = status === "done";
  const color = useHomeworkColor(classId);

  function open() {
    haptics.tap();
    navigation.navigate("Assignment", { assignmentId: id });
  }

  return (
    <Card edge={color} onPress={open} className="gap-2" testID="homework-card">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="grow basis-32 flex-row items-center gap-2">
          <IconTile icon="book-outline" color={color} />
          <Text variant="caption" numberOfLines={2} className="flex-1">
            {dotted(textbookTitle, dueDate === today && className)}
          </Text>
        </View>
        <DuePill homework={homework} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="cardTitle" className="max-w-full">
          {title}
        </Text>
        {!finished && <DownloadNote id={id} upcoming={dueDate > today} />}
        {finished && dueDate < today && (
          <Note icon="calendar-outline" text={t`Due ${{ day: formatShortDay(dueDate) }}`} />
        )}
      </View>
      <View className="-mt-1 flex-row items-center gap-2.5">
        <ProgressBar value={itemsDone} max={itemsTotal} className="flex-1" />
        <Text variant="label" weight="bold">
          {formatFraction(itemsDone, itemsTotal)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <ActivityMarks activities={activities} />
        <Text variant="caption">
          {t`Latest score`}{" "}
          <Span tone="default" weight="bold">
            {latestScore ?? NONE}
          </Span>
        </Text>
      </View>
    </Card>
  );
}
