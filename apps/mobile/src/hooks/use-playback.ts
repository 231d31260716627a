import { useEffect } from "react";
import { useStore } from "zustand";
import { playback, playbackState, type SoundSource } from "@/services/audio/playback";

interface PlaybackOptions {
  /** Runs each time the sound is really heard. */
  onStart?: () => void;
  /** A share of the sound's own speed. */
  rate?: number;
}

/** Plays one sound for as long as its view is shown. */
export function usePlayback(
  key: string,
  source: SoundSource,
  { onStart, rate }: PlaybackOptions = {},
) {
  const status = useStore(playbackState, (state) => (state.key === key ? state.status : "idle"));

  useEffect(
    () => () => {
      if (playbackState.getState().key === key) playback.stop();
    },
    [key],
  );

  const active = status === "loading" || status === "playing";
  const play = () =>
    void playback.play(key, source, rate).then(
      (heard) => heard && onStart?.(),
      // The status says "failed".
      () => {},
    );
  return { status, active, toggle: active ? playback.stop : play };
}
