import { splitWords, wordAudioPath, type Sentence } from "@english-homework/core";
import { useEffect } from "react";
import { useStore } from "zustand";
import { playback, playbackState } from "@/services/audio/playback";
import { homeworkServices } from "@/stores/homework-store";
import { useSession } from "./use-session";

export type WordSounds = ReturnType<typeof useWordSounds>;

/** Plays a sentence's words one at a time, by their places in it. */
export function useWordSounds(sentence: Sentence) {
  const { downloads } = homeworkServices(useSession());
  const { key, status } = useStore(playbackState);
  const paths = splitWords(sentence.english).map((_, index) => wordAudioPath(sentence, index));
  const current = paths.findIndex((path) => path === key);
  useEffect(() => playback.stop, []);

  return {
    loading: status === "loading" ? current : -1,
    failed: status === "failed" && current >= 0,
    play(index: number) {
      const path = wordAudioPath(sentence, index);
      // The status says "failed".
      playback.play(path, () => downloads.clipUri(path)).catch(() => {});
    },
  };
}
