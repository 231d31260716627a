import type { AcceptedAnswer } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { ActivityHeading, ModelAnswer } from "@/components/class/quoted-item";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useChange } from "@/hooks/use-change";
import { removeAcceptedAnswer } from "@/services/classes/judge-answer";
import { useClockStore } from "@/stores/clock-store";
import { showToast } from "@/stores/toast-store";
import { quoteAnswer } from "@/utils/classes/quote-answer";
import { formatAgo } from "@/utils/dates";
import { dotted } from "@/utils/wording";

export function AcceptedCard({ accepted }: { accepted: AcceptedAnswer }) {
  const { activityType, item, acceptedBy, createdAt } = accepted;
  const answer = quoteAnswer(activityType, accepted.answer);
  const when = useClockStore(({ now, timeZone }) => formatAgo(createdAt, now, timeZone));
  const [asking, setAsking] = useState(false);
  const { send, busy, error } = useChange();

  function onRemoved() {
    setAsking(false);
    showToast(t`Removed. Scores are updated.`);
  }

  return (
    <Card testID="accepted-answer" className="gap-2">
      <ActivityHeading activityType={activityType}>
        <Text variant="caption">{dotted(acceptedBy.displayName, when)}</Text>
      </ActivityHeading>
      <ModelAnswer activityType={activityType} item={item} given={[]} />
      <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full grow basis-40 flex-row items-center gap-1.5">
          <Icon name="checkmark-circle" size={18} tone="done" />
          <Text lang="en" className="flex-1">
            {answer}
          </Text>
        </View>
        <Button
          compact
          variant="plain"
          icon="trash-outline"
          label={t`Remove`}
          accessibilityLabel={t`Remove ${answer}`}
          onPress={() => setAsking(true)}
        />
      </View>
      <ConfirmDialog
        visible={asking}
        title={t`Remove this accepted answer?`}
        message={t`It will be wrong from now on, and in the homework where it was accepted. Other homework keeps its scores.`}
        confirmLabel={t`Remove`}
        busy={busy}
        error={error}
        onCancel={() => setAsking(false)}
        onConfirm={() => send((api) => removeAcceptedAnswer(api, accepted), onRemoved)}
      />
    </Card>
  );
}
