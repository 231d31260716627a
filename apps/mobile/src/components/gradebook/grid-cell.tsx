import type { Assignment, GradebookCell } from "@english-homework/core";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TINTS } from "@/components/ui/tones";
import { Touchable } from "@/components/ui/touchable";
import { formatShortDay } from "@/utils/dates";
import {
  describeCompletion,
  isUnfinished,
  OUTCOME_TONES,
  outcomeName,
} from "@/utils/gradebook/outcomes";
import { dotted, NONE } from "@/utils/wording";

interface GridCellProps {
  cell: GradebookCell;
  assignment: Assignment;
  studentId: string;
  studentName: string;
  left: number;
  width: number;
}

/** Only finished work has a bold score, and only what needs a look has a colour. */
export const GridCell = memo(function GridCell({
  cell,
  assignment,
  studentId,
  studentName,
  left,
  width,
}: GridCellProps) {
  const { assignmentId, outcome, score, completion } = cell;
  const navigation = useNavigation();
  const tone = OUTCOME_TONES[outcome];
  const unfinished = isUnfinished(outcome);
  const mark = outcome === "excused" ? undefined : String(score ?? NONE);
  const note = unfinished ? describeCompletion(completion) : outcomeName(outcome);
  const about = dotted(studentName, assignment.title, formatShortDay(assignment.dueDate));
  const label = dotted(about, mark, note, unfinished && outcomeName(outcome));
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate("StudentWork", { assignmentId, studentId })}
      className={`absolute inset-y-px items-center justify-center rounded-lg ${outcome === "late" || outcome === "missed" ? TINTS[tone] : ""}`}
      style={{ left: left + 1, width: width - 2 }}
    >
      {mark && (
        <View className="flex-row items-center gap-1">
          {outcome === "missed" && <Icon name="alert-circle" size={14} tone={tone} />}
          <Text
            variant="label"
            weight={unfinished ? "regular" : "semibold"}
            tone={unfinished ? tone : "default"}
          >
            {mark}
          </Text>
        </View>
      )}
      {outcome !== "onTime" && (
        <Text variant="small" tone={tone} numberOfLines={1}>
          {note}
        </Text>
      )}
    </Touchable>
  );
});
