import type { Recording } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useHomeworkColor } from "@/hooks/use-homework-color";
import { useSession } from "@/hooks/use-session";
import { fetchPlaybackUrl } from "@/services/recordings/recording-queries";
import { DeliveryPill } from "./delivery-pill";
import { RecordingSummary } from "./recording-summary";

function TeacherComment({ comment, isNew }: { comment: string; isNew: boolean }) {
  const tone = isNew ? "info" : "secondary";
  return (
    <View
      className={`gap-1 rounded-xl p-3 ${isNew ? "bg-info-tint" : "border border-border bg-background"}`}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name="chatbubble-ellipses-outline" size={16} tone={tone} />
        <Text variant="small" weight="semibold" tone={tone} className="shrink">
          {isNew ? t`New comment` : t`Your teacher says`}
        </Text>
      </View>
      <Text>{comment}</Text>
    </View>
  );
}

export function RecordingCard({ recording, isNew }: { recording: Recording; isNew: boolean }) {
  const { api } = useSession();
  const color = useHomeworkColor(recording.classId);
  return (
    <Card edge={color} className="gap-3" testID="recording">
      <RecordingSummary recording={recording} source={() => fetchPlaybackUrl(api, recording.id)}>
        <DeliveryPill status={recording.status} />
      </RecordingSummary>
      {recording.comment ? <TeacherComment comment={recording.comment} isNew={isNew} /> : null}
    </Card>
  );
}
