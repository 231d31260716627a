import { fullName } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { memo } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { StudentSummary } from "@/utils/classes/student-summary";
import { formatPercent } from "@/utils/wording";
import { ChangeFlash } from "./change-flash";
import { PractisingDot } from "./practising-dot";

export const StudentLine = memo(function StudentLine({ summary }: { summary: StudentSummary }) {
  const { student, completion, stuckOn } = summary;
  const overdue = student.overdueAssignmentIds.length;
  return (
    <View
      role="listitem"
      testID="student-line"
      className="min-h-8 flex-row items-center gap-2 px-2 py-1"
    >
      <ChangeFlash summary={summary} />
      <View className="w-[46%] flex-row items-center gap-1.5">
        <Text variant="label" numberOfLines={2} className="shrink">
          {fullName(student)}
        </Text>
        <PractisingDot lastAnswerAt={student.lastAnswerAt} />
        {stuckOn && <Icon name="help-buoy-outline" size={15} tone="danger" label={t`Needs help`} />}
        {overdue > 0 && (
          <Icon
            name="time-outline"
            size={15}
            tone="danger"
            label={t`${{ assignments: overdue }} overdue`}
          />
        )}
      </View>
      <ProgressBar still value={completion ?? 0} className="flex-1" />
      <Text variant="label" weight="bold" tabular className="min-w-11 text-right">
        {formatPercent(completion)}
      </Text>
    </View>
  );
});
