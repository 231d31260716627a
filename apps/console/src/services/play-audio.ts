import { create } from "zustand";

/** What is being fetched or heard. One sound plays at a time. */
export const usePlaying = create<{ key?: unknown; isLoading?: boolean }>(() => ({}));

const player = new Audio();
player.addEventListener("ended", stopAudio);

export function stopAudio(): void {
  player.pause();
  URL.revokeObjectURL(player.src);
  usePlaying.setState({}, true);
}

export async function playAudio(key: unknown, load: () => Promise<Blob>): Promise<void> {
  stopAudio();
  const started = { key, isLoading: true };
  usePlaying.setState(started, true);
  const isCurrent = () => usePlaying.getState() === started;
  try {
    const sound = await load();
    if (!isCurrent()) return;
    player.src = URL.createObjectURL(sound);
    await player.play();
    if (isCurrent()) usePlaying.setState({ key }, true);
  } catch (error) {
    if (!isCurrent()) return;
    stopAudio();
    throw error;
  }
}
