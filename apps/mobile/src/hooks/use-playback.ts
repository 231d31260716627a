import { useEffect } from "react";
import { useStore } from "zustand";
import { playback, playbackState, type SoundSource } from "@/services/audio/playback";

/** Plays one sound for as long as its view is shown. `onStart` runs each time it is really heard. */
export function usePlayback(key: string, source: SoundSource, onStart?: () => void) {
  const status = useStore(playbackState, (state) => (state.key === key ? state.status : "idle"));

  useEffect(
    () => () => {
      if (playbackState.getState().key === key) playback.stop();
    },
    [key],
  );

  const active = status === "loading" || status === "playing";
  const play = () =>
    void playback.play(key, source).then(
      (heard) => heard && onStart?.(),
      // The status says "failed".
      () => {},
    );
  return { status, active, toggle: active ? playback.stop : play };
}
