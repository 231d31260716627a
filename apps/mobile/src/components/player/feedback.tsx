import { i18n } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TINTS } from "@/components/ui/tones";
import { useSettled } from "@/hooks/use-settled";
import { haptics } from "@/services/haptics";

const LOOKS = {
  correct: { name: msg`Correct`, tone: "done", icon: "checkmark-circle" },
  incorrect: { name: msg`Incorrect`, tone: "danger", icon: "close-circle" },
  // Neither is correct, but a red cross would punish every right word, or an honest "Didn't know".
  almost: { name: msg`Almost`, tone: "warning", icon: "alert-circle" },
  notYet: { name: msg`Not yet`, tone: "warning", icon: "refresh-circle" },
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
  const { name, tone, icon } = LOOKS[outcome];
  const correct = outcome === "correct";
  const verdict = i18n.t(name);
  const points = score === undefined ? "" : t`Score ${score}`;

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
        label={t`Next`}
        onPress={onNext}
        disabled={!settled}
        className="web:transition-opacity"
      />
    </>
  );
}
