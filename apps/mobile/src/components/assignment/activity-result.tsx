import type { StudentProgress } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { ClipButton } from "@/components/audio/clip-button";
import { EmptyState } from "@/components/shared/empty-state";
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
import type { Item, PlayerPlace } from "@/types/homework";
import { englishOf, translationOf } from "@/utils/homework/item-queue";
import { activityName } from "@/utils/wording";
import type { OpenActivity } from "./homework-gate";

interface ScoreCardProps {
  activity: StudentProgress;
  score: number;
  wrong: number;
}

function praiseFor(score: number): string {
  if (score >= 80) return t`Great work!`;
  return score >= 50 ? t`Good effort!` : t`Keep practising!`;
}

function ScoreCard({
  activity: { activityType, itemsTotal: total },
  score,
  wrong,
}: ScoreCardProps) {
  const right = total - wrong;
  // Speaking counts the best take, and a composition can score 100 without being correct.
  const tally =
    activityType === "speaking"
      ? t`${right} of ${total} well read`
      : t`${right} of ${total} right the first time`;
  return (
    <Card className="items-center gap-1 py-6">
      <ProgressRing percent={score} text={String(score)} label={t`Score`} size={120} />
      <Text variant="heading" className="mt-3 text-center">
        {score === 100 && wrong === 0 ? t`Perfect!` : praiseFor(score)}
      </Text>
      <Text variant="caption" className="text-center">
        {tally}
      </Text>
    </Card>
  );
}

function WrongItems({ items, onPractise }: { items: Item[]; onPractise: () => void }) {
  return (
    <View role="region" aria-label={t`Wrong items`} className="gap-3">
      {/* First, so that a long list cannot hide it. */}
      <View className="gap-1.5">
        <Button icon="repeat" label={t`Practise wrong items again`} onPress={onPractise} />
        <Text variant="caption" className="text-center">
          {t`Practice does not change your score.`}
        </Text>
      </View>
      <SectionTitle title={t`Wrong items`} />
      <RowGroup>
        {items.map((item) => (
          <Row
            key={item.id}
            label={englishOf(item)}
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
          <ScoreCard score={score} activity={activity} wrong={wrong.length} />
          {wrong.length > 0 && <WrongItems items={wrong} onPractise={practise} />}
        </>
      )}
      {next && leave}
    </Screen>
  );
}
