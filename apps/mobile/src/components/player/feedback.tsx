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
  // None is correct, but a red cross would punish good English, or an honest "Didn't know".
  punctuation: { name: msg`Every word is right`, tone: "warning", icon: "alert-circle" },
  different: { name: msg`Different from the book`, tone: "warning", icon: "flag" },
  unanswered: { name: msg`No answer`, tone: "warning", icon: "help-circle" },
  notYet: { name: msg`Not yet`, tone: "warning", icon: "refresh-circle" },
} as const;

const HAPTICS = { done: haptics.success, warning: haptics.tap, danger: haptics.error };

export type Outcome = keyof typeof LOOKS;

interface FeedbackProps {
  outcome: Outcome;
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
  const verdict = i18n.t(name);
  const points = score === undefined ? "" : t`Score ${score}`;

  useEffect(() => {
    HAPTICS[tone]();
    AccessibilityInfo.announceForAccessibility(`${verdict}. ${points}`);
  }, [tone, points, verdict]);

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
              <Text variant="section" tone={tone} className="flex-1">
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
