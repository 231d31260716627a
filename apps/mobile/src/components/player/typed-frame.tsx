import {
  differsOnlyInPunctuation,
  isFlaggedWhenWrong,
  markExtraWords,
  markMissedWords,
  scoreAnswer,
  type ActivityType,
  type Sentence,
} from "@english-homework/core";
import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MarkedText } from "@/components/shared/marked-text";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useSettled } from "@/hooks/use-settled";
import type { TypedAnswer } from "@/hooks/use-typed-answer";
import { isLongSentence } from "@/utils/long-sentence";
import { Feedback } from "./feedback";
import { ItemFrame } from "./item-frame";

interface TypedFrameProps {
  activityType: ActivityType;
  item: Sentence;
  task: string;
  typing: TypedAnswer;
  children: ReactNode;
}

interface TypedFeedbackProps extends Pick<TypedFrameProps, "activityType" | "item"> {
  answer: string;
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

function TypedFeedback({ activityType, item, answer, onNext }: TypedFeedbackProps) {
  const { correct, score } = scoreAnswer(item, { activityType, answer });
  const flagged = isFlaggedWhenWrong(activityType) && !correct && answer.trim() !== "";
  const almost = flagged && differsOnlyInPunctuation(item.english, answer);
  const flagNote = almost ? t`Check the punctuation` : t`Your teacher will see your sentence.`;
  const written = activityType === "fillBlank" ? [] : markExtraWords(item.english, answer);
  return (
    <Feedback
      outcome={correct ? "correct" : almost ? "almost" : "incorrect"}
      score={score}
      note={flagged ? flagNote : undefined}
      onNext={onNext}
    >
      <FeedbackLine label={t`Model answer`}>
        <MarkedText
          variant={isLongSentence(item.english) ? "body" : "section"}
          weight="semibold"
          testID="model-answer"
          segments={markMissedWords(item, activityType, [answer])}
        />
      </FeedbackLine>
      {written.some((segment) => segment.marked) && (
        <FeedbackLine label={t`You wrote`}>
          <MarkedText mark="extra" segments={written} />
        </FeedbackLine>
      )}
    </Feedback>
  );
}

/** What the three typed activities share: the task, Check, a way out for the stuck, and feedback. */
export function TypedFrame({ task, typing, children, ...subject }: TypedFrameProps) {
  const settled = useSettled();
  const { checked, empty, check, next } = typing;
  const footer =
    checked !== undefined ? (
      <TypedFeedback {...subject} answer={checked} onNext={next} />
    ) : (
      <Button label={t`Check`} onPress={check} disabled={empty} />
    );
  return (
    <ItemFrame footer={footer}>
      <Text tone="secondary">{task}</Text>
      {children}
      {checked === undefined && empty && (
        <Button
          variant="secondary"
          compact
          label={t`I don't know`}
          onPress={check}
          disabled={!settled}
          className="mt-1 self-center"
        />
      )}
    </ItemFrame>
  );
}
