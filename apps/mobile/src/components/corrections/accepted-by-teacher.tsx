import type { StudentProgress } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TINTS } from "@/components/ui/tones";
import type { Item } from "@/types/homework";
import { quoteAnswer } from "@/utils/classes/quote-answer";
import { englishOf, translationOf } from "@/utils/homework/item-queue";

/** On a student's result: each answer of hers that the teacher has made right. */
export function AcceptedByTeacher({
  activity,
  items,
}: {
  activity: StudentProgress;
  items: Item[];
}) {
  const { activityType, results } = activity;
  return results.map(({ itemId, accepted }) => {
    const item = accepted && items.find(({ id }) => id === itemId);
    if (!item) return null;
    return (
      <View
        key={itemId}
        testID="accepted-by-teacher"
        className={`gap-1 rounded-2xl p-4 ${TINTS.done}`}
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name="checkmark-circle" size={18} tone="done" />
          <Text variant="label" weight="semibold" tone="done" className="flex-1">
            {t`Your teacher accepted this`}
          </Text>
        </View>
        <Text lang="en" variant="cardTitle">
          {accepted.answer ? quoteAnswer(activityType, accepted.answer) : englishOf(item)}
        </Text>
        <Text variant="caption" tone="default">
          {activityType === "fillBlank" ? englishOf(item) : translationOf(item)}
        </Text>
      </View>
    );
  });
}
