import { MAX_COMMENT_LENGTH, type Recording } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useReview } from "@/hooks/use-review";
import { showToast } from "@/stores/toast-store";
import { ownerNameOf } from "@/utils/recording-owner";
import { TeachersRecordingCard } from "./teachers-recording-card";

/** A recording that has been reviewed, whose comment can still be put right. */
export function SentCard({ recording }: { recording: Recording }) {
  const { comment } = recording;
  const studentName = ownerNameOf(recording);
  const [edited, setEdited] = useState<string>();
  const { send, saving, error } = useReview(recording, () => {
    setEdited(undefined);
    showToast(t`Changed. ${studentName} can see it now.`);
  });
  return (
    <TeachersRecordingCard recording={recording}>
      {edited === undefined ? (
        <>
          <Text tone={comment ? "default" : "secondary"}>{comment ?? t`No comment was sent.`}</Text>
          <Button
            compact
            variant="secondary"
            icon="pencil-outline"
            label={comment ? t`Change comment` : t`Add a comment`}
            onPress={() => setEdited(comment ?? "")}
          />
        </>
      ) : (
        <>
          <TextField
            label={t`Comment for ${studentName}`}
            value={edited}
            onChangeText={setEdited}
            maxLength={MAX_COMMENT_LENGTH}
            readOnly={saving}
            error={error}
            multiline
            autoFocus
          />
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button
              compact
              variant="plain"
              label={t`Cancel`}
              onPress={() => setEdited(undefined)}
            />
            <Button compact label={t`Save comment`} onPress={() => send(edited)} busy={saving} />
          </View>
        </>
      )}
    </TeachersRecordingCard>
  );
}
