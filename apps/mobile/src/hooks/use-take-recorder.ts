import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { haptics } from "@/services/haptics";
import { startTake, type RunningTake } from "@/services/speaking/take";
import { checkMicrophone } from "@/stores/microphone-store";
import type { Take, TakePhase, UncountedReason } from "@/types/speaking";
import { useSession } from "./use-session";

/** One take at a time, for as long as the screen is in view. `onTake` gets those that count. */
export function useTakeRecorder(
  sentenceId: string,
  audioPrefix: string,
  onTake: (take: Take) => Promise<void>,
) {
  const session = useSession();
  const running = useRef<RunningTake | null>(null);
  const [phase, setPhase] = useState<TakePhase | null>(null);
  const [uncounted, setUncounted] = useState<UncountedReason>();

  useFocusEffect(useCallback(() => () => running.current?.abandon(), []));

  async function start() {
    if (running.current) return;
    haptics.tap();
    setUncounted(undefined);
    running.current = startTake(session, { sentenceId, audioPrefix, onPhase: setPhase });
    const outcome = await running.current.outcome;
    if (outcome.take && !session.closed.aborted) await onTake(outcome.take);
    if (outcome.uncounted === "microphone") void checkMicrophone();
    running.current = null;
    setUncounted(outcome.uncounted);
    setPhase(null);
  }

  return { phase, uncounted, start: () => void start(), stop: () => running.current?.stop() };
}
