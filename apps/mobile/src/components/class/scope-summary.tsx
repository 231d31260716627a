import type { ProgressStatus } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useClassColor } from "@/hooks/use-class-color";
import { useColumns } from "@/hooks/use-columns";
import { useTextScale } from "@/hooks/use-text-scale";
import type { ClassSummary } from "@/utils/classes/student-summary";

/** From this width, the three counts fit beside the ring. */
const ROOM_BESIDE_RING = 375;

const STATUSES: ProgressStatus[] = ["notStarted", "inProgress", "done"];

const STATUS_COUNTS: Record<ProgressStatus, (students: number) => string> = {
  notStarted: (students) => t`${students} to start`,
  inProgress: (students) => t`${students} started`,
  done: (students) => t`${students} done`,
};

interface ScopeSummaryProps {
  classId: string;
  title: string;
  detail: string;
  summary: ClassSummary;
  filter: ProgressStatus | undefined;
  onFilter: (filter: ProgressStatus | undefined) => void;
  onChooseScope: () => void;
}

interface StatusChipProps extends Pick<ScopeSummaryProps, "filter" | "onFilter"> {
  status: ProgressStatus;
  count: number;
  compact: boolean;
}

/** Apart from the summary, so that an answer redraws it only if its count changes. */
function StatusChip({ status, count, compact, filter, onFilter }: StatusChipProps) {
  return (
    <Chip
      compact={compact}
      label={STATUS_COUNTS[status](count)}
      selected={status === filter}
      onPress={() => onFilter(status === filter ? undefined : status)}
    />
  );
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
  const color = useClassColor(classId);
  const textScale = useTextScale();
  const wide = useColumns(2) > 1;
  const narrow = useWindowDimensions().width < ROOM_BESIDE_RING * textScale;
  // A chip is smaller than its touch target, until large text fills that.
  const spacing = textScale > 1 ? "gap-1.5 py-2" : wide ? "gap-x-2" : "-mt-2 gap-x-1.5";
  const counts = summary.assigned > 0 && (
    <View className={`flex-row flex-wrap ${spacing}`}>
      {STATUSES.map((status) => (
        <View key={status} className={`max-w-full ${narrow ? "grow" : ""}`}>
          <StatusChip
            {...{ status, filter, onFilter }}
            count={summary.counts[status]}
            compact={!wide}
          />
        </View>
      ))}
    </View>
  );
  return (
    <Card edge={color} padded={false} testID="scope-summary" className="px-3.5">
      <View className="flex-row items-center gap-3">
        <View className="py-3">
          <ProgressRing
            percent={summary.completion}
            size={narrow ? 56 : 64}
            label={t`Completion`}
          />
        </View>
        <View className="flex-1">
          <Touchable
            onPress={onChooseScope}
            accessibilityHint={t`Choose what to show`}
            className="min-h-touch justify-center rounded-xl pt-1"
          >
            <View className="flex-row items-center gap-1.5">
              <Text variant="section" className="min-w-0 shrink">
                {title}
              </Text>
              <Icon name="chevron-down" size={18} tone="secondary" />
            </View>
            {detail ? (
              <Text variant="caption" numberOfLines={2}>
                {detail}
              </Text>
            ) : null}
          </Touchable>
          {!wide && !narrow && counts}
        </View>
        {wide && counts}
      </View>
      {!wide && narrow && counts}
    </Card>
  );
}
