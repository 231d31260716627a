import { alignWords, type Sentence } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { ClipButton } from "@/components/audio/clip-button";
import { PlaybackFailure } from "@/components/audio/play-button";
import { MarkedText } from "@/components/shared/marked-text";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { WordSounds } from "@/hooks/use-word-sounds";
import { isLongSentence } from "@/utils/long-sentence";

interface SentenceCardProps {
  sentence: Sentence;
  /** The words that this transcript missed are marked. Its result plays the sentence from then on. */
  heard: string | undefined;
  words: WordSounds;
  /** During a take, when any sound would be recorded. */
  silent: boolean;
}

export function SentenceCard({ sentence, heard, words, silent }: SentenceCardProps) {
  const { english, translation } = sentence;
  const { reference } = alignWords(english, heard ?? english, "speaking");
  const segments = reference.flatMap(({ start, end, matched }, index) => [
    { text: english.slice(reference[index - 1]?.end ?? 0, start), marked: false },
    {
      text: english.slice(start, end),
      marked: !matched,
      onPress: silent ? undefined : () => words.play(index),
    },
  ]);
  const ending = { text: english.slice(reference.at(-1)?.end ?? 0), marked: false };

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" tone="secondary" className="max-w-full">{t`Read this aloud`}</Text>
        <Text variant="small" className="max-w-full">{t`Tap a word to hear it`}</Text>
      </View>
      <MarkedText
        variant={isLongSentence(english) ? "section" : "display"}
        weight="semibold"
        testID="sentence"
        segments={[...segments, ending]}
      />
      <Text tone="secondary">{translation}</Text>
      {heard === undefined && <ClipButton item={sentence} disabled={silent} />}
      {words.failed && <PlaybackFailure />}
    </Card>
  );
}
