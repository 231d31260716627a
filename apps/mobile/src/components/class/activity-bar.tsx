import { totalsOf, type Progress } from "@english-homework/core";
import { memo } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { activityIcons } from "@/constants/activity-icons";
import type { Figures } from "@/types/classes";
import { activityName } from "@/utils/wording";

/** Beyond this many, segments are too thin to read and the bar is drawn whole. */
const MOST_SEGMENTS = 20;
const MOST_KEYED_SEGMENTS = 10;

const Segment = memo(function Segment({ done, total }: { done: number; total: number }) {
  return <ProgressBar still value={done} max={total} className="flex-1" />;
});

/** One segment for each activity. */
export function ActivityBar({ activities }: { activities: Progress[] }) {
  const segments = activities.length > MOST_SEGMENTS ? [totalsOf(activities)] : activities;
  return (
    <View className="flex-row gap-1">
      {segments.map(({ itemsDone, itemsTotal }, index) => (
        <Segment key={index} done={itemsDone} total={itemsTotal} />
      ))}
    </View>
  );
}

/** Names the segments below it, where every student's are the same. */
export function ActivityKey({ assignments }: Pick<Figures, "assignments">) {
  const types = assignments.flatMap((assignment) =>
    assignment.activities.map((each) => each.activityType),
  );
  const groups = new Set(
    assignments.map((assignment) => String([...assignment.studentIds].sort())),
  );
  const hasGaps = assignments.some(({ adjustments }) =>
    adjustments?.some((own) => !own.excused && own.excusedActivities),
  );
  if (groups.size !== 1 || hasGaps || types.length > MOST_KEYED_SEGMENTS) return null;
  return (
    <View className="flex-row gap-1 border-b border-border pb-1" pointerEvents="none">
      {types.map((type, index) => (
        <View key={index} className="flex-1 items-center">
          <Icon name={activityIcons[type]} size={16} tone="secondary" label={activityName(type)} />
        </View>
      ))}
    </View>
  );
}
