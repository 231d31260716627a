import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useSettled } from "@/hooks/use-settled";
import type { TypedAnswer } from "@/hooks/use-typed-answer";
import { playbackState } from "@/services/audio/playback";
import { ItemFrame } from "./item-frame";
import { TypedFeedback, type TypedSubject } from "./typed-feedback";

interface TypedFrameProps extends TypedSubject {
  task: string;
  typing: TypedAnswer;
  children: ReactNode;
}

/** Giving up scores 0 for good, which is no answer to a sound that won't play. */
function WayOut({ typing }: { typing: TypedAnswer }) {
  const settled = useSettled();
  const soundFailed = useStore(playbackState, ({ status }) => status === "failed");
  if (!soundFailed && !typing.empty) return null;
  return (
    <Button
      variant="secondary"
      compact
      label={soundFailed ? t`Skip for now` : t`I don't know`}
      onPress={soundFailed ? typing.skip : typing.check}
      disabled={!settled}
      className="mt-1 self-center"
    />
  );
}

/** What the typed activities share: the task, Check, a way out for the stuck, and feedback. */
export function TypedFrame({ task, typing, children, ...subject }: TypedFrameProps) {
  const { checked, empty, needsLetters, check } = typing;
  const footer = checked ? (
    <TypedFeedback {...subject} checked={checked} unanswered={empty} onNext={typing.next} />
  ) : (
    <>
      {needsLetters && <Banner tone="warning" message={t`Write the number in letters.`} />}
      <Button label={t`Check`} onPress={check} disabled={empty} />
    </>
  );
  return (
    <ItemFrame footer={footer}>
      <Text tone="secondary">{task}</Text>
      {children}
      {!checked && <WayOut typing={typing} />}
    </ItemFrame>
  );
}
