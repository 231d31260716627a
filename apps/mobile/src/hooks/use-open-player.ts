import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useClockStore } from "@/stores/clock-store";
import { useDraftStore } from "@/stores/draft-store";
import { useHomeworkStore } from "@/stores/homework-store";
import type { PlayerPlace } from "@/types/homework";

/** Opens an activity on top of its assignment, so that Back leads there. */
export function useOpenPlayer() {
  const navigation = useNavigation();
  return ({ assignmentId, activityType, practiceItemIds }: PlayerPlace) => {
    // The second of a double tap would stack both screens again.
    if (!navigation.isFocused()) return;
    navigation.navigate("Assignment", { assignmentId });
    navigation.navigate("Player", {
      assignmentId,
      activityType,
      ...(practiceItemIds && { practiceItemIds }),
    });
  };
}

/** Returns to the player if the app was killed there today. On a later day, Today comes first. */
export function useResumeAtStart() {
  const openPlayer = useOpenPlayer();
  const resume = useEffectEvent(() => {
    const point = useDraftStore.getState().resume;
    if (point?.day !== useClockStore.getState().today) return;
    const { homework } = useHomeworkStore.getState();
    if (homework?.some(({ id }) => id === point.place.assignmentId)) openPlayer(point.place);
  });
  useEffect(() => resume(), []);
}
