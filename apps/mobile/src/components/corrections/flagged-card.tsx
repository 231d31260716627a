import { markDifferences, type FlaggedAnswer } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { View } from "react-native";
import { MarkedText } from "@/components/shared/marked-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useJudge, useJudgeAll } from "@/hooks/use-judge";
import type { StudentNames } from "@/hooks/use-student-names";
import { quoteAnswer } from "@/utils/classes/quote-answer";
import { formatList } from "@/utils/wording";
import { FixButton } from "./fix-button";

const judgedOf = ({ item, answer }: FlaggedAnswer) =>
  ({ activityType: "composition", itemId: item.id, answer }) as const;

/** Most are plain mistakes, so a teacher accepts the few good ones and then clears the rest. */
export function KeepAllButton({
  answers,
  onKept,
}: {
  answers: FlaggedAnswer[];
  onKept: () => void;
}) {
  const keepAll = useJudgeAll(
    "kept",
    answers.map((flagged) => ({ answer: judgedOf(flagged), assignmentIds: flagged.assignmentIds })),
    onKept,
  );
  return (
    <Button
      variant="secondary"
      label={t`Keep these ${{ answers: answers.length }} as wrong`}
      {...keepAll}
    />
  );
}

export function FlaggedCard({ flagged, names }: { flagged: FlaggedAnswer; names: StudentNames }) {
  const { item, answer, studentIds, assignmentIds } = flagged;
  const judged = judgedOf(flagged);
  const accept = useJudge("accepted", judged, assignmentIds);
  const keep = useJudge("kept", judged, assignmentIds);
  const { model } = markDifferences(item, judged);
  const quoted = quoteAnswer("composition", answer);
  return (
    <Card testID="flagged-answer" className="gap-3">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="caption">{item.translation}</Text>
          <MarkedText markTone="warning" variant="label" weight="regular" segments={model} />
        </View>
        {assignmentIds[0] && <FixButton item={item} assignmentId={assignmentIds[0]} />}
      </View>
      <View className="items-start gap-1.5">
        <Text lang="en" variant="section" heading={2}>
          {quoted}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Pill
            tone="warning"
            icon="flag"
            label={plural(
              { students: studentIds.length },
              { one: "# student", other: "# students" },
            )}
          />
          <Text variant="caption" className="max-w-full">
            {formatList(studentIds.flatMap((id) => names[id] ?? []))}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          label={t`Keep as wrong`}
          accessibilityLabel={t`Keep as wrong: ${{ answer: quoted }}`}
          className="max-w-full grow web:transition-opacity"
          {...keep}
        />
        <Button
          compact
          icon="checkmark"
          label={t`Accept`}
          accessibilityLabel={t`Accept this answer: ${{ answer: quoted }}`}
          className="grow basis-28 web:transition-opacity"
          {...accept}
        />
      </View>
    </Card>
  );
}
