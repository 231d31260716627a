import type { Sound } from "@/types/audio";

// expo-audio's web player reports every sound as loaded and drops play()'s refusal, so a broken
// clip would cost a dictation play.
export function startSound(uri: string, onEnd: () => void, rate = 1): Sound {
  const audio = new Audio(uri);
  // Browsers keep the pitch.
  audio.defaultPlaybackRate = audio.playbackRate = rate;
  // Fires at the end, and also when a call or an unplugged headphone interrupts it.
  audio.onpause = onEnd;
  return { started: audio.play(), stop: () => audio.pause() };
}
