import { isFlaggedWhenWrong } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { ClipButton } from "@/components/audio/clip-button";
import { AcceptedByTeacher } from "@/components/corrections/accepted-by-teacher";
import { EmptyState } from "@/components/shared/empty-state";
import { Confetti } from "@/components/today/celebration";
import { ContinueButton } from "@/components/today/continue-button";
import { SyncPill } from "@/components/today/sync-pill";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Row, RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SectionTitle } from "@/components/ui/section-title";
import { Text } from "@/components/ui/text";
import { useNextActivity } from "@/hooks/use-today";
import { serverNow } from "@/services/clock";
import type { Item, PlayerPlace } from "@/types/homework";
import { describeResult } from "@/utils/homework/describe-result";
import { englishOf, translationOf } from "@/utils/homework/item-queue";
import { activityName } from "@/utils/wording";
import type { OpenActivity } from "./homework-gate";

const RING = 120;
/** A result that is opened later than this is only being looked up. */
const JUST_FINISHED_MS = 2 * 60_000;

interface ScoreCardProps {
  score: number;
  praise: string;
  tally: string;
  finishedAt: string;
}

function ScoreCard({ score, praise, tally, finishedAt }: ScoreCardProps) {
  const [justFinished] = useState(() => serverNow() - Date.parse(finishedAt) < JUST_FINISHED_MS);
  return (
    <Card className="items-center gap-1 py-6">
      <View>
        <ProgressRing percent={score} text={String(score)} label={t`Score`} size={RING} />
        {justFinished && score > 0 && <Confetti radius={RING / 2} />}
      </View>
      <Text variant="heading" className="mt-3 text-center">
        {praise}
      </Text>
      <Text variant="caption" className="text-center">
        {tally}
      </Text>
    </Card>
  );
}

interface WrongItemsProps {
  items: Item[];
  /** They may be good English, which the teacher judges. */
  flagged: boolean;
  onPractise: () => void;
}

function WrongItems({ items, flagged, onPractise }: WrongItemsProps) {
  const title = flagged ? t`Different from the book` : t`Wrong items`;
  return (
    <View role="region" aria-label={title} className="gap-3">
      {/* First, so that a long list cannot hide it. */}
      <View className="gap-1.5">
        <Button icon="repeat" label={t`Practise wrong items again`} onPress={onPractise} />
        <Text variant="caption" className="text-center">
          {t`Practice does not change your score.`}
        </Text>
      </View>
      <SectionTitle title={title} />
      {flagged && (
        <Text variant="label" tone="warning">
          {t`Your teacher will see what you wrote, and may accept it.`}
        </Text>
      )}
      <RowGroup>
        {items.map((item) => (
          <Row
            key={item.id}
            label={englishOf(item)}
            lang="en"
            detail={translationOf(item)}
            trailing={<ClipButton item={item} iconOnly />}
          />
        ))}
      </RowGroup>
    </View>
  );
}

interface ActivityResultProps extends OpenActivity {
  onPlay: (place: PlayerPlace) => void;
  onLeave: () => void;
}

export function ActivityResult({
  homework,
  activity,
  items,
  onPlay,
  onLeave,
}: ActivityResultProps) {
  const { assignmentId, activityType, score, results } = activity;
  const next = useNextActivity([homework]);
  const wrong = items.filter(({ id }) =>
    results.some(({ itemId, correct }) => itemId === id && !correct),
  );
  const practise = () =>
    onPlay({ assignmentId, activityType, practiceItemIds: wrong.map(({ id }) => id) });
  const leave = (
    <Button
      variant={next || wrong.length > 0 ? "secondary" : "primary"}
      label={t`Back to homework`}
      onPress={onLeave}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          back={onLeave}
          title={t`Result`}
          subtitle={activityName(activityType)}
          pill={<SyncPill />}
        />
      }
      footer={next ? <ContinueButton activity={next} onOpen={onPlay} /> : leave}
    >
      {score === null ? (
        <EmptyState
          icon="hourglass-outline"
          title={t`Not finished yet`}
          message={t`Your score shows here when every item is done.`}
        />
      ) : (
        <>
          <ScoreCard
            finishedAt={activity.updatedAt}
            score={score}
            {...describeResult(activity, homework.vocabMode)}
          />
          <AcceptedByTeacher activity={activity} items={items} />
          {wrong.length > 0 && (
            <WrongItems
              items={wrong}
              flagged={isFlaggedWhenWrong(activityType)}
              onPractise={practise}
            />
          )}
        </>
      )}
      {next && leave}
    </Screen>
  );
}
