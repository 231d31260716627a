import type { WrongItem } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { ActivityHeading, ModelAnswer } from "@/components/class/quoted-item";
import { AcceptButton } from "@/components/corrections/accept-button";
import { Text } from "@/components/ui/text";
import { useClockStore } from "@/stores/clock-store";
import { quoteAnswer } from "@/utils/classes/quote-answer";
import { formatAgo } from "@/utils/dates";
import { dotted } from "@/utils/wording";
import { ReportSection } from "./report-section";

function WrongAnswer({ wrong }: { wrong: WrongItem }) {
  const { assignmentId, activityType, item, answer, score, createdAt } = wrong;
  const { now, timeZone } = useClockStore();
  return (
    <View testID="wrong-item" className="gap-1 px-4 py-3">
      <ActivityHeading activityType={activityType}>
        <Text variant="caption">
          {dotted(
            activityType !== "vocab" && t`Score ${score}`,
            formatAgo(createdAt, now, timeZone),
          )}
        </Text>
      </ActivityHeading>
      <ModelAnswer
        activityType={activityType}
        item={item}
        given={[answer]}
        assignmentId={assignmentId}
      />
      <Text variant="label" weight="regular">
        {quoteAnswer(activityType, answer)}
      </Text>
      <AcceptButton
        {...{ activityType, answer }}
        itemId={item.id}
        assignmentIds={[assignmentId]}
        className="-mb-2 -mt-1 self-start"
      />
    </View>
  );
}

interface WrongItemsProps {
  title: string;
  note?: string;
  items: WrongItem[];
}

export function WrongItems({ items, ...section }: WrongItemsProps) {
  return (
    <ReportSection folded empty={t`No wrong answers lately.`} {...section}>
      {items.map((wrong) => (
        <WrongAnswer key={wrong.id} wrong={wrong} />
      ))}
    </ReportSection>
  );
}
