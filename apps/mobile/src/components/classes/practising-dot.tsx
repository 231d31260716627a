import { isPractisingNow } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { useClockStore } from "@/stores/clock-store";

export function PractisingDot({ lastAnswerAt }: { lastAnswerAt: string | null }) {
  const practising = useClockStore(({ now }) => isPractisingNow(lastAnswerAt, now));
  if (!practising) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t`Practising now`}
      className="h-2 w-2 rounded-full bg-done-ink"
    />
  );
}
