import type { ReportAssignment } from "@english-homework/core";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { activityIcons } from "@/constants/activity-icons";
import { classView, marks, roster, scopes } from "@/constants/wording/classes";
import { activityNames, dotted } from "@/constants/wording/common";
import { report } from "@/constants/wording/report";
import { formatDay } from "@/utils/dates";
import { ReportSection } from "./report-section";

function AssignmentRow({ assignment }: { assignment: ReportAssignment }) {
  const { title, className, dueDate, score, late, overdue, activities } = assignment;
  return (
    <View testID="report-assignment" className="gap-1 px-4 py-3">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <Text variant="cardTitle" className="max-w-full">
            {title}
          </Text>
          {overdue && <Pill tone="danger" label={report.overdue} />}
          {late && !overdue && <Pill tone="warning" label={marks.late} />}
        </View>
        {score !== null && <Text weight="bold">{roster.score(score)}</Text>}
      </View>
      <Text variant="caption">{dotted(className, scopes.due(formatDay(dueDate)))}</Text>
      <View className="mt-0.5 flex-row flex-wrap gap-x-4 gap-y-1">
        {activities.map((activity) => (
          <View key={activity.id} className="flex-row items-center gap-1">
            <Icon
              name={activityIcons[activity.activityType]}
              size={15}
              tone={activity.score === null ? "secondary" : "done"}
              label={activityNames[activity.activityType]}
            />
            <Text variant="caption" tone={activity.score === null ? "secondary" : "default"}>
              {activity.score ?? report.items(activity.itemsDone, activity.itemsTotal)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

interface AssignmentScoresProps {
  assignments: ReportAssignment[];
  more: { busy: boolean; onPress: () => void } | undefined;
}

export function AssignmentScores({ assignments, more }: AssignmentScoresProps) {
  return (
    <ReportSection title={report.assignments} empty={report.noAssignments}>
      {assignments.map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} />
      ))}
      {more && <Button variant="plain" compact label={classView.showEarlier} {...more} />}
    </ReportSection>
  );
}
