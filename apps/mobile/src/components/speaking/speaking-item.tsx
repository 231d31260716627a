import {
  markMissedWords,
  scoreSpeaking,
  SPEAKING_TAKES,
  type Sentence,
} from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { ClipButton } from "@/components/audio/clip-button";
import { ItemFrame } from "@/components/player/item-frame";
import { MarkedText } from "@/components/shared/marked-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useMicrophone } from "@/hooks/use-microphone";
import { useOnline } from "@/hooks/use-online";
import { useSettled } from "@/hooks/use-settled";
import { useSpeakingTurn } from "@/hooks/use-speaking-turn";
import type { ItemViewProps } from "@/types/item-view";
import { isLongSentence } from "@/utils/long-sentence";
import { explainUncounted } from "@/utils/uncounted-take";
import { MicrophoneNeeded } from "./microphone-needed";
import { RecordButton } from "./record-button";
import { SubmitTake } from "./submit-take";
import { TakeList } from "./take-list";
import { TakeResult } from "./take-result";
import { TakeStatus } from "./take-status";

export function SpeakingItem(props: ItemViewProps<Sentence>) {
  const { assignmentId, item, skip } = props;
  const { takes, recorder, finish } = useSpeakingTurn(props);
  const microphone = useMicrophone();
  const settled = useSettled();
  const online = useOnline();
  // A choice lasts until the next take.
  const [choice, setChoice] = useState<{ index: number; among: number }>();

  const chosenIndex = choice?.among === takes.length ? choice.index : undefined;
  const { bestTakeIndex, correct: passed } = scoreSpeaking(
    item.english,
    takes.map((take) => take.recognisedText),
  );
  const shownIndex = chosenIndex ?? takes.length - 1;
  const submitIndex = chosenIndex ?? bestTakeIndex;
  const shown = takes[shownIndex];
  const toSubmit = takes[submitIndex];
  const busy = recorder.phase !== null;
  const takesLeft = takes.length < SPEAKING_TAKES;
  const blockedBy =
    takesLeft && (microphone === "denied" || microphone === "unavailable") ? microphone : null;
  const timeToGoOn = shown !== undefined && (passed || !takesLeft || !online);
  const heard = shown && !busy ? [shown.recognisedText] : [];

  const footer = (
    <>
      {recorder.uncounted && !blockedBy && (
        <Banner message={explainUncounted(recorder.uncounted)} />
      )}
      {!blockedBy && (
        <TakeStatus
          recording={recorder.phase === "recording"}
          english={item.english}
          takes={takes}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {!blockedBy && (
          <RecordButton
            {...recorder}
            takesUsed={takes.length}
            microphone={microphone}
            optional={timeToGoOn}
          />
        )}
        <Button
          variant={timeToGoOn ? "primary" : "secondary"}
          label={shown ? t`Next` : t`Skip`}
          onPress={shown ? finish : skip}
          disabled={busy || !settled}
          className="grow"
        />
      </View>
    </>
  );

  return (
    <ItemFrame footer={footer}>
      <Card className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text tone="secondary" className="max-w-full">
            {t`Read this aloud`}
          </Text>
          <ClipButton item={item} disabled={busy} />
        </View>
        <MarkedText
          variant={isLongSentence(item.english) ? "section" : "display"}
          weight="semibold"
          testID="sentence"
          segments={markMissedWords(item, "speaking", heard)}
        />
        <Text tone="secondary">{item.translation}</Text>
      </Card>
      {blockedBy && <MicrophoneNeeded status={blockedBy} />}
      {/* Gone during a take, which brings the sentence back into view on a small screen. */}
      {shown && toSubmit && !busy && (
        <>
          <TakeResult english={item.english} take={shown} number={shownIndex + 1} />
          <TakeList
            english={item.english}
            takes={takes}
            bestIndex={bestTakeIndex}
            chosenIndex={submitIndex}
            onChoose={(index) => setChoice({ index, among: takes.length })}
          />
          <SubmitTake
            assignmentId={assignmentId}
            sentence={item}
            take={toSubmit}
            number={submitIndex + 1}
          />
        </>
      )}
    </ItemFrame>
  );
}
