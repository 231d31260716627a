import { SPEAKING_TAKES, type Sentence } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { ItemFrame } from "@/components/player/item-frame";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useMicrophone } from "@/hooks/use-microphone";
import { useOnline } from "@/hooks/use-online";
import { useSettled } from "@/hooks/use-settled";
import { useSpeakingTurn } from "@/hooks/use-speaking-turn";
import { useWordSounds } from "@/hooks/use-word-sounds";
import type { ItemViewProps } from "@/types/item-view";
import { explainUncounted } from "@/utils/uncounted-take";
import { MicrophoneNeeded } from "./microphone-needed";
import { RecordButton } from "./record-button";
import { SentenceCard } from "./sentence-card";
import { SubmitTake } from "./submit-take";
import { TakeList } from "./take-list";
import { TakeResult } from "./take-result";
import { TakeStatus } from "./take-status";

export function SpeakingItem(props: ItemViewProps<Sentence>) {
  const { assignmentId, item, skip } = props;
  const { takes, bestTakeIndex, passed, recorder, noteSubmitted, finish } = useSpeakingTurn(props);
  const sounds = useWordSounds(item);
  const microphone = useMicrophone();
  const settled = useSettled();
  const online = useOnline();
  // A choice lasts until the next take.
  const [choice, setChoice] = useState<{ index: number; among: number }>();

  const chosenIndex = choice?.among === takes.length ? choice.index : undefined;
  const shownIndex = chosenIndex ?? takes.length - 1;
  const submitIndex = chosenIndex ?? bestTakeIndex;
  const shown = takes[shownIndex];
  const toSubmit = takes[submitIndex];
  const busy = recorder.phase !== null;
  const takesLeft = takes.length < SPEAKING_TAKES;
  const blockedBy =
    takesLeft && (microphone === "denied" || microphone === "unavailable") ? microphone : null;
  const timeToGoOn = shown !== undefined && (passed || !takesLeft || !online);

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
      {toSubmit && !busy && (
        <SubmitTake
          assignmentId={assignmentId}
          sentence={item}
          take={toSubmit}
          number={submitIndex + 1}
          onSubmitted={noteSubmitted}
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
      <SentenceCard
        sentence={item}
        heard={busy ? undefined : shown?.recognisedText}
        words={sounds}
        silent={busy}
      />
      {blockedBy && <MicrophoneNeeded status={blockedBy} />}
      {/* Gone during a take, which brings the sentence back into view on a small screen. */}
      {shown && !busy && (
        <>
          <TakeResult sentence={item} take={shown} number={shownIndex + 1} sounds={sounds} />
          <TakeList
            english={item.english}
            takes={takes}
            bestIndex={bestTakeIndex}
            chosenIndex={submitIndex}
            onChoose={(index) => setChoice({ index, among: takes.length })}
          />
        </>
      )}
    </ItemFrame>
  );
}
