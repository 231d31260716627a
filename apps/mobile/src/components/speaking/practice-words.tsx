import { groupBy, type Word } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { WordSounds } from "@/hooks/use-word-sounds";

interface PracticeWordsProps {
  title: string;
  /** Words of the sentence, each with its place in it. */
  words: (Word & { index: number })[];
  sounds: WordSounds;
  testID: string;
}

export function PracticeWords({ title, words, sounds, testID }: PracticeWordsProps) {
  if (words.length === 0) return null;
  const distinct = [...groupBy(words, ({ key }) => key).values()];
  return (
    <View className="gap-1" testID={testID}>
      <Text variant="caption">{title}</Text>
      <View className="flex-row flex-wrap gap-2">
        {distinct.map(([{ text: word, index }]) => (
          <Button
            key={index}
            compact
            variant="secondary"
            icon="volume-high-outline"
            label={word}
            accessibilityLabel={t`Hear “${word}”`}
            busy={sounds.loading === index}
            onPress={() => sounds.play(index)}
            className="max-w-full"
          />
        ))}
      </View>
    </View>
  );
}
