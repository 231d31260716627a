import { scoreTake, type Sentence } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useDelivery } from "@/hooks/use-delivery";
import { useSession } from "@/hooks/use-session";
import { serverNow } from "@/services/clock";
import { explainSetAside } from "@/services/sending/set-aside-wording";
import { AudioGone } from "@/services/speaking/take-audio";
import { recordingQueueOf } from "@/stores/recording-queue-store";
import { showToast } from "@/stores/toast-store";
import type { Delivery } from "@/types/recordings";
import type { Take } from "@/types/speaking";
import { recordedAtOf } from "@/utils/recorded-at";

interface SubmitTakeProps {
  assignmentId: string;
  sentence: Sentence;
  take: Take;
  number: number;
  onSubmitted: (take: Take) => void;
}

function explain(delivery: Delivery | undefined, number: number): string {
  if (!delivery) return t`Sends take ${number}. Your score is sent either way.`;
  if (delivery.status === "submitted") return t`Take ${number} is with your teacher.`;
  return delivery.refusal
    ? explainSetAside(delivery.refusal)
    : t`Saved on this device. It goes to your teacher as soon as it can.`;
}

const explainFailure = (error: unknown) =>
  error instanceof AudioGone
    ? t`This take's sound is no longer on this device. Choose another, or record again.`
    : t`This take couldn't be saved for sending. Try again.`;

export function SubmitTake({ assignmentId, sentence, take, number, onSubmitted }: SubmitTakeProps) {
  const session = useSession();
  const delivery = useDelivery(take);
  const [saving, setSaving] = useState(false);

  async function submit() {
    const { id, audioName, durationMs, recognisedText } = take;
    setSaving(true);
    await recordingQueueOf(session)
      .submit({
        id,
        audioName,
        durationMs,
        recordedAt: recordedAtOf(take),
        assignmentId,
        sentenceId: sentence.id,
        english: sentence.english,
        autoScore: scoreTake(sentence.english, recognisedText).score,
        createdAt: new Date(serverNow()).toISOString(),
      })
      .then(
        () => onSubmitted(take),
        (error: unknown) => showToast(explainFailure(error), "danger"),
      );
    setSaving(false);
  }

  return (
    <View className="gap-1">
      <Button
        compact
        variant="secondary"
        icon="paper-plane-outline"
        label={t`Submit to teacher`}
        onPress={() => void submit()}
        busy={saving}
        disabled={delivery !== undefined}
      />
      <Text
        variant="small"
        accessibilityLiveRegion="polite"
        tone={delivery?.refusal ? "danger" : undefined}
        className="text-center"
      >
        {explain(delivery, number)}
      </Text>
    </View>
  );
}
