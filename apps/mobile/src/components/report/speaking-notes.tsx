import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { FetchedView } from "@/components/shared/fetched-view";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useApi } from "@/hooks/use-fetched";
import { useClockStore } from "@/stores/clock-store";
import { formatAgo } from "@/utils/dates";
import { ReportSection } from "./report-section";

const ROW = "flex-row flex-wrap items-center gap-x-3 gap-y-1 px-4 py-3";

/** The words that a student keeps missing, and any scores that the server can't vouch for. */
export function SpeakingNotes({ studentId }: { studentId: string }) {
  const fetched = useApi("GET /students/:id/speaking", {
    params: { id: studentId },
    staleOn: { studentId },
  });
  const { now, timeZone } = useClockStore();
  return (
    <FetchedView fetched={fetched}>
      {({ missedWords, unheard, unheardCount }) => (
        <>
          <ReportSection
            folded
            title={t`Words often missed in speaking`}
            empty={t`None yet. Words missed in three or more takes appear here.`}
          >
            {missedWords.map(({ word, english, missedTakes, takes }) => (
              <View key={word} testID="missed-word" className={ROW}>
                <View className="shrink grow basis-32">
                  <Text lang="en" weight="medium">
                    {word}
                  </Text>
                  <Text lang="en" variant="caption">
                    {english}
                  </Text>
                </View>
                <Pill tone="warning" label={t`${missedTakes} of ${takes} takes`} />
              </View>
            ))}
          </ReportSection>
          {unheardCount > 0 && (
            <ReportSection
              folded
              title={t`Scores not checked`}
              note={plural(unheardCount, {
                one: "# speaking score came with no take that the server heard. It still counts.",
                other:
                  "# speaking scores came with no take that the server heard. They still count.",
              })}
            >
              {unheard.map(({ id, item, score, createdAt }) => (
                <View key={id} testID="unheard-answer" className={ROW}>
                  <View className="shrink grow basis-40">
                    <Text lang="en" weight="medium">
                      {item.english}
                    </Text>
                    <Text variant="caption">{formatAgo(createdAt, now, timeZone)}</Text>
                  </View>
                  <Pill tone="warning" label={t`Score ${score}`} />
                </View>
              ))}
            </ReportSection>
          )}
        </>
      )}
    </FetchedView>
  );
}
