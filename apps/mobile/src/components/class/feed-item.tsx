import { t } from "@lingui/core/macro";
import { memo } from "react";
import { View } from "react-native";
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

// An entry never changes, though each reply brings a new copy of it.
const isSame = (a: FeedItemProps, b: FeedItemProps) =>
  a.row[0].id === b.row[0].id && a.row.length === b.row.length && a.studentName === b.studentName;

export const FeedItem = memo(function FeedItem({ row, studentName }: FeedItemProps) {
  const [latest] = row;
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
      </View>
    </View>
  );
}, isSame);
