import { plural, t } from "@lingui/core/macro";
import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Tone } from "@/constants/theme";
import { useOpenAssign } from "@/hooks/use-open-assign";
import { useClockStore } from "@/stores/clock-store";
import type { LiveClass } from "@/types/classes";
import type { IconName } from "@/types/icon";
import type { ClassesParams } from "@/types/navigation";
import { formatDue } from "@/utils/classes/scope-names";
import type { ClassSummary } from "@/utils/classes/student-summary";

/** Counts a mark of the rows below, and so explains its icon. */
function Tally({ icon, tone, label }: { icon: IconName; tone: Tone; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="small" weight="medium" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

function describe({ assigned, counts }: ClassSummary, enrolled: number): string {
  if (enrolled === 0) return t`No students yet`;
  if (assigned === 0)
    return [
      t`Nothing due today`,
      plural({ students: enrolled }, { one: "# student", other: "# students" }),
    ].join("\n");
  return t`${{ done: counts.done }} of ${assigned} finished`;
}

export function ClassCardHeader({
  liveClass,
  summary,
}: {
  liveClass: LiveClass;
  summary: ClassSummary;
}) {
  const { id: classId, name, students } = liveClass;
  const nextDue = liveClass.next?.assignments[0]?.dueDate;
  const today = useClockStore((clock) => clock.today);
  const navigation = useNavigation<NavigationProp<ClassesParams>>();
  const openAssign = useOpenAssign(classId);
  const { completion, needingHelp } = summary;
  const withOverdue = students.filter((student) => student.overdueAssignmentIds.length > 0).length;
  const offersAssign = completion === null && students.length > 0;
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <Touchable
        onPress={() => navigation.navigate("Class", { classId })}
        className={`min-h-[96px] shrink grow basis-44 flex-row items-center gap-3 rounded-2xl py-3 pl-4 ${offersAssign ? "pr-1" : "pr-4"}`}
      >
        <ProgressRing
          percent={completion}
          size={56}
          label={t`${{ className: name }}, completion`}
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text variant="section" className="max-w-full">
              {name}
            </Text>
            {nextDue && (
              <Pill tone="info" icon="calendar-outline" label={formatDue(nextDue, today)} />
            )}
          </View>
          <Text variant="caption">{describe(summary, students.length)}</Text>
          <View className="flex-row flex-wrap gap-x-3">
            {completion === 100 && (
              <Tally icon="checkmark-circle" tone="done" label={t`Everyone is done`} />
            )}
            {needingHelp > 0 && (
              <Tally
                icon="help-buoy-outline"
                tone="danger"
                label={plural(
                  { students: needingHelp },
                  { one: "# needs help", other: "# need help" },
                )}
              />
            )}
            {withOverdue > 0 && (
              <Tally
                icon="time-outline"
                tone="danger"
                label={t`${{ students: withOverdue }} overdue`}
              />
            )}
          </View>
        </View>
        {!offersAssign && <Icon name="chevron-forward" size={20} tone="secondary" />}
      </Touchable>
      {offersAssign && (
        <Button
          compact
          variant="secondary"
          label={t`Assign`}
          accessibilityLabel={t`Assign homework to ${{ className: name }}`}
          onPress={openAssign}
          className="my-2 mr-4"
        />
      )}
    </View>
  );
}
