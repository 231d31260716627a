import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TINTS } from "@/components/ui/tones";
import { feedback, player } from "@/constants/wording/player";
import { useSettled } from "@/hooks/use-settled";
import { haptics } from "@/services/haptics";

const LOOKS = {
  correct: { tone: "done", icon: "checkmark-circle" },
  incorrect: { tone: "danger", icon: "close-circle" },
  // Neither is correct, but a red cross would punish every right word, or an honest "Didn't know".
  almost: { tone: "warning", icon: "alert-circle" },
  notYet: { tone: "warning", icon: "refresh-circle" },
} as const;

interface FeedbackProps {
  outcome: keyof typeof LOOKS;
  score?: number;
  /** The model answer. */
  children: ReactNode;
  note?: string;
  onNext: () => void;
}

/** Takes the footer's place once an answer is saved, so it shows above an open keyboard. */
export function Feedback({ score, outcome, children, note, onNext }: FeedbackProps) {
  const settled = useSettled();
  const { tone, icon } = LOOKS[outcome];
  const correct = outcome === "correct";
  const verdict = feedback.verdicts[outcome];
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
          persistentScrollbar
          className="max-h-[208px] rounded-2xl"
        >
          <View className="gap-1.5 px-4 py-3">
            <View className="flex-row flex-wrap items-center gap-1.5">
              <Icon name={icon} size={22} tone={tone} />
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
