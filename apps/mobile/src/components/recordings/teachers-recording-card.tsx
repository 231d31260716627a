import type { Recording } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Span, Text } from "@/components/ui/text";
import { useClassColor } from "@/hooks/use-class-color";
import { useSession } from "@/hooks/use-session";
import { fetchPlaybackUrl } from "@/services/recordings/recording-queries";
import { ownerNameOf } from "@/utils/recording-owner";
import { PassButton } from "./pass-button";
import { RecordingSummary } from "./recording-summary";

/** Whose recording it is, and its sound, above the teacher's comment. */
export function TeachersRecordingCard(props: { recording: Recording; children: ReactNode }) {
  const { recording, children } = props;
  const { id, className, classId } = recording;
  const color = useClassColor(classId);
  const { api } = useSession();
  return (
    <Card edge={color} className="gap-3" testID="recording">
      <View className="flex-row items-center gap-2">
        <IconTile icon="mic-outline" color={color} />
        <Text variant="label" weight="semibold" heading={2} className="flex-1">
          {ownerNameOf(recording)}
          <Span weight="regular" tone="secondary">{` · ${className}`}</Span>
        </Text>
      </View>
      <RecordingSummary recording={recording} source={() => fetchPlaybackUrl(api, id)}>
        <PassButton recording={recording} />
      </RecordingSummary>
      {recording.unheard && (
        <Text variant="caption" tone="warning">
          {t`Score not checked: the server never gave this recording that score. Listen to judge it.`}
        </Text>
      )}
      {children}
    </Card>
  );
}
