import type { ProgressStatus } from "@english-homework/core";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { classColor } from "@/constants/theme";
import { home, scopes, statusCounts } from "@/constants/wording/classes";
import { useColumns } from "@/hooks/use-columns";
import type { ClassSummary } from "@/utils/classes/standing";

const STATUSES: ProgressStatus[] = ["notStarted", "inProgress", "done"];

interface ScopeSummaryProps {
  classId: string;
  title: string;
  detail: string;
  summary: ClassSummary;
  filter: ProgressStatus | undefined;
  onFilter: (filter: ProgressStatus | undefined) => void;
  onChooseScope: () => void;
}

export function ScopeSummary({
  classId,
  title,
  detail,
  summary,
  filter,
  onFilter,
  onChooseScope,
}: ScopeSummaryProps) {
  const wide = useColumns(2) > 1;
  return (
    <Card
      edge={classColor(classId)}
      padded={false}
      testID="scope-summary"
      className="flex-row items-center gap-3.5 py-2 pl-4 pr-2"
    >
      <View className="py-2">
        <ProgressRing percent={summary.completion} size={64} label={home.completion(title)} />
      </View>
      <View className={`flex-1 ${wide ? "flex-row items-center justify-between gap-4 pr-2" : ""}`}>
        <Touchable
          onPress={onChooseScope}
          accessibilityHint={scopes.choose}
          className="min-h-touch shrink justify-center rounded-lg"
        >
          <View className="flex-row items-center gap-1.5">
            <Text variant={wide ? "section" : "cardTitle"} className="shrink">
              {title}
            </Text>
            <Icon name="chevron-down" size={16} tone="secondary" />
          </View>
          {detail ? (
            <Text variant="caption" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Touchable>
        {summary.assigned > 0 && (
          <View className={`flex-row flex-wrap ${wide ? "gap-x-2" : "-mb-1 gap-x-1"}`}>
            {STATUSES.map((status) => (
              <Chip
                key={status}
                compact={!wide}
                label={statusCounts[status](summary.counts[status])}
                selected={status === filter}
                onPress={() => onFilter(status === filter ? undefined : status)}
              />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
