import { DICTATION_PLAYS, type Sentence } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { ClipButton } from "@/components/audio/clip-button";
import { PlaybackFailure } from "@/components/audio/play-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useClip } from "@/hooks/use-clip";
import { usePlayback } from "@/hooks/use-playback";
import { useTypedAnswer } from "@/hooks/use-typed-answer";
import type { ItemViewProps } from "@/types/item-view";
import { SentenceField } from "./sentence-field";
import { TypedFrame } from "./typed-frame";

function LimitedPlay({ item, draft, saveDraft }: ItemViewProps<Sentence>) {
  const { soundKey, source } = useClip(item);
  const used = draft.plays ?? 0;
  const left = DICTATION_PLAYS - used;
  const countPlay = () => void saveDraft({ plays: used + 1 }).catch(console.warn);
  const { status, active, toggle } = usePlayback(soundKey, source, countPlay);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        {/* It cannot stop the sound: a second tap would throw a play away. */}
        <Button
          icon="volume-high"
          label={status === "playing" ? t`Playing` : t`Play`}
          onPress={toggle}
          busy={status === "loading"}
          disabled={active || left <= 0}
          className="grow"
        />
        <Text variant="label" tone="secondary" className="min-w-24 text-right">
          {plural(
            { plays: left },
            { 0: "No plays left", one: "# play left", other: "# plays left" },
          )}
        </Text>
      </View>
      {status === "failed" && <PlaybackFailure />}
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
