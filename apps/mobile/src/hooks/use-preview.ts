import { academyTime } from "@english-homework/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { serverNow } from "@/services/clock";
import { onLeavingForeground } from "@/services/foreground";
import { forgetPreview, savePreview } from "@/services/preview/preview";
import { stopAll } from "@/utils/stop-all";
import { useSession } from "./use-session";

const MINUTE_MS = 60_000;

function msLeftInDay(timeZone: string): number {
  const [hours = 0, minutes = 0] = academyTime(serverNow(), timeZone).split(":").map(Number);
  return ((23 - hours) * 60 + (59 - minutes)) * MINUTE_MS;
}

/** If the app is left on this screen, the next start that day shows it at once. */
export function usePreview() {
  const { id, timeZone } = useSession().user;
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const stopSaving = onLeavingForeground(() => savePreview(id, msLeftInDay(timeZone)));
    return stopAll(stopSaving, forgetPreview);
  }, [focused, id, timeZone]);
}
