import { groupBy, sumOf, type Mistake, type StudentProgress } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ActivityGate } from "@/components/assignment/homework-gate";
import { ScoreCard } from "@/components/shared/score-card";
import { ActivityPlayer } from "@/components/player/activity-player";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { runKeyOf } from "@/stores/draft-store";
import { formatFraction } from "@/utils/wording";

/** One practice run for each activity that the mistakes come from. */
const runsOf = (mistakes: Mistake[]) =>
  [
    ...groupBy(mistakes, (mistake) => `${mistake.assignmentId}/${mistake.activityType}`).values(),
  ].map((group) => ({
    assignmentId: group[0].assignmentId,
    activityType: group[0].activityType,
    practiceItemIds: group.map(({ itemId }) => itemId),
  }));

function ReviewResult({ right, total }: { right: number; total: number }) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader back title={t`My mistakes`} />}
      footer={<Button label={t`Back to past homework`} onPress={() => navigation.goBack()} />}
    >
      <ScoreCard
        celebrate
        percent={(right / total) * 100}
        text={formatFraction(right, total)}
        label={t`Right this time`}
        praise={right === total ? t`You got them all right!` : t`Keep practising!`}
        tally={t`Practice does not change your score.`}
      />
    </Screen>
  );
}

/** Asks the mistakes in turn. */
export function MistakeReview({ mistakes }: { mistakes: Mistake[] }) {
  const [runs] = useState(() => runsOf(mistakes));
  const [ended, setEnded] = useState<StudentProgress[]>([]);
  const total = sumOf(runs, (run) => run.practiceItemIds.length);
  const place = runs[ended.length];

  if (!place) {
    const right = ended.flatMap(({ results }) => results).filter(({ correct }) => correct).length;
    return <ReviewResult right={right} total={total} />;
  }
  const series = { before: sumOf(ended, (run) => run.itemsTotal), total };
  return (
    <ActivityGate key={runKeyOf(place)} {...place}>
      {(open) => (
        <ActivityPlayer
          {...open}
          place={place}
          series={series}
          onEnd={(run) => setEnded([...ended, run])}
        />
      )}
    </ActivityGate>
  );
}
