import type { ReportAssignment } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { ShowMore } from "@/components/shared/show-more";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { activityIcons } from "@/constants/activity-icons";
import { useClassChoices } from "@/hooks/use-class-choices";
import type { More } from "@/hooks/use-api-pages";
import { formatDay } from "@/utils/dates";
import { activityName, dotted, formatFraction, formatScore } from "@/utils/wording";
import { ReportSection } from "./report-section";

function AssignmentRow({ assignment }: { assignment: ReportAssignment }) {
  const {
    title,
    className,
    dueDate,
    score,
    late,
    overdue,
    closed,
    itemsDone,
    itemsTotal,
    activities,
  } = assignment;
  const isFinished = itemsDone === itemsTotal;
  return (
    <View testID="report-assignment" className="shrink grow gap-1 px-4 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="cardTitle" className="max-w-full">
          {title}
        </Text>
        {score !== null && (
          <Text variant={isFinished ? "cardTitle" : "caption"}>
            {formatScore(score, activities)}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="caption" className="max-w-full">
          {dotted(className, t`Due ${{ day: formatDay(dueDate) }}`)}
        </Text>
        {overdue && <Pill tone="danger" label={t`Overdue`} />}
        {closed && !isFinished && <Pill tone="danger" label={t`Unfinished`} />}
        {late && isFinished && <Pill tone="warning" label={t`Late`} />}
      </View>
      <View className="mt-0.5 flex-row flex-wrap gap-x-3 gap-y-1">
        {activities.map((activity) => (
          <View key={activity.id} className="flex-row items-center gap-1">
            <Icon
              name={activityIcons[activity.activityType]}
              size={15}
              tone={activity.score === null ? "secondary" : "done"}
              label={activityName(activity.activityType)}
            />
            <Text variant="caption" tone={activity.score === null ? "secondary" : "default"}>
              {activity.score ?? formatFraction(activity.itemsDone, activity.itemsTotal)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

interface AssignmentScoresProps {
  studentId: string;
  assignments: ReportAssignment[];
  more: More | undefined;
}

export function AssignmentScores({ studentId, assignments, more }: AssignmentScoresProps) {
  const navigation = useNavigation();
  const classes = useClassChoices();
  return (
    <ReportSection title={t`Assignments`} empty={t`No homework was due in this period.`}>
      {assignments.map((assignment) =>
        // The work that a child did in a colleague's class can't be opened.
        classes.some(({ id }) => id === assignment.classId) ? (
          <Touchable
            key={assignment.id}
            onPress={() =>
              navigation.navigate("StudentWork", { assignmentId: assignment.id, studentId })
            }
            className="flex-row items-center rounded-2xl"
          >
            <AssignmentRow assignment={assignment} />
            <View className="-ml-2 mr-3">
              <Icon name="chevron-forward" size={18} tone="secondary" />
            </View>
          </Touchable>
        ) : (
          <AssignmentRow key={assignment.id} assignment={assignment} />
        ),
      )}
      {more && <ShowMore label={t`Show earlier`} more={more} />}
    </ReportSection>
  );
}
