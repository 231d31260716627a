import { scoreTake, type Sentence } from "@english-homework/core";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { recordings } from "@/constants/wording/recordings";
import { speaking } from "@/constants/wording/speaking";
import { useDelivery } from "@/hooks/use-delivery";
import { useSession } from "@/hooks/use-session";
import { recordingQueueOf } from "@/stores/recording-queue-store";
import { showToast } from "@/stores/toast-store";
import type { Delivery } from "@/types/recordings";
import type { Take } from "@/types/speaking";

interface SubmitTakeProps {
  assignmentId: string;
  sentence: Sentence;
  take: Take;
  number: number;
}

function explain(delivery: Delivery | undefined, number: number): string {
  if (!delivery) return speaking.submitChoice(number);
  if (delivery.status === "submitted") return speaking.submitted(number);
  return delivery.refusal ?? recordings.waiting;
}

export function SubmitTake({ assignmentId, sentence, take, number }: SubmitTakeProps) {
  const session = useSession();
  const delivery = useDelivery(take.id);
  const [saving, setSaving] = useState(false);

  async function submit() {
    const { id, audioName, durationMs, recognisedText } = take;
    setSaving(true);
    await recordingQueueOf(session)
      .submit({
        id,
        audioName,
        durationMs,
        assignmentId,
        sentenceId: sentence.id,
        english: sentence.english,
        autoScore: scoreTake(sentence.english, recognisedText).score,
        createdAt: new Date().toISOString(),
      })
      .catch(() => showToast(speaking.submitFailed, "danger"));
    setSaving(false);
  }

  return (
    <View className="gap-2">
      <Button
        variant="secondary"
        icon="paper-plane-outline"
        label={speaking.submit}
        onPress={() => void submit()}
        busy={saving}
        disabled={delivery !== undefined}
      />
      <Text
        variant="caption"
        accessibilityLiveRegion="polite"
        tone={delivery?.refusal ? "danger" : undefined}
        className="text-center"
      >
        {explain(delivery, number)}
      </Text>
    </View>
  );
}
