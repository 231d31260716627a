import {
  isFlaggedWhenWrong,
  markMissedWords,
  type ActivityType,
  type QuotedItem,
} from "@english-homework/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FixButton } from "@/components/corrections/fix-button";
import { MarkedText } from "@/components/shared/marked-text";
import { Icon } from "@/components/ui/icon";
import { Span, Text } from "@/components/ui/text";
import { activityIcons } from "@/constants/activity-icons";
import { activityName } from "@/utils/wording";

export function ActivityHeading({
  activityType,
  children,
}: {
  activityType: ActivityType;
  children: ReactNode;
}) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View className="flex-row items-center gap-2">
        <Icon name={activityIcons[activityType]} size={16} tone="secondary" />
        <Text variant="caption">{activityName(activityType)}</Text>
      </View>
      {children}
    </View>
  );
}

interface ModelAnswerProps {
  activityType: ActivityType;
  item: QuotedItem;
  /** The words that any of these answers missed are marked. */
  given: string[];
  /** Where the teacher assigned the item, which lets them fix it. */
  assignmentId?: string | undefined;
}

export function ModelAnswer({ assignmentId, ...model }: ModelAnswerProps) {
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <ModelText {...model} />
      </View>
      {assignmentId && <FixButton item={model.item} assignmentId={assignmentId} />}
    </View>
  );
}

function ModelText({ activityType, item, given }: ModelAnswerProps) {
  if (activityType === "vocab") {
    return (
      <Text variant="cardTitle">
        <Span lang="en">{item.english}</Span>{" "}
        <Span tone="secondary" weight="regular">
          {item.translation}
        </Span>
      </Text>
    );
  }
  return (
    <View>
      <MarkedText
        variant="cardTitle"
        markTone={isFlaggedWhenWrong(activityType) ? "warning" : "danger"}
        segments={markMissedWords(item, activityType, given)}
      />
      {activityType === "composition" && <Text variant="caption">{item.translation}</Text>}
    </View>
  );
}
