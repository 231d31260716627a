import { DICTATION_PLAYS, type Sentence } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { ClipButton, SLOW_ICON } from "@/components/audio/clip-button";
import { PlaybackFailure } from "@/components/audio/play-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useClip, useSlowClip } from "@/hooks/use-clip";
import { usePlayback } from "@/hooks/use-playback";
import { useTypedAnswer } from "@/hooks/use-typed-answer";
import type { ItemViewProps } from "@/types/item-view";
import { SentenceField } from "./sentence-field";
import { TypedFrame } from "./typed-frame";

function LimitedPlay({ item, draft, saveDraft }: ItemViewProps<Sentence>) {
  const [clip, slowClip] = [useClip(item), useSlowClip(item)];
  const used = draft.plays ?? 0;
  const left = DICTATION_PLAYS - used;
  const onStart = () => void saveDraft({ plays: used + 1 }).catch(console.warn);
  const normal = usePlayback(clip.soundKey, clip.source, { onStart });
  const slow = usePlayback(slowClip.soundKey, slowClip.source, { onStart, rate: slowClip.rate });
  // Neither can stop the sound: a second tap would throw a play away.
  const disabled = normal.active || slow.active || left <= 0;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon="volume-high"
          label={normal.status === "playing" ? t`Playing` : t`Play`}
          onPress={normal.toggle}
          busy={normal.status === "loading"}
          disabled={disabled}
          className="grow basis-28"
        />
        <Button
          variant="secondary"
          icon={SLOW_ICON}
          label={slow.status === "playing" ? t`Playing` : t`Slow`}
          onPress={slow.toggle}
          busy={slow.status === "loading"}
          disabled={disabled}
          className="grow basis-28"
        />
      </View>
      <Text variant="label" tone="secondary" className="text-center">
        {plural({ plays: left }, { 0: "No plays left", one: "# play left", other: "# plays left" })}
      </Text>
      {[normal.status, slow.status].includes("failed") && <PlaybackFailure />}
    </>
  );
}

export function DictationItem(props: ItemViewProps<Sentence>) {
  const { item } = props;
  const typing = useTypedAnswer("dictation", props);
  return (
    <TypedFrame
      activityType="dictation"
      english={item.english}
      task={t`Listen, and type the whole sentence.`}
      typing={typing}
    >
      <Card className="gap-2">
        {typing.checked === undefined ? (
          <LimitedPlay {...props} />
        ) : (
          <View className="min-h-control flex-row items-center gap-2">
            <Text tone="secondary" className="flex-1">
              {item.translation}
            </Text>
            <ClipButton item={item} iconOnly />
          </View>
        )}
      </Card>
      <SentenceField typing={typing} />
    </TypedFrame>
  );
}
