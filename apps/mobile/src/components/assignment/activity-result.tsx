import { isFlaggedWhenWrong } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";
import { ClipButton } from "@/components/audio/clip-button";
import { AcceptedByTeacher } from "@/components/corrections/accepted-by-teacher";
import { EmptyState } from "@/components/shared/empty-state";
import { ContinueButton } from "@/components/today/continue-button";
import { SyncPill } from "@/components/today/sync-pill";
import { WhyBlocked } from "@/components/today/why-blocked";
import { Button } from "@/components/ui/button";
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
import { hasWorkLeft } from "@/utils/homework/today-plan";
import { activityName } from "@/utils/wording";
import type { OpenActivity } from "./homework-gate";
import { ScoreCard } from "@/components/shared/score-card";

/** A result that is opened later than this is only being looked up. */
const JUST_FINISHED_MS = 2 * 60_000;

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
  const [openedAt] = useState(serverNow);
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
      footer={
        next ? (
          <ContinueButton activity={next} onOpen={onPlay} />
        ) : (
          <>
            {hasWorkLeft(homework) && <WhyBlocked />}
            {leave}
          </>
        )
      }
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
            percent={score}
            text={String(score)}
            label={t`Score`}
            celebrate={openedAt - Date.parse(activity.updatedAt) < JUST_FINISHED_MS}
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
