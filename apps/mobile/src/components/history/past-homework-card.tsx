import { meanScoreOf, totalsOf, type PastHomework } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { DuePill } from "@/components/today/due-pill";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { classColor } from "@/constants/theme";
import { formatDay } from "@/utils/dates";
import { dotted, NONE } from "@/utils/wording";

export function PastHomeworkCard({ homework }: { homework: PastHomework }) {
  const { id, title, textbookTitle, className, classId, dueDate, activities, leftClass } = homework;
  const navigation = useNavigation();
  const score = meanScoreOf(activities);
  const open = () => navigation.navigate("Assignment", { assignmentId: id });
  return (
    <Card
      edge={classColor(classId)}
      onPress={leftClass ? undefined : open}
      testID="past-homework"
      className="flex-row flex-wrap items-center gap-x-3 gap-y-1"
    >
      <View className="shrink grow basis-40 gap-1">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption">
          {dotted(
            formatDay(dueDate),
            leftClass ? t`Your earlier class, ${className}` : textbookTitle,
          )}
        </Text>
        <View className="mt-0.5 flex-row">
          <DuePill homework={homework} />
        </View>
      </View>
      <View className="ml-auto min-w-12 items-center">
        <Text variant="small">
          {score !== null && totalsOf(activities).status !== "done" ? t`Score so far` : t`Score`}
        </Text>
        <Text variant="display" weight="bold">
          {score ?? NONE}
        </Text>
      </View>
    </Card>
  );
}
