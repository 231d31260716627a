import { isFlaggedWhenWrong, type MissedItem } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { memo, useState } from "react";
import { View } from "react-native";
import { AcceptButton } from "@/components/corrections/accept-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import type { StudentNames } from "@/hooks/use-student-names";
import { quoteAnswer } from "@/utils/classes/quote-answer";
import { formatList } from "@/utils/wording";
import { ActivityHeading, ModelAnswer } from "./quoted-item";

const FIRST_ANSWERS = 4;

interface MissedCardProps {
  entry: MissedItem;
  names: StudentNames;
}

// Each reply brings new copies of entries that are mostly as they were.
const isSame = (a: MissedCardProps, b: MissedCardProps) =>
  a.names === b.names && JSON.stringify(a.entry) === JSON.stringify(b.entry);

export const MissedCard = memo(function MissedCard({ entry, names }: MissedCardProps) {
  const { activityType, item, answeredCount, wrongCount, wrongAnswers } = entry;
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? wrongAnswers : wrongAnswers.slice(0, FIRST_ANSWERS);
  const flagged = isFlaggedWhenWrong(activityType);
  return (
    <Card testID="missed-item" className="gap-2">
      <ActivityHeading activityType={activityType}>
        {flagged ? (
          <Pill
            tone="warning"
            icon="flag"
            label={t`${{ flagged: wrongCount }} of ${{ answered: answeredCount }} flagged`}
          />
        ) : (
          <Pill
            tone="danger"
            label={t`${{ wrong: wrongCount }} of ${{ answered: answeredCount }} wrong`}
          />
        )}
      </ActivityHeading>
      <ModelAnswer
        activityType={activityType}
        item={item}
        given={shown.map(({ answer }) => answer)}
        assignmentId={wrongAnswers[0]?.assignmentIds[0]}
      />
      <View className="gap-2">
        {shown.map(({ answer, studentIds, assignmentIds }) => (
          <View key={answer} className="flex-row flex-wrap items-center justify-end gap-x-3">
            <View className="max-w-full grow basis-32">
              <Text
                variant="label"
                weight="regular"
                lang={activityType === "vocab" ? undefined : "en"}
              >
                {quoteAnswer(activityType, answer)}
              </Text>
              <Text variant="caption">
                {formatList(studentIds.flatMap((id) => names[id] ?? []))}
              </Text>
            </View>
            <AcceptButton short {...{ activityType, answer, assignmentIds }} itemId={item.id} />
          </View>
        ))}
      </View>
      {shown.length < wrongAnswers.length && (
        <Button
          compact
          variant="plain"
          label={plural(
            { more: wrongAnswers.length - shown.length },
            { one: "# more answer", other: "# more answers" },
          )}
          onPress={() => setExpanded(true)}
          className="-my-3 self-start"
        />
      )}
    </Card>
  );
}, isSame);
