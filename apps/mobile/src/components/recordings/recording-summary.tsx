import type { Recording } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { Text } from "@/components/ui/text";
import type { SoundSource } from "@/services/audio/playback";
import { useClockStore } from "@/stores/clock-store";
import { formatAgo } from "@/utils/dates";
import { dotted } from "@/utils/wording";

interface RecordingSummaryProps {
  recording: Pick<Recording, "id" | "english" | "autoScore" | "durationMs" | "createdAt">;
  source: SoundSource;
  /** Sits at the right of Play. */
  children?: ReactNode;
}

/** What every card of a recording shows: the sentence, its figures and Play. */
export function RecordingSummary({ recording, source, children }: RecordingSummaryProps) {
  const { id, english, autoScore, durationMs, createdAt } = recording;
  const seconds = Math.max(1, Math.round(durationMs / 1000));
  const when = useClockStore(({ now, timeZone }) => formatAgo(createdAt, now, timeZone));
  return (
    <>
      <View className="gap-0.5">
        <Text variant="cardTitle" lang="en">
          {english}
        </Text>
        <Text variant="caption">
          {dotted(t`Score ${{ score: autoScore }}`, t`${seconds} s`, when)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full items-start">
          <PlayButton soundKey={id} source={source} label={t`Play`} />
        </View>
        {children}
      </View>
    </>
  );
}
