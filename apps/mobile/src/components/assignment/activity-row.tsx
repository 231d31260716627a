import type { StudentProgress } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { STATUS_LOOKS } from "@/components/today/activity-marks";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TINTS } from "@/components/ui/tones";
import { Touchable } from "@/components/ui/touchable";
import { activityIcons } from "@/constants/activity-icons";
import { itemAwaitingNext, NEW_RUN, runKeyOf, useDraftStore } from "@/stores/draft-store";
import type { Item } from "@/types/homework";
import { activityName, formatFraction, statusName } from "@/utils/wording";

interface ActivityRowProps {
  activity: StudentProgress;
  /** Its items, once the homework is closed or excused. */
  practiceOnly?: Item[];
}

/** Opens the player: for the items that are left, or for practice once the activity is done. */
export function ActivityRow({ activity, practiceOnly }: ActivityRowProps) {
  const { assignmentId, activityType, status, itemsDone, itemsTotal, score, results } = activity;
  const navigation = useNavigation();
  const name = activityName(activityType);
  const { tone } = STATUS_LOOKS[status];
  const key = { assignmentId, activityType };
  const hasTakesWaiting = useDraftStore(
    ({ runs }) => itemAwaitingNext(runs[runKeyOf(key)] ?? NEW_RUN, activity) !== undefined,
  );
  const accepted = results.filter((result) => result.accepted).length;
  const doneIds =
    status === "done" && !hasTakesWaiting ? results.map(({ itemId }) => itemId) : undefined;
  const practiceItemIds = practiceOnly?.map(({ id }) => id) ?? doneIds;
  const place = practiceItemIds ? { ...key, practiceItemIds } : key;

  return (
    <Card padded={false} className="flex-row flex-wrap" testID={`activity-${activityType}`}>
      <Touchable
        disabled={practiceItemIds?.length === 0}
        onPress={() => navigation.navigate("Player", place)}
        className="max-w-full grow flex-row items-center gap-3 rounded-2xl p-4"
      >
        <View className={`rounded-xl p-2.5 ${status === "notStarted" ? "bg-border" : TINTS[tone]}`}>
          <Icon name={activityIcons[activityType]} size={22} tone={tone} />
        </View>
        <View className="shrink grow">
          <Text variant="cardTitle">{name}</Text>
          <View className="flex-row flex-wrap gap-x-1">
            <Text variant="caption">{formatFraction(itemsDone, itemsTotal)} ·</Text>
            <Text variant="caption" weight="semibold" tone={tone}>
              {statusName(status)}
            </Text>
          </View>
          {hasTakesWaiting && <Text variant="caption">{t`See your takes`}</Text>}
        </View>
        {score === null && <Icon name="chevron-forward" size={18} tone="secondary" />}
      </Touchable>
      {score !== null && (
        <Touchable
          aria-label={t`Score ${score}: see the ${{ activity: name }} result`}
          onPress={() => navigation.navigate("Result", key)}
          className="my-3 ml-auto min-w-[76px] items-center justify-center border-l border-border px-3"
        >
          <Text variant="small">{t`Score`}</Text>
          <Text variant="heading">{score}</Text>
        </Touchable>
      )}
      {accepted > 0 && (
        <Text variant="caption" tone="done" className="-mt-1 w-full px-4 pb-3">
          {plural(accepted, {
            one: "Your teacher accepted # answer",
            other: "Your teacher accepted # answers",
          })}
        </Text>
      )}
    </Card>
  );
}
