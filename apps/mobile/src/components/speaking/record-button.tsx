import { SPEAKING_TAKES } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import type { ComponentProps } from "react";
import { Button } from "@/components/ui/button";
import { useOnline } from "@/hooks/use-online";
import { requestMicrophone } from "@/stores/microphone-store";
import type { MicrophoneStatus } from "@/types/microphone";
import type { TakePhase } from "@/types/speaking";

interface RecordButtonProps {
  phase: TakePhase | null;
  takesUsed: number;
  microphone: MicrophoneStatus | null;
  /** Another take is allowed, but no longer the main action. */
  optional: boolean;
  start: () => void;
  stop: () => void;
}

/** One button through every stage of a take, so that it keeps its place and the focus. */
export function RecordButton({
  phase,
  takesUsed,
  microphone,
  optional,
  start,
  stop,
}: RecordButtonProps) {
  const online = useOnline();
  // A browser can forget its permission while the item is open.
  const begin = microphone === "granted" ? start : () => void requestMicrophone();

  function look(): Omit<ComponentProps<typeof Button>, "onPress"> {
    if (phase === "recording") return { label: t`Stop recording`, icon: "stop", variant: "danger" };
    if (phase)
      return { label: phase === "starting" ? t`Getting ready…` : t`Checking…`, busy: true };
    const off = { variant: "secondary", disabled: true } as const;
    if (takesUsed >= SPEAKING_TAKES)
      return { ...off, label: t`No takes left`, icon: "mic-off-outline" };
    if (!online) return { ...off, label: t`Needs connection`, icon: "cloud-offline-outline" };
    return {
      label: takesUsed > 0 ? t`Record again` : t`Record`,
      icon: "mic",
      variant: optional ? "secondary" : "primary",
      disabled: microphone === null,
    };
  }

  return (
    <Button
      {...look()}
      onPress={phase ? stop : begin}
      testID="record"
      className="shrink grow-[2] basis-48"
    />
  );
}
