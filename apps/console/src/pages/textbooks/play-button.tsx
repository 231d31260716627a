import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { playAudio, stopAudio, usePlaying } from "../../services/play-audio";
import { showToast } from "../../services/toasts";
import { Button } from "../../ui/button";

interface PlayButtonProps {
  /** What is heard, for screen readers. */
  name: string;
  /** Tells this sound from the others. */
  id: unknown;
  load(): Promise<Blob>;
}

export function PlayButton({ name, id, load }: PlayButtonProps) {
  const isOn = usePlaying(({ key }) => key === id);
  const isLoading = usePlaying(({ key, isLoading }) => key === id && isLoading === true);
  useEffect(() => () => void (usePlaying.getState().key === id && stopAudio()), [id]);
  const play = () =>
    playAudio(id, load).catch(() => showToast(t`This can't be played now.`, "danger"));
  return (
    <Button
      variant="plain"
      icon={isOn ? "stop" : "volume-high-outline"}
      busy={isLoading}
      aria-label={isOn ? t`Stop` : t`Hear ${name}`}
      onClick={isOn ? stopAudio : play}
    />
  );
}
