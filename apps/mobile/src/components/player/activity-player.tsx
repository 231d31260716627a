import type { ActivityType, StudentProgress } from "@english-homework/core";
import { useEffect, useEffectEvent } from "react";
import { SpeakingItem } from "@/components/speaking/speaking-item";
import { useActivityRun, type ActivityRunOptions } from "@/hooks/use-activity-run";
import { useResumePoint } from "@/hooks/use-resume-point";
import type { Item } from "@/types/homework";
import type { ItemViewProps } from "@/types/item-view";
import { CompositionItem } from "./composition-item";
import { DictationItem } from "./dictation-item";
import { FillBlankItem } from "./fill-blank-item";
import { PlayerHeaderContext } from "./item-frame";
import { PlayerHeader, type Series } from "./player-header";
import { VocabItem } from "./vocab-item";

const SENTENCE_VIEWS = {
  fillBlank: FillBlankItem,
  dictation: DictationItem,
  composition: CompositionItem,
  speaking: SpeakingItem,
};

function ItemView({
  activityType,
  item,
  ...view
}: ItemViewProps<Item> & { activityType: ActivityType }) {
  if ("term" in item) return <VocabItem item={item} {...view} />;
  if (activityType === "vocab") return null;
  const SentenceView = SENTENCE_VIEWS[activityType];
  return <SentenceView item={item} {...view} />;
}

interface ActivityPlayerProps extends ActivityRunOptions {
  series?: Series;
  /** No item is left to ask. The progress is not done if any was skipped. */
  onEnd: (progress: StudentProgress) => void;
}

export function ActivityPlayer({ onEnd, series, ...options }: ActivityPlayerProps) {
  const { view, turn, ...status } = useActivityRun(options);
  useResumePoint(options.place);

  const over = !view;
  const end = useEffectEvent(() => onEnd(status.progress));
  useEffect(() => {
    if (over) end();
  }, [over]);

  if (!view) return null;
  return (
    <PlayerHeaderContext
      value={
        <PlayerHeader
          {...status}
          practice={view.practice}
          title={options.homework.title}
          series={series}
        />
      }
    >
      <ItemView key={turn} activityType={options.place.activityType} {...view} />
    </PlayerHeaderContext>
  );
}
