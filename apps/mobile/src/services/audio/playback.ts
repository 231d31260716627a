import { createStore } from "zustand/vanilla";
import type { Sound } from "@/types/audio";
import { startSound, unlockSound } from "./sound";

type PlaybackStatus = "idle" | "loading" | "playing" | "failed";
export type SoundSource = () => Promise<string>;

/** What is playing. `key` names the sound, so that its button can show it. */
export const playbackState = createStore<{ key: string | null; status: PlaybackStatus }>(() => ({
  key: null,
  status: "idle",
}));

let sound: Sound | undefined;
/** Rises with each play and stop, so that a slow load cannot disturb the sound after it. */
let turn = 0;

function stop(): void {
  turn++;
  sound?.stop();
  sound = undefined;
  playbackState.setState({ key: null, status: "idle" });
}

/**
 * Plays one sound in place of any other. Resolves true once it is heard, and rejects if it cannot
 * be loaded. A sound that is stopped before it is heard never gives true.
 */
async function play(key: string, source: SoundSource, rate?: number): Promise<boolean> {
  stop();
  unlockSound();
  const myTurn = turn;
  const isMine = () => turn === myTurn;
  playbackState.setState({ key, status: "loading" });
  try {
    const uri = await source();
    if (!isMine()) return false;
    sound = startSound(uri, () => isMine() && stop(), rate);
    await sound.started;
    if (isMine()) playbackState.setState({ status: "playing" });
    return isMine();
  } catch (error) {
    if (!isMine()) return false;
    stop();
    playbackState.setState({ key, status: "failed" });
    throw error;
  }
}

export const playback = { play, stop };
