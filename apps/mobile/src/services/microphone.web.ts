import type { MicrophoneStatus } from "@/types/microphone";

// Browsers go on saying "prompt" after a dismissed prompt, and some after a one-time grant.
let lastAnswer: MicrophoneStatus = "undetermined";

/** Never prompts, which expo-audio's own reader does on the web. */
export async function readMicrophoneStatus(): Promise<MicrophoneStatus> {
  if (!window.isSecureContext) return "unavailable";
  // Safari before 16 has no permissions API, and older Firefox doesn't know this name.
  const permission = await navigator.permissions?.query({ name: "microphone" }).catch(() => null);
  if (!permission || permission.state === "prompt") return lastAnswer;
  return permission.state;
}

export async function askForMicrophone(): Promise<MicrophoneStatus> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    for (const track of stream.getTracks()) track.stop();
    lastAnswer = "granted";
  } catch (error) {
    const refused = error instanceof DOMException && error.name === "NotAllowedError";
    lastAnswer = refused ? "denied" : "unavailable";
  }
  return lastAnswer;
}

/** A page cannot open the browser's settings. */
export const openSystemSettings: (() => Promise<void>) | null = null;
