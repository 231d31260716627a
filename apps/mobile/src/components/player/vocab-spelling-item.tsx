import type { VocabWord } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { ClipButton } from "@/components/audio/clip-button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useTypedAnswer } from "@/hooks/use-typed-answer";
import type { ItemViewProps } from "@/types/item-view";
import { SentenceField } from "./sentence-field";
import { TypedFrame } from "./typed-frame";

export function VocabSpellingItem(props: ItemViewProps<VocabWord>) {
  const { item } = props;
  const typing = useTypedAnswer("vocab", props);
  return (
    <TypedFrame
      activityType="vocab"
      english={item.term}
      task={t`Spell this word in English.`}
      typing={typing}
    >
      <Card className="flex-row items-center gap-2">
        <Text variant="heading" weight="semibold" testID="prompt" className="flex-1">
          {item.meaning}
        </Text>
        {/* One meaning can fit several words, and the sound says which is meant. */}
        <ClipButton item={item} iconOnly />
      </Card>
      <SentenceField typing={typing} oneWord />
    </TypedFrame>
  );
}
