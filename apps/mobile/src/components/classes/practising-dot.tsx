import { isPractisingNow } from "@english-homework/core";
import { View } from "react-native";
import { marks } from "@/constants/wording/classes";
import { useClockStore } from "@/stores/clock-store";

export function PractisingDot({ lastAnswerAt }: { lastAnswerAt: string | null }) {
  const practising = useClockStore(({ now }) => isPractisingNow(lastAnswerAt, now));
  if (!practising) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={marks.practising}
      className="h-2 w-2 rounded-full bg-done-ink"
    />
  );
}
