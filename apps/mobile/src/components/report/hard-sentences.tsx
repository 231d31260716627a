import {
  HARD_SENTENCE_FAILED_TAKES,
  SPEAKING_PASS_SCORE,
  type HardSentence,
} from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { ReportSection } from "./report-section";

export function HardSentences({ sentences }: { sentences: HardSentence[] }) {
  return (
    <ReportSection
      folded
      title={t`Hard sentences`}
      empty={t`None yet. Sentences with low speaking or dictation scores appear here.`}
    >
      {sentences.map(({ sentenceId, english, averageScore, failedTakes }) => (
        <View
          key={sentenceId}
          testID="hard-sentence"
          className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-4 py-3"
        >
          <View className="shrink grow basis-40">
            <Text weight="medium" lang="en">
              {english}
            </Text>
            {failedTakes > 0 && (
              <Text
                variant="caption"
                tone={failedTakes >= HARD_SENTENCE_FAILED_TAKES ? "danger" : "secondary"}
              >
                {plural(
                  { takes: failedTakes },
                  {
                    one: "# speaking take not passed",
                    other: "# speaking takes not passed",
                  },
                )}
              </Text>
            )}
          </View>
          <Pill
            tone={averageScore < SPEAKING_PASS_SCORE ? "danger" : "warning"}
            label={t`Average ${{ score: averageScore }}`}
          />
        </View>
      ))}
    </ReportSection>
  );
}
