import { useMicrophone } from "./use-microphone";
import { useOnline } from "./use-online";

/** True too before permission has been asked: opening a speaking item is what asks. */
export function useSpeakingAvailable(): boolean {
  const online = useOnline();
  const microphone = useMicrophone();
  return online && microphone !== "denied" && microphone !== "unavailable";
}
