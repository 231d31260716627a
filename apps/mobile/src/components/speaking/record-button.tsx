import { SPEAKING_TAKES } from "@english-homework/core";
import type { ComponentProps } from "react";
import { Button } from "@/components/ui/button";
import { common } from "@/constants/wording/common";
import { speaking } from "@/constants/wording/speaking";
import { useOnline } from "@/hooks/use-connection";
import type { TakePhase } from "@/types/speaking";

interface RecordButtonProps {
  phase: TakePhase | null;
  takesUsed: number;
  /** False while the permission is being read or asked for. */
  allowed: boolean;
  start: () => void;
  stop: () => void;
}

/** One button through every stage of a take, so that it keeps its place and the focus. */
export function RecordButton({ phase, takesUsed, allowed, start, stop }: RecordButtonProps) {
  const online = useOnline();

  function look(): Omit<ComponentProps<typeof Button>, "onPress"> {
    if (phase === "recording") return { label: speaking.stop, icon: "stop", variant: "danger" };
    if (phase) return { label: speaking[phase], busy: true };
    const off = { variant: "secondary", disabled: true } as const;
    if (takesUsed >= SPEAKING_TAKES)
      return { ...off, label: speaking.noTakesLeft, icon: "mic-off-outline" };
    if (!online) return { ...off, label: common.needsConnection, icon: "cloud-offline-outline" };
    return {
      label: takesUsed > 0 ? speaking.recordAgain : speaking.record,
      icon: "mic",
      disabled: !allowed,
    };
  }

  return (
    <Button
      {...look()}
      onPress={phase ? stop : start}
      testID="record"
      className="grow-[2] basis-48"
    />
  );
}
