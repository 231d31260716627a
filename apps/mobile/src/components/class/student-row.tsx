import { fullName } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { ChangeFlash } from "@/components/classes/change-flash";
import { PractisingDot } from "@/components/classes/practising-dot";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useClockStore } from "@/stores/clock-store";
import { describeLastWork } from "@/utils/classes/last-work";
import { hasWork, type StudentSummary } from "@/utils/classes/student-summary";
import { formatPercent, formatScore } from "@/utils/wording";
import { ActivityBar } from "./activity-bar";

/** Apart from its row, so that the clock's tick redraws this line alone. */
function LastWork({ summary }: { summary: StudentSummary }) {
  const lastWork = useClockStore(({ now, timeZone }) => describeLastWork(summary, now, timeZone));
  return (
    <Text variant="caption" className="flex-1">
      {lastWork}
    </Text>
  );
}

export const StudentRow = memo(function StudentRow({ summary }: { summary: StudentSummary }) {
  const { student, activities, completion, status, score, late, stuckOn } = summary;
  const { id: studentId, lastAnswerAt } = student;
  const navigation = useNavigation();
  const overdue = student.overdueAssignmentIds.length;
  return (
    <View role="listitem" testID="student-row" className="border-b border-border">
      <View className="-mx-2">
        <ChangeFlash summary={summary} />
        <Touchable
          onPress={() => navigation.navigate("StudentReport", { studentId })}
          className="gap-1 rounded-xl px-2 py-[7px]"
        >
          <View className="flex-row items-start gap-2">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
              <Text variant="cardTitle" className="max-w-full">
                {fullName(student)}
              </Text>
              <PractisingDot lastAnswerAt={lastAnswerAt} />
              {status === "done" && (
                <Icon name="checkmark-circle" size={17} tone="done" label={t`Finished`} />
              )}
              {stuckOn && <Pill tone="danger" icon="help-buoy-outline" label={t`Needs help`} />}
              {late && <Pill tone="warning" label={t`Late`} />}
              {overdue > 0 && (
                <Pill
                  tone="danger"
                  icon="time-outline"
                  label={t`${{ assignments: overdue }} overdue`}
                />
              )}
            </View>
            <Text weight="bold" tabular>
              {formatPercent(completion)}
            </Text>
          </View>
          {hasWork(summary) && <ActivityBar activities={activities} />}
          <View className="flex-row items-start gap-3">
            <LastWork summary={summary} />
            {score !== null && <Text variant="caption">{formatScore(score, activities)}</Text>}
          </View>
        </Touchable>
      </View>
    </View>
  );
});
