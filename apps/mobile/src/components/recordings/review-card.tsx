import { fullName, MAX_COMMENT_LENGTH, type Recording } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Span, Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useClassColor } from "@/hooks/use-class-color";
import { useSession } from "@/hooks/use-session";
import { useSettled } from "@/hooks/use-settled";
import { failureMessage } from "@/services/api/api-error";
import { fetchPlaybackUrl, reviewRecording } from "@/services/recordings/recording-queries";
import {
  dropCommentDrafts,
  setCommentDraft,
  useCommentDraftStore,
} from "@/stores/comment-draft-store";
import { showToast } from "@/stores/toast-store";
import { PassButton } from "./pass-button";
import { RecordingSummary } from "./recording-summary";

/** Waits a moment each time its card moves, or a double tap would review the next recording too. */
function MarkReviewed(props: { onPress: () => void; busy: boolean }) {
  const settled = useSettled();
  return (
    <Button
      compact
      icon="checkmark"
      label={t`Mark reviewed`}
      disabled={!settled}
      className="web:transition-opacity"
      {...props}
    />
  );
}

export function ReviewCard({ recording, position }: { recording: Recording; position: number }) {
  const { id, className, classId, studentEnglishName: englishName } = recording;
  const studentName = fullName({ displayName: recording.studentName, englishName });
  const color = useClassColor(classId);
  const session = useSession();
  const comment = useCommentDraftStore((state) => state.comments[id] ?? "");
  const [saving, setSaving] = useState(false);
  const [error, setError] = useState<string>();

  async function markReviewed() {
    setSaving(true);
    setError(undefined);
    try {
      await reviewRecording(session, id, comment);
      dropCommentDrafts((draftId) => draftId === id);
      showToast(t`Reviewed. ${studentName} can see it now.`);
    } catch (failure) {
      setError(t`Not saved, and your comment is kept. ${{ reason: failureMessage(failure) }}`);
    }
    setSaving(false);
  }

  return (
    <Card edge={color} className="gap-3" testID="recording">
      <View className="flex-row items-center gap-2">
        <IconTile icon="mic-outline" color={color} />
        <Text variant="label" weight="semibold" heading={2} className="flex-1">
          {studentName}
          <Span weight="regular" tone="secondary">{` · ${className}`}</Span>
        </Text>
      </View>
      <RecordingSummary recording={recording} source={() => fetchPlaybackUrl(session.api, id)}>
        <PassButton recording={recording} />
      </RecordingSummary>
      {recording.unheard && (
        <Text variant="caption" tone="warning">
          {t`Score not checked: the server never gave this recording that score. Listen to judge it.`}
        </Text>
      )}
      <TextField
        label={t`Comment for ${studentName}`}
        placeholder={t`What went well, and what to practise`}
        value={comment}
        onChangeText={(text) => setCommentDraft(id, text)}
        maxLength={MAX_COMMENT_LENGTH}
        readOnly={saving}
        error={error}
        multiline
      />
      <MarkReviewed key={position} onPress={() => void markReviewed()} busy={saving} />
    </Card>
  );
}
