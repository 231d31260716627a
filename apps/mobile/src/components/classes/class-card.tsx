import { t } from "@lingui/core/macro";
import { memo, useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useClassColor } from "@/hooks/use-class-color";
import { useHeldOrder } from "@/hooks/use-held-order";
import type { LiveClass } from "@/types/classes";
import {
  summariseStudents,
  summariseClass,
  unfinishedNames,
} from "@/utils/classes/student-summary";
import { currentHomeworkOf } from "@/utils/classes/figures";
import { sortStudents } from "@/utils/classes/student-order";
import { dotted } from "@/utils/wording";
import { ClassCardHeader } from "./class-card-header";
import { StudentLine } from "./student-line";

const FIRST_ROWS = 8;

interface ClassCardProps {
  liveClass: LiveClass;
  /** When it changes, the rows are sorted again. */
  visit: string;
}

export const ClassCard = memo(function ClassCard({ liveClass, visit }: ClassCardProps) {
  const { id, students } = liveClass;
  const { figures } = currentHomeworkOf(liveClass);
  const color = useClassColor(id);
  const [expanded, setExpanded] = useState(false);
  const summaries = summariseStudents(students, figures);
  const summary = summariseClass(summaries);
  const arrangement = `${visit} ${figures.assignments.map((assignment) => assignment.id)}`;
  const { rows } = useHeldOrder(sortStudents(summaries, "leastDone"), summaries, arrangement);
  // The button would take more room than a row or two behind it.
  const isLong = rows.length > FIRST_ROWS + 2;
  // Whoever is stuck is never folded away.
  const shown = rows.filter(
    (row, index) => !isLong || expanded || index < FIRST_ROWS || row.stuckOn,
  );
  // Rows hold their places, so those on show may all finish before the folded ones start.
  const foldedUnfinished = unfinishedNames(rows).length - unfinishedNames(shown).length;

  return (
    <Card edge={color} padded={false} testID="class-card">
      <ClassCardHeader liveClass={liveClass} summary={summary} />
      {summary.assigned > 0 && (
        <>
          <View role="list" className={`-mt-1.5 px-2 ${isLong ? "" : "pb-3"}`}>
            {shown.map((row) => (
              <StudentLine key={row.student.id} summary={row} />
            ))}
          </View>
          {isLong && (
            <Touchable
              aria-expanded={expanded}
              onPress={() => setExpanded(!expanded)}
              className="mt-2 min-h-touch flex-row items-center justify-center gap-1 rounded-b-2xl border-t border-border"
            >
              <Text variant="label" tone="secondary">
                {expanded
                  ? t`Show fewer`
                  : dotted(
                      t`Show all ${{ students: rows.length }}`,
                      foldedUnfinished > 0 && t`${{ students: foldedUnfinished }} more unfinished`,
                    )}
              </Text>
              <Icon name={expanded ? "chevron-up" : "chevron-down"} size={16} tone="secondary" />
            </Touchable>
          )}
        </>
      )}
    </Card>
  );
});
