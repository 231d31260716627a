import { scoreVocab, VOCAB_KNEW, VOCAB_UNKNOWN, type VocabWord } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { ClipButton } from "@/components/audio/clip-button";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useSettled } from "@/hooks/use-settled";
import type { ItemViewProps } from "@/types/item-view";
import { Feedback } from "./feedback";
import { FlipCard } from "./flip-card";
import { ItemFrame } from "./item-frame";

export function VocabItem({ item, save, next }: ItemViewProps<VocabWord>) {
  const settled = useSettled();
  const [flipped, setFlipped] = useState(false);
  const [given, setGiven] = useState<string>();

  async function respond(answer: string) {
    if (await save({ answer })) setGiven((first) => first ?? answer);
  }

  const choice = { disabled: !settled, className: "grow basis-32 web:transition-opacity" };
  const footer = given ? (
    // No score: only a word's first response earns one.
    <Feedback
      outcome={scoreVocab(given).correct ? "correct" : "notYet"}
      note={given === VOCAB_UNKNOWN ? t`This word will come back at the end.` : undefined}
      onNext={next}
    >
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="section" className="max-w-full">
          {item.term}
        </Text>
        <Text testID="model-answer" className="max-w-full">
          {item.meaning}
        </Text>
      </View>
    </Feedback>
  ) : (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...choice}
        variant="secondary"
        label={t`Didn't know`}
        onPress={() => void respond(VOCAB_UNKNOWN)}
      />
      <Button {...choice} label={t`Knew it`} onPress={() => void respond(VOCAB_KNEW)} />
    </View>
  );

  return (
    <ItemFrame footer={footer}>
      <Text tone="secondary">{t`Do you know this word?`}</Text>
      <FlipCard
        face={flipped ? item.meaning : item.term}
        hint={flipped ? t`Tap to see the word` : t`Tap to see the meaning`}
        onFlip={() => setFlipped(!flipped)}
      />
      <ClipButton item={item} />
    </ItemFrame>
  );
}
