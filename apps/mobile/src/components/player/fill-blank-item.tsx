import { MAX_ANSWER_LENGTH, type Sentence } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent, useRef } from "react";
import { View, type TextInput } from "react-native";
import { ClipButton } from "@/components/audio/clip-button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useClip } from "@/hooks/use-clip";
import { useTypedAnswer } from "@/hooks/use-typed-answer";
import { playback } from "@/services/audio/playback";
import type { ItemViewProps } from "@/types/item-view";
import { layOutBlanks } from "@/utils/homework/blank-layout";
import { isLongSentence } from "@/utils/long-sentence";
import { BlankField } from "./blank-field";
import { TypedFrame } from "./typed-frame";

function usePlayOnOpening(item: Sentence) {
  const { soundKey, source } = useClip(item);
  // A browser refuses sound until the page is touched. That is no error: Listen still works.
  const play = useEffectEvent(() => void playback.play(soundKey, source).catch(playback.stop));
  useEffect(() => play(), []);
}

export function FillBlankItem(props: ItemViewProps<Sentence>) {
  const { item } = props;
  const typing = useTypedAnswer("fillBlank", props);
  const { checked } = typing;
  const blankCount = typing.fields.length;
  const inputs = useRef<(TextInput | null)[]>([]);
  const size = isLongSentence(item.english) ? "section" : "heading";
  usePlayOnOpening(item);

  function renderBlank(index: number) {
    const value = typing.fields[index] ?? "";
    const movesOn = !checked && index < blankCount - 1;
    const mark = checked?.correct || checked?.blanks[index] ? "right" : "wrong";
    return (
      <BlankField
        key={`blank ${index}`}
        onEnter={() => (movesOn ? inputs.current[index + 1]?.focus() : typing.enter())}
        ref={(input) => void (inputs.current[index] = input)}
        aria-label={t`Blank ${{ position: index + 1 }}`}
        value={value}
        onChangeText={(text) => typing.type(index, text)}
        // The blanks are sent as one answer, with a separator after each.
        maxLength={Math.floor(MAX_ANSWER_LENGTH / blankCount) - 1}
        mark={checked ? mark : undefined}
        enterKeyHint={movesOn ? "next" : "go"}
        autoFocus={index === 0}
      />
    );
  }

  return (
    <TypedFrame
      activityType="fillBlank"
      english={item.english}
      task={t`Listen, and type the missing words.`}
      typing={typing}
    >
      {/* Above the sentence, where a keyboard cannot cover it. */}
      <ClipButton item={item} />
      <Card className="gap-3">
        <View testID="prompt" className="flex-row flex-wrap items-center gap-x-1.5 gap-y-2">
          {layOutBlanks(item).map((group, position) => (
            <View key={position} className="max-w-full flex-row items-center gap-0.5">
              {group.map(({ text, blank }, index) =>
                blank === undefined ? (
                  <Text key={index} variant={size} weight="semibold" className="shrink" lang="en">
                    {text}
                  </Text>
                ) : (
                  renderBlank(blank)
                ),
              )}
            </View>
          ))}
        </View>
        <Text tone="secondary">{item.translation}</Text>
      </Card>
    </TypedFrame>
  );
}
