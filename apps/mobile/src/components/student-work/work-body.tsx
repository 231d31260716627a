import { completionOf, meanScoreOf, outcomeOf, type StudentWork } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { WrongItems } from "@/components/report/wrong-items";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useAllowances } from "@/hooks/use-allowances";
import { useClockStore } from "@/stores/clock-store";
import { formatDay } from "@/utils/dates";
import {
  describeCompletion,
  isUnfinished,
  OUTCOME_TONES,
  outcomeName,
} from "@/utils/gradebook/outcomes";
import { dotted, NONE } from "@/utils/wording";
import { WorkActivities } from "./work-activities";
import { WorkAllowances } from "./work-allowances";

function WorkSummary({ work }: { work: StudentWork }) {
  const { title, className, dueDate, closed, student, activities } = work;
  const outcome = outcomeOf(
    work,
    useClockStore((clock) => clock.today),
  );
  const score = meanScoreOf(activities);
  return (
    <Card testID="work-summary" className="gap-1">
      <Text variant="section">{title}</Text>
      <Text variant="caption">{dotted(className, t`Due ${{ day: formatDay(dueDate) }}`)}</Text>
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Pill
          tone={outcome === "open" ? "accent" : OUTCOME_TONES[outcome]}
          label={outcomeName(outcome)}
        />
        {closed && <Pill icon="lock-closed-outline" label={t`Closed`} />}
        {student.left && <Pill icon="exit-outline" label={t`Left the class`} />}
        {outcome !== "excused" && (
          <Text weight={isUnfinished(outcome) ? "regular" : "bold"} className="grow text-right">
            {isUnfinished(outcome)
              ? describeCompletion(completionOf(activities))
              : t`Score ${{ score: score ?? NONE }}`}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function WorkBody({ work }: { work: StudentWork }) {
  const allowances = useAllowances(work);
  return (
    <>
      <WorkSummary work={work} />
      <WorkActivities work={work} allowances={allowances} />
      <WorkAllowances work={work} allowances={allowances} />
      {work.wrongItems.length > 0 && (
        <WrongItems title={t`Wrong answers`} items={work.wrongItems} />
      )}
    </>
  );
}
