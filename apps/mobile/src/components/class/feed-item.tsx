import { t } from "@lingui/core/macro";
import { memo } from "react";
import { View } from "react-native";
import { AcceptButton } from "@/components/corrections/accept-button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TINTS } from "@/components/ui/tones";
import { useClockStore } from "@/stores/clock-store";
import { describeFeedRow } from "@/utils/classes/describe-feed-row";
import { wasDoneOffline, type FeedRow } from "@/utils/classes/feed-rows";
import { formatAgo, formatMoment } from "@/utils/dates";

interface FeedItemProps {
  row: FeedRow;
  studentName: string | undefined;
}

// Each reply brings new copies of entries, which only a correction changes.
const marksOf = (row: FeedRow) =>
  row.map(({ id, score, correct }) => `${id} ${score} ${correct}`).join();
const isSame = (a: FeedItemProps, b: FeedItemProps) =>
  a.studentName === b.studentName &&
  a.row[0].item.english === b.row[0].item.english &&
  marksOf(a.row) === marksOf(b.row);

export const FeedItem = memo(function FeedItem({ row, studentName }: FeedItemProps) {
  const [latest] = row;
  const { kind, correct, assignmentId, activityType, item, answer } = latest;
  const arrived = useClockStore(({ now, timeZone }) => formatAgo(latest.receivedAt, now, timeZone));
  const doneAt = useClockStore(
    ({ now, timeZone }) => wasDoneOffline(latest) && formatMoment(latest.doneAt, now, timeZone),
  );
  const { icon, tone, what, detail } = describeFeedRow(row);
  return (
    <View
      role="listitem"
      testID="feed-item"
      className="flex-row gap-3 border-b border-border py-2.5"
    >
      <View
        className={`mt-0.5 h-[28px] w-[28px] items-center justify-center rounded-lg ${TINTS[tone]}`}
      >
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="label" weight="semibold" className="min-w-0 flex-1">
            {studentName}
          </Text>
          <Text variant="small">{arrived}</Text>
        </View>
        <Text variant="caption" tone="default">
          {what}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {doneAt && (
          <Text variant="caption" tone="info">
            {t`Done ${{ when: doneAt }}, sent later`}
          </Text>
        )}
        {row.length === 1 && kind === "answer" && !correct && (
          <AcceptButton
            {...{ activityType, answer }}
            itemId={item.id}
            assignmentIds={[assignmentId]}
            className="-mb-2 -mt-1 self-start"
          />
        )}
      </View>
    </View>
  );
}, isSame);
