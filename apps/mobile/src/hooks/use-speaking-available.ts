import { useOnline } from "./use-connection";
import { useMicrophone } from "./use-microphone";

/** True too before permission has been asked: opening a speaking item is what asks. */
export function useSpeakingAvailable(): boolean {
  const online = useOnline();
  const microphone = useMicrophone();
  return online && microphone !== "denied" && microphone !== "unavailable";
}
