import { isFlaggedWhenWrong, type ActivityType } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MarkedText } from "@/components/shared/marked-text";
import { Text } from "@/components/ui/text";
import type { TypedAnswer } from "@/hooks/use-typed-answer";
import { isLongSentence } from "@/utils/long-sentence";
import { Feedback, type Outcome } from "./feedback";

export interface TypedSubject {
  activityType: ActivityType;
  english: string;
}

interface TypedFeedbackProps extends TypedSubject {
  checked: NonNullable<TypedAnswer["checked"]>;
  unanswered: boolean;
  onNext: () => void;
}

function FeedbackLine({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View>
      <Text variant="small">{label}</Text>
      {children}
    </View>
  );
}

function verdictOf({ activityType, checked, unanswered }: TypedFeedbackProps): [Outcome, string?] {
  if (checked.correct) {
    return checked.score === 100
      ? ["correct"]
      : ["correct", t`Close enough. Look at what is marked.`];
  }
  if (activityType === "vocab") return ["notYet", t`This word will come back at the end.`];
  if (!isFlaggedWhenWrong(activityType)) return ["incorrect"];
  if (unanswered) return ["unanswered"];
  return checked.onlyPunctuation
    ? ["punctuation", t`Check the punctuation`]
    : ["different", t`Your teacher will see your sentence.`];
}

/** The saved verdict on a typed answer, and where it differs from the model. */
export function TypedFeedback(props: TypedFeedbackProps) {
  const { activityType, english, checked, onNext } = props;
  const [outcome, note] = verdictOf(props);
  // An answer that earned full marks has nothing to mend, however far it is from the book's.
  const isFlawless = checked.correct && checked.score === 100;
  const tone = outcome === "incorrect" ? "danger" : "warning";
  return (
    <Feedback
      outcome={outcome}
      // Only a word's first response earns a score.
      score={activityType === "vocab" ? undefined : checked.score}
      note={note}
      onNext={onNext}
    >
      {outcome === "punctuation" && (
        <Text variant="label">{t`Your teacher will see your sentence.`}</Text>
      )}
      <FeedbackLine label={t`Model answer`}>
        <MarkedText
          variant={isLongSentence(english) ? "body" : "section"}
          weight="semibold"
          testID="model-answer"
          markTone={tone}
          segments={isFlawless ? [{ text: english, marked: false }] : checked.model}
        />
      </FeedbackLine>
      {!isFlawless && !checked.onlyPunctuation && checked.written.some(({ marked }) => marked) && (
        <FeedbackLine label={t`You wrote`}>
          <MarkedText mark="extra" testID="written" segments={checked.written} />
        </FeedbackLine>
      )}
    </Feedback>
  );
}
