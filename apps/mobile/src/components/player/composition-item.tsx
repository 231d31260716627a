import type { Sentence } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useTypedAnswer } from "@/hooks/use-typed-answer";
import type { ItemViewProps } from "@/types/item-view";
import { SentenceField } from "./sentence-field";
import { TypedFrame } from "./typed-frame";

export function CompositionItem(props: ItemViewProps<Sentence>) {
  const typing = useTypedAnswer("composition", props);
  return (
    <TypedFrame
      activityType="composition"
      english={props.item.english}
      task={t`Write this in English.`}
      typing={typing}
    >
      <Card>
        <Text variant="heading" weight="semibold" testID="prompt">
          {props.item.translation}
        </Text>
      </Card>
      <SentenceField typing={typing} />
    </TypedFrame>
  );
}
