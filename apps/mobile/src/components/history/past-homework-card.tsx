import { meanScoreOf, totalsOf, type PastHomework } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { DuePill } from "@/components/today/due-pill";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useHomeworkColor } from "@/hooks/use-homework-color";
import { formatDay } from "@/utils/dates";

export function PastHomeworkCard({ homework }: { homework: PastHomework }) {
  const { id, title, textbookTitle, className, classId, dueDate, activities, leftClass } = homework;
  const navigation = useNavigation();
  const color = useHomeworkColor(classId);
  const score = meanScoreOf(activities);
  const open = () => navigation.navigate("Assignment", { assignmentId: id });
  return (
    <Card
      edge={color}
      onPress={leftClass ? undefined : open}
      testID="past-homework"
      className="flex-row flex-wrap items-center gap-x-3 gap-y-1"
    >
      <View className="shrink grow basis-40 gap-1">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption">
          {leftClass ? t`Your earlier class, ${className}` : textbookTitle}
        </Text>
        <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <DuePill homework={homework} />
          <Text variant="caption">{formatDay(dueDate)}</Text>
        </View>
      </View>
      {score !== null && (
        <View className="ml-auto min-w-12 items-center">
          <Text variant="small">
            {totalsOf(activities).status === "done" ? t`Score` : t`Score so far`}
          </Text>
          <Text variant="display" weight="bold">
            {score}
          </Text>
        </View>
      )}
    </Card>
  );
}
