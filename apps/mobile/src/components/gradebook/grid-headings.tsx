import type { Assignment } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { memo } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatShortDay } from "@/utils/dates";
import type { GridSizes, Placed } from "@/utils/gradebook/grid-layout";
import { dotted } from "@/utils/wording";

interface HeadingProps {
  assignment: Assignment;
  left: number;
  width: number;
  onOpen: (assignmentId: string) => void;
}

const Heading = memo(function Heading({ assignment, left, width, onOpen }: HeadingProps) {
  const { id, title, dueDate, closed } = assignment;
  return (
    <Touchable
      aria-label={dotted(formatShortDay(dueDate), title, closed && t`Closed`)}
      onPress={() => onOpen(id)}
      className="absolute inset-y-0 items-center px-1 pt-1.5"
      style={{ left, width }}
    >
      <View className="flex-row items-center gap-1">
        {closed && <Icon name="lock-closed-outline" size={12} tone="secondary" />}
        <Text variant="small" weight="bold" tone="default">
          {formatShortDay(dueDate)}
        </Text>
      </View>
      <Text variant="small" numberOfLines={2} className="text-center">
        {title}
      </Text>
    </Touchable>
  );
});

interface GridHeadingsProps extends Pick<HeadingProps, "width" | "onOpen"> {
  columns: Placed<Assignment>[];
  sizes: GridSizes;
}

export function GridHeadings({ columns, sizes, width, onOpen }: GridHeadingsProps) {
  return (
    <View
      className="flex-row border-b border-border bg-card"
      style={{ width, height: sizes.heading }}
    >
      <View
        className="flex-row items-end border-r border-border pb-2"
        style={{ width: sizes.figures }}
      >
        {[t`Done`, t`On time`, t`Average`].map((name) => (
          <Text key={name} variant="small" weight="semibold" className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      {columns.map(({ item, index, slot }) => (
        <Heading
          key={slot}
          assignment={item}
          left={sizes.figures + index * sizes.cell}
          width={sizes.cell}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}
