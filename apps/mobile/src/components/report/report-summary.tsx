import { ACTIVITY_TYPES, type ReportSummary as Summary } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { activityIcons } from "@/constants/activity-icons";
import { activityName, formatShare, NONE } from "@/utils/wording";

function Figure({ name, value }: { name: string; value: string | number }) {
  return (
    <View className="grow">
      <Text variant="caption">{name}</Text>
      <Text variant="display" weight="bold" tabular>
        {value}
      </Text>
    </View>
  );
}

/** How much was done comes before how well, since a score says little of one homework in twelve. */
export function ReportSummary({ summary }: { summary: Summary }) {
  const { assigned, finished, onTime, stillOpen, averageScore, skills } = summary;
  const unfinished = assigned - finished;
  return (
    <Card className="gap-3" testID="report-summary">
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Figure name={t`Finished`} value={formatShare(finished, assigned)} />
        <Figure name={t`On time`} value={formatShare(onTime, assigned - stillOpen)} />
        <Figure name={t`Score`} value={averageScore ?? NONE} />
      </View>
      {unfinished > 0 && averageScore !== null && (
        <Text variant="caption">
          {plural(unfinished, {
            one: "Scores count finished activities only. # assignment is unfinished.",
            other: "Scores count finished activities only. # assignments are unfinished.",
          })}
        </Text>
      )}
      {ACTIVITY_TYPES.filter((type) => type in skills).map((type) => (
        <View key={type} className="flex-row flex-wrap items-center gap-x-2">
          <View className="shrink grow basis-32 flex-row items-center gap-2">
            <Icon name={activityIcons[type]} size={16} tone="secondary" />
            <Text variant="label" className="shrink">
              {activityName(type)}
            </Text>
          </View>
          <View className="grow basis-24 flex-row items-center gap-2">
            <View className="flex-1">
              <ProgressBar value={skills[type] ?? 0} max={100} tone="info" />
            </View>
            <Text variant="label" weight="bold" tabular className="min-w-8 text-right">
              {skills[type]}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
