import type { Progress } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { BackButton } from "@/components/ui/back-button";
import { Banner } from "@/components/ui/banner";
import { Pill } from "@/components/ui/pill";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useOnline } from "@/hooks/use-online";
import { activityName, formatFraction } from "@/utils/wording";

/** For a run that is one of several, whose items are counted together. */
export interface Series {
  before: number;
  total: number;
}

interface PlayerHeaderProps {
  /** The homework's. */
  title: string;
  series?: Series;
  progress: Progress;
  position: number;
  practice: boolean;
  saveFailed: boolean;
}

/** Lower than other screens' headers, to leave room for a keyboard. */
export function PlayerHeader({
  title,
  series,
  progress,
  position,
  practice,
  saveFailed,
}: PlayerHeaderProps) {
  const online = useOnline();
  const { activityType, itemsDone, itemsTotal } = progress;
  const { before, total } = series ?? { before: 0, total: itemsTotal };
  return (
    <View className="gap-1 pb-3 pt-1">
      <View className="flex-row items-center gap-2">
        <BackButton className="-ml-3.5 -mr-3" />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="section" heading={1}>
            {activityName(activityType)}
          </Text>
          {practice && <Pill tone="info" label={t`Practice`} />}
          {!online && <Pill tone="warning" icon="cloud-offline-outline" label={t`Offline`} />}
          <Text variant="label" weight="bold" testID="position" className="ml-auto">
            {formatFraction(before + Math.min(position, itemsTotal), total)}
          </Text>
          <Text variant="small" numberOfLines={1} testID="player-title" className="-mt-0.5 w-full">
            {title}
          </Text>
        </View>
      </View>
      <ProgressBar value={before + itemsDone} max={total} label={t`Items done`} />
      {saveFailed && (
        <View className="pt-2">
          <Banner
            tone="danger"
            message={t`Your answer was not saved. Free some space on this device, then try again.`}
          />
        </View>
      )}
    </View>
  );
}
