import type { Progress, ProgressStatus } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { activityIcons } from "@/constants/activity-icons";
import type { Tone } from "@/constants/theme";
import type { IconName } from "@/types/icon";
import { activityName, statusName } from "@/utils/wording";

/** Each state has a sign of its own beside its colour. */
export const STATUS_LOOKS: Record<ProgressStatus, { tone: Tone; sign?: IconName }> = {
  notStarted: { tone: "neutral" },
  inProgress: { tone: "accent", sign: "ellipsis-horizontal" },
  done: { tone: "done", sign: "checkmark" },
};

export function ActivityMarks({ activities }: { activities: readonly Progress[] }) {
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
      {activities.map(({ activityType, status }) => {
        const { tone, sign } = STATUS_LOOKS[status];
        return (
          <View key={activityType} className="flex-row items-center gap-0.5">
            <Icon
              name={activityIcons[activityType]}
              size={18}
              tone={tone}
              label={t`${{ activity: activityName(activityType) }}: ${{ status: statusName(status) }}`}
            />
            {sign && <Icon name={sign} size={13} tone={tone} />}
          </View>
        );
      })}
    </View>
  );
}
