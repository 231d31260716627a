import type { VocabWord } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Feedback } from "./feedback";

interface WordFeedbackProps {
  word: VocabWord;
  known: boolean;
  onNext: () => void;
}

/** It shows no score: only a word's first response earns one. */
export function WordFeedback({ word, known, onNext }: WordFeedbackProps) {
  return (
    <Feedback
      outcome={known ? "correct" : "notYet"}
      note={known ? undefined : t`This word will come back at the end.`}
      onNext={onNext}
    >
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="section" className="max-w-full" lang="en">
          {word.term}
        </Text>
        <Text testID="model-answer" className="max-w-full">
          {word.meaning}
        </Text>
      </View>
    </Feedback>
  );
}
