import { MAX_COMMENT_LENGTH, type Recording } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useReview } from "@/hooks/use-review";
import { useSettled } from "@/hooks/use-settled";
import {
  dropCommentDrafts,
  setCommentDraft,
  useCommentDraftStore,
} from "@/stores/comment-draft-store";
import { showToast } from "@/stores/toast-store";
import { ownerNameOf } from "@/utils/recording-owner";
import { TeachersRecordingCard } from "./teachers-recording-card";

interface SendButtonsProps {
  comment: string;
  recentComments: string[];
  onSend: (comment: string) => void;
  busy: boolean;
}

/** Waits a moment each time its card moves, or a double tap would review the next recording too. */
function SendButtons({ comment, recentComments, onSend, busy }: SendButtonsProps) {
  const settled = useSettled();
  return (
    <>
      <Button
        compact
        icon="checkmark"
        label={t`Mark reviewed`}
        onPress={() => onSend(comment)}
        busy={busy}
        disabled={!settled}
        className="web:transition-opacity"
      />
      {recentComments.length > 0 && !comment && (
        <View className="gap-1.5">
          <Text variant="caption">{t`Or send a recent comment with one tap`}</Text>
          <RowGroup>
            {recentComments.map((recent) => (
              <Row
                key={recent}
                label={recent}
                trailing={<Icon name="send-outline" size={16} tone="secondary" />}
                onPress={() => onSend(recent)}
                disabled={!settled || busy}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
}

interface ReviewCardProps {
  recording: Recording;
  position: number;
  isLast: boolean;
  recentComments: string[];
  onReviewed: () => void;
}

export function ReviewCard({
  recording,
  position,
  isLast,
  recentComments,
  onReviewed,
}: ReviewCardProps) {
  const { id } = recording;
  const studentName = ownerNameOf(recording);
  const comment = useCommentDraftStore((state) => state.comments[id] ?? "");
  const { send, saving, error } = useReview(recording, () => {
    dropCommentDrafts((draftId) => draftId === id);
    // A notice would cover the next card's comments just as they are wanted.
    if (isLast) showToast(t`Reviewed. ${studentName} can see it now.`);
    onReviewed();
  });
  return (
    <TeachersRecordingCard recording={recording}>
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
      <SendButtons key={position} {...{ comment, recentComments }} onSend={send} busy={saving} />
    </TeachersRecordingCard>
  );
}
