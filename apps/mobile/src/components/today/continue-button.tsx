import type { StudentProgress } from "@english-homework/core";
import { Button } from "@/components/ui/button";
import { activityNames } from "@/constants/wording/common";
import { today } from "@/constants/wording/today";
import { haptics } from "@/services/haptics";
import type { ActivityKey } from "@/types/homework";

interface ContinueButtonProps {
  activity: StudentProgress;
  onOpen: (activity: ActivityKey) => void;
}

export function ContinueButton({ activity, onOpen }: ContinueButtonProps) {
  const { assignmentId, activityType, itemsDone, itemsTotal } = activity;
  return (
    <Button
      variant="accent"
      icon="play"
      label={today.continueWith(activityNames[activityType], itemsDone + 1, itemsTotal)}
      onPress={() => {
        haptics.tap();
        onOpen({ assignmentId, activityType });
      }}
    />
  );
}
