import { createAudioPlayer, type AudioPlayer } from "expo-audio";
import type { Sound } from "@/types/audio";
import { enterPlaybackMode } from "./audio-mode";

/** A phone's own player needs no tap. */
export function unlockSound(): void {}

export function startSound(uri: string, onEnd: () => void, rate = 1): Sound {
  let player: AudioPlayer | undefined;
  let stopped = false;
  let heard = false;

  async function start() {
    await enterPlaybackMode();
    if (stopped) return;
    // iOS would otherwise end the session just after this sound, and with it a take begun since.
    const opened = (player = createAudioPlayer(uri, { keepAudioSessionActive: true }));
    opened.shouldCorrectPitch = true;
    // On iOS, "medium" is the algorithm that is meant for speech.
    opened.setPlaybackRate(rate, "medium");
    await new Promise<void>((resolve, reject) => {
      opened.addListener("playbackStatusUpdate", (status) => {
        if (status.error) reject(new Error(status.error));
        else if (status.isLoaded) resolve();
        // A call or an unplugged headphone pauses a sound, which then never finishes.
        const interrupted = heard && !status.playing && !status.isBuffering;
        heard ||= status.playing;
        if (status.didJustFinish || interrupted) onEnd();
      });
      opened.play();
    });
  }

  return {
    started: start(),
    stop() {
      stopped = true;
      player?.pause();
      player?.remove();
      player?.release();
    },
  };
}
