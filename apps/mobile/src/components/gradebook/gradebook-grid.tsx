import type { Gradebook } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { AssignmentSheet } from "@/components/planned/assignment-sheet";
import { EmptyState } from "@/components/shared/empty-state";
import { Text } from "@/components/ui/text";
import { useTextScale } from "@/hooks/use-text-scale";
import { gridSizes, shownPart } from "@/utils/gradebook/grid-layout";
import { GridFrame } from "./grid-frame";
import type { Offset } from "./grid-frame-props";
import { GridHeadings } from "./grid-headings";
import { GridRow, StudentName } from "./grid-row";

/** Students by assignments, the latest first. Only the cells near the screen are drawn. */
export function GradebookGrid({ gradebook: { students, assignments } }: { gradebook: Gradebook }) {
  const screen = useWindowDimensions();
  const sizes = gridSizes(screen.width, useTextScale());
  // Counted in cells, so that scrolling redraws only when it passes one.
  const [column, setColumn] = useState(0);
  const [row, setRow] = useState(0);
  const [openId, setOpenId] = useState<string>();

  if (students.length === 0 || assignments.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title={students.length === 0 ? t`No students yet` : t`No homework was due on these dates`}
        message={students.length === 0 ? undefined : t`Choose other dates to see more.`}
      />
    );
  }

  function follow({ x, y }: Partial<Offset>) {
    if (x !== undefined) setColumn(Math.floor((x - sizes.figures) / sizes.cell));
    if (y !== undefined) setRow(Math.floor(y / sizes.row));
  }
  const columns = shownPart(
    [...assignments].reverse(),
    column,
    (screen.width - sizes.name) / sizes.cell,
  );
  const rows = shownPart(students, row, (screen.height - sizes.heading) / sizes.row);
  const width = sizes.figures + assignments.length * sizes.cell;
  const height = students.length * sizes.row;
  const open = assignments.find(({ id }) => id === openId);

  return (
    <View className="-mx-4 flex-1 border-t border-border md:mx-0 md:overflow-hidden md:rounded-2xl md:border">
      <GridFrame
        onScroll={follow}
        corner={
          <View
            className="justify-end border-b border-r border-border bg-card pb-2 pl-4"
            style={{ width: sizes.name, height: sizes.heading }}
          >
            <Text variant="small" weight="semibold">{t`Student`}</Text>
          </View>
        }
        top={<GridHeadings {...{ columns, sizes, width }} onOpen={setOpenId} />}
        side={
          <View className="border-r border-border bg-background" style={{ width: sizes.name }}>
            {students.map((student) => (
              <StudentName key={student.id} student={student} height={sizes.row} />
            ))}
          </View>
        }
        body={
          <View style={{ width, height }}>
            {rows.map(({ item, index, slot }) => (
              <GridRow key={slot} student={item} {...{ index, columns, sizes }} />
            ))}
          </View>
        }
      />
      {open && (
        <AssignmentSheet
          assignment={open}
          among={assignments}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </View>
  );
}
