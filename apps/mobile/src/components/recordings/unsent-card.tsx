import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Text } from "@/components/ui/text";
import { useDelivery } from "@/hooks/use-delivery";
import { useSession } from "@/hooks/use-session";
import { useColors } from "@/hooks/use-theme";
import { explainSetAside } from "@/services/sending/set-aside-wording";
import { takeAudioUri } from "@/services/speaking/take-audio";
import { recordingQueueOf } from "@/stores/recording-queue-store";
import { showFailure } from "@/stores/toast-store";
import type { QueuedRecording } from "@/types/recordings";
import { DeliveryPill } from "./delivery-pill";
import { RecordingSummary } from "./recording-summary";

function SetAsideActions({ entry }: { entry: QueuedRecording }) {
  const { retry, discard } = recordingQueueOf(useSession());
  const [confirming, setConfirming] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact
        variant="secondary"
        label={t`Retry`}
        onPress={() => void retry(entry).catch(showFailure)}
        className="grow"
      />
      <Button
        compact
        variant="danger"
        label={t`Remove`}
        onPress={() => setConfirming(true)}
        className="grow"
      />
      <ConfirmDialog
        title={t`Remove this recording?`}
        message={t`It has not been sent, so your teacher will never hear it.`}
        visible={confirming}
        confirmLabel={t`Remove`}
        onConfirm={() => void discard(entry).catch(showFailure)}
        onCancel={() => setConfirming(false)}
      />
    </View>
  );
}

export function UnsentCard({ entry }: { entry: QueuedRecording }) {
  const userId = useSession().user.id;
  const colors = useColors();
  const delivery = useDelivery(entry);
  return (
    <Card
      edge={entry.refusal ? colors.danger : colors.warning}
      className="gap-3"
      testID="recording"
    >
      <RecordingSummary recording={entry} source={() => takeAudioUri(userId, entry.audioName)}>
        {delivery && <DeliveryPill {...delivery} />}
      </RecordingSummary>
      <Text variant="caption" tone={entry.refusal ? "danger" : undefined}>
        {entry.refusal
          ? explainSetAside(entry.refusal)
          : t`Saved on this device. It goes to your teacher as soon as it can.`}
      </Text>
      {entry.refusal && <SetAsideActions entry={entry} />}
    </Card>
  );
}
