import { fullName, type Assignment, type GradebookRow } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatShortDay } from "@/utils/dates";
import type { GridSizes, Placed } from "@/utils/gradebook/grid-layout";
import { formatPercent, NONE } from "@/utils/wording";
import { GridCell } from "./grid-cell";

const NAME = "justify-center border-b border-border pl-4 pr-1";

/** Opens the student's report, while they are in the class. */
export const StudentName = memo(function StudentName({
  student,
  height,
}: {
  student: GradebookRow;
  height: number;
}) {
  const { id: studentId, leftOn } = student;
  const navigation = useNavigation();
  const name = (
    <Text variant="label" weight="semibold" numberOfLines={leftOn ? 1 : 2}>
      {fullName(student)}
    </Text>
  );
  return leftOn ? (
    <View className={NAME} style={{ height }}>
      {name}
      <Text variant="small" numberOfLines={1}>{t`Left ${{ day: formatShortDay(leftOn) }}`}</Text>
    </View>
  ) : (
    <Touchable
      className={NAME}
      style={{ height }}
      onPress={() => navigation.navigate("StudentReport", { studentId })}
    >
      {name}
    </Touchable>
  );
});

const Figures = memo(function Figures({
  student,
  width,
}: {
  student: GradebookRow;
  width: number;
}) {
  const name = fullName(student);
  const completion = formatPercent(student.completion);
  const onTime = formatPercent(student.onTimeShare);
  const average = student.averageScore ?? NONE;
  return (
    <View
      accessible
      role="group"
      aria-label={t`${name}: ${completion} done, ${onTime} on time, average ${average}`}
      className="h-full flex-row items-center border-r border-border bg-card"
      style={{ width }}
    >
      {[completion, onTime, average].map((figure, index) => (
        <Text key={index} variant="label" weight="bold" tabular className="flex-1 text-center">
          {figure}
        </Text>
      ))}
    </View>
  );
});

interface GridRowProps {
  student: GradebookRow;
  index: number;
  columns: Placed<Assignment>[];
  sizes: GridSizes;
}

export const GridRow = memo(function GridRow({ student, index, columns, sizes }: GridRowProps) {
  const cells = new Map(student.cells.map((cell) => [cell.assignmentId, cell]));
  return (
    <View
      testID="gradebook-row"
      className="absolute inset-x-0 border-b border-border"
      style={{ top: index * sizes.row, height: sizes.row }}
    >
      <Figures student={student} width={sizes.figures} />
      {columns.map(({ item, index: column, slot }) => {
        const cell = cells.get(item.id);
        return (
          cell && (
            <GridCell
              key={slot}
              cell={cell}
              assignment={item}
              studentId={student.id}
              studentName={fullName(student)}
              left={sizes.figures + column * sizes.cell}
              width={sizes.cell}
            />
          )
        );
      })}
    </View>
  );
});
