import type { StudentProgress } from "@english-homework/core";
import { useWindowDimensions } from "react-native";
import { Button } from "@/components/ui/button";
import { activityNames } from "@/constants/wording/common";
import { today } from "@/constants/wording/today";
import { haptics } from "@/services/haptics";
import type { ActivityKey } from "@/types/homework";

/** On a narrower phone the label needs the whole button. */
const WIDTH_FOR_ICON = 360;

interface ContinueButtonProps {
  activity: StudentProgress;
  onOpen: (activity: ActivityKey) => void;
}

export function ContinueButton({ activity, onOpen }: ContinueButtonProps) {
  const { assignmentId, activityType, itemsDone, itemsTotal } = activity;
  const { width } = useWindowDimensions();
  return (
    <Button
      variant="accent"
      icon={width < WIDTH_FOR_ICON ? undefined : "play"}
      label={today.continueWith(activityNames[activityType], itemsDone + 1, itemsTotal)}
      onPress={() => {
        haptics.tap();
        onOpen({ assignmentId, activityType });
      }}
    />
  );
}
