import { VOCAB_KNEW, VOCAB_UNKNOWN, type VocabWord } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { ClipButton } from "@/components/audio/clip-button";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useSettled } from "@/hooks/use-settled";
import type { ItemViewProps } from "@/types/item-view";
import { FlipCard } from "./flip-card";
import { ItemFrame } from "./item-frame";
import { WordFeedback } from "./word-feedback";

export function VocabCardItem({ item, save, verdict, next }: ItemViewProps<VocabWord>) {
  const settled = useSettled();
  const [flipped, setFlipped] = useState(false);

  const choice = { disabled: !settled, className: "grow basis-32 web:transition-opacity" };
  const footer = verdict ? (
    <WordFeedback word={item} known={verdict.correct} onNext={next} />
  ) : (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...choice}
        variant="secondary"
        label={t`Didn't know`}
        onPress={() => void save({ answer: VOCAB_UNKNOWN })}
      />
      <Button {...choice} label={t`Knew it`} onPress={() => void save({ answer: VOCAB_KNEW })} />
    </View>
  );

  return (
    <ItemFrame footer={footer}>
      <Text tone="secondary">{t`Do you know this word?`}</Text>
      <FlipCard
        face={flipped ? item.meaning : item.term}
        lang={flipped ? undefined : "en"}
        hint={flipped ? t`Tap to see the word` : t`Tap to see the meaning`}
        onFlip={() => setFlipped(!flipped)}
      />
      <ClipButton item={item} />
    </ItemFrame>
  );
}
