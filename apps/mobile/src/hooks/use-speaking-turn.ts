import { scoreTake, SPEAKING_TAKES, speakingAnswer, type Sentence } from "@english-homework/core";
import { useEffect, useRef } from "react";
import { haptics } from "@/services/haptics";
import { removeTakeAudio } from "@/services/speaking/take-audio";
import { requestMicrophoneOnce } from "@/stores/microphone-store";
import { showFailure } from "@/stores/toast-store";
import type { ItemViewProps } from "@/types/item-view";
import type { Take } from "@/types/speaking";
import { takeAudioPrefix } from "@/utils/take-names";
import { useSession } from "./use-session";
import { useTakeRecorder } from "./use-take-recorder";

/** The rules of one speaking item: five takes, and one attempt that lists them all. */
export function useSpeakingTurn({
  assignmentId,
  item,
  practice,
  draft,
  saveDraft,
  save,
  next,
}: ItemViewProps<Sentence>) {
  const userId = useSession().user.id;
  const audioPrefix = takeAudioPrefix(assignmentId, item.id, practice);
  const takes = draft.takes ?? [];
  const finished = useRef(false);

  useEffect(() => {
    void requestMicrophoneOnce();
    return () => {
      // Until Next, an item keeps its takes for the student's return.
      if (finished.current) removeTakeAudio(userId, audioPrefix).catch(console.warn);
    };
  }, [userId, audioPrefix]);

  function saveAttempt(all: Take[]) {
    const texts = all.map((take) => take.recognisedText);
    return save(speakingAnswer(item.english, texts));
  }

  const recorder = useTakeRecorder(item.id, audioPrefix, async (take) => {
    const all = [...takes, take];
    await saveDraft({ takes: all }).catch(showFailure);
    haptics[scoreTake(item.english, take.recognisedText).correct ? "success" : "error"]();
    if (all.length >= SPEAKING_TAKES) await saveAttempt(all);
  });

  async function finish() {
    finished.current = await saveAttempt(takes);
    if (finished.current) next();
  }

  return { takes, recorder, finish: () => void finish() };
}
