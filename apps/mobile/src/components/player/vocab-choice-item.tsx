import type { VocabWord } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { ClipButton } from "@/components/audio/clip-button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useSettled } from "@/hooks/use-settled";
import type { ItemViewProps } from "@/types/item-view";
import { ItemFrame } from "./item-frame";
import { WordFeedback } from "./word-feedback";

const MARKS = {
  right: { surface: "border-done bg-done-tint", icon: "checkmark-circle", tone: "done" },
  wrong: { surface: "border-danger bg-danger-tint", icon: "close-circle", tone: "danger" },
} as const;

interface ChoiceProps {
  meaning: string;
  mark?: keyof typeof MARKS;
  disabled: boolean;
  onPress: () => void;
}

function Choice({ meaning, mark, ...touch }: ChoiceProps) {
  const look = mark && MARKS[mark];
  const label = { right: t`${meaning}: the right meaning`, wrong: t`${meaning}: not this one` };
  return (
    <Touchable
      testID="choice"
      aria-label={mark ? label[mark] : meaning}
      {...touch}
      className={`min-h-control flex-row items-center gap-2 rounded-xl border px-4 py-2 web:transition-opacity ${look?.surface ?? "border-track bg-chip"}`}
    >
      <Text weight="semibold" className="flex-1">
        {meaning}
      </Text>
      {look && <Icon name={look.icon} size={22} tone={look.tone} />}
    </Touchable>
  );
}

const shuffled = (meanings: string[]) =>
  meanings
    .map((meaning) => ({ meaning, place: Math.random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ meaning }) => meaning);

export function VocabChoiceItem({ item, save, verdict, next }: ItemViewProps<VocabWord>) {
  const settled = useSettled();
  // In a new order each turn, so that a word which comes back isn't known by its place.
  const [choices] = useState(() => shuffled(item.choices ?? []));
  const [chosen, setChosen] = useState<string>();

  async function choose(answer: string) {
    if (await save({ answer })) setChosen((first) => first ?? answer);
  }

  function markOf(meaning: string) {
    if (!verdict) return undefined;
    if (meaning === chosen) return verdict.correct ? "right" : "wrong";
    return meaning === item.meaning ? "right" : undefined;
  }

  return (
    <ItemFrame
      footer={verdict && <WordFeedback word={item} known={verdict.correct} onNext={next} />}
    >
      <Text tone="secondary">{t`Choose the meaning.`}</Text>
      <Card className="flex-row items-center gap-2">
        <Text variant="display" weight="bold" testID="prompt" className="flex-1" lang="en">
          {item.term}
        </Text>
        <ClipButton item={item} iconOnly />
      </Card>
      <View className="gap-2">
        {choices.map((meaning) => (
          <Choice
            key={meaning}
            meaning={meaning}
            mark={markOf(meaning)}
            disabled={!settled}
            onPress={() => void choose(meaning)}
          />
        ))}
      </View>
    </ItemFrame>
  );
}
