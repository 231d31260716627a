import { create } from "zustand";
import { askForMicrophone, readMicrophoneStatus } from "@/services/microphone";
import type { MicrophoneStatus } from "@/types/microphone";

interface MicrophoneState {
  /** Null until it has been read. */
  status: MicrophoneStatus | null;
  /** Whether the app has asked since it started. */
  asked: boolean;
}

/** The permission belongs to the device, so it outlives a sign-in. */
export const useMicrophoneStore = create<MicrophoneState>(() => ({ status: null, asked: false }));

async function adopt(answer: Promise<MicrophoneStatus>): Promise<void> {
  useMicrophoneStore.setState({ status: await answer.catch(() => "unavailable" as const) });
}

/** Never prompts. */
export const checkMicrophone = (): Promise<void> => adopt(readMicrophoneStatus());

export function requestMicrophone(): Promise<void> {
  useMicrophoneStore.setState({ asked: true });
  return adopt(askForMicrophone());
}

/** For a speaking item that opens: only the first one prompts. */
export async function requestMicrophoneOnce(): Promise<void> {
  await checkMicrophone();
  const { status, asked } = useMicrophoneStore.getState();
  if (status === "undetermined" || (status === "denied" && !asked)) await requestMicrophone();
}
