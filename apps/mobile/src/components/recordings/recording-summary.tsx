import type { Recording } from "@english-homework/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { Text } from "@/components/ui/text";
import { recordings } from "@/constants/wording/recordings";
import type { SoundSource } from "@/services/audio/playback";
import { useClockStore } from "@/stores/clock-store";
import { formatAgo } from "@/utils/dates";

interface RecordingSummaryProps {
  recording: Pick<Recording, "id" | "english" | "autoScore" | "durationMs" | "createdAt">;
  source: SoundSource;
  /** Sits at the right of Play. */
  children?: ReactNode;
}

/** What every card of a recording shows: the sentence, its figures and Play. */
export function RecordingSummary({ recording, source, children }: RecordingSummaryProps) {
  const { id, english, autoScore, durationMs, createdAt } = recording;
  const when = useClockStore(({ now, timeZone }) => formatAgo(createdAt, now, timeZone));
  return (
    <>
      <View className="gap-0.5">
        <Text variant="cardTitle">{english}</Text>
        <Text variant="caption">{recordings.details(autoScore, durationMs, when)}</Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full items-start">
          <PlayButton soundKey={id} source={source} label={recordings.play} />
        </View>
        {children}
      </View>
    </>
  );
}
