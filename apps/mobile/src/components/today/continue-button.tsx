import type { StudentProgress } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useWindowDimensions } from "react-native";
import { Button } from "@/components/ui/button";
import { haptics } from "@/services/haptics";
import type { ActivityKey } from "@/types/homework";
import { activityName } from "@/utils/wording";

/** On a narrower phone the label needs the whole button. */
const WIDTH_FOR_ICON = 360;

interface ContinueButtonProps {
  activity: StudentProgress;
  /** Names the homework, where the screen does not. */
  title?: string;
  onOpen: (activity: ActivityKey) => void;
}

export function ContinueButton({ activity, title, onOpen }: ContinueButtonProps) {
  const { assignmentId, activityType, itemsDone, itemsTotal } = activity;
  const { width } = useWindowDimensions();
  return (
    <Button
      variant="accent"
      icon={width < WIDTH_FOR_ICON ? undefined : "play"}
      label={t`Continue: ${{ activity: activityName(activityType) }} ${{ position: itemsDone + 1 }}\u00a0/\u00a0${{ total: itemsTotal }}`}
      detail={title}
      onPress={() => {
        haptics.tap();
        onOpen({ assignmentId, activityType });
      }}
    />
  );
}
