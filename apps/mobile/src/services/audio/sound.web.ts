import type { Sound } from "@/types/audio";

// Safari lets an element play later only if a tap has once loaded it, so every sound uses the one.
const audio = new Audio();

/** Called during the tap, since the download may outlast Safari's patience. */
export function unlockSound(): void {
  audio.removeAttribute("src");
  // This also drops the last sound's pending events.
  audio.load();
}

// expo-audio's web player reports every sound as loaded and drops play()'s refusal, so a broken
// clip would cost a dictation play.
export function startSound(uri: string, onEnd: () => void, rate = 1): Sound {
  audio.src = uri;
  // Browsers keep the pitch.
  audio.defaultPlaybackRate = audio.playbackRate = rate;
  // Fires at the end, and also when a call or an unplugged headphone interrupts it.
  audio.onpause = onEnd;
  return { started: audio.play(), stop: () => audio.pause() };
}
