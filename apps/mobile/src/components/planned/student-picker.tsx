import { fullName, type Assignment } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { FetchedView } from "@/components/shared/fetched-view";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useApi } from "@/hooks/use-fetched";
import { describeOutcome } from "@/utils/gradebook/outcomes";

/** Those who were given the assignment, the excused included. Choosing one opens their work. */
export function StudentPicker({
  assignment,
  onClose,
}: {
  assignment: Assignment;
  onClose: () => void;
}) {
  const { id: assignmentId, classId, dueDate } = assignment;
  const navigation = useNavigation();
  const fetched = useApi("GET /classes/:id/gradebook", {
    params: { id: classId },
    query: { from: dueDate, to: dueDate },
  });
  return (
    <Sheet visible title={t`Choose a student`} onClose={onClose}>
      <FetchedView fetched={fetched}>
        {({ students }) => {
          const rows = students.flatMap(({ id: studentId, cells, ...names }) => {
            const cell = cells.find((each) => each.assignmentId === assignmentId);
            function open() {
              onClose();
              navigation.navigate("StudentWork", { assignmentId, studentId });
            }
            if (!cell) return [];
            return (
              <Row
                key={studentId}
                label={fullName(names)}
                value={describeOutcome(cell)}
                onPress={open}
              />
            );
          });
          if (rows.length > 0) return <RowGroup>{rows}</RowGroup>;
          return <Text tone="secondary">{t`Nobody has this assignment.`}</Text>;
        }}
      </FetchedView>
    </Sheet>
  );
}
