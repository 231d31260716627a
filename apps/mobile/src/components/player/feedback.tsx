import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TINTS } from "@/components/ui/tones";
import { feedback, player } from "@/constants/wording/player";
import { useSettled } from "@/hooks/use-settled";
import { haptics } from "@/services/haptics";

interface FeedbackProps {
  correct: boolean;
  score?: number;
  /** The model answer. */
  children: ReactNode;
  note?: string;
  onNext: () => void;
}

/** Takes the footer's place once an answer is saved, so it shows above an open keyboard. */
export function Feedback({ score, correct, children, note, onNext }: FeedbackProps) {
  const settled = useSettled();
  const tone = correct ? "done" : "danger";
  const verdict = correct ? feedback.correct : feedback.incorrect;
  const points = score === undefined ? "" : feedback.score(score);

  useEffect(() => {
    (correct ? haptics.success : haptics.error)();
    AccessibilityInfo.announceForAccessibility(`${verdict}. ${points}`);
  }, [correct, points, verdict]);

  return (
    <>
      <View role="alert" testID="feedback" className={`rounded-2xl ${TINTS[tone]}`}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          className="max-h-[208px] rounded-2xl"
        >
          <View className="gap-1.5 px-4 py-3">
            <View className="flex-row flex-wrap items-center gap-1.5">
              <Icon name={correct ? "checkmark-circle" : "close-circle"} size={22} tone={tone} />
              <Text variant="section" tone={tone} className="grow">
                {verdict}
              </Text>
              <Text weight="bold" tone={tone}>
                {points}
              </Text>
            </View>
            {note && <Text variant="label">{note}</Text>}
            {children}
          </View>
        </ScrollView>
      </View>
      <Button
        label={player.next}
        onPress={onNext}
        disabled={!settled}
        className="web:transition-opacity"
      />
    </>
  );
}

export function FeedbackLine({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View>
      <Text variant="small">{label}</Text>
      {children}
    </View>
  );
}
